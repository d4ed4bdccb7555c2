import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CardList,
  EmptyState,
  FilterChips,
  IconButton,
  QueryPlaceholder,
  Screen,
  SearchField,
  StaleBanner,
} from '../../../../shared/components';
import { PassengerRow } from './passenger-row.component';
import {
  PASSENGER_FILTERS,
  usePassengersViewModel,
} from './passengers.view-model';

export function PassengersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewModel = usePassengersViewModel();
  const { query, filter, passengersByFilter } = viewModel;
  const passengerCount = passengersByFilter.all.length;
  const openForm = (): void => navigation.navigate('PassengerForm');
  const openImport = (): void => navigation.navigate('PassengerImport');

  const renderPlaceholder = (): ReactElement => {
    if (!query.data) {
      return <QueryPlaceholder query={query} />;
    }
    if (passengerCount === 0) {
      return (
        <EmptyState
          icon="people"
          title={t('passenger.list.emptyTitle')}
          message={t('passenger.list.emptyMessage')}
          action={{ label: t('common.add'), icon: 'add', onPress: openForm }}
          secondaryAction={{
            label: t('passenger.list.importSpreadsheet'),
            onPress: openImport,
          }}
        />
      );
    }
    return filter !== 'all' && passengersByFilter[filter].length === 0 ? (
      <EmptyState
        icon="checkmark-circle"
        tone="success"
        title={t(`passenger.list.emptyFilter.${filter}`)}
      />
    ) : (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('passenger.list.noMatchTitle')}
        message={t('passenger.list.noMatchMessage')}
      />
    );
  };

  return (
    <Screen
      title={t('common.tabs.passengers')}
      subtitle={
        passengerCount > 0
          ? t('passenger.list.activeCount', { count: passengerCount })
          : undefined
      }
      hasBackButton={false}
      actions={
        <>
          <IconButton
            icon="cloud-upload-outline"
            label={t('passenger.import.title')}
            onPress={openImport}
          />
          {passengerCount > 0 && (
            <IconButton
              icon="print-outline"
              label={t('passenger.printing.title')}
              onPress={() => navigation.navigate('CardPrinting')}
            />
          )}
          <IconButton
            icon="add"
            label={t('passenger.form.newTitle')}
            onPress={openForm}
          />
        </>
      }
    >
      <CardList
        items={viewModel.matches}
        getKey={passenger => passenger.id}
        onRefresh={query.refetch}
        header={
          passengerCount > 0 && (
            <>
              <StaleBanner query={query} />
              <SearchField
                placeholder={t('passenger.list.search')}
                value={viewModel.searchText}
                onChangeText={viewModel.setSearchText}
              />
              <FilterChips
                choices={PASSENGER_FILTERS.map(value => ({
                  value,
                  label: `${t(`passenger.list.filter.${value}`)} ${passengersByFilter[value].length}`,
                }))}
                value={filter}
                onChange={viewModel.setFilter}
              />
            </>
          )
        }
        placeholder={renderPlaceholder()}
        renderItem={passenger => (
          <PassengerRow passenger={passenger} today={viewModel.today} />
        )}
      />
    </Screen>
  );
}
