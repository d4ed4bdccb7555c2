import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../../../../platform/platform.context';
import {
  AppText,
  Banner,
  CardList,
  EmptyState,
  Icon,
  IconButton,
  QueryPlaceholder,
  Row,
  Screen,
  SectionHeader,
} from '../../../../shared/components';
import { addDays } from '../../../../shared/domain/calendar';
import { getFirstName } from '../../../../shared/domain/person-name';
import { useFormatter } from '../../../../shared/hooks';
import { useCurrentUser } from '../../../auth';
import { QueueBanner } from '../../components/queue-banner.component';
import { useTodayViewModel } from './today.view-model';
import { OpenTripCard, TripCard } from './trip-card.component';
import { WeekStrip } from './week-strip.component';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { DateTimePicker } = usePlatform();
  const { formatDate, formatList } = useFormatter();
  const { displayName } = useCurrentUser();
  const model = useTodayViewModel();
  const {
    today,
    date,
    openTrips,
    trips,
    isDateLoaded,
    query,
    withdrawnTripNames,
  } = model;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isToday = date === today;
  const hasAnyTrip =
    trips.length > 0 || openTrips.some(trip => trip.date === date);
  const isSaved = isDateLoaded && (isToday || date === addDays(today, 1));

  const header = (
    <>
      <AppText role="heading" variant="title">
        {t(`trip.today.greeting.${model.dayPeriod}`, {
          name: getFirstName(displayName),
        })}
      </AppText>
      <WeekStrip today={today} date={date} onSelect={model.selectDate} />
      <QueueBanner />
      {withdrawnTripNames.length > 0 && (
        <Banner
          tone="primary"
          icon="swap-horizontal"
          message={t('trip.withdrawn.notice', {
            names: formatList(withdrawnTripNames),
          })}
          trailing={
            <IconButton
              icon="close"
              label={t('trip.dismiss')}
              onPress={model.dismissWithdrawals}
            />
          }
        />
      )}
      {openTrips.map(trip => (
        <OpenTripCard key={trip.id} trip={trip} today={today} />
      ))}
      {openTrips.length > 0 && trips.length > 0 && (
        <SectionHeader
          title={isToday ? t('trip.today.otherTrips') : formatDate(date)}
        />
      )}
    </>
  );
  const placeholder = isDateLoaded ? (
    <EmptyState
      icon="bus-outline"
      title={t('trip.today.empty')}
      message={t('trip.today.emptyHint')}
    />
  ) : (
    <QueryPlaceholder query={query} />
  );
  const footer = (
    <Row gap="sm" style={styles.footer}>
      <Icon
        name={query.error ? 'cloud-offline-outline' : 'cloud-done-outline'}
        size={18}
        color="textSecondary"
      />
      <AppText variant="caption" color="textSecondary">
        {t(query.error ? 'trip.today.savedCopy' : 'trip.today.saved')}
      </AppText>
    </Row>
  );

  return (
    <Screen
      title={isToday ? t('common.today') : t('trip.today.schedule')}
      subtitle={formatDate(date)}
      hasBackButton={false}
      actions={
        <>
          {!isToday && (
            <IconButton
              icon="today-outline"
              label={t('trip.backToToday')}
              onPress={() => model.selectDate(today)}
            />
          )}
          <IconButton
            icon="calendar-outline"
            label={t('common.chooseDate')}
            onPress={() => setIsPickerOpen(true)}
          />
          <IconButton
            icon="settings-outline"
            label={t('common.tabs.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <CardList
        layout="separate"
        items={trips}
        getKey={trip => trip.id}
        renderItem={trip => <TripCard trip={trip} />}
        header={header}
        placeholder={hasAnyTrip ? undefined : placeholder}
        footer={
          (isSaved && hasAnyTrip) || (isDateLoaded && query.error)
            ? footer
            : null
        }
        onRefresh={query.refetch}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          value={date}
          onConfirm={newDate => {
            setIsPickerOpen(false);
            model.selectDate(newDate);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { justifyContent: 'center' } });
