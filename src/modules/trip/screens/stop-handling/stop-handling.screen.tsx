import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../../core/api.generated';
import {
  Button,
  CardList,
  EmptyState,
  Screen,
} from '../../../../shared/components';
import { AbsenceSheet } from '../../components/absence-sheet.component';
import { TripActions } from '../../components/trip-actions.component';
import { TripBanners } from '../../components/trip-banners.component';
import { ScanCardsSheet } from '../../components/verification/scan-cards-sheet.component';
import { VerificationSheet } from '../../components/verification/verification-sheet.component';
import { countDone, getStopName } from '../../../../shared/domain/itinerary';
import { RiderCard } from './rider-card.component';
import { useStopHandlingViewModel } from './stop-handling.view-model';

interface StopHandlingProps {
  trip: Trip;
  params: { tripId: string; stopKey: string };
}

export function StopHandlingScreen({
  trip,
  params,
}: StopHandlingProps): ReactElement {
  const { t } = useTranslation();
  const model = useStopHandlingViewModel(trip, params.stopKey);
  const { stop, riders, sheet, setSheet, departureObstacle } = model;
  const closeSheet = (): void => setSheet(undefined);

  const footer = (
    <>
      {departureObstacle && (
        <Button
          label={t('trip.stop.scanCards')}
          icon="scan"
          onPress={() => setSheet({ kind: 'scanCards' })}
        />
      )}
      <Button
        label={t('trip.stop.depart')}
        icon={departureObstacle ? undefined : 'arrow-forward'}
        disabledReason={departureObstacle}
        onPress={model.departStop}
      />
    </>
  );

  return (
    <Screen
      title={stop ? getStopName(stop) : trip.name}
      subtitle={
        stop && riders.length > 0
          ? t('trip.stop.progress', {
              action: t(`common.action.${stop.action}`),
              doneCount: countDone(stop),
              totalCount: riders.length,
            })
          : undefined
      }
      actions={<TripActions trip={trip} />}
      footer={footer}
    >
      <CardList
        layout="separate"
        items={riders}
        getKey={rider => rider.id}
        header={<TripBanners trip={trip} />}
        placeholder={
          <EmptyState
            icon="bus-outline"
            title={t('trip.stop.empty')}
            message={t('trip.stop.emptyHint')}
          />
        }
        renderItem={rider => (
          <RiderCard
            trip={trip}
            stop={stop}
            rider={rider}
            onOpenSheet={setSheet}
            onNobodyHome={() => model.confirmNobodyHome(rider)}
          />
        )}
      />
      {sheet?.kind === 'scanCards' && stop && (
        <ScanCardsSheet trip={trip} stop={stop} onClose={closeSheet} />
      )}
      {sheet?.kind === 'verification' && (
        <VerificationSheet
          trip={trip}
          target={sheet.target}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'absence' && (
        <AbsenceSheet
          rider={sheet.rider}
          stopId={stop?.stop.id}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
