import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Column,
  Icon,
  Touchable,
} from '../../../../shared/components';
import { createUseStyles, radii, spacing } from '../../../../shared/theme';

export function VehicleCheck({
  isChecked,
  onPress,
}: {
  isChecked: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.box, isChecked && styles.checked]}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={28}
        color={isChecked ? 'success' : 'textSecondary'}
      />
      <Column gap="none" isFlexible>
        <AppText variant="bodyStrong">{t('trip.summary.check.title')}</AppText>
        <AppText>{t('trip.summary.check.message')}</AppText>
      </Column>
    </Touchable>
  );
}

const useStyles = createUseStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.neutralFill,
  },
  checked: { backgroundColor: colors.successTint },
}));
