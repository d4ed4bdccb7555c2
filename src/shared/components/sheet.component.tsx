import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDialog } from '../hooks';
import { createUseStyles, radii, spacing } from '../theme';
import { AppText } from './app-text.component';
import {
  DialogCloseButton,
  FullScreenDialog,
} from './full-screen-dialog.component';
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
/** A larger title breaks words between the avatar and the close button. */
const MAX_TITLE_FONT_SCALE = 1.5;
/** Beyond these limits, a large title beside an avatar wraps to a word a line. */
const MIN_WIDTH_FOR_LARGE_TITLE = 360;
const MAX_LARGE_TITLE_LENGTH = 24;

/**
 * A bottom sheet that is open while it is mounted. Its children render at the
 * root of the app, outside the screen's navigation and form contexts.
 */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <FullScreenDialog label={props.title} onClose={props.onClose}>
      <SheetPanel {...props} />
    </FullScreenDialog>
  );
}

function SheetPanel({
  title,
  subtitle,
  leading,
  onClose,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasChanges } = useDialog();
  const { width } = useWindowDimensions();
  const isTitleCompact =
    !!leading &&
    (width < MIN_WIDTH_FOR_LARGE_TITLE ||
      title.length > MAX_LARGE_TITLE_LENGTH);

  return (
    <BottomSheet
      accessible={false}
      enablePanDownToClose={!hasChanges}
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
              <AppText
                role="heading"
                variant={isTitleCompact ? 'heading' : 'title'}
                maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
              >
                {title}
              </AppText>
              {!!subtitle && (
                <AppText color="textSecondary">{subtitle}</AppText>
              )}
            </Column>
            <Column style={styles.closeButton}>
              <DialogCloseButton />
            </Column>
          </Row>
          <IsInsideSheetContext value>{children}</IsInsideSheetContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { hasChanges, requestClose } = useDialog();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      // Snap index 0 keeps the sheet open behind the question.
      pressBehavior={hasChanges ? 0 : 'close'}
      onPress={hasChanges ? requestClose : undefined}
    />
  );
}

const useStyles = createUseStyles(colors => ({
  background: { borderRadius: radii.sheet, backgroundColor: colors.surface },
  handle: { width: 40, backgroundColor: colors.borderStrong },
  closeButton: { alignSelf: 'flex-start' },
  content: { paddingHorizontal: spacing.xl },
}));
