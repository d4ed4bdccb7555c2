import moment from 'moment-timezone';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from './option-list.component';
import { SelectField } from './select-field.component';

interface TimezoneFieldProps {
  /** An IANA name. */
  value: string;
  onChange: (timezone: string) => void;
}

/** One option for each zone that a country uses, and for `selectedTimezone`, which may be an alias. */
function listTimezoneOptions(selectedTimezone: string): Option<string>[] {
  const countryZones = moment.tz
    .countries()
    .flatMap(country => moment.tz.zonesForCountry(country));
  return [...new Set([selectedTimezone, ...countryZones])].sort().map(value => {
    const parts = value.replaceAll('_', ' ').split('/');
    return {
      value,
      label: parts.at(-1) ?? value,
      description: parts.slice(0, -1).join(', '),
    };
  });
}

export function TimezoneField({
  value,
  onChange,
}: TimezoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const options = useMemo(() => listTimezoneOptions(value), [value]);
  return (
    <SelectField
      label={t('common.timezone.label')}
      hint={t('common.timezone.hint')}
      icon="globe-outline"
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
