import { useTranslation } from 'react-i18next';
import type { TripPassenger } from '../../../core/api.generated';
import type { SheetAction } from '../../../shared/components';
import { useCallPhone } from '../../../shared/hooks';

/** Returns the function that lists a call for each of a passenger's contacts with a number. */
export function useCallActions(): (passenger: TripPassenger) => SheetAction[] {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  return passenger =>
    passenger.contacts.flatMap(({ name, relationship, phone }) =>
      phone
        ? {
            title: t('common.call', { name }),
            subtitle: [relationship, phone].filter(Boolean).join(' · '),
            icon: 'call',
            onPress: () => callPhone(phone),
          }
        : [],
    );
}
