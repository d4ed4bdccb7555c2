import { useAppSelector } from '../../../store/hooks';
import { selectQueuedWrites } from '../store/trip.selectors';

/** The number of the signed-in user's writes that the server does not have yet. */
export function useUnsentWriteCount(): number {
  return useAppSelector(state => selectQueuedWrites(state).length);
}
