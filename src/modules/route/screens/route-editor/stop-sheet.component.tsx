import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ListRow,
  Marker,
  Row,
  Sheet,
} from '../../../../shared/components';
import { useFormatter } from '../../../../shared/hooks';
import type { DraftStop } from '../../domain/draft-stops';
import { listStops } from '../../domain/route-draft';
import { usePassengerLookup } from '../../use-passenger-lookup.hook';
import type { RouteEditorViewModel } from './route-editor.view-model';

interface StopSheetProps {
  editor: RouteEditorViewModel;
  stop: DraftStop;
}

/** Stays open while the stop moves, so that it can move several positions. */
export function StopSheet({ editor, stop }: StopSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const findPassengers = usePassengerLookup();
  const { draft, openDialog, reorderStop } = editor;
  const index = draft.homeStops.indexOf(stop);
  const stops = listStops(draft);
  const stopNumber = stops.indexOf(stop) + 1;
  const names = findPassengers(stop.passengerIds).map(({ name }) => name);
  return (
    <Sheet
      title={stop.label}
      subtitle={t('route.stop.position', {
        stopNumber,
        stopCount: stops.length,
      })}
      leading={<Marker content={stopNumber} size={40} />}
      onClose={editor.closeDialog}
    >
      <Row gap="sm" isWrapping>
        <Button
          label={t('route.stop.moveUp')}
          icon="arrow-up"
          variant="tinted"
          isCompact
          isDisabled={index === 0}
          onPress={() => reorderStop(index, index - 1)}
          style={styles.moveButton}
        />
        <Button
          label={t('route.stop.moveDown')}
          icon="arrow-down"
          variant="tinted"
          isCompact
          isDisabled={index === draft.homeStops.length - 1}
          onPress={() => reorderStop(index, index + 1)}
          style={styles.moveButton}
        />
      </Row>
      <View>
        <ListRow
          icon="people-outline"
          title={t('common.tabs.passengers')}
          subtitle={formatList(names) || t('route.stop.noPassengers')}
          onPress={() =>
            openDialog({ kind: 'stopPassengers', stopId: stop.id })
          }
        />
        <ListRow
          icon="location-outline"
          title={t('route.stop.place')}
          subtitle={stop.address}
          onPress={() => openDialog({ kind: 'stopPlace', stopId: stop.id })}
        />
        <ListRow
          icon="trash-outline"
          color="danger"
          title={t('route.stop.remove')}
          trailing={null}
          onPress={() => editor.removeStop(stop)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  moveButton: { flexGrow: 1, minWidth: '45%' },
});
