import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import type { Trip } from '../../../../core/api.generated';
import { getFirstName } from '../../../../shared/domain/person-name';
import {
  isFinalForAction,
  type StopProgress,
} from '../../../../shared/domain/stop-progress';
import { useConfirm, useFormatter } from '../../../../shared/hooks';
import { listRiders, type Rider } from '../../../../shared/domain/rider';
import type { VerificationTarget } from '../../domain/verification';
import { useItinerary } from '../../hooks/use-itinerary.hook';
import { useRecorder } from '../../hooks/use-recorder.hook';
import { stopSelected } from '../../store/trip-cache.slice';

/** More unfinished passengers than this are counted, not named. */
const MAX_NAME_COUNT = 3;

export type StopSheet =
  | { kind: 'scanCards' }
  | { kind: 'verification'; target: VerificationTarget }
  | { kind: 'absence'; rider: Rider };

interface StopHandlingViewModel {
  /** Undefined when a coordinator's edit, made before the server had the Start, removed the stop. */
  stop: StopProgress | undefined;
  riders: Rider[];
  sheet: StopSheet | undefined;
  departureObstacle: string | undefined;
  setSheet: (sheet: StopSheet | undefined) => void;
  confirmNobodyHome: (rider: Rider) => Promise<void>;
  departStop: () => void;
}

export function useStopHandlingViewModel(
  trip: Trip,
  stopKey: string,
): StopHandlingViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { formatList } = useFormatter();
  const { recordEvent } = useRecorder(trip.id);
  const { stops, remainingStops } = useItinerary(trip);
  const [sheet, setSheet] = useState<StopSheet>();
  const stop = stops.find(({ key }) => key === stopKey);
  const riders = useMemo(
    () => listRiders(trip, stop?.statuses ?? []),
    [trip, stop],
  );

  const getDepartureObstacle = (): string | undefined => {
    if (!stop || stop.isFinal) {
      return undefined;
    }
    const unfinished = riders.filter(
      ({ record }) => !isFinalForAction(record.status, stop.action),
    );
    const count = unfinished.length;
    const names =
      count > MAX_NAME_COUNT
        ? t('common.passengerCount', { count })
        : formatList(unfinished.map(({ name }) => getFirstName(name)));
    return t(`trip.stop.unfinished.${stop.action}`, { names, count });
  };

  return {
    stop,
    riders,
    sheet,
    departureObstacle: getDepartureObstacle(),
    setSheet,
    confirmNobodyHome: async rider => {
      const isConfirmed = await confirm({
        title: t('trip.stop.nobodyHome.question', { name: rider.name }),
        message: t('trip.stop.nobodyHome.message', {
          name: getFirstName(rider.name),
        }),
        confirmLabel: t('trip.stop.nobodyHome.confirm'),
      });
      if (isConfirmed) {
        await recordEvent({
          passengerId: rider.id,
          stopId: stop?.stop.id,
          action: 'handoverFailed',
          method: 'manual',
          result: 'success',
        });
      }
    },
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
