import type { ReactElement } from 'react';
import type { Alert, AlertKind } from '../../../../core/api.generated';
import {
  AppText,
  Column,
  Icon,
  IconButton,
  type IconName,
  Row,
  Touchable,
} from '../../../../shared/components';
import { useCallPhone } from '../../../../shared/hooks';
import {
  createUseStyles,
  radii,
  spacing,
  tones,
} from '../../../../shared/theme';
import { useAlertText } from './use-alert-text.hook';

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
