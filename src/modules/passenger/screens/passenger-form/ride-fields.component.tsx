import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Coordinates } from '../../../../core/api.generated';
import {
  assistanceIcons,
  Field,
  ListGroup,
  SwitchRow,
  ToggleChips,
  WeekdayField,
} from '../../../../shared/components';
import { PlaceField } from '../../../address';
import { ASSISTANCE_NEEDS, type PassengerValues } from './passenger-values';

interface RideFieldsProps {
  control: Control<PassengerValues>;
  centre: Coordinates | undefined;
}

export function RideFields({ control, centre }: RideFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: home } = useController({ control, name: 'home' });
  const { field: days } = useController({ control, name: 'attendanceDays' });
  const { field: assistance } = useController({ control, name: 'assistance' });
  const { field: handover } = useController({
    control,
    name: 'handoverRequired',
  });
  return (
    <>
      <PlaceField
        label={t('passenger.field.home')}
        value={home.value}
        nearby={centre}
        onChange={({ address, lat, lng }) =>
          home.onChange({ address, coordinates: { lat, lng } })
        }
        onClear={() => home.onChange({ address: '' })}
      />
      <WeekdayField
        label={t('passenger.field.days')}
        hint={
          days.value.length === 0 ? t('passenger.field.noDaysHint') : undefined
        }
        values={days.value}
        onChange={days.onChange}
      />
      <Field label={t('passenger.field.assistance')}>
        <ToggleChips
          choices={ASSISTANCE_NEEDS.map(value => ({
            value,
            label: t(`common.assistance.${value}`),
            icon: assistanceIcons[value],
          }))}
          values={assistance.value}
          onChange={assistance.onChange}
        />
      </Field>
      <ListGroup>
        <SwitchRow
          title={t('passenger.field.mustBeMet')}
          subtitle={t('passenger.field.mustBeMetHint')}
          isOn={handover.value}
          onChange={handover.onChange}
        />
      </ListGroup>
    </>
  );
}
