import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createUseStyles, spacing } from '../theme';
import { AppText } from './app-text.component';
import { IconButton } from './icon-button.component';

export interface AppBarProps {
  title: string;
  subtitle?: string;
  /** False for a home screen or a tab. */
  hasBackButton?: boolean;
  /** `IconButton` elements. */
  actions?: ReactNode;
}

/** Keeps the bar from taking the screen at the largest text sizes. */
const MAX_FONT_SCALE = 1.4;

export function AppBar({
  title,
  subtitle,
  hasBackButton = true,
  actions,
}: AppBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      {hasBackButton && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
      <View
        style={[
          styles.titles,
          !hasBackButton && styles.titlesWithoutBackButton,
        ]}
      >
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  titles: {
    flex: 1,
    minHeight: 56,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingRight: spacing.sm,
  },
  titlesWithoutBackButton: { paddingLeft: spacing.md },
}));
