import type { TFunction } from 'i18next';
import type { FamilyRide, VerificationMethod } from '../../core/api.generated';
import {
  getLastEventAt,
  getRideState,
  isMissed,
  omitReplacedRides,
} from './domain/ride-state';
import { describeHandover, getStateLabel } from './ride-text';

export type StepProgress =
  'done' | 'current' | 'planned' | 'skipped' | 'failed';

export interface TimelineStep {
  progress: StepProgress;
  title: string;
  caption: string;
  at: string | undefined;
}

/** The day's pickups and drop-offs in order, as recorded or else as expected. */
export function listTimelineSteps(
  rides: FamilyRide[],
  t: TFunction,
): TimelineStep[] {
  return omitReplacedRides(rides).flatMap(ride =>
    isMissed(ride)
      ? [buildMissedStep(ride, t)]
      : [
          buildPickupStep(ride, t),
          ...listFailedHandovers(ride, t),
          buildDropoffStep(ride, t),
        ],
  );
}

function buildMissedStep(ride: FamilyRide, t: TFunction): TimelineStep {
  return {
    progress: getRideState(ride) === 'away' ? 'skipped' : 'failed',
    title: t(`family.ride.${ride.type}`),
    caption: getStateLabel(ride, t),
    at: getLastEventAt(ride) ?? ride.plannedPickupAt,
  };
}

function buildPickupStep(ride: FamilyRide, t: TFunction): TimelineStep {
  if (ride.status !== 'Pending') {
    const title = t(`family.step.pickedUp.${ride.type}`);
    return {
      progress: 'done',
      title,
      caption: describeMethod(ride.pickupMethod, t),
      at: ride.pickupAt,
    };
  }
  return {
    progress: ride.tripState === 'InProgress' ? 'current' : 'planned',
    title: t(`family.step.pickup.${ride.type}`),
    caption:
      ride.tripState === 'InProgress'
        ? describeProgress(ride, t)
        : getStateLabel(ride, t),
    at: ride.eta ?? ride.plannedPickupAt,
  };
}

function listFailedHandovers(
  { handoverFailedAt: at }: FamilyRide,
  t: TFunction,
): TimelineStep[] {
  return at
    ? [
        {
          progress: 'failed',
          title: t('common.nobodyHome'),
          caption: t('family.notice.stayedWithDriver'),
          at,
        },
      ]
    : [];
}

function buildDropoffStep(ride: FamilyRide, t: TFunction): TimelineStep {
  const title = t(`family.step.dropoff.${ride.type}`);
  if (ride.status === 'DroppedOff') {
    return {
      progress: 'done',
      title: t(`family.step.droppedOff.${ride.dropoffPlace ?? 'other'}`),
      caption:
        describeHandover(ride, t) || describeMethod(ride.dropoffMethod, t),
      at: ride.dropoffAt,
    };
  }
  if (ride.status === 'Pending') {
    return {
      progress: 'planned',
      title,
      caption: t('family.state.planned'),
      at: ride.plannedDropoffAt,
    };
  }
  // After a failed handover or a cancellation, neither the place nor the time is known.
  return getRideState(ride) === 'onBoard'
    ? {
        progress: 'current',
        title,
        caption: describeProgress(ride, t),
        at: ride.eta ?? ride.plannedDropoffAt,
      }
    : {
        progress: 'current',
        title: t('common.action.dropoff'),
        caption: t('family.step.beingArranged'),
        at: undefined,
      };
}

/** Says so when the time beside the step is the planned one and not an estimate. */
function describeProgress(ride: FamilyRide, t: TFunction): string {
  const progress =
    ride.status === 'PickedUp'
      ? t('family.step.onWay')
      : getStateLabel(ride, t);
  return ride.eta ? progress : t('family.step.withPlannedTime', { progress });
}

function describeMethod(
  method: VerificationMethod | undefined,
  t: TFunction,
): string {
  return method ? t(`family.method.${method}`) : '';
}
