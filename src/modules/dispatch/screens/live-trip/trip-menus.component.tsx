import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../../core/api.generated';
import { ActionSheet, type SheetAction } from '../../../../shared/components';
import type { PassengerWithRecord } from '../../../../shared/domain/trip-passengers';
import { useCallPhone } from '../../../../shared/hooks';
import type { LiveTripViewModel } from './live-trip.view-model';

interface MenuProps {
  trip: Trip;
  viewModel: LiveTripViewModel;
  onClose: () => void;
}

export function TripMenu({
  trip,
  viewModel,
  onClose,
}: MenuProps): ReactElement {
  const { t } = useTranslation();
  const actions: SheetAction[] = [];
  if (trip.state === 'Scheduled') {
    actions.push({
      title: t('dispatch.passenger.add'),
      icon: 'person-add-outline',
      onPress: () => viewModel.setDialog({ kind: 'addition' }),
    });
  }
  if (trip.isOpen) {
    actions.push({
      title: t('dispatch.trip.changeDriver'),
      icon: 'swap-horizontal',
      onPress: viewModel.openForm,
    });
  }
  actions.push({
    title: t('dispatch.trip.print'),
    subtitle: t('dispatch.trip.printHint'),
    icon: 'print-outline',
    onPress: viewModel.printManifest,
  });
  if (trip.state === 'Scheduled' || trip.state === 'InProgress') {
    actions.push({
      title: t('dispatch.cancel.action'),
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: viewModel.cancelTrip,
    });
  }
  return <ActionSheet title={trip.name} actions={actions} onClose={onClose} />;
}

export function PassengerMenu({
  trip,
  viewModel,
  passenger,
  onClose,
}: MenuProps & { passenger: PassengerWithRecord }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callPhone = useCallPhone();
  const actions = passenger.contacts.flatMap(
    ({ name, relationship, phone }): SheetAction[] =>
      phone
        ? [
            {
              title: t('common.call', { name }),
              subtitle: [relationship, phone].filter(Boolean).join(' · '),
              icon: 'call-outline',
              onPress: () => callPhone(phone),
            },
          ]
        : [],
  );
  actions.push({
    title: t('dispatch.passenger.openProfile'),
    icon: 'person-outline',
    onPress: () =>
      navigation.navigate('PassengerDetail', { passengerId: passenger.id }),
  });
  if (trip.state === 'Scheduled') {
    actions.push(
      {
        title: t('dispatch.passenger.move'),
        icon: 'swap-horizontal',
        onPress: () => viewModel.setDialog({ kind: 'move', passenger }),
      },
      {
        title: t('dispatch.passenger.remove'),
        icon: 'person-remove-outline',
        isDestructive: true,
        onPress: () => viewModel.passengerChanges.removePassenger(passenger),
      },
    );
  }
  if (trip.state === 'Cancelled' && passenger.record.status === 'PickedUp') {
    actions.push({
      title: t('dispatch.closure.action'),
      icon: 'checkmark-done',
      onPress: () => viewModel.setDialog({ kind: 'closure', passenger }),
    });
  }
  return (
    <ActionSheet
      title={passenger.name}
      subtitle={
        passenger.addedForDay ? t('dispatch.passenger.addedForDay') : undefined
      }
      actions={actions}
      onClose={onClose}
    />
  );
}
