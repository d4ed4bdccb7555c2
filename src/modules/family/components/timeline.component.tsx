import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FamilyRide } from '../../../core/api.generated';
import {
  AppText,
  Card,
  Column,
  Icon,
  type IconName,
  Row,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import {
  type ColorName,
  createUseStyles,
  spacing,
} from '../../../shared/theme';
import {
  listTimelineSteps,
  type StepProgress,
  type TimelineStep,
} from '../timeline-steps';

const markers: Record<StepProgress, { name: IconName; color: ColorName }> = {
  done: { name: 'checkmark-circle', color: 'success' },
  current: { name: 'radio-button-on', color: 'primary' },
  planned: { name: 'ellipse-outline', color: 'textMuted' },
  skipped: { name: 'remove-circle-outline', color: 'textMuted' },
  failed: { name: 'close-circle', color: 'danger' },
};

export function Timeline({ rides }: { rides: FamilyRide[] }): ReactElement {
  const { t } = useTranslation();
  const steps = listTimelineSteps(rides, t);
  return (
    <Card>
      <View role="list" aria-label={t('family.timeline')}>
        {steps.map((step, index) => (
          <Step key={index} step={step} isLast={index === steps.length - 1} />
        ))}
      </View>
    </Card>
  );
}

function Step({
  step,
  isLast,
}: {
  step: TimelineStep;
  isLast: boolean;
}): ReactElement {
  const styles = useStyles();
  const { formatTime } = useFormatter();
  const isMuted = step.progress === 'planned' || step.progress === 'skipped';
  const color = isMuted ? 'textSecondary' : 'text';
  return (
    <View accessible role="listitem" style={styles.step}>
      <View style={styles.rail}>
        <Icon size={24} {...markers[step.progress]} />
        {!isLast && (
          <View
            style={[
              styles.connector,
              step.progress === 'done' && styles.doneConnector,
            ]}
          />
        )}
      </View>
      <Column
        gap="none"
        isFlexible
        style={[styles.content, !isLast && styles.spaced]}
      >
        <Row gap="none" isWrapping style={styles.titleRow}>
          <AppText variant="bodyStrong" color={color}>
            {step.title}
          </AppText>
          {step.at && (
            <AppText variant={isMuted ? 'body' : 'bodyStrong'} color={color}>
              {formatTime(step.at)}
            </AppText>
          )}
        </Row>
        {!!step.caption && (
          <AppText variant="caption" color="textSecondary">
            {step.caption}
          </AppText>
        )}
      </Column>
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  doneConnector: { backgroundColor: colors.success },
  content: { paddingTop: 2 },
  spaced: { paddingBottom: spacing.md },
  titleRow: { justifyContent: 'space-between', columnGap: spacing.sm },
}));
