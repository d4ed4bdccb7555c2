import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FamilyRide } from '../../../core/api.generated';
import { AppText, Banner, Column } from '../../../shared/components';
import { getFirstName } from '../../../shared/domain/person-name';
import { NO_ESTIMATE } from '../../../shared/domain/travel-time';
import { useFormatter } from '../../../shared/hooks';
import { createUseStyles, spacing } from '../../../shared/theme';
import { getRideState, isTrackingInterrupted } from '../domain/ride-state';

/** The next time to expect, with its driver and its age. Renders nothing when the ride has none. */
export function RideEstimate({
  ride,
  now,
}: {
  ride: FamilyRide;
  now: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime, formatAge } = useFormatter();
  const styles = useStyles();
  const state = getRideState(ride);
  if (state !== 'planned' && state !== 'driverOnWay' && state !== 'onBoard') {
    return null;
  }
  const time = state === 'planned' ? ride.plannedPickupAt : ride.eta;
  const driver = getFirstName(ride.driverName);
  return (
    <Column style={styles.estimate}>
      <Column accessible gap="none">
        <AppText color="textSecondary" isCentered>
          {t(`family.estimate.${state}`)}
        </AppText>
        <AppText
          variant="display"
          color={time ? 'primary' : 'textMuted'}
          isCentered
        >
          {time ? formatTime(time) : NO_ESTIMATE}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {ride.positionUpdatedAt
            ? t('family.driverWithAge', {
                driver,
                age: formatAge(ride.positionUpdatedAt, now),
              })
            : t(
                state === 'planned'
                  ? 'family.driver'
                  : 'family.driverWithoutPosition',
                { driver },
              )}
        </AppText>
      </Column>
      {isTrackingInterrupted(ride, now) && (
        <Banner
          tone="warning"
          icon="cellular"
          title={t('family.interrupted.title')}
          message={t('family.interrupted.message')}
        />
      )}
    </Column>
  );
}

const useStyles = createUseStyles(colors => ({
  estimate: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
