import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../../core/api.generated';
import { Sheet } from '../../../../shared/components';
import { NoteForm } from '../../../history';
import type { LiveTripViewModel } from './live-trip.view-model';
import {
  AdditionSheet,
  MoveSheet,
  StopChoiceSheet,
} from './passenger-sheets.component';
import { RiderMenu, TripMenu } from './trip-menus.component';

export function TripDialogs({
  trip,
  model,
}: {
  trip: Trip;
  model: LiveTripViewModel;
}): ReactElement | null {
  const { t } = useTranslation();
  const { dialog, closureDrafts, passengerChanges: changes } = model;
  const onClose = (): void => model.setDialog(undefined);
  switch (dialog?.kind) {
    case undefined:
      return null;
    case 'menu':
      return <TripMenu trip={trip} model={model} onClose={onClose} />;
    case 'riderMenu':
      return (
        <RiderMenu
          trip={trip}
          model={model}
          rider={dialog.rider}
          onClose={onClose}
        />
      );
    case 'addition':
      return <AdditionSheet trip={trip} changes={changes} onClose={onClose} />;
    case 'stopChoice':
      return (
        <StopChoiceSheet
          trip={trip}
          changes={changes}
          passenger={dialog.passenger}
          onClose={onClose}
        />
      );
    case 'move':
      return (
        <MoveSheet
          trip={trip}
          changes={changes}
          passenger={dialog.passenger}
          onClose={onClose}
        />
      );
    case 'closure':
      return (
        <Sheet
          title={dialog.passenger.name}
          subtitle={t('dispatch.closure.description')}
          onClose={onClose}
        >
          <NoteForm
            label={t('dispatch.closure.note')}
            hint={t('dispatch.closure.hint')}
            submitLabel={t('dispatch.closure.action')}
            initialText={closureDrafts.get(dialog.passenger.id) ?? ''}
            onTextChange={text => closureDrafts.set(dialog.passenger.id, text)}
            saveNote={note => model.closeRecord(dialog.passenger, note)}
          />
        </Sheet>
      );
  }
}
