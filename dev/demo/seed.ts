import type { Passenger, RouteType } from '../../src/core/api.generated';
import { WEEKDAYS } from '../../src/shared/domain/calendar';
import type { Account } from '../api/account';
import type { Backend } from '../api/backend';
import { readData, withId } from '../api/client';
import {
  createOrganisation,
  type SeededOrganisation,
} from '../api/organisation';
import { recordPastTrip, type TripIncidents } from './history';
import { demoLogins } from './logins';
import { demoPassengers } from './passengers';
import { drawPortrait } from './portraits';

const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;

const pastDays: (TripIncidents & { dayOffset: number })[] = [
  { dayOffset: -3, absentIndex: 2 },
  { dayOffset: -2, forgottenCardIndex: 3 },
  { dayOffset: -1 },
];

interface DemoRoute {
  name: string;
  type: RouteType;
  plannedStart: string;
  driver: Account;
  passengers: Passenger[];
}

async function seedRoute(
  organisation: SeededOrganisation,
  { name, type, plannedStart, driver, passengers }: DemoRoute,
): Promise<void> {
  const route = await organisation.createRoute(passengers, { name, type });
  const tripFields = { route, driver, passengers, plannedStart };
  for (const { dayOffset, ...incidents } of pastDays) {
    const date = organisation.getDate(dayOffset);
    const run = await organisation.createTrip({ ...tripFields, date });
    await recordPastTrip(run, timezone, incidents);
  }
  await organisation.createTrip(tripFields);

  // The schedule comes last: it adds trips only for the days that have none.
  const schedule = { weekdays: WEEKDAYS, plannedStart, driverId: driver.id };
  const { stops, updatedAt } = route;
  await readData(
    organisation.api.PUT('/routes/{id}', {
      ...withId(route.id),
      body: { name, type, stops, schedule, updatedAt },
    }),
  );
}

/** Creates the demo centre through the public API. The database must not hold it yet. */
export async function seedDemoData(backend: Backend): Promise<void> {
  const organisation = await createOrganisation(backend, {
    timezone,
    coordinatorEmail: demoLogins.coordinator,
    drawPortrait,
  });
  const passengers = await Promise.all(
    demoPassengers.map(fields => organisation.createPassenger(fields)),
  );
  await organisation.createFamilyMember(passengers.slice(0, 1), {
    email: demoLogins.family,
  });

  const districts = [
    {
      name: 'Northside',
      driver: await organisation.createDriver({ email: demoLogins.driver }),
      passengers: passengers.slice(0, 6),
    },
    {
      name: 'Eastside',
      driver: await organisation.createDriver({
        email: demoLogins.secondDriver,
      }),
      passengers: passengers.slice(6),
    },
  ];
  for (const district of districts) {
    await seedRoute(organisation, {
      ...district,
      type: 'morning',
      plannedStart: '07:45',
    });
    await seedRoute(organisation, {
      ...district,
      name: `${district.name} return`,
      type: 'afternoon',
      plannedStart: '15:30',
      passengers: district.passengers.toReversed(),
    });
  }
}
