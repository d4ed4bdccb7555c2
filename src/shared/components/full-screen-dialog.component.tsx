import { Portal } from '@gorhom/portal';
import { type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAndroidBackButton } from './sheet.component';

interface FullScreenDialogProps {
  label: string;
  onClose: () => void;
  /** A `Screen`. As in a `Sheet`, keep text-input state in a component inside it. */
  children: ReactNode;
}

/** Open while mounted. For content that a sheet cannot hold: a movable map or a virtualised list. */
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
