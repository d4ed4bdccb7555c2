import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Alert, Board, TripSummary } from '../../../../core/api.generated';
import { POLLING_INTERVAL_MS } from '../../../../core/query-client';
import {
  Banner,
  CardSectionList,
  Chip,
  EmptyState,
  StaleBanner,
  StatRow,
} from '../../../../shared/components';
import { useFormatter, useNow } from '../../../../shared/hooks';
import { TripCard } from '../../../history';
import { DriverUnavailableBanner } from '../../components/driver-unavailable-banner.component';
import { AlertRow } from './alert-row.component';
import { AlertSheet } from './alert-sheet.component';
import type { BoardViewModel } from './board.view-model';
import { FleetMap } from './fleet-map.component';
import { OpenTripCard } from './open-trip-card.component';

export function BoardList({
  board,
  viewModel,
}: {
  board: Board;
  viewModel: BoardViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const now = useNow(POLLING_INTERVAL_MS);
  const [selectedAlert, setSelectedAlert] = useState<Alert>();
  const { counts } = board;
  const { isToday, openTrips, scheduledTrips } = viewModel;
  const hasTripsOnDate = board.trips.some(trip => trip.date === board.date);

  const renderTripCard = (trip: TripSummary): ReactElement => (
    <TripCard
      key={trip.id}
      trip={trip}
      onPress={() => viewModel.openTrip(trip.id)}
    >
      {trip.needsDriver && (
        <Chip
          icon="alert-circle"
          tone="danger"
          label={t('dispatch.needsDriver.chip')}
        />
      )}
    </TripCard>
  );

  const emptyState = (
    <EmptyState
      icon="bus"
      title={t(
        isToday ? 'dispatch.board.emptyToday' : 'dispatch.board.emptyDate',
      )}
      message={t('dispatch.board.emptyMessage')}
      action={{
        label: t('dispatch.board.planTrip'),
        icon: 'add',
        onPress: viewModel.openTripForm,
      }}
    />
  );

  const sections = [
    {
      title: t('dispatch.board.needsAttention'),
      rows: [
        ...viewModel.alerts.map(alert => (
          <AlertRow
            key={alert.key}
            alert={alert}
            onPress={() => setSelectedAlert(alert)}
          />
        )),
        ...scheduledTrips
          .filter(trip => trip.needsDriver)
          .map(trip => <DriverUnavailableBanner key={trip.id} trip={trip} />),
      ],
    },
    {
      title: t(
        isToday ? 'dispatch.board.inProgress' : 'dispatch.board.inProgressNow',
      ),
      rows: openTrips.map(trip => (
        <OpenTripCard
          key={trip.id}
          trip={trip}
          now={now}
          onPress={() => viewModel.openTrip(trip.id)}
        />
      )),
    },
    {
      title: t(isToday ? 'dispatch.board.later' : 'dispatch.board.scheduled'),
      rows: scheduledTrips.map(renderTripCard),
    },
    {
      title: t('dispatch.board.finished'),
      rows: viewModel.finishedTrips.map(renderTripCard),
    },
  ];

  return (
    <>
      <CardSectionList
        sections={sections}
        onRefresh={viewModel.query.refetch}
        cover={
          isToday &&
          board.trips.length > 0 && (
            <FleetMap centre={board.centre} trips={openTrips} now={now} />
          )
        }
        header={
          <>
            <StaleBanner query={viewModel.query} />
            {!isToday && (
              <Banner
                tone="primary"
                icon="calendar"
                title={formatDate(board.date)}
                message={t('dispatch.board.backToToday')}
                onPress={viewModel.showToday}
              />
            )}
            {isToday && board.trips.length > 0 && (
              <StatRow
                stats={[
                  { label: t('dispatch.board.atHome'), value: counts.atHome },
                  {
                    label: t('dispatch.board.onBoard'),
                    value: counts.onBoard,
                    color: 'success',
                  },
                  {
                    label: t('dispatch.board.atCentre'),
                    value: counts.atCentre,
                    color: 'primary',
                  },
                  {
                    label: t('dispatch.board.absent'),
                    value: counts.absent,
                    color: 'danger',
                  },
                ]}
              />
            )}
          </>
        }
        placeholder={emptyState}
        footer={!hasTripsOnDate && openTrips.length > 0 && emptyState}
      />
      {selectedAlert && (
        <AlertSheet
          alert={selectedAlert}
          onOpenTrip={() => viewModel.openTrip(selectedAlert.tripId)}
          onAcknowledge={() => viewModel.acknowledgeAlert(selectedAlert)}
          onClose={() => setSelectedAlert(undefined)}
        />
      )}
    </>
  );
}
