import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getStopName, isSkipped } from '../domain/itinerary';
import type { StopProgress } from '../domain/stop-progress';
import { useFormatter } from '../hooks';
import { AppText } from './app-text.component';
import { Column } from './layout.component';

interface StopHeadingProps {
  stop: StopProgress;
  /** The trip's planned start, in epoch milliseconds. */
  plannedStartTime: number;
}

/** A stop's name, address and planned time. */
export function StopHeading({
  stop,
  plannedStartTime,
}: StopHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { address, plannedOffsetMinutes } = stop.stop;

  const getPlan = (): string => {
    if (stop.isDeferred) {
      return t('common.stop.secondVisit');
    }
    return isSkipped(stop)
      ? t('common.stop.skipped')
      : t('common.stop.planned', {
          time: formatTime(plannedStartTime + plannedOffsetMinutes * 60_000),
        });
  };

  return (
    <Column gap="none" isFlexible>
      <AppText variant="heading">{getStopName(stop)}</AppText>
      {address !== getStopName(stop) && !!address && (
        <AppText variant="caption" color="textSecondary">
          {address}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary">
        {getPlan()}
      </AppText>
    </Column>
  );
}
