import {
  InfiniteQueryObserver,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { useApi } from '../../../core/api.context';
import { queryKeys } from '../../../core/query-keys';
import { usePlatform } from '../../../platform/platform.context';
import type { PushGateway } from '../../../platform/push';
import { usePermission } from '../../../shared/hooks';
import { getNoticesQuery, useDescribeNotice } from '../../family';
import { savePushId } from '../live.repository';
import type { NoticeFeed } from '../services/notice-feed';

const REGISTRATION_RETRY_COUNT = 5;

interface PushNoticesProps {
  feed: NoticeFeed;
  pushId: string;
}

/** Shows a family member's new notices through the `PushGateway`, once notifications are permitted. */
export function PushNotices({ feed, pushId }: PushNoticesProps): null {
  const api = useApi();
  const queryClient = useQueryClient();
  const { createPushGateway } = usePlatform();
  const describeNotice = useDescribeNotice();
  const isPermitted = useNotificationPermission();

  // An observer, unlike a hook, is told without a timer, and timers stop in the background.
  useEffect(
    () =>
      new InfiniteQueryObserver(queryClient, getNoticesQuery(api)).subscribe(
        ({ data }) => {
          const latestPage = data?.pages[0];
          if (latestPage) {
            feed.updateNotices(latestPage.items);
          }
        },
      ),
    [api, queryClient, feed],
  );

  const gateway = useMemo(
    () =>
      createPushGateway({
        registerPushId: id => savePushId(api, id),
        subscribe: feed.subscribe,
        describeNotice,
      }),
    [api, createPushGateway, describeNotice, feed],
  );
  // The feed does not depend on the registration, so a failed one loses no notice.
  const { mutate: registerGateway } = useMutation({
    mutationFn: (registered: PushGateway) => registered.register(pushId),
    networkMode: 'online',
    retry: REGISTRATION_RETRY_COUNT,
  });

  useEffect(() => {
    if (!isPermitted) {
      return undefined;
    }
    registerGateway(gateway);
    return gateway.onNotice(() =>
      queryClient.invalidateQueries(
        { queryKey: queryKeys.familyStatus },
        { cancelRefetch: false },
      ),
    );
  }, [isPermitted, gateway, registerGateway, queryClient]);

  return null;
}

/** Prompts at most once a launch, and returns whether notifications are permitted. */
function useNotificationPermission(): boolean {
  const { status, requestPermission } = usePermission('notifications');
  const hasPrompted = useRef(false);
  useEffect(() => {
    if (status === 'requestable' && !hasPrompted.current) {
      hasPrompted.current = true;
      void requestPermission();
    }
  }, [status, requestPermission]);
  return status === 'granted';
}
