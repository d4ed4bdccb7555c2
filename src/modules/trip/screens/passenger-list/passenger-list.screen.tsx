import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Trip, TripPassenger } from '../../../../core/api.generated';
import {
  ActionSheet,
  CardList,
  type Choice,
  EmptyState,
  FilterChips,
  IconButton,
  Screen,
} from '../../../../shared/components';
import {
  filterByStatus,
  PASSENGER_STATUSES,
} from '../../../../shared/domain/trip-passengers';
import { useDescribeRecord } from '../../../../shared/hooks';
import { spacing } from '../../../../shared/theme';
import { AbsenceSheet } from '../../components/absence-sheet.component';
import { CallButton } from '../../components/call-button.component';
import { PassengerProfile } from '../../components/passenger-profile.component';
import { TripBanners } from '../../components/trip-banners.component';
import { VerificationSheet } from '../../components/verification/verification-sheet.component';
import { useCallActions } from '../../hooks/use-call-actions.hook';
import { describeOccupancy } from '../../progress-text';
import { useRefreshTrips } from '../../trip.queries';
import { OtherLocationSheet } from './other-location-sheet.component';
import {
  type StatusFilter,
  usePassengerListViewModel,
} from './passenger-list.view-model';

export function PassengerListScreen({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const { describeLastEvent } = useDescribeRecord();
  const listCallActions = useCallActions();
  const refreshTrips = useRefreshTrips();
  const {
    passengers,
    shownPassengers,
    filter,
    sheet,
    setFilter,
    setSheet,
    listActions,
  } = usePassengerListViewModel(trip);
  const closeSheet = (): void => setSheet(undefined);

  const describeAssistance = ({ assistance }: TripPassenger): string =>
    assistance.map(need => t(`common.assistance.${need}`)).join(' · ');

  const choices: Choice<StatusFilter>[] = [
    { value: 'all', label: `${t('trip.passengers.all')} ${passengers.length}` },
    ...PASSENGER_STATUSES.map(status => ({
      value: status,
      label: `${t(`common.status.${status}`)} ${filterByStatus(passengers, status).length}`,
    })),
  ];

  return (
    <Screen
      title={t('trip.passengers.title')}
      subtitle={describeOccupancy(trip, t)}
    >
      <CardList
        items={shownPassengers}
        getKey={passenger => passenger.id}
        onRefresh={refreshTrips}
        header={
          <>
            <TripBanners trip={trip} />
            <FilterChips
              choices={choices}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        placeholder={
          <EmptyState
            icon="people-outline"
            title={t(
              filter === 'all'
                ? 'trip.passengers.none'
                : 'trip.passengers.noneWithStatus',
            )}
          />
        }
        renderItem={passenger => (
          <View style={styles.row}>
            <PassengerProfile
              trip={trip}
              passenger={passenger}
              caption={
                describeLastEvent(passenger.record) ||
                describeAssistance(passenger)
              }
              hasStatus
              trailing={
                listActions(passenger).length > 0 ? (
                  <IconButton
                    icon="ellipsis-horizontal"
                    tone="primary"
                    label={t('trip.passengers.actions', {
                      name: passenger.name,
                    })}
                    onPress={() => setSheet({ kind: 'actions', passenger })}
                  />
                ) : (
                  <CallButton passenger={passenger} />
                )
              }
            />
          </View>
        )}
      />
      {sheet?.kind === 'actions' && (
        <ActionSheet
          title={sheet.passenger.name}
          subtitle={sheet.passenger.driverNote}
          actions={[
            ...listActions(sheet.passenger),
            ...listCallActions(sheet.passenger),
          ]}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'absence' && (
        <AbsenceSheet passenger={sheet.passenger} onClose={closeSheet} />
      )}
      {sheet?.kind === 'otherLocation' && (
        <OtherLocationSheet
          passenger={sheet.passenger}
          onSubmit={target => setSheet({ kind: 'verification', target })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'verification' && (
        <VerificationSheet
          trip={trip}
          target={sheet.target}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
