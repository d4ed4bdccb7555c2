import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { useApi } from '../../../../core/api.context';
import type { Trip } from '../../../../core/api.generated';
import {
  useFormatter,
  useInvalidatePlan,
  useShareDownload,
  useToast,
} from '../../../../shared/hooks';
import { createNote, downloadTripRecord } from '../../history.repository';

/** The note being written. It is kept when its sheet is dismissed. */
export interface Correction {
  isOpen: boolean;
  /** Undefined for a note about the whole trip. */
  passengerId: string | undefined;
  getText: () => string;
  setText: (text: string) => void;
  setPassengerId: (passengerId: string | undefined) => void;
  openSheet: () => void;
  closeSheet: () => void;
  saveNote: (text: string) => Promise<void>;
}

interface TripRecordViewModel {
  correction: Correction;
  isExporting: boolean;
  exportRecord: () => void;
}

export function useTripRecordViewModel(trip: Trip): TripRecordViewModel {
  const { formatDate } = useFormatter();
  const { shareDownload, isSharing } = useShareDownload();
  return {
    correction: useCorrection(trip.id),
    isExporting: isSharing,
    exportRecord: () =>
      shareDownload({
        download: api => downloadTripRecord(api, trip.id),
        title: `${trip.name} ${formatDate(trip.date, 'medium')}`,
        extension: 'csv',
      }),
  };
}

function useCorrection(tripId: string): Correction {
  const { t } = useTranslation();
  const api = useApi();
  const toast = useToast();
  const invalidatePlan = useInvalidatePlan();
  const [isOpen, setIsOpen] = useState(false);
  const [passengerId, setPassengerId] = useState<string>();
  const draft = useRef({ id: generateUuid(), text: '' });

  const saveNote = async (text: string): Promise<void> => {
    const note = { passengerId, text };
    const stored = await createNote(api, tripId, {
      ...note,
      id: draft.current.id,
    });
    // An earlier attempt was stored though its reply was lost. Notes are append-only, so the edit follows it.
    if (stored.text !== text || stored.passengerId !== passengerId) {
      draft.current.id = generateUuid();
      await createNote(api, tripId, { ...note, id: draft.current.id });
    }
    draft.current = { id: generateUuid(), text: '' };
    setPassengerId(undefined);
    setIsOpen(false);
    invalidatePlan();
    toast.showSuccess(t('history.note.saved'));
  };

  return {
    isOpen,
    passengerId,
    getText: () => draft.current.text,
    setText: text => {
      draft.current.text = text;
    },
    setPassengerId,
    openSheet: () => setIsOpen(true),
    closeSheet: () => setIsOpen(false),
    saveNote,
  };
}
