import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../../core/api.context';
import type { Passenger, PlannedAbsence } from '../../../../core/api.generated';
import {
  Avatar,
  IconButton,
  ListGroup,
  ListRow,
  SectionHeader,
  Sheet,
} from '../../../../shared/components';
import { useFormatter } from '../../../../shared/hooks';
import { useConfirmedChange } from '../../passenger.mutations';
import { deleteAbsence } from '../../passenger.repository';
import { AbsenceForm } from './absence-form.component';

export function AbsenceSection({
  passenger,
}: {
  passenger: Passenger;
}): ReactElement {
  const { t } = useTranslation();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const closeForm = (): void => setIsFormOpen(false);
  return (
    <>
      <SectionHeader title={t('passenger.section.absences')} />
      <ListGroup>
        {passenger.plannedAbsences.map(absence => (
          <AbsenceRow
            key={absence.id}
            passenger={passenger}
            absence={absence}
          />
        ))}
        <ListRow
          icon="add-circle"
          title={t('passenger.absence.add')}
          subtitle={t('passenger.absence.addHint')}
          onPress={() => setIsFormOpen(true)}
        />
      </ListGroup>
      {isFormOpen && (
        <Sheet
          title={t('passenger.absence.add')}
          subtitle={passenger.name}
          leading={
            <Avatar name={passenger.name} photoUrl={passenger.photoUrl} />
          }
          onClose={closeForm}
        >
          <AbsenceForm passengerId={passenger.id} onSaved={closeForm} />
        </Sheet>
      )}
    </>
  );
}

function AbsenceRow({
  passenger,
  absence,
}: {
  passenger: Passenger;
  absence: PlannedAbsence;
}): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { formatDate } = useFormatter();
  const start = formatDate(absence.startDate, 'short');
  const end = formatDate(absence.endDate, 'short');
  const dates =
    absence.startDate === absence.endDate
      ? start
      : t('passenger.absence.range', { start, end });
  const removal = useConfirmedChange({
    confirmation: {
      title: t('passenger.absence.removeQuestion', { name: passenger.name }),
      message: t('passenger.absence.removeMessage', { dates }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
    sendRequest: () => deleteAbsence(api, passenger.id, absence.id),
    successMessage: t('passenger.absence.removed'),
  });
  return (
    <ListRow
      icon="pause-circle"
      title={dates}
      subtitle={[t(`passenger.absence.period.${absence.period}`), absence.note]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <IconButton
          icon="trash-outline"
          label={t('passenger.absence.remove', { dates })}
          isDisabled={removal.isRunning}
          onPress={removal.runAction}
        />
      }
    />
  );
}
