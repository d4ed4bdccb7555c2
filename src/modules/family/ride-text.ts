import type { TFunction } from 'i18next';
import type { FamilyPassenger, FamilyRide } from '../../core/api.generated';
import type { IconName } from '../../shared/components';
import { getFirstName } from '../../shared/domain/person-name';
import type { Tone } from '../../shared/theme';
import {
  findCurrentRide,
  getRideState,
  type RideState,
} from './domain/ride-state';

export const rideAppearances: Record<
  RideState,
  { icon: IconName; tone: Tone }
> = {
  planned: { icon: 'time', tone: 'neutral' },
  driverOnWay: { icon: 'bus', tone: 'primary' },
  onBoard: { icon: 'checkmark-circle', tone: 'success' },
  nobodyHome: { icon: 'alert-circle', tone: 'danger' },
  cancelledOnBoard: { icon: 'warning', tone: 'warning' },
  atCentre: { icon: 'business', tone: 'primary' },
  home: { icon: 'home', tone: 'primary' },
  elsewhere: { icon: 'location', tone: 'warning' },
  absent: { icon: 'close-circle', tone: 'danger' },
  away: { icon: 'calendar', tone: 'neutral' },
  notPickedUp: { icon: 'alert-circle', tone: 'danger' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
};

/** The one sentence that says where a passenger is. */
export function describeStatus(
  passenger: FamilyPassenger,
  centre: string,
  t: TFunction,
): string {
  const ride = findCurrentRide(passenger.rides);
  const key = ride ? getSentenceKey(ride) : 'noTrip';
  return t(`family.sentence.${key}`, {
    name: getFirstName(passenger.name),
    centre,
  });
}

function getSentenceKey(ride: FamilyRide) {
  const state = getRideState(ride);
  switch (state) {
    case 'planned':
    case 'driverOnWay':
    case 'onBoard':
    case 'cancelled':
    case 'notPickedUp':
      return `${state}.${ride.type}` as const;
    default:
      return state;
  }
}

/** The word or two for a ride's state. */
export function getStateLabel(ride: FamilyRide, t: TFunction): string {
  const state = getRideState(ride);
  switch (state) {
    case 'planned':
    case 'driverOnWay':
    case 'away':
      return t(`family.state.${state}`);
    case 'nobodyHome':
    case 'notPickedUp':
      return t(`common.${state}`);
    case 'cancelled':
      return t('common.tripState.Cancelled');
    default:
      return t(`common.status.${ride.status}`);
  }
}

/** What the sentence leaves out and a relative would ask next, or an empty string. */
export function describeRideDetail(ride: FamilyRide, t: TFunction): string {
  const state = getRideState(ride);
  switch (state) {
    case 'nobodyHome':
    case 'cancelledOnBoard':
    case 'notPickedUp':
    case 'cancelled':
      return t(`family.advice.${state}`, {
        driver: getFirstName(ride.driverName),
      });
    case 'absent':
      return ride.absentReason && ride.absentReason !== 'other'
        ? t('family.absenceReason', {
            reason: t(`common.absenceReason.${ride.absentReason}`),
          })
        : '';
    default:
      return describeHandover(ride, t);
  }
}

/** Where an unusual drop-off took place and who met the passenger, or an empty string. */
export function describeHandover(
  {
    dropoffLocation,
    receivedBy,
  }: Pick<FamilyRide, 'dropoffLocation' | 'receivedBy'>,
  t: TFunction,
): string {
  return [
    dropoffLocation,
    receivedBy && t('family.metBy', { name: receivedBy }),
  ]
    .filter(Boolean)
    .join(' · ');
}
