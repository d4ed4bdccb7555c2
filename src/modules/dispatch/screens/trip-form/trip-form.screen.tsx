import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/route-params';
import {
  EmptyState,
  QueryScreen,
  Screen,
  ScrollBody,
} from '../../../../shared/components';
import { useTrip } from '../../../history';
import { useRoutes } from '../../../route';
import { useDrivers } from '../../../user';
import { TripForm } from './trip-form.component';
import type { TripFormOptions } from './trip-form.view-model';

type Presets = Omit<TripFormOptions, 'routes' | 'drivers'>;

export function TripFormScreen({
  route,
}: ScreenProps<'TripForm'>): ReactElement {
  const { tripId, ...presets } = route.params ?? {};
  return tripId ? (
    <TripLoader tripId={tripId} />
  ) : (
    <ChoicesLoader {...presets} />
  );
}

function TripLoader({ tripId }: { tripId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useTrip(tripId);
  return query.data ? (
    <ChoicesLoader trip={query.data} />
  ) : (
    <QueryScreen title={t('dispatch.form.editTitle')} query={query} />
  );
}

/** Shows the form once there is a route and a driver to choose. */
function ChoicesLoader(presets: Presets): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routes = useRoutes();
  const drivers = useDrivers();
  const title = t(
    presets.trip ? 'dispatch.form.editTitle' : 'dispatch.form.newTitle',
  );
  if (!routes.data || !drivers.data) {
    return <QueryScreen title={title} query={routes.data ? drivers : routes} />;
  }
  const isRouteMissing = !presets.trip && routes.data.length === 0;
  if (!isRouteMissing && drivers.data.length > 0) {
    return (
      <TripForm
        {...presets}
        title={title}
        routes={routes.data}
        drivers={drivers.data}
      />
    );
  }
  const missing = isRouteMissing ? 'noRoute' : 'noDriver';
  return (
    <Screen title={title}>
      <ScrollBody>
        <EmptyState
          icon={isRouteMissing ? 'map' : 'person-add'}
          title={t(`dispatch.form.${missing}.title`)}
          message={t(`dispatch.form.${missing}.message`)}
          action={{
            label: t(`dispatch.form.${missing}.action`),
            icon: 'add',
            onPress: () =>
              isRouteMissing
                ? navigation.navigate('RouteEditor')
                : navigation.navigate('PersonForm', { role: 'driver' }),
          }}
        />
      </ScrollBody>
    </Screen>
  );
}
