import { Portal } from '@gorhom/portal';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useId,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { DialogContext, useConfirmDiscard, useDialog } from '../hooks';
import { useRegisterDialog } from './dialog-host.component';
import { IconButton } from './icon-button.component';

interface FullScreenDialogProps {
  label: string;
  onClose: () => void;
  /** Rendered at the root of the app. Keep text-input state in a component inside it. */
  children: ReactNode;
}

/** Open while mounted. It holds a `Sheet`, or a `Screen` for a movable map or a virtualised list. */
export function FullScreenDialog({
  label,
  onClose,
  children,
}: FullScreenDialogProps): ReactElement {
  // The portal's host sets no keys, so a dialog would inherit the state of the one it replaces.
  const key = useId();
  const confirmDiscard = useConfirmDiscard();
  const [hasChanges, setHasChanges] = useState(false);
  const requestClose = async (): Promise<void> => {
    if (!hasChanges || (await confirmDiscard())) {
      onClose();
    }
  };
  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBackButton(requestClose);
  // Modal siblings hide each other from a screen reader, so only the top dialog is modal.
  const { isCovered } = useRegisterDialog(key);
  return (
    <Portal>
      <View
        key={key}
        role="dialog"
        aria-modal={!isCovered}
        // React Native's View does not translate `aria-modal`.
        accessibilityViewIsModal={!isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        onAccessibilityEscape={requestClose}
        aria-label={label}
        style={StyleSheet.absoluteFill}
      >
        <DialogContext value={{ hasChanges, setHasChanges, requestClose }}>
          {children}
        </DialogContext>
      </View>
    </Portal>
  );
}

export function DialogCloseButton(): ReactElement {
  const { t } = useTranslation();
  const { requestClose } = useDialog();
  return (
    <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
  );
}

/** Subscribes once: the latest subscriber gets the press, and that must be the top dialog. */
function useAndroidBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handlePress();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
}
