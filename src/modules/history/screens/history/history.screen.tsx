import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CardSectionList,
  EmptyState,
  IconButton,
  QueryPlaceholder,
  Screen,
  StaleBanner,
} from '../../../../shared/components';
import { useFormatter, useToday } from '../../../../shared/hooks';
import { TripCard } from '../../components/trip-card.component';
import { FilterBar } from './filter-bar.component';
import { useHistoryViewModel } from './history.view-model';
import { RideExportSheet } from './ride-export-sheet.component';

const getYear = (date: string): string => date.slice(0, 'YYYY'.length);

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const viewModel = useHistoryViewModel();
  const { query, filter } = viewModel;
  const [isExportOpen, setIsExportOpen] = useState(false);

  const sections = [...viewModel.tripsByDate].map(([date, trips]) => ({
    title: formatDate(
      date,
      getYear(date) === getYear(today) ? 'long' : 'medium',
    ),
    rows: trips.map(trip => (
      <TripCard
        key={trip.id}
        trip={trip}
        onPress={() => navigation.navigate('TripRecord', { tripId: trip.id })}
      />
    )),
  }));

  const renderPlaceholder = (): ReactElement | undefined => {
    if (query.data === undefined) {
      return <QueryPlaceholder query={query} />;
    }
    if (viewModel.hasNextPage) {
      return undefined;
    }
    return viewModel.isFiltered ? (
      <EmptyState
        icon="search"
        title={t('history.list.noMatchTitle')}
        message={t('history.list.noMatchMessage')}
        action={{
          label: t('history.filter.clear'),
          variant: 'tinted',
          onPress: () => viewModel.setFilter({}),
        }}
      />
    ) : (
      <EmptyState
        icon="document-text"
        title={t('history.list.emptyTitle')}
        message={t('history.list.emptyMessage')}
        action={{
          label: t('history.list.openTrips'),
          variant: 'tinted',
          onPress: () =>
            navigation.navigate('CoordinatorHome', { screen: 'TripsTab' }),
        }}
      />
    );
  };

  return (
    <Screen
      title={t('common.tabs.history')}
      hasBackButton={false}
      actions={
        <IconButton
          icon="share-outline"
          label={t('history.export.title')}
          onPress={() => setIsExportOpen(true)}
        />
      }
    >
      <CardSectionList
        sections={sections}
        header={
          <>
            <StaleBanner query={query} />
            <FilterBar filter={filter} onChange={viewModel.setFilter} />
          </>
        }
        placeholder={renderPlaceholder()}
        footer={
          viewModel.hasNextPage && (
            <Button
              label={t('history.list.showEarlier')}
              variant="text"
              isLoading={viewModel.isLoadingNextPage}
              onPress={viewModel.loadNextPage}
            />
          )
        }
        onRefresh={query.refetch}
        // After a failure only the button retries, so that a dead network causes no request loop.
        onEndReached={query.error ? undefined : viewModel.loadNextPage}
      />
      {isExportOpen && (
        <RideExportSheet
          initialRange={filter.range}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </Screen>
  );
}
