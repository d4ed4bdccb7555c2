import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../../core/api.generated';
import { SelectField, Sheet } from '../../../../shared/components';
import { NoteForm } from '../../components/note-form.component';
import { useCorrection } from './use-correction.hook';

const WHOLE_TRIP = '';

export function CorrectionSheet({
  trip,
  onClose,
}: {
  trip: Trip;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const correction = useCorrection(trip.id, onClose);
  return (
    <Sheet title={t('history.note.title')} onClose={onClose}>
      <SelectField
        label={t('history.note.subject')}
        options={[
          { value: WHOLE_TRIP, label: t('history.note.wholeTrip') },
          ...trip.passengers.map(({ id, name }) => ({
            value: id,
            label: name,
          })),
        ]}
        value={correction.passengerId ?? WHOLE_TRIP}
        onChange={value =>
          correction.setPassengerId(value === WHOLE_TRIP ? undefined : value)
        }
      />
      <NoteForm
        label={t('history.note.text')}
        hint={t('history.note.hint')}
        submitLabel={t('history.note.save')}
        saveNote={correction.saveNote}
      />
    </Sheet>
  );
}
