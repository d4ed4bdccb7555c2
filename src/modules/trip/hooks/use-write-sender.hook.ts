import {
  focusManager,
  onlineManager,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { useStore } from 'react-redux';
import { useApi } from '../../../core/api.context';
import { queryKeys } from '../../../core/query-keys';
import type { RootState } from '../../../store/store';
import { useSession } from '../../auth';
import { startWriteSender, type WriteSender } from '../services/write-sender';
import { sendWrite } from '../trip.repository';

/** Sends the queue while the session is valid. Returns the function that retries at once. */
export function useWriteSender(): () => void {
  const api = useApi();
  const store = useStore<RootState>();
  const queryClient = useQueryClient();
  const { user, isAuthenticated } = useSession();
  const userId = isAuthenticated ? user?.id : undefined;
  const senderRef = useRef<WriteSender>(null);

  useEffect(() => {
    if (!userId) {
      return;
    }
    const sender = startWriteSender({
      store,
      userId,
      send: write => sendWrite(api, write),
      // A refusal means that the cached trip is out of date.
      onRefused: () =>
        queryClient.invalidateQueries({ queryKey: queryKeys.trips }),
    });
    senderRef.current = sender;
    const unsubscribers = [focusManager, onlineManager].map(manager =>
      manager.subscribe(
        (isAvailable: boolean) => isAvailable && sender.retryNow(),
      ),
    );
    return () => {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      sender.stop();
    };
  }, [api, store, queryClient, userId]);

  return useCallback(() => senderRef.current?.retryNow(), []);
}
