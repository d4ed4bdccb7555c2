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
import { PassengerMenu, TripMenu } from './trip-menus.component';

export function TripDialogs({
  trip,
  viewModel,
}: {
  trip: Trip;
  viewModel: LiveTripViewModel;
}): ReactElement | null {
  const { t } = useTranslation();
  const { dialog, passengerChanges: changes } = viewModel;
  const onClose = (): void => viewModel.setDialog(undefined);
  switch (dialog?.kind) {
    case undefined:
      return null;
    case 'menu':
      return <TripMenu trip={trip} viewModel={viewModel} onClose={onClose} />;
    case 'passengerMenu':
      return (
        <PassengerMenu
          trip={trip}
          viewModel={viewModel}
          passenger={dialog.passenger}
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
            saveNote={note => viewModel.closeRecord(dialog.passenger, note)}
          />
        </Sheet>
      );
  }
}
