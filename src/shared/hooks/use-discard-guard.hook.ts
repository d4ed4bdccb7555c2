import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './use-confirm.hook';

/**
 * Asks before the user leaves a screen with unsaved changes. Returns the
 * function to call after a save, which lets the next navigation through.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isReleased = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isReleased.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isReleased.current = true;
  }, []);
}
