import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../../core/api.context';
import type { Passenger } from '../../../../core/api.generated';
import { queryKeys } from '../../../../core/query-keys';
import {
  useConfirm,
  useInvalidatePlan,
  useToast,
} from '../../../../shared/hooks';
import { deletePassenger } from '../../passenger.repository';

interface PassengerDetailViewModel {
  isDeleting: boolean;
  confirmDeletion: () => Promise<void>;
}

export function usePassengerDetailViewModel({
  id,
  name,
}: Passenger): PassengerDetailViewModel {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const toast = useToast();
  const invalidatePlan = useInvalidatePlan();

  const deletion = useMutation({
    mutationFn: () => deletePassenger(api, id),
    onSuccess: () => {
      if (navigation.isFocused()) {
        navigation.goBack();
      }
      queryClient.setQueryData<Passenger[]>(queryKeys.passengers, passengers =>
        passengers?.filter(passenger => passenger.id !== id),
      );
      toast.showSuccess(t('passenger.deletion.done', { name }));
    },
    onError: toast.showError,
    onSettled: invalidatePlan,
  });

  return {
    isDeleting: deletion.isPending,
    confirmDeletion: async () => {
      const isConfirmed = await confirm({
        title: t('passenger.deletion.question', { name }),
        message: t('passenger.deletion.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        deletion.mutate();
      }
    },
  };
}
