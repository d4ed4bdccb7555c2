import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import type { Trip } from '../../../../core/api.generated';
import { getDistanceMetres } from '../../../../shared/domain/geometry';
import {
  getStopName,
  type Itinerary,
} from '../../../../shared/domain/itinerary';
import type { StopProgress } from '../../../../shared/domain/stop-progress';
import { useConfirm, useFormatter } from '../../../../shared/hooks';
import { getFreshFix, isAtStop } from '../../domain/position';
import { useDriverServices } from '../../driver.context';
import { useItinerary } from '../../hooks/use-itinerary.hook';
import { stopSelected } from '../../store/trip-cache.slice';

interface LiveNavigationViewModel {
  itinerary: Itinerary;
  /** Opens the stop, after a confirmation unless the vehicle is known to be there. */
  confirmArrival: (stop: StopProgress) => Promise<void>;
  openStop: (stop: StopProgress) => void;
}

export function useLiveNavigationViewModel(
  trip: Trip,
): LiveNavigationViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { formatDistance } = useFormatter();
  const { positionStore } = useDriverServices();
  const itinerary = useItinerary(trip);

  const openStop = ({ key: stopKey }: StopProgress): void => {
    dispatch(
      stopSelected({
        tripId: trip.id,
        selection: { stopKey, hasArrived: true },
      }),
    );
    navigation.navigate('StopHandling', { tripId: trip.id, stopKey });
  };

  return {
    itinerary,
    openStop,
    confirmArrival: async stop => {
      const fix = getFreshFix(positionStore.getFix(), Date.now());
      const hasArrived =
        isAtStop(fix, stop.stop, Date.now()) ||
        (await confirm({
          title: t('trip.arrival.question', { name: getStopName(stop) }),
          message: fix
            ? t('trip.arrival.distant', {
                distance: formatDistance(getDistanceMetres(fix, stop.stop)),
              })
            : t('trip.arrival.unknown'),
          confirmLabel: t('trip.arrival.confirm'),
          cancelLabel: t('trip.arrival.cancel'),
        }));
      if (hasArrived) {
        openStop(stop);
      }
    },
  };
}
