import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Trip } from '../../../../core/api.generated';
import {
  Button,
  type ButtonProps,
  EmptyState,
  Screen,
} from '../../../../shared/components';
import type { StopProgress } from '../../../../shared/domain/stop-progress';
import { createUseStyles, radii, spacing } from '../../../../shared/theme';
import { PermissionBanner } from '../../components/permission-banner.component';
import { TripActions } from '../../components/trip-actions.component';
import { TripBanners } from '../../components/trip-banners.component';
import { TripMap } from '../../components/trip-map.component';
import { isAtStop } from '../../domain/position';
import { useOpenDirections } from '../../hooks/use-open-directions.hook';
import { usePosition } from '../../hooks/use-position.hook';
import { describeOccupancy, describeTripProgress } from '../../progress-text';
import { useLiveNavigationViewModel } from './live-navigation.view-model';
import { NextStopCard } from './next-stop-card.component';

export function LiveNavigationScreen({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { itinerary, confirmArrival, openStop } =
    useLiveNavigationViewModel(trip);
  const progress = describeTripProgress(itinerary, t);
  const stop = trip.isOpen ? itinerary.currentStop : undefined;

  const renderFooter = (): ReactElement => {
    if (!stop) {
      return (
        <Button
          label={t('trip.summary.title')}
          icon="flag"
          onPress={() =>
            navigation.navigate('TripSummary', { tripId: trip.id })
          }
        />
      );
    }
    if (!itinerary.hasArrived) {
      return (
        <TravelButtons stop={stop} onArrive={() => confirmArrival(stop)} />
      );
    }
    return (
      <>
        {/* Arrived may have been pressed too early, and Depart is not available yet. */}
        {!stop.isFinal && <NavigateButton stop={stop} variant="outline" />}
        <Button
          label={t('trip.navigation.openStop')}
          icon="people"
          onPress={() => openStop(stop)}
        />
      </>
    );
  };

  return (
    <Screen
      title={stop ? progress : t('trip.noStopsLeft')}
      subtitle={describeOccupancy(trip, t)}
      actions={<TripActions trip={trip} />}
      footer={renderFooter()}
    >
      <View style={styles.map}>
        <TripMap itinerary={itinerary} focus="nextStop" />
      </View>
      <ScrollView
        style={styles.panel}
        contentContainerStyle={styles.panelContent}
      >
        {stop && (
          <NextStopCard
            trip={trip}
            itinerary={itinerary}
            stop={stop}
            onOpen={() => openStop(stop)}
          />
        )}
        {!stop && trip.state === 'InProgress' && (
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t('trip.navigation.done')}
            message={t('trip.navigation.doneHint')}
          />
        )}
        {!stop && <TripBanners trip={trip} />}
        {stop && <PermissionBanner name="location" />}
      </ScrollView>
    </Screen>
  );
}

/** Arrived becomes the dominant button at the stop. The buttons never change position. */
function TravelButtons({
  stop,
  onArrive,
}: {
  stop: StopProgress;
  onArrive: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { fix, now } = usePosition();
  const isNear = isAtStop(fix, stop.stop, now);
  return (
    <>
      <NavigateButton stop={stop} variant={isNear ? 'outline' : 'primary'} />
      <Button
        label={t('trip.arrival.arrived')}
        variant={isNear ? 'primary' : 'outline'}
        onPress={onArrive}
      />
    </>
  );
}

function NavigateButton({
  stop,
  variant,
}: {
  stop: StopProgress;
  variant: ButtonProps['variant'];
}): ReactElement {
  const { t } = useTranslation();
  const openDirections = useOpenDirections();
  return (
    <Button
      label={t('trip.navigation.navigate')}
      icon="navigate"
      variant={variant}
      onPress={() => openDirections(stop.stop)}
    />
  );
}

const useStyles = createUseStyles(colors => ({
  map: { flex: 1, minHeight: 120 },
  panel: {
    flexGrow: 0,
    marginTop: -spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  panelContent: { gap: spacing.md, padding: spacing.lg },
}));
