import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CardList,
  EmptyState,
  IconButton,
  QueryPlaceholder,
  Screen,
  StaleBanner,
} from '../../../../shared/components';
import { RouteCard } from '../../components/route-card.component';
import { useRoutes } from '../../route.queries';
import { usePassengerLookup } from '../../use-passenger-lookup.hook';

export function RoutesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routes = useRoutes();
  const findPassengers = usePassengerLookup();
  const routeCount = routes.data?.length ?? 0;
  const addRoute = (): void => navigation.navigate('RouteEditor');
  return (
    <Screen
      title={t('common.tabs.routes')}
      subtitle={
        routeCount > 0
          ? t('route.list.count', { count: routeCount })
          : undefined
      }
      hasBackButton={false}
      actions={
        <>
          <IconButton
            icon="cloud-upload-outline"
            label={t('address.import.title')}
            onPress={() => navigation.navigate('AddressImport')}
          />
          <IconButton icon="add" label={t('route.new')} onPress={addRoute} />
        </>
      }
    >
      <CardList
        layout="separate"
        items={routes.data ?? []}
        getKey={route => route.id}
        renderItem={route => (
          <RouteCard
            route={route}
            findPassengers={findPassengers}
            onPress={() =>
              navigation.navigate('RouteEditor', { routeId: route.id })
            }
          />
        )}
        header={routes.isRefetchError && <StaleBanner query={routes} />}
        placeholder={
          routes.data ? (
            <EmptyState
              icon="map"
              title={t('route.list.emptyTitle')}
              message={t('route.list.emptyMessage')}
              action={{
                label: t('route.list.add'),
                icon: 'add',
                onPress: addRoute,
              }}
            />
          ) : (
            <QueryPlaceholder query={routes} />
          )
        }
        onRefresh={routes.refetch}
      />
    </Screen>
  );
}
