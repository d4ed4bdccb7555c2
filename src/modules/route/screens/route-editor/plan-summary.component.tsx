import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Banner,
  Button,
  Column,
  Row,
} from '../../../../shared/components';
import { useFormatter } from '../../../../shared/hooks';
import { spacing } from '../../../../shared/theme';
import { useOrganisation } from '../../../user';
import type { RoutePlan } from '../../domain/route-plan';
import {
  MIN_VISIBLE_METRES,
  type OptimisationResult,
  useOptimisation,
} from './use-optimisation.hook';
import type { DraftState } from './use-route-draft.hook';

interface PlanSummaryProps {
  state: DraftState;
  plan: RoutePlan;
}

export function PlanSummary({ state, plan }: PlanSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatter();
  const { optimiseOrder, result, shorterOffer } = useOptimisation(state);
  const maxRideMinutes = useOrganisation().data?.maxRideMinutes ?? Infinity;
  const homeStopCount = state.draft.homeStops.length;
  if (homeStopCount === 0) {
    return (
      <Column style={styles.summary}>
        <Banner
          tone="primary"
          title={t('route.plan.emptyTitle')}
          message={t('route.plan.emptyMessage')}
        />
      </Column>
    );
  }
  return (
    <Column gap="sm" style={styles.summary}>
      <Row gap="sm" isWrapping>
        <Column gap="none" style={styles.totals}>
          <AppText variant="heading">
            {formatDistance(plan.metres)} · {formatDuration(plan.totalMinutes)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {plan.longestRideMinutes > 0
              ? t('route.plan.longestRide', {
                  duration: formatDuration(plan.longestRideMinutes),
                })
              : t('common.stopCount', { count: homeStopCount + 1 })}
          </AppText>
        </Column>
        {homeStopCount > 1 && (
          <Button
            label={t('route.optimise.action')}
            icon="sparkles"
            variant="tinted"
            isCompact
            onPress={optimiseOrder}
          />
        )}
      </Row>
      {result && (result.isReordered || !shorterOffer) && (
        <ResultBanner result={result} />
      )}
      {shorterOffer && (
        <Banner
          tone="primary"
          icon="flash"
          title={t('route.optimise.offerTitle')}
          message={t('route.optimise.offerMessage', {
            distance: formatDistance(shorterOffer.savedMetres),
          })}
          onPress={shorterOffer.acceptOffer}
        />
      )}
      {plan.longestRideMinutes > maxRideMinutes && (
        <Banner
          tone="warning"
          title={t('route.plan.overLimitTitle')}
          message={t('route.plan.overLimitMessage', {
            maxRideMinutes,
          })}
        />
      )}
    </Column>
  );
}

function ResultBanner({
  result,
}: {
  result: OptimisationResult;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  if (!result.isReordered) {
    return <Banner tone="success" message={t('route.optimise.unchanged')} />;
  }
  const differenceMetres = Math.abs(result.savedMetres);
  const direction = result.savedMetres > 0 ? 'shorter' : 'longer';
  const outcome = differenceMetres < MIN_VISIBLE_METRES ? 'equal' : direction;
  return (
    <Banner
      tone={outcome === 'shorter' ? 'success' : 'neutral'}
      message={t(`route.optimise.${outcome}`, {
        distance: formatDistance(differenceMetres),
      })}
      trailing={
        <Button
          label={t('route.optimise.undo')}
          variant="text"
          isCompact
          onPress={result.undoReordering}
          style={styles.undoButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  totals: { flexGrow: 1, maxWidth: '100%' },
  // The banner's own padding counts towards the button's target.
  undoButton: { margin: -spacing.md },
});
