import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useApi } from '../../../../core/api.context';
import type { Passenger } from '../../../../core/api.generated';
import type { LocalFile } from '../../../../platform/files';
import { usePlatform } from '../../../../platform/platform.context';
import {
  useIdempotentCreation,
  useInvalidatePlan,
} from '../../../../shared/hooks';
import { useCachePassenger } from '../../passenger.mutations';
import {
  createPassenger,
  updatePassenger,
  uploadPhoto,
} from '../../passenger.repository';
import {
  type PassengerValues,
  selectChangedValues,
  convertToCreation,
  convertToUpdate,
} from './passenger-values';

interface Submission {
  values: PassengerValues;
  photo: LocalFile | null;
}

interface PassengerSaving {
  saving: UseMutationResult<Passenger, Error, Submission>;
  /** The details were stored, and only the photo upload failed. */
  hasPhotoFailed: boolean;
}

/** Saves the details, then the photo. Without `passengerId`, it creates the passenger, once. */
export function useSavePassenger(
  passengerId: string | undefined,
  initialValues: PassengerValues,
): PassengerSaving {
  const api = useApi();
  const { files } = usePlatform();
  const cachePassenger = useCachePassenger();
  const invalidatePlan = useInvalidatePlan();
  const createIdempotently = useIdempotentCreation();
  const [id] = useState(() => passengerId ?? createUuid());
  const [hasFailedBefore, setHasFailedBefore] = useState(false);
  const [areDetailsSaved, setAreDetailsSaved] = useState(false);

  const saveDetails = (values: PassengerValues): Promise<Passenger> => {
    if (!passengerId) {
      return createIdempotently(
        () => createPassenger(api, { ...convertToCreation(values), id }),
        () => updatePassenger(api, id, convertToUpdate(values)),
      );
    }
    // A failed attempt may have stored a value that has since been edited back.
    const changes = hasFailedBefore
      ? values
      : selectChangedValues(values, initialValues);
    return updatePassenger(api, id, convertToUpdate(changes));
  };

  const saving = useMutation({
    mutationFn: async ({ values, photo }: Submission) => {
      setAreDetailsSaved(false);
      const saved = await saveDetails(values);
      if (!photo) {
        return saved;
      }
      setAreDetailsSaved(true);
      cachePassenger(saved);
      const form = new FormData();
      await files.appendToForm(form, 'photo', photo);
      return uploadPhoto(api, id, form);
    },
    onSuccess: cachePassenger,
    onError: () => {
      setHasFailedBefore(true);
      invalidatePlan();
    },
  });

  return { saving, hasPhotoFailed: saving.isError && areDetailsSaved };
}
