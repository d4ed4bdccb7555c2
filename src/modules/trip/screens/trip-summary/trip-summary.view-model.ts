import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PassengerStatus, Trip } from '../../../../core/api.generated';
import { usePlatform } from '../../../../platform/platform.context';
import { useConfirm, useFormatter } from '../../../../shared/hooks';
import {
  countOnBoard,
  filterByStatus,
  listRiders,
  type Rider,
} from '../../../../shared/domain/rider';
import { useRecorder } from '../../hooks/use-recorder.hook';
import { useTripNavigation } from '../../hooks/use-trip-navigation.hook';

interface TripSummaryViewModel {
  riders: Rider[];
  isVehicleChecked: boolean;
  /** Why End trip was refused. Undefined until it is pressed, and once the cause is gone. */
  endObstacle: 'onBoard' | 'unchecked' | undefined;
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
  const riders = useMemo(() => listRiders(trip), [trip]);

  const listNames = (status: PassengerStatus): string =>
    formatList(filterByStatus(riders, status).map(({ name }) => name));

  const getObstacle = (): TripSummaryViewModel['endObstacle'] => {
    if (countOnBoard(trip) > 0) {
      return 'onBoard';
    }
    return isVehicleChecked ? undefined : 'unchecked';
  };

  return {
    riders,
    isVehicleChecked,
    endObstacle: wasEndPressed ? getObstacle() : undefined,
    onBoardNames: listNames('PickedUp'),
    toggleVehicleCheck: () => setIsVehicleChecked(!isVehicleChecked),
    endTrip: async () => {
      if (getObstacle()) {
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
