import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripSummary } from '../../../core/api.generated';
import { Banner } from '../../../shared/components';

/** For a trip with `needsDriver`. It opens the form that changes the driver. */
export function DriverUnavailableBanner({
  trip,
}: {
  trip: Pick<TripSummary, 'id' | 'name' | 'driverName'>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      tone="danger"
      title={t('dispatch.needsDriver.title', { trip: trip.name })}
      message={t('dispatch.needsDriver.message', { name: trip.driverName })}
      onPress={() => navigation.navigate('TripForm', { tripId: trip.id })}
    />
  );
}
