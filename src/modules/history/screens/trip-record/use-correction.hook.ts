import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useApi } from '../../../../core/api.context';
import type { TripNote } from '../../../../core/api.generated';
import { useInvalidatePlan, useToast } from '../../../../shared/hooks';
import { createNote } from '../../history.repository';

interface Correction {
  /** Undefined for a note about the whole trip. */
  passengerId: string | undefined;
  setPassengerId: (passengerId: string | undefined) => void;
  saveNote: (text: string) => Promise<void>;
}

export function useCorrection(tripId: string, onSaved: () => void): Correction {
  const { t } = useTranslation();
  const api = useApi();
  const toast = useToast();
  const invalidatePlan = useInvalidatePlan();
  const [passengerId, setPassengerId] = useState<string>();
  const noteId = useRef(createUuid());

  const saveNote = async (text: string): Promise<void> => {
    const storeNote = (): Promise<TripNote> =>
      createNote(api, tripId, {
        id: noteId.current,
        passengerId,
        text,
      }).finally(invalidatePlan);
    const stored = await storeNote();
    // An earlier attempt was stored though its reply was lost. Notes are append-only, so the edit follows it.
    if (stored.text !== text || stored.passengerId !== passengerId) {
      noteId.current = createUuid();
      await storeNote();
    }
    toast.showSuccess(t('history.note.saved'));
    onSaved();
  };

  return { passengerId, setPassengerId, saveNote };
}
