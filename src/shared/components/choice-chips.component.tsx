import type { ReactElement } from 'react';
import { createUseStyles, radii, spacing } from '../theme';
import { AppText } from './app-text.component';
import { Icon, type IconName } from './icon.component';
import { Row } from './layout.component';
import { Touchable } from './touchable.component';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoiceChipProps extends Omit<Choice<string>, 'value'> {
  /** `button` is for a chip that opens a picker. */
  role: 'radio' | 'checkbox' | 'button';
  isSelected: boolean;
  isDense?: boolean;
  onPress: () => void;
}

export function ChoiceChip({
  label,
  icon,
  role,
  isSelected,
  isDense,
  onPress,
}: ChoiceChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Row
        gap="xs"
        style={[
          styles.chip,
          isDense && styles.denseChip,
          isSelected && styles.selected,
        ]}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" color={color}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

interface FilterChipsProps<Value> {
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** At most one chip is selected. */
export function FilterChips<Value extends string>({
  choices,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" gap="none" isWrapping style={styles.group}>
      {choices.map(choice => (
        <ChoiceChip
          key={choice.value}
          role="radio"
          label={choice.label}
          icon={choice.icon}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Row>
  );
}

interface ToggleChipsProps<Value> {
  choices: Choice<Value>[];
  values: Value[];
  /** Fits seven short labels on one line of a phone. */
  isDense?: boolean;
  onChange: (values: Value[]) => void;
}

/** Any number of chips are selected. `onChange` gets the values in the order of `choices`. */
export function ToggleChips<Value extends string>({
  choices,
  values,
  isDense,
  onChange,
}: ToggleChipsProps<Value>): ReactElement {
  const styles = useStyles();
  const toggleValue = (toggled: Value): void =>
    onChange(
      choices
        .map(choice => choice.value)
        .filter(value =>
          value === toggled ? !values.includes(value) : values.includes(value),
        ),
    );
  return (
    <Row
      gap="none"
      isWrapping
      style={isDense ? styles.denseGroup : styles.group}
    >
      {choices.map(choice => (
        <ChoiceChip
          key={choice.value}
          role="checkbox"
          label={choice.label}
          icon={choice.icon}
          isSelected={values.includes(choice.value)}
          isDense={isDense}
          onPress={() => toggleValue(choice.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = createUseStyles(colors => ({
  group: { columnGap: spacing.sm },
  denseGroup: { columnGap: 2 },
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.round,
    backgroundColor: colors.neutralFill,
  },
  denseChip: { paddingHorizontal: spacing.sm },
  selected: { backgroundColor: colors.primary },
}));
