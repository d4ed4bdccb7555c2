import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Passenger } from '../../../../core/api.generated';
import {
  ListGroup,
  ListRow,
  routeTypeAppearances,
  SectionHeader,
} from '../../../../shared/components';
import { useFormatter } from '../../../../shared/hooks';

export function RideSection({
  passenger,
  onEdit,
}: {
  passenger: Passenger;
  onEdit: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeekdays } = useFormatter();
  const { homeAddress, homeCoordinates, attendanceDays, routes } = passenger;
  const lacksCoordinates = homeAddress !== '' && !homeCoordinates;
  return (
    <>
      <SectionHeader title={t('passenger.section.rides')} />
      <ListGroup>
        <ListRow
          icon={lacksCoordinates ? 'alert-circle' : 'location'}
          color={lacksCoordinates ? 'warning' : undefined}
          title={homeAddress || t('passenger.detail.noHome')}
          subtitle={t(
            lacksCoordinates
              ? 'address.field.notOnMap'
              : 'passenger.field.home',
          )}
          onPress={homeCoordinates ? undefined : onEdit}
        />
        <ListRow
          icon="calendar"
          title={formatWeekdays(attendanceDays) || t('passenger.detail.noDays')}
          subtitle={t('passenger.field.days')}
        />
        {routes.map(route => (
          <ListRow
            key={route.id}
            icon={routeTypeAppearances[route.type].icon}
            title={route.name}
            subtitle={t(`common.routeType.${route.type}`)}
            onPress={() =>
              navigation.navigate('RouteEditor', { routeId: route.id })
            }
          />
        ))}
        {routes.length === 0 && (
          <ListRow
            icon="map"
            title={t('passenger.list.filter.noRoute')}
            subtitle={t('passenger.detail.noRouteHint')}
          />
        )}
      </ListGroup>
    </>
  );
}
