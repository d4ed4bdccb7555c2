import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../../core/api.context';
import type { Trip } from '../../../../core/api.generated';
import {
  filterByStatus,
  listTripPassengers,
} from '../../../../shared/domain/trip-passengers';
import {
  useConfirm,
  useFormatter,
  useShareDownload,
  useToast,
} from '../../../../shared/hooks';
import { useCacheSavedTrip } from '../../dispatch.queries';
import {
  cancelTrip,
  closePassengerRecord,
  downloadManifest,
} from '../../dispatch.repository';
import type { NamedPassenger, TripDialog } from './trip-dialog';
import {
  type PassengerChanges,
  usePassengerChanges,
} from './use-passenger-changes.hook';

export interface LiveTripViewModel {
  dialog: TripDialog | undefined;
  isBusy: boolean;
  passengerChanges: PassengerChanges;
  setDialog: (dialog: TripDialog | undefined) => void;
  openForm: () => void;
  openRecord: () => void;
  printManifest: () => void;
  cancelTrip: () => Promise<void>;
  closeRecord: (passenger: NamedPassenger, note: string) => Promise<void>;
}

export function useLiveTripViewModel(trip: Trip): LiveTripViewModel {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const { formatDate, formatList } = useFormatter();
  const { shareDownload, isSharing } = useShareDownload();
  const cacheSavedTrip = useCacheSavedTrip();
  const [dialog, setDialog] = useState<TripDialog>();
  const passengerChanges = usePassengerChanges(trip, passenger =>
    setDialog({ kind: 'stopChoice', passenger }),
  );
  const tripId = trip.id;

  const cancellation = useMutation({
    mutationFn: () => cancelTrip(api, tripId),
    onSuccess: cancelled => {
      cacheSavedTrip(cancelled);
      toast.showSuccess(t('dispatch.cancel.done', { trip: trip.name }));
    },
    onError: toast.showError,
  });

  const confirmCancellation = (): Promise<boolean> => {
    const names = filterByStatus(listTripPassengers(trip), 'PickedUp').map(
      ({ name }) => name,
    );
    return confirm({
      title: t('dispatch.cancel.question', {
        trip: trip.name,
        date: formatDate(trip.date),
      }),
      message:
        names.length > 0
          ? t('dispatch.cancel.onBoard', {
              count: names.length,
              names: formatList(names),
            })
          : t('dispatch.cancel.message'),
      confirmLabel: t('dispatch.cancel.action'),
      cancelLabel: t('dispatch.cancel.keep'),
      isDestructive: true,
    });
  };

  return {
    dialog,
    isBusy: isSharing || cancellation.isPending || passengerChanges.isSaving,
    passengerChanges,
    setDialog,
    openForm: () => navigation.navigate('TripForm', { tripId }),
    openRecord: () => navigation.navigate('TripRecord', { tripId }),
    printManifest: () =>
      shareDownload({
        download: client => downloadManifest(client, tripId),
        title: `${trip.name} ${formatDate(trip.date, 'medium')}`,
        extension: 'pdf',
        passengers: trip.passengers,
      }),
    cancelTrip: async () => {
      if (await confirmCancellation()) {
        cancellation.mutate();
      }
    },
    closeRecord: async ({ id: passengerId, name }, note) => {
      cacheSavedTrip(
        await closePassengerRecord(api, { tripId, passengerId }, note),
      );
      setDialog(undefined);
      toast.showSuccess(t('dispatch.closure.done', { name }));
    },
  };
}
