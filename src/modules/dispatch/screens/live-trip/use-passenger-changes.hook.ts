import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getApiError } from '../../../../core/api-error';
import { useApi } from '../../../../core/api.context';
import type { Trip, TripSummary } from '../../../../core/api.generated';
import { useConfirm, useFormatter, useToast } from '../../../../shared/hooks';
import { listTrips } from '../../../history';
import { useCacheSavedTrip } from '../../dispatch.queries';
import { addPassenger, removePassenger } from '../../dispatch.repository';
import type { NamedPassenger } from './trip-dialog';

/** One-day changes to a Scheduled trip. */
export interface PassengerChanges {
  isSaving: boolean;
  /** Without `stopId`, the stop is the passenger's home. */
  addPassenger: (passenger: NamedPassenger, stopId?: string) => void;
  movePassenger: (passenger: NamedPassenger, targetTripId: string) => void;
  removePassenger: (passenger: NamedPassenger) => void;
}

interface Change {
  kind: 'added' | 'moved' | 'removed';
  passenger: NamedPassenger;
  /** Resolves to the changed trip, or to undefined when the user declines. */
  applyChange: () => Promise<Trip | undefined>;
}

/** `onStopRequired` is called for an added passenger whose home is not on the map. */
export function usePassengerChanges(
  trip: Trip,
  onStopRequired: (passenger: NamedPassenger) => void,
): PassengerChanges {
  const { t } = useTranslation();
  const api = useApi();
  const confirm = useConfirm();
  const toast = useToast();
  const { formatDate } = useFormatter();
  const cacheSavedTrip = useCacheSavedTrip();

  const saving = useMutation({
    mutationFn: (change: Change) => change.applyChange(),
    onSuccess: (saved, { kind, passenger }) => {
      if (saved) {
        cacheSavedTrip(saved);
        toast.showSuccess(
          t(`dispatch.passenger.${kind}`, {
            name: passenger.name,
            trip: saved.name,
          }),
        );
      }
    },
    onError: (error, { passenger }) =>
      getApiError(error)?.code === 'home_location_required'
        ? onStopRequired(passenger)
        : toast.showError(error),
  });

  const findOtherTrip = async (
    passengerId: string,
  ): Promise<TripSummary | undefined> => {
    const { items } = await listTrips(api, { date: trip.date, passengerId });
    return items.find(
      ({ id, type, state }) =>
        id !== trip.id && type === trip.type && state !== 'Cancelled',
    );
  };

  /** Moves a passenger who is on another Scheduled trip, so that two drivers never wait for them. */
  const applyAddition = async (
    { id: passengerId, name }: NamedPassenger,
    stopId?: string,
  ): Promise<Trip | undefined> => {
    const otherTrip = await findOtherTrip(passengerId);
    const fromTripId =
      otherTrip?.state === 'Scheduled' ? otherTrip.id : undefined;
    const isConfirmed =
      !otherTrip ||
      (await confirm({
        title: t('dispatch.passenger.onOtherTrip', {
          name,
          trip: otherTrip.name,
        }),
        message: t(
          fromTripId
            ? 'dispatch.passenger.moveHereMessage'
            : 'dispatch.passenger.addAnywayMessage',
        ),
        confirmLabel: t(
          fromTripId
            ? 'dispatch.passenger.moveHere'
            : 'dispatch.passenger.addAnyway',
        ),
      }));
    return isConfirmed
      ? addPassenger(
          api,
          { tripId: trip.id, passengerId },
          { stopId, fromTripId },
        )
      : undefined;
  };

  const applyRemoval = async ({
    id: passengerId,
    name,
  }: NamedPassenger): Promise<Trip | undefined> => {
    const isConfirmed = await confirm({
      title: t('dispatch.passenger.removeQuestion', { name }),
      message: t('dispatch.passenger.removeMessage', {
        date: formatDate(trip.date),
      }),
      confirmLabel: t('dispatch.passenger.remove'),
      isDestructive: true,
    });
    return isConfirmed
      ? removePassenger(api, { tripId: trip.id, passengerId })
      : undefined;
  };

  return {
    isSaving: saving.isPending,
    addPassenger: (passenger, stopId) =>
      saving.mutate({
        kind: 'added',
        passenger,
        applyChange: () => applyAddition(passenger, stopId),
      }),
    movePassenger: (passenger, tripId) =>
      saving.mutate({
        kind: 'moved',
        passenger,
        applyChange: () =>
          addPassenger(
            api,
            { tripId, passengerId: passenger.id },
            { fromTripId: trip.id },
          ),
      }),
    removePassenger: passenger =>
      saving.mutate({
        kind: 'removed',
        passenger,
        applyChange: () => applyRemoval(passenger),
      }),
  };
}
