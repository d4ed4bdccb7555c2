import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  type SheetAction,
  Sheet,
} from '../../../../shared/components';
import { DetailsForm } from '../../components/details-form.component';
import { ScheduleForm } from '../../components/schedule-form.component';
import type { RouteDraft } from '../../domain/route-draft';
import type { RouteEditorViewModel } from './route-editor.view-model';

interface DialogProps {
  editor: RouteEditorViewModel;
}

/** The sheets that concern the route as a whole. */
export function RouteDialogs({ editor }: DialogProps): ReactElement | null {
  const { t } = useTranslation();
  const { draft, closeDialog } = editor;
  const applyChanges = (changes: Partial<RouteDraft>): void => {
    closeDialog();
    editor.updateDraft(changes);
  };
  switch (editor.dialog?.kind) {
    case 'menu':
      return <RouteMenu editor={editor} />;
    case 'details':
      return (
        <Sheet
          title={t(
            draft.name ? 'route.details.title' : 'route.details.newTitle',
          )}
          onClose={closeDialog}
        >
          <DetailsForm draft={draft} onSubmit={applyChanges} />
        </Sheet>
      );
    case 'schedule':
      return (
        <Sheet
          title={t('route.schedule.title')}
          subtitle={t('route.schedule.explanation')}
          onClose={closeDialog}
        >
          <ScheduleForm
            draft={draft}
            onSubmit={schedule => applyChanges({ schedule })}
            onLeave={closeDialog}
          />
        </Sheet>
      );
    case 'conflict':
      return (
        <ActionSheet
          title={t('route.conflict.title')}
          subtitle={t('route.conflict.message')}
          onClose={closeDialog}
          actions={[
            {
              icon: 'save-outline',
              title: t('route.conflict.overwrite'),
              subtitle: t('route.conflict.overwriteHint'),
              onPress: editor.overwriteRoute,
            },
            {
              icon: 'download-outline',
              title: t('route.conflict.load'),
              subtitle: t('route.conflict.loadHint'),
              onPress: editor.loadLatestRoute,
            },
          ]}
        />
      );
    default:
      return null;
  }
}

function RouteMenu({ editor }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const { draft, openDialog } = editor;
  const saveHint = editor.hasChanges ? t('route.menu.savesFirst') : undefined;
  const actions: SheetAction[] = [
    {
      icon: 'create-outline',
      title: t('route.details.title'),
      onPress: () => openDialog({ kind: 'details' }),
    },
    {
      icon: 'repeat',
      title: t('route.schedule.title'),
      onPress: () => openDialog({ kind: 'schedule' }),
    },
    {
      icon: 'bus-outline',
      title: t('route.menu.planTrip'),
      subtitle: saveHint,
      onPress: editor.planTrip,
    },
    {
      icon: 'swap-vertical',
      title: t('route.menu.createReturn'),
      subtitle: saveHint,
      onPress: editor.createReturnRoute,
    },
  ];
  if (draft.updatedAt) {
    actions.push({
      icon: 'trash-outline',
      title: t('route.menu.delete'),
      isDestructive: true,
      onPress: editor.deleteRoute,
    });
  }
  return (
    <ActionSheet
      title={draft.name || t('route.new')}
      actions={actions}
      onClose={editor.closeDialog}
    />
  );
}
