import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Notice, NoticeKind } from '../../../core/api.generated';
import {
  AppText,
  Column,
  IconBadge,
  type IconName,
  Row,
} from '../../../shared/components';
import {
  createUseStyles,
  radii,
  spacing,
  type Tone,
} from '../../../shared/theme';
import { rideAppearances } from '../ride-text';
import { useDescribeNotice } from '../use-describe-notice.hook';

const appearances: Record<NoticeKind, { icon: IconName; tone: Tone }> = {
  pickedUp: rideAppearances.onBoard,
  droppedOff: rideAppearances.home,
  absent: rideAppearances.absent,
  nobodyHome: rideAppearances.nobodyHome,
  tripCancelled: rideAppearances.cancelled,
  stopNext: rideAppearances.driverOnWay,
  runningLate: { icon: 'time', tone: 'warning' },
};

const dropoffAppearances = {
  home: rideAppearances.home,
  centre: rideAppearances.atCentre,
  other: rideAppearances.elsewhere,
};

export function NoticeRow({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, body } = useDescribeNotice()(notice);
  const isUnread = !notice.readAt;
  return (
    <Row
      accessible
      aria-label={`${isUnread ? t('family.notices.unread', { title }) : title}. ${body}`}
      style={styles.row}
    >
      <IconBadge
        {...(notice.dropoffPlace
          ? dropoffAppearances[notice.dropoffPlace]
          : appearances[notice.kind])}
        size={40}
      />
      <Column gap="none" isFlexible>
        <AppText variant={isUnread ? 'bodyStrong' : 'body'}>{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {body}
        </AppText>
      </Column>
      {isUnread && <View style={styles.unreadMark} />}
    </Row>
  );
}

const useStyles = createUseStyles(colors => ({
  row: { paddingVertical: spacing.md },
  unreadMark: {
    width: 10,
    height: 10,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
}));
