import {
  focusManager,
  onlineManager,
  useQueryClient,
} from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useApiConnection } from '../../../core/api.context';
import { queryKeys } from '../../../core/query-keys';
import { useCurrentUser } from '../../auth';
import { openLiveSocket } from '../services/live-socket';
import { createNoticeFeed } from '../services/notice-feed';
import { createTopicRefetcher } from '../services/topic-refetcher';
import { PushNotices } from './push-notices.component';

/** Refetches what the server's socket names, for every role. Screens poll as well, so nothing depends on it. */
export function LiveUpdates(): ReactElement | null {
  const { role } = useCurrentUser();
  const { baseUrl, token } = useApiConnection();
  const queryClient = useQueryClient();
  const [pushId] = useState(() => generateUuid());
  const [noticeFeed] = useState(createNoticeFeed);

  useEffect(() => {
    if (token === null) {
      return undefined;
    }
    const refetchTopic = createTopicRefetcher(queryClient);
    const socket = openLiveSocket({
      apiBaseUrl: baseUrl,
      greeting: { token, pushId },
      onMessage: ({ topic, noticeId }) => {
        if (noticeId) {
          noticeFeed.expectNotice(noticeId);
        }
        refetchTopic(topic);
      },
      // The request gets a 401, which ends the session as any other does.
      onUnauthenticated: () =>
        queryClient.invalidateQueries({ queryKey: queryKeys.currentUser }),
    });
    const reconnectWhenAvailable = (isAvailable: boolean): void => {
      if (isAvailable) {
        socket.reconnect();
      }
    };
    const unsubscribeFromFocus = focusManager.subscribe(reconnectWhenAvailable);
    const unsubscribeFromNetwork = onlineManager.subscribe(
      reconnectWhenAvailable,
    );
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
      socket.close();
    };
  }, [baseUrl, token, pushId, queryClient, noticeFeed]);

  return role === 'family' ? (
    <PushNotices feed={noticeFeed} pushId={pushId} />
  ) : null;
}
