import moment from 'moment-timezone';
import type { EventCreation } from '../../src/core/api.generated';
import type { TripRun } from '../api/trip-run';

const MINUTES_PER_HOME = 6;

/** A day's departures from the usual, by the passenger's index on the trip. */
export interface TripIncidents {
  absentIndex?: number;
  forgottenCardIndex?: number;
}

/** Records a whole trip at the times at which it was planned. */
export async function recordPastTrip(
  run: TripRun,
  timezone: string,
  { absentIndex, forgottenCardIndex }: TripIncidents,
): Promise<void> {
  const { date, plannedStart, type } = run.trip;
  const clock = moment.tz(`${date} ${plannedStart}`, timezone);
  const advanceClock = (minutes: number): string =>
    clock.add(minutes, 'minutes').toISOString();
  const pickupMinutes = type === 'morning' ? MINUTES_PER_HOME : 0.5;
  const dropoffMinutes = type === 'morning' ? 0.5 : MINUTES_PER_HOME;

  function describeVerification(index: number): Partial<EventCreation> {
    if (index === forgottenCardIndex) {
      return { method: 'manual', reason: 'Card left at home' };
    }
    return { method: run.getPassenger(index).nfcUid ? 'nfc' : 'qr' };
  }

  await run.startTrip(advanceClock(-pickupMinutes));
  for (const [index, passenger] of run.passengers.entries()) {
    const at = advanceClock(pickupMinutes);
    if (index === absentIndex) {
      await run.markAbsent(passenger, { at });
    } else {
      await run.pickUp(passenger, { ...describeVerification(index), at });
    }
  }
  advanceClock(pickupMinutes);
  for (const [index, passenger] of run.passengers.entries()) {
    if (index !== absentIndex) {
      const isMet = type === 'afternoon' && passenger.handoverRequired;
      await run.dropOff(passenger, {
        ...describeVerification(index),
        at: advanceClock(dropoffMinutes),
        receivedBy: isMet ? passenger.contacts[0]?.name : undefined,
      });
    }
  }
  await run.endTrip(advanceClock(2));
}
