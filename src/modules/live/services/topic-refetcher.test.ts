import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { queryKeys } from '../../../core/query-keys';
import { createTopicRefetcher } from './topic-refetcher';

function observeTrips() {
  jest.useFakeTimers();
  const queryClient = new QueryClient();
  const queryFn = jest.fn(async () => []);
  new QueryObserver(queryClient, {
    queryKey: [...queryKeys.trips, 'board'],
    queryFn,
    initialData: [],
    staleTime: Infinity,
  }).subscribe(jest.fn());
  return { queryFn, refetchTopic: createTopicRefetcher(queryClient) };
}

test('a burst of messages causes two refetches', async () => {
  const { queryFn, refetchTopic } = observeTrips();

  Array.from({ length: 30 }).forEach(() => refetchTopic('trips'));
  await jest.advanceTimersByTimeAsync(1);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('a reconnection refetches loaded queries', async () => {
  const { queryFn, refetchTopic } = observeTrips();

  refetchTopic('ready');
  await jest.advanceTimersByTimeAsync(1);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
