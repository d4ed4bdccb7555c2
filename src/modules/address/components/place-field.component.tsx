import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Coordinates, Place } from '../../../core/api.generated';
import { type FieldProps, PickerField } from '../../../shared/components';
import { PlacePicker } from './place-picker/place-picker.component';
import type { PartialPlace } from './place-picker/place-picker.view-model';

interface PlaceFieldProps extends FieldProps {
  value: PartialPlace | undefined;
  onChange: (place: Place) => void;
  /** Makes the value optional: the picker then offers to remove it. */
  onClear?: () => void;
  /** Where the map opens while `value` has no coordinates. */
  nearby?: Coordinates;
}

export function PlaceField({
  label,
  hint,
  error,
  value,
  onChange,
  onClear,
  nearby,
}: PlaceFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const lacksCoordinates = !!value?.address && !value.coordinates;
  const hasValue = !!value?.address || !!value?.coordinates;
  const clearValue = (): void => {
    setIsOpen(false);
    onClear?.();
  };
  return (
    <>
      <PickerField
        label={label}
        hint={lacksCoordinates ? t('address.field.notOnMap') : hint}
        error={error}
        icon={lacksCoordinates ? 'alert-circle-outline' : 'location-outline'}
        valueText={value?.address}
        placeholder={t('address.field.placeholder')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PlacePicker
          title={label}
          initialValue={value}
          nearby={nearby}
          onConfirm={place => {
            setIsOpen(false);
            onChange(place);
          }}
          onClear={onClear && hasValue ? clearValue : undefined}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
