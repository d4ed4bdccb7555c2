import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  type ComponentType,
  type FunctionComponent,
  memo,
  type ReactElement,
  useDeferredValue,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../core/api.generated';
import { EmptyState, Screen, ScrollBody } from '../../../shared/components';
import { useAppSelector } from '../../../store/hooks';
import { selectTrip } from '../store/trip.selectors';

/** Gives `TripScreen` the trip that its route names, which a coordinator can withdraw at any time. */
export function withTrip<Params extends { tripId: string }>(
  TripScreen: ComponentType<{ trip: Trip; params: Params }>,
): FunctionComponent<{ route: { params: Params } }> {
  const MemoisedScreen = memo(TripScreen);
  return function TripRoute({ route: { params } }) {
    const trip = useAppSelector(state => selectTrip(state, params.tripId));
    // A covered screen, such as the map, catches up after the visible one has shown a scan's result.
    const deferredTrip = useDeferredValue(trip);
    const shownTrip = useIsFocused() ? trip : deferredTrip;
    return shownTrip ? (
      <MemoisedScreen trip={shownTrip} params={params} />
    ) : (
      <MissingTrip />
    );
  };
}

function MissingTrip(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('trip.withdrawn.screenTitle')}>
      <ScrollBody>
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
        />
      </ScrollBody>
    </Screen>
  );
}
