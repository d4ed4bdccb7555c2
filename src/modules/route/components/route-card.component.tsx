import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Route } from '../../../core/api.generated';
import {
  AppText,
  AvatarStack,
  Card,
  Chip,
  Column,
  Icon,
  IconBadge,
  routeTypeAppearances,
  Row,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { useOrganisation } from '../../user';
import { planRoute } from '../domain/route-plan';
import { useDescribeSchedule } from '../use-describe-schedule.hook';
import type { PassengerLookup } from '../use-passenger-lookup.hook';

interface RouteCardProps {
  route: Route;
  findPassengers: PassengerLookup;
  onPress: () => void;
}

export function RouteCard({
  route,
  findPassengers,
  onPress,
}: RouteCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatter();
  const describeSchedule = useDescribeSchedule();
  const maxRideMinutes = useOrganisation().data?.maxRideMinutes ?? Infinity;
  const plan = planRoute(route.stops, route.type);
  const passengers = findPassengers(
    route.stops.flatMap(stop => stop.passengerIds),
  );

  return (
    <Card onPress={onPress}>
      <Row>
        <IconBadge {...routeTypeAppearances[route.type]} />
        <Column gap="none" isFlexible>
          <AppText variant="heading">{route.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`common.routeType.${route.type}`)} ·{' '}
            {t('common.stopCount', { count: route.stops.length })}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
      <Row gap="sm">
        <Icon name="repeat" size={18} color="textMuted" />
        <AppText color="textSecondary">
          {describeSchedule(route.schedule)}
        </AppText>
      </Row>
      <Row gap="sm" isWrapping style={styles.summary}>
        {passengers.length > 0 && <AvatarStack people={passengers} />}
        <Chip
          label={`${formatDistance(plan.metres)} · ${formatDuration(plan.totalMinutes)}`}
        />
      </Row>
      {plan.longestRideMinutes > maxRideMinutes && (
        <Row>
          <Chip
            tone="warning"
            icon="warning"
            label={t('route.plan.overLimitTitle')}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between' },
});
