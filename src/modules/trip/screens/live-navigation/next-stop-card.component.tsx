import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Trip } from '../../../../core/api.generated';
import {
  AppText,
  AvatarStack,
  Banner,
  Button,
  Column,
  Row,
  SectionHeader,
} from '../../../../shared/components';
import {
  findCentreStop,
  getStopName,
  type Itinerary,
  listUnfinishedPassengers,
} from '../../../../shared/domain/itinerary';
import type { StopProgress } from '../../../../shared/domain/stop-progress';
import { NO_ESTIMATE } from '../../../../shared/domain/travel-time';
import { useFormatter } from '../../../../shared/hooks';
import { PassengerProfile } from '../../components/passenger-profile.component';
import { TripBanners } from '../../components/trip-banners.component';
import { estimateStops } from '../../domain/position';
import { useOpenDirections } from '../../hooks/use-open-directions.hook';
import { usePosition } from '../../hooks/use-position.hook';

/** A longer list is shown as overlapping photos. */
const MAX_PROFILE_COUNT = 3;

interface NextStopCardProps {
  trip: Trip;
  itinerary: Itinerary;
  stop: StopProgress;
  onOpen: () => void;
}

export function NextStopCard({
  trip,
  itinerary,
  stop,
  onOpen,
}: NextStopCardProps): ReactElement {
  const { t } = useTranslation();
  const openDirections = useOpenDirections();
  const centre = findCentreStop(trip);
  const passengers = listUnfinishedPassengers(trip, stop);
  const isGroup =
    stop.stop.kind === 'centre' || passengers.length > MAX_PROFILE_COUNT;
  const { address } = stop.stop;
  return (
    <>
      <Row style={styles.heading}>
        <Column gap="none" isFlexible>
          <SectionHeader
            title={t(
              itinerary.hasArrived
                ? 'trip.navigation.currentStop'
                : 'trip.navigation.nextStop',
            )}
          />
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5}>
            {getStopName(stop)}
          </AppText>
          {!!address && address !== getStopName(stop) && (
            <AppText variant="caption" color="textSecondary">
              {address}
            </AppText>
          )}
        </Column>
        {!itinerary.hasArrived && <Eta stop={stop} />}
      </Row>
      <TripBanners trip={trip} />
      {stop.isDeferred && !stop.isFinal && centre && (
        <>
          <Banner
            tone="warning"
            title={t('common.stop.secondVisit')}
            message={t('trip.stop.secondVisitHint')}
          />
          <Button
            label={t('trip.navigation.navigateToCentre')}
            icon="business"
            variant="tinted"
            isCompact
            onPress={() => openDirections(centre)}
          />
          <Button
            label={t('trip.navigation.atCentre')}
            variant="text"
            isCompact
            onPress={onOpen}
          />
        </>
      )}
      {isGroup
        ? passengers.length > 0 && (
            <Row isWrapping>
              <AvatarStack people={passengers} maxCount={6} />
              <AppText variant="bodyStrong" color="textSecondary">
                {t(`trip.navigation.group.${stop.action}`, {
                  count: passengers.length,
                })}
              </AppText>
            </Row>
          )
        : passengers.map(passenger => (
            <Fragment key={passenger.id}>
              <PassengerProfile
                trip={trip}
                passenger={passenger}
                hasCareDetails
              />
              {!!passenger.driverNote && (
                <Banner message={passenger.driverNote} />
              )}
            </Fragment>
          ))}
    </>
  );
}

function Eta({ stop }: { stop: StopProgress }): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatDuration, formatDistance } = useFormatter();
  const { fix, now } = usePosition();
  const estimate = fix && estimateStops(fix, [stop], now).get(stop.key);
  return (
    <View style={styles.eta}>
      <AppText variant="display" color="primary" maxFontSizeMultiplier={1.3}>
        {estimate ? formatTime(estimate.eta) : NO_ESTIMATE}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
      >
        {estimate
          ? `${formatDuration(estimate.minutes)} · ${formatDistance(estimate.distanceMetres)}`
          : t('trip.navigation.noPosition')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start' },
  eta: { alignItems: 'flex-end' },
});
