import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../platform/platform.context';
import { Banner } from '../../../shared/components';
import { usePermission } from '../../../shared/hooks';

/** Says what a missing permission costs, and leads to the prompt or the system settings. */
export function PermissionBanner({
  name,
}: {
  name: 'camera' | 'location';
}): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const { status, requestPermission } = usePermission(name);
  if (status === undefined || status === 'granted') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={`${name}-outline`}
      title={t(`trip.permission.${name}.title`)}
      message={t(`trip.permission.${name}.message`)}
      onPress={
        status === 'denied' ? permissions.openSettings : requestPermission
      }
    />
  );
}
