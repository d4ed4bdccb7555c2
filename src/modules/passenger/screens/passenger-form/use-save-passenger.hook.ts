import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useApi } from '../../../../core/api.context';
import type { Passenger } from '../../../../core/api.generated';
import type { LocalFile } from '../../../../platform/files';
import { usePlatform } from '../../../../platform/platform.context';
import { useCachePassenger } from '../../passenger.mutations';
import {
  createPassenger,
  updatePassenger,
  uploadPhoto,
} from '../../passenger.repository';
import {
  type PassengerValues,
  selectChangedValues,
  toCreation,
  toUpdate,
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
  const [id] = useState(() => passengerId ?? generateUuid());
  const [hasFailedBefore, setHasFailedBefore] = useState(false);
  const [areDetailsSaved, setAreDetailsSaved] = useState(false);

  // A failed attempt may have stored earlier values, so a retry overwrites every field.
  const saveDetails = async (values: PassengerValues): Promise<Passenger> => {
    if (passengerId) {
      const changes = hasFailedBefore
        ? values
        : selectChangedValues(values, initialValues);
      return updatePassenger(api, id, toUpdate(changes));
    }
    const created = await createPassenger(api, { ...toCreation(values), id });
    return hasFailedBefore
      ? updatePassenger(api, id, toUpdate(values))
      : created;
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
    onError: () => setHasFailedBefore(true),
  });

  return { saving, hasPhotoFailed: saving.isError && areDetailsSaved };
}
