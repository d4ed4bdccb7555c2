import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useColors } from '../theme';
import { Field, type FieldProps } from './field.component';
import { useFieldStyles } from './field.style';
import { IconButton } from './icon-button.component';
import { Icon, type IconName } from './icon.component';
import { IsInsideSheetContext } from './sheet.component';

interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
}

function InputBox({
  icon,
  trailing,
  isInvalid,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps & { isInvalid?: boolean }): ReactElement {
  const colors = useColors();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInsideSheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {icon && <Icon name={icon} color={isFocused ? 'primary' : 'textMuted'} />}
      <Input
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

export type TextFieldProps = FieldProps & InputBoxProps;

export function TextField({
  label,
  hint,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox aria-label={label} isInvalid={!!error} {...inputProps} />
    </Field>
  );
}

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      {...props}
      aria-label={props.placeholder}
      icon="search"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={200}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
