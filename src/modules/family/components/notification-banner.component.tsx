import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../platform/platform.context';
import { Banner } from '../../../shared/components';
import { usePermission } from '../../../shared/hooks';

/** Offers to turn notifications on. Renders nothing while they are permitted. */
export function NotificationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const { status, requestPermission } = usePermission('notifications');
  if (status === undefined || status === 'granted') {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon="notifications-off"
      title={t('family.notices.permission.title')}
      message={t('family.notices.permission.message')}
      onPress={
        status === 'requestable' ? requestPermission : permissions.openSettings
      }
    />
  );
}
