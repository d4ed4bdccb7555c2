import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../shared/components';
import { useCallPhone } from '../../../shared/hooks';
import { useCurrentUser } from '../../auth';

/** The button that dials the organisation. Undefined when that has no phone number. */
export function useCoordinatorCall(): ButtonProps | undefined {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  const { phone } = useCurrentUser().organisation;
  return phone
    ? {
        label: t('trip.callCoordinator'),
        icon: 'call',
        onPress: () => callPhone(phone),
      }
    : undefined;
}
