import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Passenger } from '../../../core/api.generated';
import {
  AppText,
  AvatarStack,
  Column,
  Icon,
  Marker,
  Row,
  Touchable,
} from '../../../shared/components';
import { createUseStyles, spacing } from '../../../shared/theme';
import type { DraftStop } from '../domain/draft-stops';

interface HomeStopRowProps {
  stop: DraftStop;
  stopNumber: number;
  plannedTime: string;
  passengers: Passenger[];
  isDragged: boolean;
  onPress: () => void;
  onDragStart: () => void;
}

/** The narrowest window, at the default text size, with room for avatars beside the address. */
const MIN_WIDTH_FOR_AVATARS = 340;

export function HomeStopRow({
  stop,
  stopNumber,
  plannedTime,
  passengers,
  isDragged,
  onPress,
  onDragStart,
}: HomeStopRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isEmpty = stop.passengerIds.length === 0;
  const names = isEmpty
    ? t('route.stop.noPassengers')
    : passengers.map(({ name }) => name).join(', ');
  return (
    <Row gap="none" style={[styles.row, isDragged && styles.dragged]}>
      <Touchable
        aria-label={t('route.stop.summary', {
          stopNumber,
          label: stop.label,
          plannedTime,
          names,
        })}
        onPress={onPress}
        onLongPress={onDragStart}
        style={styles.content}
      >
        <Marker content={stopNumber} />
        <Column gap="none" isFlexible>
          <AppText variant="bodyStrong">{stop.label}</AppText>
          <AppText
            variant="caption"
            color={isEmpty ? 'warning' : 'textSecondary'}
            numberOfLines={2}
          >
            {[plannedTime, names].filter(Boolean).join(' · ')}
          </AppText>
        </Column>
        {width >= MIN_WIDTH_FOR_AVATARS * fontScale &&
          passengers.length > 0 && (
            <AvatarStack people={passengers} maxCount={2} />
          )}
      </Touchable>
      {/* A screen reader cannot drag: it uses Move up and Move down in the stop's sheet. */}
      <Touchable
        aria-hidden
        testID="drag-handle"
        onPressIn={onDragStart}
        style={styles.handle}
      >
        <Icon name="reorder-three" size={26} color="textSecondary" />
      </Touchable>
    </Row>
  );
}

export function CentreRow({
  label,
  caption,
}: {
  label: string;
  caption: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <Row accessible style={styles.centre}>
      <Marker content="business" color="text" />
      <Column gap="none" isFlexible>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </Column>
      <Icon name="lock-closed" size={18} color="textMuted" />
    </Row>
  );
}

const useStyles = createUseStyles(colors => ({
  row: { marginHorizontal: -spacing.lg, paddingLeft: spacing.lg },
  dragged: { backgroundColor: colors.primaryTint },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  handle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  centre: { paddingVertical: 10 },
}));
