import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getApiError } from '../../../../core/api-error';
import {
  useConfirm,
  useDiscardGuard,
  useToast,
} from '../../../../shared/hooks';
import type { RouteDraft } from '../../domain/route-draft';
import { useDeleteRoute, useSaveRoute } from '../../route.mutations';
import type { EditorDialog, OpenDialog } from './editor-dialog';
import type { DraftState } from './use-route-draft.hook';
import { type StopActions, useStopActions } from './use-stop-actions.hook';

export interface RouteEditorViewModel extends DraftState, StopActions {
  dialog: EditorDialog | undefined;
  isBusy: boolean;
  error: unknown;
  openDialog: OpenDialog;
  closeDialog: () => void;
  saveRoute: () => void;
  overwriteRoute: () => void;
  loadLatestRoute: () => void;
  planTrip: () => void;
  createReturnRoute: () => void;
  deleteRoute: () => Promise<void>;
}

/** A new route needs a name, and a return route has a guessed start time to check. */
function getInitialDialog(draft: RouteDraft): EditorDialog | undefined {
  if (!draft.name) {
    return { kind: 'details' };
  }
  return !draft.updatedAt && draft.schedule ? { kind: 'schedule' } : undefined;
}

export function useRouteEditorViewModel(
  state: DraftState,
): RouteEditorViewModel {
  const { draft, hasChanges, updateDraft, discardChanges } = state;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { showSuccess } = useToast();
  const releaseGuard = useDiscardGuard(hasChanges);
  const saving = useSaveRoute();
  const deletion = useDeleteRoute();
  const [dialog, openDialog] = useState(getInitialDialog(draft));
  const stopActions = useStopActions(state, openDialog);

  const saveAndLeave = (leaveEditor: () => void, isOverwrite = false): void => {
    if (!draft.name) {
      return openDialog({ kind: 'details' });
    }
    if (!hasChanges) {
      return leaveEditor();
    }
    // Fixes the ids of an unedited return route, so that a retry creates nothing twice.
    updateDraft({});
    deletion.reset();
    saving.mutate(
      { draft, isOverwrite },
      {
        onSuccess: () => {
          showSuccess(t('route.saved', { name: draft.name }));
          releaseGuard();
          leaveEditor();
        },
        onError: error => {
          if (getApiError(error)?.code === 'stale_route') {
            openDialog({ kind: 'conflict' });
          }
        },
      },
    );
  };

  const deleteRoute = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('route.deletion.title', { name: draft.name }),
      message: t('route.deletion.message'),
      confirmLabel: t('route.menu.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    saving.reset();
    deletion.mutate(draft.id, {
      onSuccess: () => {
        showSuccess(t('route.deletion.done', { name: draft.name }));
        releaseGuard();
        navigation.goBack();
      },
    });
  };

  return {
    ...state,
    ...stopActions,
    dialog,
    isBusy: saving.isPending || deletion.isPending,
    error: saving.error ?? deletion.error,
    openDialog,
    closeDialog: () => openDialog(undefined),
    saveRoute: () => saveAndLeave(navigation.goBack),
    overwriteRoute: () => saveAndLeave(navigation.goBack, true),
    loadLatestRoute: () => {
      saving.reset();
      discardChanges();
    },
    planTrip: () =>
      saveAndLeave(() =>
        navigation.dispatch(
          StackActions.replace('TripForm', { routeId: draft.id }),
        ),
      ),
    createReturnRoute: () =>
      saveAndLeave(() =>
        navigation.dispatch(
          StackActions.replace('RouteEditor', { outboundRouteId: draft.id }),
        ),
      ),
    deleteRoute,
  };
}
