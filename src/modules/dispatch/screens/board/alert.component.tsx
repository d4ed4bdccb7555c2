import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Alert, AlertKind } from '../../../../core/api.generated';
import {
  ActionSheet,
  AppText,
  Column,
  Icon,
  IconButton,
  type IconName,
  Row,
  type SheetAction,
  Touchable,
} from '../../../../shared/components';
import { useCallPhone, useFormatter } from '../../../../shared/hooks';
import {
  createUseStyles,
  radii,
  spacing,
  tones,
} from '../../../../shared/theme';

/** `danger` marks the kinds that may leave a passenger in the vehicle. */
const appearances: Record<
  AlertKind,
  { icon: IconName; tone: 'warning' | 'danger' }
> = {
  nobodyHome: { icon: 'home', tone: 'danger' },
  cancelledOnBoard: { icon: 'close-circle', tone: 'danger' },
  rideLimit: { icon: 'hourglass', tone: 'danger' },
  noContact: { icon: 'cloud-offline', tone: 'danger' },
  noAnswer: { icon: 'warning', tone: 'warning' },
  notPickedUp: { icon: 'person-remove', tone: 'warning' },
  notStarted: { icon: 'alarm', tone: 'warning' },
  refusedEvent: { icon: 'ban', tone: 'warning' },
  runningLate: { icon: 'time', tone: 'warning' },
};

function useAlertText(alert: Alert): {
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

export function AlertRow({
  alert,
  onPress,
}: {
  alert: Alert;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const callPhone = useCallPhone();
  const { title, context, callLabel } = useAlertText(alert);
  const { contactPhone } = alert;
  const { icon, tone } = appearances[alert.kind];
  const color = tones[tone].text;
  return (
    <Row gap="sm" style={[styles.row, styles[tone]]}>
      <Touchable onPress={onPress} style={styles.text}>
        <Icon name={icon} color={color} />
        <Column gap="none" isFlexible>
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
          <AppText variant="caption" color={color}>
            {context}
          </AppText>
        </Column>
        {!contactPhone && (
          <Icon name="chevron-forward" size={18} color={color} />
        )}
      </Touchable>
      {!!contactPhone && (
        <IconButton
          icon="call"
          tone={tone}
          label={callLabel}
          onPress={() => callPhone(contactPhone)}
        />
      )}
    </Row>
  );
}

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

const useStyles = createUseStyles(colors => ({
  row: {
    paddingLeft: 14,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  warning: {
    backgroundColor: colors.warningTint,
    borderColor: colors.warningBorder,
  },
  danger: {
    backgroundColor: colors.dangerTint,
    borderColor: colors.dangerBorder,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 14,
  },
}));
