import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { VerificationEvent } from '../../../../core/api.generated';
import type { ScreenProps } from '../../../../navigation/route-params';
import {
  Button,
  CardSectionList,
  QueryScreen,
  type QueryState,
  RideRow,
  Row,
  Screen,
  StaleBanner,
  StatusCountRow,
} from '../../../../shared/components';
import { listTripPassengers } from '../../../../shared/domain/trip-passengers';
import { useFormatter } from '../../../../shared/hooks';
import { type TripRecord, useTripRecord } from '../../history.queries';
import { CorrectionSheet } from './correction-sheet.component';
import { EventMap } from './event-map.component';
import { EventRow } from './event-row.component';
import { NoteRow } from './note-row.component';
import { RecordSummary } from './record-summary.component';
import { useTripRecordViewModel } from './trip-record.view-model';

export function TripRecordScreen({
  route,
}: ScreenProps<'TripRecord'>): ReactElement {
  const { t } = useTranslation();
  const query = useTripRecord(route.params.tripId);
  return query.data ? (
    <RecordContent record={query.data} query={query} />
  ) : (
    <QueryScreen title={t('history.record.title')} query={query} />
  );
}

function RecordContent({
  record: { trip, events, notes },
  query,
}: {
  record: TripRecord;
  query: QueryState;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { isExporting, exportRecord } = useTripRecordViewModel(trip);
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const [mappedEvent, setMappedEvent] = useState<VerificationEvent>();
  const passengers = listTripPassengers(trip);
  return (
    <Screen
      title={trip.name}
      subtitle={`${t(`common.routeType.${trip.type}`)} · ${formatDate(trip.date, 'medium')}`}
      footer={
        <Row gap="sm" isWrapping>
          <Button
            label={t('history.note.add')}
            variant="outline"
            style={styles.button}
            onPress={() => setIsNoteOpen(true)}
          />
          <Button
            label={t('history.export.csv')}
            isLoading={isExporting}
            style={styles.button}
            onPress={exportRecord}
          />
        </Row>
      }
    >
      <CardSectionList
        onRefresh={query.refetch}
        header={
          <>
            <StaleBanner query={query} />
            <RecordSummary trip={trip} events={events} />
            <StatusCountRow passengers={passengers} />
          </>
        }
        sections={[
          {
            title: t('history.record.notes'),
            isGrouped: true,
            rows: notes.map(note => <NoteRow key={note.id} note={note} />),
          },
          {
            title: t('history.record.passengers'),
            isGrouped: true,
            rows: passengers.map(passenger => (
              <RideRow key={passenger.id} trip={trip} passenger={passenger} />
            )),
          },
          {
            title: t('history.record.events'),
            isGrouped: true,
            rows: events.map(event => (
              <EventRow
                key={event.id}
                trip={trip}
                event={event}
                onShowPosition={() => setMappedEvent(event)}
              />
            )),
          },
        ]}
      />
      {isNoteOpen && (
        <CorrectionSheet trip={trip} onClose={() => setIsNoteOpen(false)} />
      )}
      {mappedEvent && (
        <EventMap
          trip={trip}
          event={mappedEvent}
          onClose={() => setMappedEvent(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
