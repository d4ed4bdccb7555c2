import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components';
import { useIsOnline } from '../../../shared/hooks';
import { useAppSelector } from '../../../store/hooks';
import { useSession } from '../../auth';
import { useDescribeWrite } from '../hooks/use-describe-write.hook';
import {
  selectQueuedWrites,
  selectRefusedWrites,
} from '../store/trip.selectors';

/** Says what the server does not have. A write that goes through at once shows nothing. */
export function QueueBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeWrite = useDescribeWrite();
  const isOnline = useIsOnline();
  const { isAuthenticated } = useSession();
  const queuedWrites = useAppSelector(selectQueuedWrites);
  const refusedWrites = useAppSelector(selectRefusedWrites);

  const heldStarts = queuedWrites.filter(write => write.refusalCode);
  const [firstRefusal, ...otherRefusals] = [...heldStarts, ...refusedWrites];
  const isWaiting =
    !isOnline ||
    !isAuthenticated ||
    heldStarts.length > 0 ||
    queuedWrites.some(write => write.isDelayed);
  const eventCount = queuedWrites.filter(
    write => write.kind === 'event',
  ).length;
  const lastWrite = queuedWrites.filter(write => !write.refusalCode).at(-1);
  const openQueue = (): void => navigation.navigate('WriteQueue');

  return (
    <>
      {!isAuthenticated && (
        <Banner
          tone="danger"
          icon="log-in-outline"
          title={t('trip.queue.signInAgain')}
          message={t('trip.queue.sessionEnded')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {firstRefusal && (
        <Banner
          tone="danger"
          title={t('trip.queue.refusedCount', {
            count: otherRefusals.length + 1,
          })}
          message={describeWrite(firstRefusal)}
          onPress={openQueue}
        />
      )}
      {lastWrite && isWaiting && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={
            eventCount > 0
              ? t('trip.queue.eventCount', { count: eventCount })
              : t(
                  lastWrite.kind === 'end'
                    ? 'trip.queue.endQueued'
                    : 'trip.queue.startQueued',
                )
          }
          message={
            isAuthenticated && heldStarts.length === 0
              ? t('trip.queue.willSend')
              : undefined
          }
          onPress={openQueue}
        />
      )}
    </>
  );
}
