import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScrollBody } from '../../../shared/components';
import { useCoordinatorCall } from '../hooks/use-coordinator-call.hook';
import { QueueBanner } from './queue-banner.component';

/** Replaces the screens of a trip that is no longer assigned to this driver. */
export function MissingTrip(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const call = useCoordinatorCall();
  return (
    <Screen title={t('trip.withdrawn.screenTitle')}>
      <ScrollBody>
        <QueueBanner />
        <EmptyState
          icon="swap-horizontal"
          tone="warning"
          title={t('trip.withdrawn.title')}
          message={t('trip.withdrawn.message')}
          action={{
            label: t('trip.backToToday'),
            onPress: () =>
              navigation.navigate('Today', undefined, { pop: true }),
          }}
          secondaryAction={call}
        />
      </ScrollBody>
    </Screen>
  );
}
