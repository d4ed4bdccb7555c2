import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useToast } from '../../../shared/hooks';
import { usePersistor } from '../../../store/hooks';
import type { RootState } from '../../../store/store';
import type { EventDraft } from '../domain/verification';
import { useDriverServices } from '../driver.context';
import { queueEnd, queueEvent, queueStart } from '../services/write-recorder';

/** Each function resolves once its write is on disk, or to false when the write no longer applies. */
interface Recorder {
  recordStart: () => Promise<boolean>;
  recordEnd: () => Promise<boolean>;
  recordEvent: (draft: EventDraft) => Promise<boolean>;
}

export function useRecorder(tripId: string): Recorder {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const persistor = usePersistor();
  const { showFailure } = useToast();
  const { positionStore } = useDriverServices();

  const saveQueue = async (isQueued: boolean): Promise<boolean> => {
    if (isQueued) {
      // With a full disk the write is still sent from memory, so the trip goes on with a warning.
      await persistor
        .flush()
        .catch(() => showFailure(t('trip.queue.notSaved')));
    }
    return isQueued;
  };

  return {
    recordStart: () => saveQueue(queueStart(store, tripId)),
    recordEnd: () => saveQueue(queueEnd(store, tripId)),
    recordEvent: draft =>
      saveQueue(queueEvent(store, tripId, draft, positionStore.getFix())),
  };
}
