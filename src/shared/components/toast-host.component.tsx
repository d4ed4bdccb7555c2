import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { spacing, type Tone } from '../theme';
import { Banner } from './banner.component';

/** Clears the app bar, so that a toast never covers its buttons. */
const APP_BAR_CLEARANCE = 64;

function renderToast(
  tone: Tone,
  message: string | undefined,
  isVisible: boolean,
): ReactElement | null {
  return isVisible ? (
    <View style={styles.toast}>
      <Banner tone={tone} title={message} />
    </View>
  ) : null;
}

const config: ToastConfig = {
  success: ({ text1, isVisible }) => renderToast('success', text1, isVisible),
  error: ({ text1, isVisible }) => renderToast('danger', text1, isVisible),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Toast config={config} topOffset={insets.top + APP_BAR_CLEARANCE} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', marginHorizontal: spacing.lg },
});
