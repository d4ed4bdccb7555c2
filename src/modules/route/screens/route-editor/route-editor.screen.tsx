import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../../../navigation/route-params';
import {
  Button,
  EmptyState,
  ErrorBanner,
  IconButton,
  ListGroup,
  ListRow,
  QueryPlaceholder,
  Row,
  Screen,
  ScrollBody,
} from '../../../../shared/components';
import { useFormatter } from '../../../../shared/hooks';
import { RouteMap } from '../../components/route-map.component';
import { StopList } from '../../components/stop-list.component';
import { listStops } from '../../domain/route-draft';
import { planRoute } from '../../domain/route-plan';
import { useDescribeSchedule } from '../../use-describe-schedule.hook';
import { PlanSummary } from './plan-summary.component';
import { RouteDialogs } from './route-dialogs.component';
import { useRouteEditorViewModel } from './route-editor.view-model';
import { StopDialogs } from './stop-dialogs.component';
import { type DraftState, useRouteDraft } from './use-route-draft.hook';

export function RouteEditorScreen({
  route: { params = {} },
  navigation,
}: ScreenProps<'RouteEditor'>): ReactElement {
  const { t } = useTranslation();
  const result = useRouteDraft(params);
  if (result.status === 'ready') {
    return <RouteEditor state={result} />;
  }
  return (
    <Screen title={t(params.routeId ? 'route.title' : 'route.new')}>
      <ScrollBody>
        {result.status === 'loading' && (
          <QueryPlaceholder query={result.query} />
        )}
        {result.status === 'notFound' && (
          <EmptyState icon="map" tone="neutral" title={t('route.notFound')} />
        )}
        {result.status === 'centreMissing' && (
          <EmptyState
            icon="business"
            title={t('route.centreMissing.title')}
            message={t('route.centreMissing.message')}
            action={{
              label: t('route.centreMissing.action'),
              onPress: () => navigation.navigate('Organisation'),
            }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

function RouteEditor({ state }: { state: DraftState }): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdays, formatTimeOfDay } = useFormatter();
  const describeSchedule = useDescribeSchedule();
  const editor = useRouteEditorViewModel(state);
  const { draft, isBusy, openDialog } = editor;
  const { schedule } = draft;
  const plan = planRoute(listStops(draft), draft.type);
  const subtitle = schedule
    ? [
        t(`route.type.${draft.type}`),
        formatWeekdays(schedule.weekdays),
        formatTimeOfDay(schedule.plannedStart),
      ].join(' · ')
    : t(`common.routeType.${draft.type}`);
  return (
    <Screen
      title={draft.name || t('route.new')}
      subtitle={subtitle}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.moreActions')}
          isDisabled={isBusy}
          onPress={() => openDialog({ kind: 'menu' })}
        />
      }
      footer={
        <>
          <ErrorBanner error={editor.error} />
          <Row gap="sm" isWrapping>
            <Button
              label={t('route.stop.add')}
              icon="add"
              variant="outline"
              isDisabled={isBusy}
              onPress={editor.startAddingStop}
              style={styles.footerButton}
            />
            <Button
              label={t('common.save')}
              isLoading={isBusy}
              onPress={editor.saveRoute}
              style={styles.footerButton}
            />
          </Row>
        </>
      }
    >
      {/* An edit made during a save would be lost when the editor closes. */}
      <View pointerEvents={isBusy ? 'none' : 'auto'} style={styles.body}>
        <StopList
          draft={draft}
          offsetMinutes={plan.offsetMinutes}
          onPressStop={stopId => openDialog({ kind: 'stop', stopId })}
          onReorder={editor.reorderStop}
          header={
            <>
              <RouteMap draft={draft} />
              <PlanSummary state={state} plan={plan} />
            </>
          }
          footer={
            <ListGroup>
              <ListRow
                icon="repeat"
                title={t('route.schedule.title')}
                subtitle={describeSchedule(schedule)}
                onPress={() => openDialog({ kind: 'schedule' })}
              />
            </ListGroup>
          }
        />
      </View>
      <RouteDialogs editor={editor} />
      <StopDialogs editor={editor} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  footerButton: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
