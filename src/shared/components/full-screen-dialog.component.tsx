import { Portal } from '@gorhom/portal';
import { type ReactElement, type ReactNode, useEffect, useId } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';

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
  return (
    <Portal>
      <View
        key={key}
        role="dialog"
        aria-modal
        aria-label={label}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}

function useAndroidBackButton(onPress: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onPress]);
}
