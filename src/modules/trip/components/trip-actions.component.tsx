import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../core/api.generated';
import {
  ActionSheet,
  IconButton,
  type SheetAction,
} from '../../../shared/components';
import { useCallPhone } from '../../../shared/hooks';
import { useCurrentUser } from '../../auth';

/** The app bar's buttons, which keep every view of the trip in reach. */
export function TripActions({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routeName = useRoute().name;
  const callPhone = useCallPhone();
  const { organisation } = useCurrentUser();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const openScreen = (
    name: 'TripDetail' | 'TripPassengers' | 'TripSummary',
  ): void => navigation.navigate(name, { tripId: trip.id }, { pop: true });

  const actions: SheetAction[] = [];
  if (routeName !== 'TripDetail') {
    actions.push({
      title: t('trip.menu.stops'),
      subtitle: t('trip.menu.stopsHint'),
      icon: 'list',
      onPress: () => openScreen('TripDetail'),
    });
  }
  actions.push({
    title: t('trip.summary.title'),
    subtitle: t('trip.menu.summaryHint'),
    icon: 'flag-outline',
    onPress: () => openScreen('TripSummary'),
  });
  if (organisation.phone) {
    actions.push({
      title: t('common.call', { name: organisation.name }),
      subtitle: organisation.phone,
      icon: 'call-outline',
      onPress: () => callPhone(organisation.phone),
    });
  }

  return (
    <>
      <IconButton
        icon="people-outline"
        label={t('trip.passengers.title')}
        onPress={() => openScreen('TripPassengers')}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title={trip.name}
          actions={actions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
