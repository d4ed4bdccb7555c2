import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../../core/api.generated';
import { Button, Screen } from '../../../../shared/components';
import { getStopName } from '../../../../shared/domain/itinerary';
import { AbsenceSheet } from '../../components/absence-sheet.component';
import { TripActions } from '../../components/trip-actions.component';
import { ScanCardsSheet } from '../../components/verification/scan-cards-sheet.component';
import { VerificationSheet } from '../../components/verification/verification-sheet.component';
import { describeStopProgress } from '../../progress-text';
import { useStopHandlingViewModel } from './stop-handling.view-model';
import { StopPassengerList } from './stop-passenger-list.component';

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
  const { stop, sheet, setSheet, departDisabledReason } = model;
  // The sheet shows a scan's result first, and the list behind it follows.
  const deferredTrip = useDeferredValue(trip);
  const closeSheet = (): void => setSheet(undefined);

  const footer = (
    <>
      {/* On a second visit the driver first says where the drop-off is: at home or at the centre. */}
      {departDisabledReason && !stop?.isDeferred && (
        <Button
          label={t('trip.stop.scanCards')}
          icon="scan"
          onPress={() => setSheet({ kind: 'scanCards' })}
        />
      )}
      <Button
        label={t('trip.stop.depart')}
        icon={departDisabledReason ? undefined : 'arrow-forward'}
        disabledReason={departDisabledReason}
        onPress={model.departStop}
      />
    </>
  );

  return (
    <Screen
      title={stop ? getStopName(stop) : trip.name}
      subtitle={
        stop && stop.statuses.length > 0
          ? describeStopProgress(stop, t)
          : undefined
      }
      actions={<TripActions trip={trip} />}
      footer={footer}
    >
      <StopPassengerList
        trip={deferredTrip}
        stopKey={params.stopKey}
        onOpenSheet={setSheet}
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
          passenger={sheet.passenger}
          stopId={stop?.stop.id}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
