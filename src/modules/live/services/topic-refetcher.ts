import type { QueryClient } from '@tanstack/react-query';
import type { SocketTopic } from '../../../core/api.generated';
import { queryKeys } from '../../../core/query-keys';

type DataTopic = Exclude<SocketTopic, 'ready'>;

const DATA_TOPICS: DataTopic[] = ['trips', 'familyStatus', 'notices'];

/**
 * Returns the function that refetches what a topic names. Messages that arrive during a refetch share
 * one more refetch after it: restarting on each would keep a busy board from ever loading.
 */
export function createTopicRefetcher(
  queryClient: QueryClient,
): (topic: SocketTopic) => void {
  const refetchingTopics = new Set<DataTopic>();
  const outdatedTopics = new Set<DataTopic>();

  async function refetchTopic(topic: DataTopic): Promise<void> {
    outdatedTopics.add(topic);
    if (refetchingTopics.has(topic)) {
      return;
    }
    refetchingTopics.add(topic);
    while (outdatedTopics.delete(topic)) {
      await queryClient.invalidateQueries({ queryKey: queryKeys[topic] });
    }
    refetchingTopics.delete(topic);
  }

  /** Whatever was loaded before the socket was ready may have missed a message. */
  function refetchLoadedQueries(topic: DataTopic): void {
    void queryClient.invalidateQueries({
      queryKey: queryKeys[topic],
      predicate: query => query.state.data !== undefined,
    });
  }

  return topic => {
    if (topic === 'ready') {
      DATA_TOPICS.forEach(refetchLoadedQueries);
    } else if (DATA_TOPICS.includes(topic)) {
      void refetchTopic(topic);
    }
  };
}
