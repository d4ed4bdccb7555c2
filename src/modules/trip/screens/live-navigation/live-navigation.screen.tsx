import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Trip } from '../../../../core/api.generated';
import { Button, EmptyState, Screen } from '../../../../shared/components';
import type { StopProgress } from '../../../../shared/domain/stop-progress';
import { countOnBoard } from '../../../../shared/domain/trip-passengers';
import { createUseStyles, radii, spacing } from '../../../../shared/theme';
import { PermissionBanner } from '../../components/permission-banner.component';
import { TripActions } from '../../components/trip-actions.component';
import { TripBanners } from '../../components/trip-banners.component';
import { TripMap } from '../../components/trip-map.component';
import { isAtStop } from '../../domain/position';
import { useDescribeProgress } from '../../hooks/use-describe-progress.hook';
import { useOpenDirections } from '../../hooks/use-open-directions.hook';
import { usePosition } from '../../hooks/use-position.hook';
import { useLiveNavigationViewModel } from './live-navigation.view-model';
import { NextStopCard } from './next-stop-card.component';

export function LiveNavigationScreen({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { itinerary, confirmArrival, openStop } =
    useLiveNavigationViewModel(trip);
  const progress = useDescribeProgress(itinerary);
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
    return itinerary.hasArrived ? (
      <Button
        label={t('trip.navigation.openStop')}
        icon="people"
        onPress={() => openStop(stop)}
      />
    ) : (
      <TravelButtons stop={stop} onArrive={() => confirmArrival(stop)} />
    );
  };

  return (
    <Screen
      title={stop ? progress : t('trip.noStopsLeft')}
      subtitle={`${trip.name} · ${t('trip.onBoard', { count: countOnBoard(trip) })}`}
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

/** Arrived becomes the dominant button at the stop. The buttons never change places. */
function TravelButtons({
  stop,
  onArrive,
}: {
  stop: StopProgress;
  onArrive: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const openDirections = useOpenDirections();
  const { fix, now } = usePosition();
  const isNear = isAtStop(fix, stop.stop, now);
  return (
    <>
      <Button
        label={t('trip.navigation.navigate')}
        icon="navigate"
        variant={isNear ? 'outline' : 'primary'}
        onPress={() => openDirections(stop.stop)}
      />
      <Button
        label={t('trip.arrival.arrived')}
        variant={isNear ? 'primary' : 'outline'}
        onPress={onArrive}
      />
    </>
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
