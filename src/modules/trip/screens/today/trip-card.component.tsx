import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../../core/api.generated';
import {
  AppText,
  AvatarStack,
  Banner,
  Button,
  Card,
  Chip,
  Column,
  Icon,
  IconBadge,
  ProgressBar,
  routeTypeAppearances,
  Row,
  Touchable,
  TripStateChip,
} from '../../../../shared/components';
import {
  countOnBoard,
  listTripPassengers,
} from '../../../../shared/domain/trip-passengers';
import { useFormatter } from '../../../../shared/hooks';
import { createUseStyles } from '../../../../shared/theme';
import { useAppSelector } from '../../../../store/hooks';
import { useItinerary } from '../../hooks/use-itinerary.hook';
import { useTripNavigation } from '../../hooks/use-trip-navigation.hook';
import { describeTripProgress } from '../../progress-text';

export function TripCard({ trip }: { trip: Trip }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const expectedPassengers = listTripPassengers(trip).filter(
    ({ record }) => record.status !== 'Absent',
  );
  return (
    <Card
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
    >
      <TripHeading trip={trip} />
      <Row gap="sm" isWrapping style={styles.spread}>
        <AvatarStack people={expectedPassengers} />
        <StateChips trip={trip} />
      </Row>
    </Card>
  );
}

export function OpenTripCard({
  trip,
  today,
}: {
  trip: Trip;
  today: string;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { resumeTrip } = useTripNavigation(trip.id);
  const itinerary = useItinerary(trip);
  const progress = describeTripProgress(itinerary, t);
  const onBoardCount = countOnBoard(trip);
  return (
    <Card style={styles.open}>
      <Touchable
        onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
      >
        <TripHeading trip={trip} />
      </Touchable>
      {trip.date < today && (
        <Banner
          tone="warning"
          message={t('trip.today.leftOpen', { date: formatDate(trip.date) })}
        />
      )}
      <ProgressBar
        fraction={1 - itinerary.remainingStops.length / itinerary.stops.length}
        label={progress}
      />
      <Row gap="sm" isWrapping style={styles.spread}>
        <AppText variant="caption" color="textSecondary">
          {progress} ·{' '}
          <AppText
            variant="label"
            color={onBoardCount > 0 ? 'success' : 'textSecondary'}
          >
            {t('trip.onBoard', { count: onBoardCount })}
          </AppText>
        </AppText>
        <StateChips trip={trip} />
      </Row>
      <Button
        label={t('trip.continue')}
        icon="arrow-forward"
        onPress={() => resumeTrip(itinerary)}
      />
    </Card>
  );
}

function TripHeading({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeOfDay } = useFormatter();
  const details = [
    t(`common.routeType.${trip.type}`),
    formatTimeOfDay(trip.plannedStart),
    t('common.stopCount', { count: trip.stopSnapshot.length }),
  ];
  return (
    <Row>
      <IconBadge {...routeTypeAppearances[trip.type]} />
      <Column gap="none" isFlexible>
        <AppText variant="heading">{trip.name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {details.join('\u00a0· ')}
        </AppText>
      </Column>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Row>
  );
}

function StateChips({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const isChanged = useAppSelector(
    state => !!state.tripCache.trips[trip.id]?.unreadChanges.length,
  );
  const isActive = trip.state === 'Scheduled' || trip.state === 'InProgress';
  return (
    <Row gap="xs" isWrapping>
      {isChanged && isActive && (
        <Chip
          icon="create-outline"
          tone="warning"
          label={t('trip.change.chip')}
        />
      )}
      <TripStateChip state={trip.state} />
    </Row>
  );
}

const useStyles = createUseStyles(colors => ({
  open: { borderColor: colors.primary },
  spread: { justifyContent: 'space-between' },
}));
