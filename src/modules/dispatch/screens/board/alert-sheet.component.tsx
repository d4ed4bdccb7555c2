import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Alert } from '../../../../core/api.generated';
import { ActionSheet, type SheetAction } from '../../../../shared/components';
import { useCallPhone } from '../../../../shared/hooks';
import { useAlertText } from './use-alert-text.hook';

interface AlertSheetProps {
  alert: Alert;
  onOpenTrip: () => void;
  onAcknowledge: () => void;
  onClose: () => void;
}

export function AlertSheet({
  alert,
  onOpenTrip,
  onAcknowledge,
  onClose,
}: AlertSheetProps): ReactElement {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  const { title, context, callLabel } = useAlertText(alert);
  const { contactPhone } = alert;
  const callActions: SheetAction[] = contactPhone
    ? [
        {
          title: callLabel,
          subtitle: contactPhone,
          icon: 'call',
          onPress: () => callPhone(contactPhone),
        },
      ]
    : [];
  return (
    <ActionSheet
      title={title}
      subtitle={t(`dispatch.alert.${alert.kind}.advice`)}
      onClose={onClose}
      actions={[
        ...callActions,
        {
          title: t('dispatch.alert.openTrip'),
          subtitle: context,
          icon: 'bus',
          onPress: onOpenTrip,
        },
        {
          title: t('dispatch.alert.acknowledge'),
          subtitle: t('dispatch.alert.acknowledgeHint'),
          icon: 'checkmark-done',
          onPress: onAcknowledge,
        },
      ]}
    />
  );
}
