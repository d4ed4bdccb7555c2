import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createUseStyles, spacing } from '../theme';
import { AppBar, type AppBarProps } from './app-bar.component';

interface ScreenProps extends Partial<AppBarProps> {
  /** Fills the space between the bar and the footer: usually a `ScrollBody` or a `CardList`. */
  children: ReactNode;
  /** The main buttons. They stay above the keyboard. */
  footer?: ReactNode;
}

/** The frame of every screen. Without a `title` it has no app bar. */
export function Screen({
  children,
  footer,
  title,
  ...appBarProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInsideTabs ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {title === undefined ? (
        <View style={{ height: insets.top }} />
      ) : (
        <AppBar title={title} {...appBarProps} />
      )}
      <View style={styles.body}>{children}</View>
      {footer ? (
        <View
          style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
        >
          {footer}
        </View>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createUseStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
