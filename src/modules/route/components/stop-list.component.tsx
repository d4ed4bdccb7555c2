import moment from 'moment-timezone';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { usePlatform } from '../../../platform/platform.context';
import { GroupedRow } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { spacing } from '../../../shared/theme';
import type { RouteDraft } from '../domain/route-draft';
import { usePassengerLookup } from '../use-passenger-lookup.hook';
import { CentreRow, HomeStopRow } from './stop-rows.component';

interface StopListProps {
  draft: RouteDraft;
  /** For each stop in driving order, the centre included. */
  offsetMinutes: number[];
  header: ReactNode;
  footer: ReactNode;
  onPressStop: (stopId: string) => void;
  /** The indexes are those of `draft.homeStops`. */
  onReorder: (fromIndex: number, toIndex: number) => void;
}

/** The centre is drawn outside the draggable rows, so nothing can be dropped past it. */
export function StopList({
  draft,
  offsetMinutes,
  header,
  footer,
  onPressStop,
  onReorder,
}: StopListProps): ReactElement {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const { formatDuration, formatTimeOfDay } = useFormatter();
  const findPassengers = usePassengerLookup();
  const isCentreFirst = draft.type === 'afternoon';
  const lastIndex = draft.homeStops.length;

  const formatPlannedTime = (stopIndex: number): string => {
    const minutes = offsetMinutes[stopIndex] ?? 0;
    if (draft.schedule) {
      const start = moment.utc(draft.schedule.plannedStart, 'HH:mm');
      return formatTimeOfDay(start.add(minutes, 'minutes').format('HH:mm'));
    }
    return stopIndex === 0
      ? t('route.stop.start')
      : t('route.stop.afterStart', { duration: formatDuration(minutes) });
  };

  const renderGroupedRow = (
    stopIndex: number,
    row: ReactElement,
  ): ReactElement => (
    <View style={styles.inset}>
      <GroupedRow isFirst={stopIndex === 0} isLast={stopIndex === lastIndex}>
        {row}
      </GroupedRow>
    </View>
  );

  const centreIndex = isCentreFirst ? 0 : lastIndex;
  const centreCaption = t(
    isCentreFirst ? 'route.stop.centreFirst' : 'route.stop.centreLast',
    {
      time:
        draft.homeStops.length > 0
          ? formatPlannedTime(centreIndex)
          : t('route.stop.centre'),
    },
  );
  const centreRow = renderGroupedRow(
    centreIndex,
    <CentreRow label={draft.centre.label} caption={centreCaption} />,
  );

  return (
    <DraggableFlatList
      data={draft.homeStops}
      keyExtractor={stop => stop.id}
      renderItem={({ item: stop, drag, isActive }) => {
        const stopIndex =
          draft.homeStops.indexOf(stop) + (isCentreFirst ? 1 : 0);
        return renderGroupedRow(
          stopIndex,
          <HomeStopRow
            stop={stop}
            stopNumber={stopIndex + 1}
            plannedTime={formatPlannedTime(stopIndex)}
            passengers={findPassengers(stop.passengerIds)}
            isDragged={isActive}
            onPress={() => onPressStop(stop.id)}
            onDragStart={drag}
          />,
        );
      }}
      onDragBegin={() => device.triggerHaptic('selection')}
      onDragEnd={({ from, to }) => from !== to && onReorder(from, to)}
      ListHeaderComponent={
        <>
          {header}
          {isCentreFirst && centreRow}
        </>
      }
      ListFooterComponent={
        <>
          {!isCentreFirst && centreRow}
          <View style={styles.footer}>{footer}</View>
        </>
      }
      windowSize={7}
      containerStyle={styles.container}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  inset: { paddingHorizontal: spacing.lg },
  footer: { padding: spacing.lg, paddingTop: spacing.md },
});
