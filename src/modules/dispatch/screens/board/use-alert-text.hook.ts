import { useTranslation } from 'react-i18next';
import type { Alert } from '../../../../core/api.generated';
import { useFormatter } from '../../../../shared/hooks';

export function useAlertText(alert: Alert): {
  title: string;
  context: string;
  callLabel: string;
} {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatter();
  return {
    title: t(`dispatch.alert.${alert.kind}.title`, {
      name: alert.passengerName,
      duration: formatDuration(alert.minutes ?? 0),
    }),
    context: `${alert.tripName} · ${formatTime(alert.at)}`,
    callLabel: t('common.call', { name: alert.contactName }),
  };
}
