import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getApiError } from '../../../../core/api-error';
import type {
  Coordinates,
  Organisation,
  Passenger,
} from '../../../../core/api.generated';
import { queryKeys } from '../../../../core/query-keys';
import type { LocalFile } from '../../../../platform/files';
import { usePlatform } from '../../../../platform/platform.context';
import {
  useDescribeError,
  useDiscardGuard,
  useToast,
} from '../../../../shared/hooks';
import {
  createPassengerSchema,
  type PassengerValues,
  convertToValues,
} from './passenger-values';
import { useSavePassenger } from './use-save-passenger.hook';

interface PassengerFormViewModel {
  control: Control<PassengerValues>;
  /** Chosen, and not uploaded yet. */
  photo: LocalFile | null;
  /** Where the map opens for a new home address. */
  centre: Coordinates | undefined;
  isSaving: boolean;
  hasPhotoFailed: boolean;
  /** A failure that belongs to no field. */
  error: unknown;
  setPhoto: (photo: LocalFile | null) => void;
  savePassenger: () => void;
}

const isReferenceError = (error: unknown): boolean =>
  getApiError(error)?.code === 'reference_in_use';

export function usePassengerFormViewModel(
  passenger: Passenger | undefined,
): PassengerFormViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { files } = usePlatform();
  const toast = useToast();
  const describeError = useDescribeError();
  const [initialValues] = useState(() => convertToValues(passenger));
  const [photo, setPhoto] = useState<LocalFile | null>(null);
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createPassengerSchema(t)),
  });
  const releaseGuard = useDiscardGuard(
    form.formState.isDirty || photo !== null,
  );
  const { saving, hasPhotoFailed } = useSavePassenger(
    passenger?.id,
    initialValues,
  );

  // The photo is a temporary file, deleted when it is replaced or the form closes.
  useEffect(() => {
    if (photo) {
      return () => {
        void files.deleteFile(photo);
      };
    }
  }, [files, photo]);

  const closeForm = (saved: Passenger): void => {
    releaseGuard();
    if (passenger) {
      toast.showSuccess(t('common.saved'));
      navigation.goBack();
    } else {
      navigation.dispatch(
        StackActions.replace('PassengerDetail', {
          passengerId: saved.id,
          isNew: true,
        }),
      );
    }
  };

  const showFieldError = (error: unknown): void => {
    if (isReferenceError(error)) {
      form.setError(
        'reference',
        { message: describeError(error) },
        { shouldFocus: true },
      );
    }
  };

  return {
    control: form.control,
    photo,
    centre: queryClient.getQueryData<Organisation>(queryKeys.organisation)
      ?.centre,
    isSaving: saving.isPending,
    hasPhotoFailed,
    error: isReferenceError(saving.error) ? null : saving.error,
    setPhoto,
    savePassenger: form.handleSubmit(values =>
      saving.mutate(
        { values, photo },
        { onSuccess: closeForm, onError: showFieldError },
      ),
    ),
  };
}
