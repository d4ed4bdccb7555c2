import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Coordinates } from '../../../../core/api.generated';
import {
  assistanceIcons,
  Banner,
  Field,
  ListGroup,
  SwitchRow,
  ToggleChips,
  WeekdayField,
} from '../../../../shared/components';
import { useFormatter } from '../../../../shared/hooks';
import { PlaceField } from '../../../address';
import { ASSISTANCE_NEEDS, type PassengerValues } from './passenger-values';

interface RideFieldsProps {
  control: Control<PassengerValues>;
  centre: Coordinates | undefined;
  /** The routes that the passenger is on. */
  routeNames: string[];
}

export function RideFields({
  control,
  centre,
  routeNames,
}: RideFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const { field: home, fieldState: homeState } = useController({
    control,
    name: 'home',
  });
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
      {homeState.isDirty && routeNames.length > 0 && (
        <Banner
          tone="warning"
          message={t('passenger.field.stopUnchanged', {
            routes: formatList(routeNames),
          })}
        />
      )}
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
