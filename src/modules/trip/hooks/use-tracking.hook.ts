import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useApiConnection } from '../../../core/api.context';
import { usePlatform } from '../../../platform/platform.context';
import { usePermission } from '../../../shared/hooks';
import type { RootState } from '../../../store/store';
import type { DriverServices } from '../driver.context';
import { createPositionReporter } from '../services/position-reporter';
import { sendPosition } from '../trip.repository';

const BACKGROUND_RETRY_INTERVAL_MS = 60_000;

/** Follows and reports the vehicle's position while `isEnabled` and location is allowed. */
export function useTracking(
  isEnabled: boolean,
  { positionStore, retrySending }: DriverServices,
): void {
  const { t } = useTranslation();
  const { location } = usePlatform();
  const store = useStore<RootState>();
  const isGranted = usePermission('location').status === 'granted';
  const title = t('trip.tracking.title');
  const body = t('trip.tracking.body');

  // A new token must not restart tracking: Android starts it only while the app is visible.
  const connection = useApiConnection();
  const connectionRef = useRef(connection);
  useEffect(() => {
    connectionRef.current = connection;
  }, [connection]);

  useEffect(() => {
    if (!isEnabled || !isGranted) {
      return;
    }
    const reportFix = createPositionReporter(store, (tripId, position) => {
      const { client, token } = connectionRef.current;
      if (token) {
        // A lost position is not queued: the next one replaces it.
        sendPosition(client, tripId, position).catch(() => undefined);
      }
    });
    let lastRetryTime = 0;
    return location.startTracking({
      notification: { title, body },
      onPosition: fix => {
        if (!positionStore.updateFix(fix)) {
          return;
        }
        reportFix(fix);
        // The queue's own timer does not run in the background.
        if (fix.timestamp - lastRetryTime >= BACKGROUND_RETRY_INTERVAL_MS) {
          lastRetryTime = fix.timestamp;
          retrySending();
        }
      },
    });
  }, [
    isEnabled,
    isGranted,
    location,
    store,
    positionStore,
    retrySending,
    title,
    body,
  ]);
}
