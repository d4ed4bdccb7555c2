import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import type { Trip } from '../../../../core/api.generated';
import {
  findServableStop,
  listUnfinishedPassengers,
} from '../../../../shared/domain/itinerary';
import { getFirstName } from '../../../../shared/domain/person-name';
import type { StopProgress } from '../../../../shared/domain/stop-progress';
import type { PassengerWithRecord } from '../../../../shared/domain/trip-passengers';
import { useFormatter } from '../../../../shared/hooks';
import type { VerificationTarget } from '../../domain/verification';
import { useItinerary } from '../../hooks/use-itinerary.hook';
import { stopSelected } from '../../store/trip-cache.slice';

/** More unfinished passengers than this are counted, not named. */
const MAX_NAME_COUNT = 3;

export type StopSheet =
  | { kind: 'scanCards' }
  | { kind: 'verification'; target: VerificationTarget }
  | { kind: 'absence'; passenger: PassengerWithRecord };

interface StopHandlingViewModel {
  stop: StopProgress | undefined;
  sheet: StopSheet | undefined;
  departDisabledReason: string | undefined;
  setSheet: (sheet: StopSheet | undefined) => void;
  departStop: () => void;
}

export function useStopHandlingViewModel(
  trip: Trip,
  stopKey: string,
): StopHandlingViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { formatList } = useFormatter();
  const { remainingStops } = useItinerary(trip);
  const [sheet, setSheet] = useState<StopSheet>();
  const stop = findServableStop(trip, stopKey);

  const getDepartDisabledReason = (): string | undefined => {
    if (!stop || stop.isFinal) {
      return undefined;
    }
    const unfinished = listUnfinishedPassengers(trip, stop);
    const count = unfinished.length;
    const names =
      count > MAX_NAME_COUNT
        ? t('common.passengerCount', { count })
        : formatList(unfinished.map(({ name }) => getFirstName(name)));
    return t(`trip.stop.unfinished.${stop.action}`, { names, count });
  };

  return {
    stop,
    sheet,
    departDisabledReason: getDepartDisabledReason(),
    setSheet,
    departStop: () => {
      dispatch(stopSelected({ tripId: trip.id }));
      if (remainingStops.length > 0) {
        navigation.goBack();
      } else {
        navigation.dispatch(
          StackActions.replace('TripSummary', { tripId: trip.id }),
        );
      }
    },
  };
}
