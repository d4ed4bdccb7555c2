import { useTranslation } from 'react-i18next';
import type { TripWrite } from '../domain/trip-write';

/** Returns the function that names a write's action and its passenger or trip. */
export function useDescribeWrite(): (write: TripWrite) => string {
  const { t } = useTranslation();
  return write => {
    if (write.kind !== 'event') {
      return `${t(`trip.queue.${write.kind}`)} · ${write.tripName}`;
    }
    const { action, result } = write.body;
    const label =
      result === 'fail'
        ? t('trip.queue.failedCheck')
        : t(`common.action.${action}`);
    return `${label} · ${write.passengerName}`;
  };
}
