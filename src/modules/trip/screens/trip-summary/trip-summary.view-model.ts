import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PassengerStatus, Trip } from '../../../../core/api.generated';
import {
  filterByStatus,
  listTripPassengers,
  type PassengerWithRecord,
} from '../../../../shared/domain/trip-passengers';
import { useConfirm, useFormatter } from '../../../../shared/hooks';
import { useFeedback } from '../../hooks/use-feedback.hook';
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
  const giveFeedback = useFeedback();
  const { formatList, formatTime } = useFormatter();
  const { recordEnd } = useRecorder(trip.id);
  const { showFinalSummary } = useTripNavigation(trip.id);
  // A pickup after the check makes the check invalid, although this screen stays mounted.
  const pickupCount = trip.statuses.filter(({ pickupAt }) => pickupAt).length;
  const [checkedPickupCount, setCheckedPickupCount] = useState<number>();
  const isVehicleChecked = checkedPickupCount === pickupCount;
  const [wasEndPressed, setWasEndPressed] = useState(false);
  const passengers = useMemo(() => listTripPassengers(trip), [trip]);

  const listNames = (status: PassengerStatus): string =>
    formatList(filterByStatus(passengers, status).map(({ name }) => name));

  const onBoardNames = listNames('PickedUp');

  const getBlockedReason = (): TripSummaryViewModel['endBlockedReason'] => {
    if (onBoardNames) {
      return 'onBoard';
    }
    return isVehicleChecked ? undefined : 'unchecked';
  };

  return {
    passengers,
    isVehicleChecked,
    endBlockedReason: wasEndPressed ? getBlockedReason() : undefined,
    onBoardNames,
    toggleVehicleCheck: () =>
      setCheckedPickupCount(isVehicleChecked ? undefined : pickupCount),
    endTrip: async () => {
      if (getBlockedReason()) {
        giveFeedback(
          'failure',
          onBoardNames
            ? t('errors.passengers_on_board', { names: onBoardNames })
            : t('errors.vehicle_check_required'),
        );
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
        giveFeedback(
          'success',
          t('trip.summary.ended', { time: formatTime(Date.now()) }),
        );
        showFinalSummary();
      }
    },
  };
}
