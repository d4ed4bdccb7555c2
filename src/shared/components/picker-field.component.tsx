import type { ReactElement } from 'react';
import { AppText } from './app-text.component';
import { Field, type FieldProps } from './field.component';
import { useFieldStyles } from './field.style';
import { Icon, type IconName } from './icon.component';
import { Touchable } from './touchable.component';

export interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        aria-valuetext={valueText}
        onPress={() => onPress()}
        style={[styles.box, !!fieldProps.error && styles.invalid]}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <AppText
          variant="input"
          color={valueText ? 'text' : 'textMuted'}
          style={styles.value}
        >
          {valueText || placeholder}
        </AppText>
        <Icon name="chevron-down" size={18} color="textMuted" />
      </Touchable>
    </Field>
  );
}
