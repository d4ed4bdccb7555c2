import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button.component';
import { type Option, OptionList } from './option-list.component';
import { PickerField, type PickerFieldProps } from './picker-field.component';
import { Sheet } from './sheet.component';

interface SelectionProps<Value> extends Omit<
  PickerFieldProps,
  'valueText' | 'onPress'
> {
  options: Option<Value>[];
  emptyMessage?: string;
}

interface SelectFieldProps<Value> extends SelectionProps<Value> {
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({
  options,
  emptyMessage,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={fieldProps.label} onClose={() => setIsOpen(false)}>
          <OptionList
            role="radio"
            options={options}
            emptyMessage={emptyMessage}
            selectedValues={value === undefined ? [] : [value]}
            onPress={selectedValue => {
              setIsOpen(false);
              onChange(selectedValue);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

interface MultiSelectFieldProps<Value> extends SelectionProps<Value> {
  values: Value[];
  onChange: (values: Value[]) => void;
}

export function MultiSelectField<Value extends string>({
  options,
  emptyMessage,
  values,
  onChange,
  ...fieldProps
}: MultiSelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabels = options
    .filter(option => values.includes(option.value))
    .map(option => option.label);
  const toggleValue = (toggled: Value): void =>
    onChange(
      values.includes(toggled)
        ? values.filter(value => value !== toggled)
        : [...values, toggled],
    );
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={selectedLabels.join(', ')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={fieldProps.label} onClose={() => setIsOpen(false)}>
          <OptionList
            role="checkbox"
            options={options}
            emptyMessage={emptyMessage}
            selectedValues={values}
            onPress={toggleValue}
          />
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
