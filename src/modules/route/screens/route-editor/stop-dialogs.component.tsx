import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../../shared/components';
import { PlacePicker } from '../../../address';
import { PassengerPicker } from '../../components/passenger-picker.component';
import type { RouteEditorViewModel } from './route-editor.view-model';
import { StopSheet } from './stop-sheet.component';

/** The sheets and pickers that add or change a stop. */
export function StopDialogs({
  editor,
}: {
  editor: RouteEditorViewModel;
}): ReactElement | null {
  const { t } = useTranslation();
  const { draft, dialog, openDialog, closeDialog } = editor;
  const pickerProps = {
    nearby: draft.homeStops.at(-1) ?? draft.centre,
    onClose: closeDialog,
  };

  switch (dialog?.kind) {
    case 'stopSource':
      return (
        <ActionSheet
          title={t('route.stop.add')}
          onClose={closeDialog}
          actions={[
            {
              icon: 'people-outline',
              title: t('route.source.homes'),
              subtitle: t('route.source.homesHint'),
              onPress: () => openDialog({ kind: 'homes' }),
            },
            {
              icon: 'location-outline',
              title: t('route.source.place'),
              subtitle: t('route.source.placeHint'),
              onPress: () => openDialog({ kind: 'newPlace' }),
            },
          ]}
        />
      );
    case 'homes':
      return (
        <PassengerPicker
          draft={draft}
          onConfirm={editor.addPassengerHomes}
          onClose={closeDialog}
        />
      );
    case 'newPlace':
      return (
        <PlacePicker
          {...pickerProps}
          title={t('route.stop.new')}
          onConfirm={editor.addPlace}
        />
      );
    case 'unlocatedHome': {
      const { passenger, remaining } = dialog;
      return (
        <PlacePicker
          {...pickerProps}
          key={passenger.id}
          onClose={() => editor.skipHomes([passenger, ...remaining])}
          title={t('route.stop.homeOf', { name: passenger.name })}
          initialValue={{
            address: passenger.homeAddress,
            coordinates: passenger.homeCoordinates,
          }}
          onConfirm={place => editor.locateHome(passenger, place, remaining)}
        />
      );
    }
  }

  const stopId = dialog && 'stopId' in dialog ? dialog.stopId : undefined;
  const stop = draft.homeStops.find(({ id }) => id === stopId);
  if (!stop) {
    return null;
  }
  switch (dialog?.kind) {
    case 'stopPlace':
      return (
        <PlacePicker
          {...pickerProps}
          title={stop.label}
          initialValue={{ address: stop.address, coordinates: stop }}
          onConfirm={place => {
            closeDialog();
            editor.setPlace(stop.id, place);
          }}
        />
      );
    case 'stopPassengers':
      return (
        <PassengerPicker
          draft={draft}
          stop={stop}
          onConfirm={passengers => {
            closeDialog();
            editor.setPassengers(
              stop.id,
              passengers.map(({ id }) => id),
            );
          }}
          onClose={closeDialog}
        />
      );
    default:
      return <StopSheet editor={editor} stop={stop} />;
  }
}
