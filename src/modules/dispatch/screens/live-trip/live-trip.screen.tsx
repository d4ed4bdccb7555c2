import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../../core/api.generated';
import { POLLING_INTERVAL_MS } from '../../../../core/query-client';
import type { ScreenProps } from '../../../../navigation/route-params';
import {
  Banner,
  Button,
  CardSectionList,
  ExpandableMap,
  IconButton,
  QueryScreen,
  type QueryState,
  Screen,
  StaleBanner,
  StatusCountRow,
  useStopMarkers,
} from '../../../../shared/components';
import { getItinerary } from '../../../../shared/domain/itinerary';
import {
  filterByStatus,
  listTripPassengers,
} from '../../../../shared/domain/trip-passengers';
import { useFormatter, useNow } from '../../../../shared/hooks';
import { useTrip } from '../../../history';
import { DriverUnavailableBanner } from '../../components/driver-unavailable-banner.component';
import { useVehicleMarkers } from '../../components/vehicle-markers.component';
import { listCurrentEtas } from '../../domain/vehicle-status';
import { DriverCard } from './driver-card.component';
import { useLiveTripViewModel } from './live-trip.view-model';
import { StopCard } from './stop-card.component';
import { TripDialogs } from './trip-dialogs.component';

export function LiveTripScreen({
  route,
}: ScreenProps<'LiveTrip'>): ReactElement {
  const { t } = useTranslation();
  const query = useTrip(route.params.tripId);
  return query.data ? (
    <LiveTrip trip={query.data} query={query} />
  ) : (
    <QueryScreen title={t('dispatch.trip.title')} query={query} />
  );
}

function LiveTrip({
  trip,
  query,
}: {
  trip: Trip;
  query: QueryState;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTimeOfDay } = useFormatter();
  const viewModel = useLiveTripViewModel(trip);
  const now = useNow(POLLING_INTERVAL_MS);
  const etas = listCurrentEtas(trip, now);
  // The driver may serve the stops in any order. The first ETA names their choice.
  const stopKey = etas[0]?.stopId;
  const itinerary = useMemo(
    () =>
      getItinerary(trip, stopKey ? { stopKey, hasArrived: false } : undefined),
    [trip, stopKey],
  );
  const markers = [
    ...useStopMarkers(itinerary),
    ...useVehicleMarkers([trip], now),
  ];
  const passengers = listTripPassengers(trip);
  const passengersStillOnBoard =
    trip.state === 'Cancelled' ? filterByStatus(passengers, 'PickedUp') : [];
  const isScheduled = trip.state === 'Scheduled';

  return (
    <Screen
      title={trip.name}
      subtitle={`${formatDate(trip.date, 'short')} · ${formatTimeOfDay(trip.plannedStart)}`}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.moreActions')}
          onPress={() => viewModel.setDialog({ kind: 'menu' })}
        />
      }
      footer={
        <>
          {viewModel.isBusy && (
            <Banner
              tone="primary"
              icon="hourglass"
              message={t('dispatch.trip.working')}
            />
          )}
          {isScheduled ? (
            <Button
              label={t('dispatch.trip.changePlan')}
              icon="create-outline"
              onPress={viewModel.openForm}
            />
          ) : (
            <Button
              label={t('dispatch.trip.openRecord')}
              icon="document-text-outline"
              variant={trip.isOpen ? 'outline' : 'primary'}
              onPress={viewModel.openRecord}
            />
          )}
        </>
      }
    >
      <CardSectionList
        onRefresh={query.refetch}
        cover={
          <ExpandableMap
            title={trip.name}
            markers={markers}
            path={trip.stopSnapshot}
            focusPoints={markers.map(marker => marker.coordinates)}
          />
        }
        header={
          <>
            <StaleBanner query={query} />
            {trip.needsDriver && <DriverUnavailableBanner trip={trip} />}
            {passengersStillOnBoard.map(passenger => (
              <Banner
                key={passenger.id}
                tone="danger"
                title={t('dispatch.trip.stillOnBoard', {
                  name: passenger.name,
                })}
                message={t('dispatch.trip.stillOnBoardHint')}
                onPress={() =>
                  viewModel.setDialog({ kind: 'closure', passenger })
                }
              />
            ))}
            <DriverCard trip={trip} now={now} />
            {!isScheduled && <StatusCountRow passengers={passengers} />}
          </>
        }
        sections={[
          {
            title: `${t('common.stopCount', { count: trip.stopSnapshot.length })} · ${t('common.passengerCount', { count: passengers.length })}`,
            rows: itinerary.stops.map(stop => (
              <StopCard
                key={stop.key}
                trip={trip}
                itinerary={itinerary}
                stop={stop}
                etas={etas}
                onPassengerPress={passenger =>
                  viewModel.setDialog({ kind: 'passengerMenu', passenger })
                }
              />
            )),
          },
        ]}
        footer={
          isScheduled && (
            <Button
              label={t('dispatch.passenger.add')}
              icon="person-add"
              variant="tinted"
              onPress={() => viewModel.setDialog({ kind: 'addition' })}
            />
          )
        }
      />
      <TripDialogs trip={trip} viewModel={viewModel} />
    </Screen>
  );
}
