import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../core/api.context';
import type { Passenger } from '../../core/api.generated';
import { queryKeys } from '../../core/query-keys';
import {
  type Confirmation,
  useConfirm,
  useInvalidatePlan,
  useToast,
} from '../../shared/hooks';
import { updatePassenger } from './passenger.repository';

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

interface PassengerAction {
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

/** Returns the function that saves a passenger's home. A failure is shown in a toast. */
export function useSaveHome(): (passenger: Passenger) => void {
  const { t } = useTranslation();
  const api = useApi();
  const { showFailure } = useToast();
  const cachePassenger = useCachePassenger();
  return useMutation({
    mutationFn: ({ id, homeAddress, homeCoordinates }: Passenger) =>
      updatePassenger(api, id, { homeAddress, homeCoordinates }),
    onSuccess: cachePassenger,
    onError: (_, { name }) =>
      showFailure(t('passenger.homeNotSaved', { name })),
  }).mutate;
}
