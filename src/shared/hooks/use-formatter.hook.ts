import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/platform.context';
import { createFormatter, type Formatter } from '../i18n/formatter';
import { TimezoneContext } from '../i18n/timezone.context';

export function useFormatter(): Formatter {
  const { t, i18n } = useTranslation();
  const timezone = useContext(TimezoneContext);
  const { device } = usePlatform();
  return useMemo(
    () =>
      createFormatter({
        t,
        language: i18n.language,
        timezone,
        uses24HourClock: device.uses24HourClock(),
      }),
    [t, i18n.language, timezone, device],
  );
}
