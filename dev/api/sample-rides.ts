import type { FamilyRide } from '../../src/core/api.generated';
import { getInstant } from '../../src/shared/domain/calendar';

export interface SampleDay {
  morning: FamilyRide;
  afternoon: FamilyRide;
  getTime: (timeOfDay: string) => string;
}

/** A passenger's two Scheduled rides on `date`. */
export function buildSampleDay(date: string, timezone: string): SampleDay {
  const getTime = (timeOfDay: string): string =>
    new Date(getInstant(date, timeOfDay, timezone)).toISOString();
  const ride = {
    date,
    tripState: 'Scheduled',
    status: 'Pending',
    driverName: 'Daniel Reyes',
  } as const;
  return {
    getTime,
    morning: {
      ...ride,
      tripId: crypto.randomUUID(),
      type: 'morning',
      plannedPickupAt: getTime('08:15'),
      plannedDropoffAt: getTime('08:50'),
    },
    afternoon: {
      ...ride,
      tripId: crypto.randomUUID(),
      type: 'afternoon',
      plannedPickupAt: getTime('15:30'),
      plannedDropoffAt: getTime('16:05'),
    },
  };
}

export type SampleState =
  | 'noTrip'
  | 'planned'
  | 'driverOnWay'
  | 'onBoard'
  | 'withoutPosition'
  | 'interrupted'
  | 'atCentre'
  | 'toHome'
  | 'home'
  | 'elsewhere'
  | 'absent'
  | 'away'
  | 'nobodyHome'
  | 'notPickedUp'
  | 'cancelled'
  | 'cancelledOnBoard';

/** The rides of a day for each state of the family's Status screen. */
export function buildRidesByState(
  { morning, afternoon, getTime }: SampleDay,
  now: number,
): Record<SampleState, FamilyRide[]> {
  const started = {
    tripState: 'InProgress',
    positionUpdatedAt: new Date(now).toISOString(),
  } as const;
  const pickedUp = {
    ...started,
    status: 'PickedUp',
    pickupMethod: 'qr',
  } as const;
  const droppedOff = {
    tripState: 'Completed',
    status: 'DroppedOff',
    dropoffMethod: 'nfc',
    positionUpdatedAt: undefined,
  } as const;
  const away = { status: 'Absent', absentReason: 'planned' } as const;
  const toCentre: FamilyRide = {
    ...morning,
    ...pickedUp,
    pickupAt: getTime('08:16'),
  };
  const atCentre: FamilyRide = {
    ...toCentre,
    ...droppedOff,
    dropoffPlace: 'centre',
    dropoffAt: getTime('08:52'),
  };
  const toHome: FamilyRide = {
    ...afternoon,
    ...pickedUp,
    pickupAt: getTime('15:32'),
  };
  const leftVehicle: FamilyRide = {
    ...toHome,
    ...droppedOff,
    dropoffAt: getTime('16:07'),
  };
  return {
    noTrip: [],
    planned: [morning, afternoon],
    driverOnWay: [{ ...morning, ...started, eta: getTime('08:18') }, afternoon],
    onBoard: [{ ...toCentre, eta: getTime('08:52') }, afternoon],
    withoutPosition: [{ ...toCentre, positionUpdatedAt: undefined }, afternoon],
    interrupted: [
      {
        ...toCentre,
        positionUpdatedAt: new Date(now - 6 * 60_000).toISOString(),
      },
      afternoon,
    ],
    atCentre: [atCentre, afternoon],
    toHome: [atCentre, { ...toHome, eta: getTime('16:08') }],
    home: [
      atCentre,
      { ...leftVehicle, dropoffPlace: 'home', receivedBy: 'Susan Ellis' },
    ],
    elsewhere: [
      atCentre,
      {
        ...leftVehicle,
        dropoffPlace: 'other',
        dropoffLocation: 'Mount Auburn clinic',
      },
    ],
    absent: [
      {
        ...morning,
        ...started,
        status: 'Absent',
        absentReason: 'unwell',
        absentAt: getTime('08:17'),
      },
      afternoon,
    ],
    away: [
      { ...morning, ...away },
      { ...afternoon, ...away },
    ],
    nobodyHome: [atCentre, { ...toHome, handoverFailedAt: getTime('16:09') }],
    notPickedUp: [{ ...morning, tripState: 'Completed' }, afternoon],
    cancelled: [{ ...morning, tripState: 'Cancelled' }, afternoon],
    cancelledOnBoard: [{ ...toCentre, tripState: 'Cancelled' }, afternoon],
  };
}
