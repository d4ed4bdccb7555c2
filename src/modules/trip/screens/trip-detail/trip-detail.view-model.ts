import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDispatch } from 'react-redux';
import type { Trip } from '../../../../core/api.generated';
import { usePlatform } from '../../../../platform/platform.context';
import { getInstant } from '../../../../shared/domain/calendar';
import type { Itinerary } from '../../../../shared/domain/itinerary';
import type { StopProgress } from '../../../../shared/domain/stop-progress';
import {
  useFormatter,
  usePermission,
  useTimezone,
  useToday,
} from '../../../../shared/hooks';
import { useAppSelector } from '../../../../store/hooks';
import { estimateStops, type StopEstimate } from '../../domain/position';
import { useDriverServices } from '../../driver.context';
import { useItinerary } from '../../hooks/use-itinerary.hook';
import { usePosition } from '../../hooks/use-position.hook';
import { useRecorder } from '../../hooks/use-recorder.hook';
import { useTripNavigation } from '../../hooks/use-trip-navigation.hook';
import { stopSelected } from '../../store/trip-cache.slice';
import { selectOpenTrips } from '../../store/trip.selectors';

const POSITION_REFRESH_INTERVAL_MS = 30_000;

interface TripDetailViewModel {
  itinerary: Itinerary;
  /** Epoch milliseconds. */
  plannedStartTime: number;
  /** By stop key. Undefined for a trip that is not today's or is over; empty without a position. */
  estimates: Map<string, StopEstimate> | undefined;
  startDisabledReason: string | undefined;
  startTrip: () => Promise<void>;
  resumeTrip: () => void;
  selectNextStop: (stop: StopProgress) => void;
}

export function useTripDetailViewModel(trip: Trip): TripDetailViewModel {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const today = useToday();
  const timezone = useTimezone();
  const { formatDate } = useFormatter();
  const { permissions } = usePlatform();
  const { requestPermission } = usePermission('location');
  const { recordStart } = useRecorder(trip.id);
  const { resumeTrip } = useTripNavigation(trip.id);
  const itinerary = useItinerary(trip);
  const { fix, now } = usePosition();
  const runningTripName = useAppSelector(
    state =>
      selectOpenTrips(state).find(other => other.state === 'InProgress')?.name,
  );

  const isDue = trip.state === 'Scheduled' && trip.date === today;
  usePositionBeforeStart(isDue);

  const plannedStartTime = getInstant(trip.date, trip.plannedStart, timezone);
  const departureTime = isDue ? Math.max(now, plannedStartTime) : now;
  const estimates = useMemo(
    () =>
      fix
        ? estimateStops(fix, itinerary.remainingStops, departureTime)
        : new Map<string, StopEstimate>(),
    [fix, itinerary, departureTime],
  );

  const requestTrackingPermissions = async (): Promise<void> => {
    // Android shows the tracking service's notification only with the second permission.
    if ((await requestPermission()) && Platform.OS === 'android') {
      await permissions.requestPermission('notifications');
    }
  };

  const getStartDisabledReason = (): string | undefined => {
    if (trip.date !== today) {
      return t('trip.detail.startOnDate', { date: formatDate(trip.date) });
    }
    return (
      runningTripName &&
      t('trip.detail.endOtherTrip', { name: runningTripName })
    );
  };

  return {
    itinerary,
    plannedStartTime,
    estimates: isDue || trip.isOpen ? estimates : undefined,
    startDisabledReason: getStartDisabledReason(),
    startTrip: async () => {
      // The trip runs whatever the answers are.
      await requestTrackingPermissions().catch(() => undefined);
      if (await recordStart()) {
        resumeTrip();
      }
    },
    resumeTrip: () => resumeTrip(itinerary),
    selectNextStop: ({ key }) => {
      dispatch(
        stopSelected({
          tripId: trip.id,
          selection: { stopKey: key, hasArrived: false },
        }),
      );
      resumeTrip();
    },
  };
}

/** Tracking begins at Start, so until then the ETAs need a fix of their own. */
function usePositionBeforeStart(isEnabled: boolean): void {
  const { location } = usePlatform();
  const { positionStore } = useDriverServices();
  const isGranted = usePermission('location').status === 'granted';
  useQuery({
    queryKey: ['currentPosition'],
    queryFn: async () =>
      positionStore.updateFix(await location.getCurrentPosition()),
    enabled: isEnabled && isGranted,
    refetchInterval: POSITION_REFRESH_INTERVAL_MS,
  });
}
