import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Passenger } from '../../core/api.generated';
import { queryKeys } from '../../core/query-keys';
import {
  type Confirmation,
  useConfirm,
  useInvalidatePlan,
  useShareDownload,
  useToast,
} from '../../shared/hooks';
import { downloadCards } from './credential.repository';

/** Returns the function that shows a saved passenger at once, before the list is fetched again. */
export function useCachePassenger(): (saved: Passenger) => void {
  const queryClient = useQueryClient();
  const invalidatePlan = useInvalidatePlan();
  return saved => {
    queryClient.setQueryData<Passenger[]>(queryKeys.passengers, passengers =>
      passengers?.some(({ id }) => id === saved.id)
        ? passengers.map(passenger =>
            passenger.id === saved.id ? saved : passenger,
          )
        : passengers?.concat(saved),
    );
    invalidatePlan();
  };
}

interface ConfirmedChange {
  confirmation: Confirmation;
  sendRequest: () => Promise<Passenger>;
  successMessage: string;
  /** Replaces the general wording of an error. */
  onError?: (error: unknown) => void;
}

export interface PassengerAction {
  runAction: () => Promise<void>;
  isRunning: boolean;
}

/** A change that asks first, and reports its result in a toast. */
export function useConfirmedChange(change: ConfirmedChange): PassengerAction {
  const confirm = useConfirm();
  const toast = useToast();
  const cachePassenger = useCachePassenger();
  const invalidatePlan = useInvalidatePlan();
  const mutation = useMutation({
    mutationFn: change.sendRequest,
    onSuccess: saved => {
      cachePassenger(saved);
      toast.showSuccess(change.successMessage);
    },
    onError: error => {
      // The change may be stored though its reply was lost.
      invalidatePlan();
      (change.onError ?? toast.showError)(error);
    },
  });
  return {
    isRunning: mutation.isPending,
    runAction: async () => {
      if (await confirm(change.confirmation)) {
        mutation.mutate();
      }
    },
  };
}

interface CardSharing {
  shareCards: (passengers: Passenger[]) => void;
  isSharing: boolean;
}

export function useShareCards(): CardSharing {
  const { t } = useTranslation();
  const { shareDownload, isSharing } = useShareDownload();
  return {
    isSharing,
    shareCards: passengers =>
      shareDownload({
        download: api =>
          downloadCards(
            api,
            passengers.map(passenger => passenger.id),
          ),
        title: t('passenger.card.fileTitle', {
          count: passengers.length,
          name: passengers[0]?.name,
        }),
        extension: 'pdf',
        passengers,
      }),
  };
}
