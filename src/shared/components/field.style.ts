import { createUseStyles, radii, sizes, spacing, typography } from '../theme';

export const useFieldStyles = createUseStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.focus },
  invalid: { borderColor: colors.danger },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    color: colors.text,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  value: { flex: 1, paddingVertical: spacing.md },
}));
