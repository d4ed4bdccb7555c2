import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PassengerStatus, Trip } from '../../../../core/api.generated';
import { usePlatform } from '../../../../platform/platform.context';
import {
  countOnBoard,
  filterByStatus,
  listTripPassengers,
  type PassengerWithRecord,
} from '../../../../shared/domain/trip-passengers';
import { useConfirm, useFormatter } from '../../../../shared/hooks';
import { useRecorder } from '../../hooks/use-recorder.hook';
import { useTripNavigation } from '../../hooks/use-trip-navigation.hook';

interface TripSummaryViewModel {
  passengers: PassengerWithRecord[];
  isVehicleChecked: boolean;
  /** Why End trip was refused. Undefined until it is pressed, and once the cause is gone. */
  endBlockedReason: 'onBoard' | 'unchecked' | undefined;
  onBoardNames: string;
  toggleVehicleCheck: () => void;
  endTrip: () => Promise<void>;
}

export function useTripSummaryViewModel(trip: Trip): TripSummaryViewModel {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { device } = usePlatform();
  const { formatList } = useFormatter();
  const { recordEnd } = useRecorder(trip.id);
  const { showFinalSummary } = useTripNavigation(trip.id);
  const [isVehicleChecked, setIsVehicleChecked] = useState(false);
  const [wasEndPressed, setWasEndPressed] = useState(false);
  const passengers = useMemo(() => listTripPassengers(trip), [trip]);

  const listNames = (status: PassengerStatus): string =>
    formatList(filterByStatus(passengers, status).map(({ name }) => name));

  const getBlockedReason = (): TripSummaryViewModel['endBlockedReason'] => {
    if (countOnBoard(trip) > 0) {
      return 'onBoard';
    }
    return isVehicleChecked ? undefined : 'unchecked';
  };

  return {
    passengers,
    isVehicleChecked,
    endBlockedReason: wasEndPressed ? getBlockedReason() : undefined,
    onBoardNames: listNames('PickedUp'),
    toggleVehicleCheck: () => setIsVehicleChecked(!isVehicleChecked),
    endTrip: async () => {
      if (getBlockedReason()) {
        device.triggerHaptic('failure');
        setWasEndPressed(true);
        return;
      }
      const pendingNames = listNames('Pending');
      const isConfirmed =
        !pendingNames ||
        (await confirm({
          title: t('trip.summary.pending.question', { names: pendingNames }),
          message: t('trip.summary.pending.message'),
          confirmLabel: t('trip.summary.pending.confirm'),
          isDestructive: true,
        }));
      if (isConfirmed && (await recordEnd())) {
        device.triggerHaptic('success');
        showFinalSummary();
      }
    },
  };
}
