import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createUseStyles, radii, spacing } from '../theme';
import { AppText } from './app-text.component';
import { FullScreenDialog } from './full-screen-dialog.component';
import { IconButton } from './icon-button.component';
import { Column, Row } from './layout.component';

/** True inside a sheet, where a text input must cooperate with the sheet's keyboard handling. */
export const IsInsideSheetContext = createContext(false);

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Shown before the title, such as an avatar. */
  leading?: ReactNode;
  onClose: () => void;
  children?: ReactNode;
}

const OPEN_ANIMATION = { duration: 180 };

/**
 * A bottom sheet that is open while it is mounted. Its children render at the
 * root of the app, outside the screen's navigation and form contexts.
 */
export function Sheet({
  title,
  subtitle,
  leading,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <FullScreenDialog label={title} onClose={onClose}>
      <BottomSheet
        accessible={false}
        enablePanDownToClose
        animationConfigs={OPEN_ANIMATION}
        keyboardBlurBehavior="restore"
        topInset={insets.top + spacing.sm}
        backdropComponent={Backdrop}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Column
            style={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            <Row>
              {leading}
              <Column gap="none" isFlexible>
                <AppText role="heading" variant="title">
                  {title}
                </AppText>
                {!!subtitle && (
                  <AppText color="textSecondary">{subtitle}</AppText>
                )}
              </Column>
              <IconButton
                icon="close"
                label={t('common.close')}
                onPress={onClose}
              />
            </Row>
            <IsInsideSheetContext value>{children}</IsInsideSheetContext>
          </Column>
        </BottomSheetScrollView>
      </BottomSheet>
    </FullScreenDialog>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

const useStyles = createUseStyles(colors => ({
  background: { borderRadius: radii.sheet, backgroundColor: colors.surface },
  handle: { width: 40, backgroundColor: colors.borderStrong },
  content: { paddingHorizontal: spacing.xl },
}));
