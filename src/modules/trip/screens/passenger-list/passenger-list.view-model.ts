import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PassengerStatus, Trip } from '../../../../core/api.generated';
import type { SheetAction } from '../../../../shared/components';
import { canApplyEvent } from '../../../../shared/domain/status-transition';
import {
  filterByStatus,
  listRiders,
  type Rider,
} from '../../../../shared/domain/rider';
import type { VerificationTarget } from '../../domain/verification';

export type StatusFilter = PassengerStatus | 'all';

type PassengerSheet =
  | { kind: 'actions' | 'absence' | 'otherLocation'; rider: Rider }
  | { kind: 'verification'; target: VerificationTarget };

interface PassengerListViewModel {
  riders: Rider[];
  shownRiders: Rider[];
  filter: StatusFilter;
  sheet: PassengerSheet | undefined;
  setFilter: (filter: StatusFilter) => void;
  setSheet: (sheet: PassengerSheet | undefined) => void;
  /** What the driver can record for `rider` away from the order of stops. */
  listActions: (rider: Rider) => SheetAction[];
}

export function usePassengerListViewModel(trip: Trip): PassengerListViewModel {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<StatusFilter>('all');
  const [sheet, setSheet] = useState<PassengerSheet>();
  const riders = useMemo(() => listRiders(trip), [trip]);

  const listActions = (rider: Rider): SheetAction[] => {
    const { status, handoverFailedAt } = rider.record;
    const isInProgress = trip.state === 'InProgress';
    const isOnBoard = status === 'PickedUp';
    const isStranded =
      isOnBoard && (!isInProgress || handoverFailedAt !== undefined);
    const centre = trip.stopSnapshot.find(({ kind }) => kind === 'centre');
    const home = trip.stopSnapshot.find(stop =>
      stop.passengerIds.includes(rider.id),
    );
    const openVerification = (
      target: Omit<VerificationTarget, 'passengerId'>,
    ): void =>
      setSheet({
        kind: 'verification',
        target: { passengerId: rider.id, ...target },
      });

    const actions: (SheetAction & { isOffered: boolean })[] = [
      {
        isOffered: isInProgress && canApplyEvent(status, 'pickup'),
        title: t(
          status === 'Absent' ? 'trip.stop.pickUpLate' : 'trip.stop.pickUp',
        ),
        icon: 'shield-checkmark',
        onPress: () => openVerification({ action: 'pickup' }),
      },
      {
        isOffered: isInProgress && canApplyEvent(status, 'absent'),
        title: t('trip.absence.mark'),
        icon: 'close-circle',
        onPress: () => setSheet({ kind: 'absence', rider }),
      },
      {
        isOffered: isStranded && home !== undefined,
        title: t('trip.dropoff.atHome'),
        subtitle: home?.address,
        icon: 'home',
        onPress: () =>
          openVerification({ action: 'dropoff', stopId: home?.id }),
      },
      {
        isOffered: isStranded,
        title: t('trip.dropoff.atCentre'),
        icon: 'business',
        onPress: () =>
          openVerification({ action: 'dropoff', stopId: centre?.id }),
      },
      {
        isOffered: isOnBoard,
        title: t('trip.dropoff.elsewhere'),
        icon: 'location',
        onPress: () => setSheet({ kind: 'otherLocation', rider }),
      },
    ];
    return actions.flatMap(({ isOffered, ...action }) =>
      isOffered ? action : [],
    );
  };

  return {
    riders,
    shownRiders: filter === 'all' ? riders : filterByStatus(riders, filter),
    filter,
    sheet,
    setFilter,
    setSheet,
    listActions,
  };
}
