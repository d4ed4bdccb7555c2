import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  type ButtonProps,
  EmptyState,
  QueryPlaceholder,
  Screen,
  ScrollBody,
  StaleBanner,
} from '../../../../shared/components';
import { useFormatter } from '../../../../shared/hooks';
import { ComingDays } from '../../components/coming-days.component';
import { PassengerPicker } from '../../components/passenger-picker.component';
import { Timeline } from '../../components/timeline.component';
import { StatusCard } from '../../components/status-card.component';
import { type StatusViewModel, useStatusViewModel } from './status.view-model';

export function StatusScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const viewModel = useStatusViewModel();
  return (
    <Screen
      title={t('common.today')}
      subtitle={formatDate(viewModel.date)}
      hasBackButton={false}
    >
      <ScrollBody onRefresh={viewModel.query.refetch}>
        <StaleBanner query={viewModel.query} />
        <StatusContent {...viewModel} />
      </ScrollBody>
    </Screen>
  );
}

function StatusContent({
  query,
  now,
  passengers,
  passenger,
  ride,
  needsAttention,
  selectPassenger,
  callCentre,
}: StatusViewModel): ReactElement {
  const { t } = useTranslation();
  if (!query.data) {
    return <QueryPlaceholder query={query} />;
  }
  const { centreName } = query.data;
  const callButton: ButtonProps | undefined = callCentre && {
    label: t('family.callCentre'),
    icon: 'call',
    onPress: callCentre,
  };
  if (!passenger) {
    return (
      <EmptyState
        icon="people"
        title={t('family.unlinked.title')}
        message={t('family.unlinked.message', { centre: centreName })}
        action={callButton}
      />
    );
  }
  return (
    <>
      {passengers.length > 1 && (
        <PassengerPicker
          passengers={passengers}
          selectedId={passenger.id}
          centreName={centreName}
          onSelect={selectPassenger}
        />
      )}
      <StatusCard
        passenger={passenger}
        ride={ride}
        centreName={centreName}
        now={now}
        action={needsAttention && callButton && <Button {...callButton} />}
      />
      {ride && <Timeline rides={passenger.rides} />}
      {!needsAttention && callButton && (
        <Button {...callButton} variant="outline" />
      )}
      <ComingDays rides={passenger.upcomingRides} />
    </>
  );
}
