import { expect } from '@playwright/test';
import type { SeededOrganisation } from '../../dev/api/organisation';
import type { TripRun } from '../../dev/api/trip-run';
import { readData, withId } from '../../dev/api/client';
import { getButton } from './controls';
import type { Phone } from './phone';

/** Opens the coordinator's app and taps the trip on the board. */
export async function openBoardTrip(
  phone: Phone,
  organisation: SeededOrganisation,
  { trip }: TripRun,
): Promise<void> {
  await phone.openApp(organisation.coordinator);
  await getButton(phone.page, trip.name).click();
}

export function getInstantFromNow(minuteOffset: number): string {
  return new Date(Date.now() + minuteOffset * 60_000).toISOString();
}

/** Sends a position near the first stop that is `ageMinutes` old, with ETAs `delayMinutes` after a start now. */
export function reportPosition(
  run: TripRun,
  { ageMinutes = 0, delayMinutes = 0, nextStopIndex = 0 } = {},
): Promise<void> {
  const stops = run.trip.stopSnapshot.slice(nextStopIndex);
  return run.sendPosition({
    lat: stops[0]!.lat + 0.003,
    lng: stops[0]!.lng - 0.004,
    at: getInstantFromNow(-ageMinutes),
    stopEtas: stops.map(stop => ({
      stopId: stop.id,
      eta: getInstantFromNow(stop.plannedOffsetMinutes + delayMinutes),
    })),
  });
}

export async function cancelTrip(
  { api }: SeededOrganisation,
  { trip }: TripRun,
): Promise<void> {
  await readData(api.POST('/trips/{id}/cancel', withId(trip.id)));
}

export async function deactivateDriver(
  { api }: SeededOrganisation,
  { driver }: TripRun,
): Promise<void> {
  await readData(
    api.PATCH('/users/{id}', { ...withId(driver.id), body: { active: false } }),
  );
}

/** Records a drop-off of a passenger who is not on board, which the server stores and refuses. */
export async function recordRefusedEvent(
  run: TripRun,
  passengerIndex: number,
): Promise<void> {
  await expect(run.dropOff(run.getPassenger(passengerIndex))).rejects.toThrow();
}

export async function waitForSharedFile(
  phone: Phone,
): Promise<{ name: string; text: string }> {
  const listFiles = async () => (await phone.device.getState()).sharedFiles;
  await expect.poll(listFiles).toHaveLength(1);
  const [file] = await listFiles();
  return {
    name: file!.name,
    text: Buffer.from(file!.base64Content, 'base64').toString(),
  };
}
