import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/platform.context';
import { useToast } from './use-toast.hook';

/** Returns the function that opens the dialler with a number as a user typed it. */
export function useCallPhone(): (phone: string) => void {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const { showFailure } = useToast();
  return useCallback(
    phone => {
      device
        .openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`)
        .catch(() => showFailure(t('common.callFailed', { phone })));
    },
    [device, showFailure, t],
  );
}
