import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PassengerStatus, Trip } from '../../../../core/api.generated';
import type { SheetAction } from '../../../../shared/components';
import { findCentreStop } from '../../../../shared/domain/itinerary';
import { canApplyEvent } from '../../../../shared/domain/status-transition';
import {
  filterByStatus,
  listTripPassengers,
  type PassengerWithRecord,
} from '../../../../shared/domain/trip-passengers';
import type { VerificationTarget } from '../../domain/verification';

export type StatusFilter = PassengerStatus | 'all';

type PassengerSheet =
  | {
      kind: 'actions' | 'absence' | 'otherLocation';
      passenger: PassengerWithRecord;
    }
  | { kind: 'verification'; target: VerificationTarget };

interface PassengerListViewModel {
  passengers: PassengerWithRecord[];
  shownPassengers: PassengerWithRecord[];
  filter: StatusFilter;
  sheet: PassengerSheet | undefined;
  setFilter: (filter: StatusFilter) => void;
  setSheet: (sheet: PassengerSheet | undefined) => void;
  /** What the driver can record for `passenger` away from the order of stops. */
  listActions: (passenger: PassengerWithRecord) => SheetAction[];
}

export function usePassengerListViewModel(trip: Trip): PassengerListViewModel {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<StatusFilter>('all');
  const [sheet, setSheet] = useState<PassengerSheet>();
  const passengers = useMemo(() => listTripPassengers(trip), [trip]);

  const listActions = (passenger: PassengerWithRecord): SheetAction[] => {
    const { status, handoverFailedAt } = passenger.record;
    const isInProgress = trip.state === 'InProgress';
    const isOnBoard = status === 'PickedUp';
    const canChooseDropoffStop =
      isOnBoard && (!isInProgress || handoverFailedAt !== undefined);
    const centre = findCentreStop(trip);
    const home = trip.stopSnapshot.find(stop =>
      stop.passengerIds.includes(passenger.id),
    );
    const openVerification = (
      target: Omit<VerificationTarget, 'passengerId'>,
    ): void =>
      setSheet({
        kind: 'verification',
        target: { passengerId: passenger.id, ...target },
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
        onPress: () => setSheet({ kind: 'absence', passenger }),
      },
      {
        isOffered: canChooseDropoffStop && home !== undefined,
        title: t('trip.dropoff.atHome'),
        subtitle: home?.address,
        icon: 'home',
        onPress: () =>
          openVerification({ action: 'dropoff', stopId: home?.id }),
      },
      {
        isOffered: canChooseDropoffStop,
        title: t('trip.dropoff.atCentre'),
        icon: 'business',
        onPress: () =>
          openVerification({ action: 'dropoff', stopId: centre?.id }),
      },
      {
        isOffered: isOnBoard,
        title: t('trip.dropoff.elsewhere'),
        icon: 'location',
        onPress: () => setSheet({ kind: 'otherLocation', passenger }),
      },
    ];
    return actions.flatMap(({ isOffered, ...action }) =>
      isOffered ? action : [],
    );
  };

  return {
    passengers,
    shownPassengers:
      filter === 'all' ? passengers : filterByStatus(passengers, filter),
    filter,
    sheet,
    setFilter,
    setSheet,
    listActions,
  };
}
