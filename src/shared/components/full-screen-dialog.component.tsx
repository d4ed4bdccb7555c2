import { Portal } from '@gorhom/portal';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useId,
} from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { useRegisterDialog } from './dialog-host.component';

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
  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBackButton(onClose);
  useRegisterDialog();
  return (
    <Portal>
      <View
        key={key}
        role="dialog"
        aria-modal
        // React Native's View does not translate `aria-modal`.
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        aria-label={label}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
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
