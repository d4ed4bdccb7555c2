import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createUseStyles, radii, spacing } from '../theme';
import { AppText } from './app-text.component';
import type { Choice } from './choice-chips.component';
import { Icon } from './icon.component';
import { Touchable } from './touchable.component';

interface SegmentedControlProps<Value> {
  choices: (Choice<Value> & { isDisabled?: boolean })[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  choices,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-label={choice.label}
            aria-checked={isSelected}
            disabled={choice.isDisabled}
            onPress={() => onChange(choice.value)}
            style={[
              styles.segment,
              isSelected && styles.selected,
              choice.isDisabled && styles.disabled,
            ]}
          >
            {choice.icon && <Icon name={choice.icon} size={18} color={color} />}
            <AppText variant="bodyStrong" color={color} isCentered>
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.control,
    backgroundColor: colors.neutralFill,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control - 3,
  },
  selected: { backgroundColor: colors.surface },
  disabled: { opacity: 0.5 },
}));
