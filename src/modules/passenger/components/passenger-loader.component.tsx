import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Passenger } from '../../../core/api.generated';
import {
  EmptyState,
  QueryScreen,
  Screen,
  ScrollBody,
} from '../../../shared/components';
import { usePassengers } from '../passenger.queries';

interface PassengerLoaderProps {
  passengerId: string;
  renderScreen: (passenger: Passenger) => ReactElement;
}

/** Shows the loading, failed or deleted state in place of a passenger's screen. */
export function PassengerLoader({
  passengerId,
  renderScreen,
}: PassengerLoaderProps): ReactElement {
  const { t } = useTranslation();
  const query = usePassengers();
  const passenger = query.data?.find(({ id }) => id === passengerId);
  if (passenger) {
    return renderScreen(passenger);
  }
  if (!query.isSuccess || query.isFetching) {
    return <QueryScreen title={t('passenger.detail.title')} query={query} />;
  }
  return (
    <Screen title={t('passenger.detail.title')}>
      <ScrollBody>
        <EmptyState
          icon="person-remove"
          tone="neutral"
          title={t('passenger.detail.missingTitle')}
          message={t('passenger.detail.missingMessage')}
        />
      </ScrollBody>
    </Screen>
  );
}
