import moment from 'moment-timezone';
import type {
  Passenger,
  PassengerCreation,
  Route,
  RouteCreation,
  RouteType,
  TripCreation,
  UserCreation,
} from '../../src/core/api.generated';
import type { LocalFile } from '../../src/platform/files';
import { createAccount, createUniqueEmail, type Account } from './account';
import type { Backend } from './backend';
import { readData, withForm, withId, type ApiClient } from './client';
import { buildStops } from './route-stops';
import {
  centre,
  getSampleHome,
  getSampleName,
  shortNames,
  type SampleNames,
} from './sample-data';
import { signIn } from './sign-in';
import { TripRun } from './trip-run';

export interface OrganisationOptions {
  timezone: string;
  coordinatorEmail?: string;
  /** False leaves the organisation as sign-up creates it. */
  hasCentre?: boolean;
  names?: SampleNames;
  /** Gives each passenger a photo, by the order of creation. */
  drawPortrait?: (index: number) => Promise<LocalFile>;
}

export interface PassengerFields extends Partial<PassengerCreation> {
  nfcUid?: string;
  /** Null creates the passenger without a photo. */
  photo?: LocalFile | null;
  /** Enrols this reference face. */
  face?: LocalFile;
}

export interface TripFields extends Partial<
  Pick<TripCreation, 'date' | 'plannedStart'>
> {
  /** `morning` by default. */
  type?: RouteType;
  name?: string;
  /** A new driver by default. */
  driver?: Account;
  /** Two new passengers by default, which makes three stops with the centre. */
  passengers?: Passenger[];
  /** A new route for `passengers` by default. */
  route?: Route;
}

/** Creates records through the public API, as the organisation's coordinator. */
export class SeededOrganisation {
  private readonly counts = { driver: 0, family: 0, passenger: 0 };
  private readonly names: SampleNames;

  constructor(
    readonly id: string,
    readonly coordinator: Account,
    /** The coordinator's client. */
    readonly api: ApiClient,
    private readonly backend: Backend,
    private readonly options: OrganisationOptions,
  ) {
    this.names = options.names ?? shortNames;
  }

  /** Today in the organisation's time zone, plus `dayOffset` days, as YYYY-MM-DD. */
  getDate(dayOffset = 0): string {
    return this.getLocalTime().add(dayOffset, 'days').format('YYYY-MM-DD');
  }

  /** The organisation's time now, plus `minuteOffset` minutes, as HH:mm. */
  getTimeOfDay(minuteOffset = 0): string {
    return this.getLocalTime().add(minuteOffset, 'minutes').format('HH:mm');
  }

  async createUser(
    fields: Omit<UserCreation, 'email'> & { email?: string },
  ): Promise<Account> {
    const body = { email: createUniqueEmail(fields.role), ...fields };
    const user = await readData(this.api.POST('/users', { body }));
    return createAccount(this.backend, user);
  }

  createDriver(fields: Partial<UserCreation> = {}): Promise<Account> {
    return this.createUser({
      role: 'driver',
      displayName: getSampleName(this.names.drivers, this.counts.driver++),
      phone: '+1 617 555 0142',
      ...fields,
    });
  }

  createFamilyMember(
    passengers: Passenger[],
    fields: Partial<UserCreation> = {},
  ): Promise<Account> {
    const index = this.counts.family++;
    return this.createUser({
      role: 'family',
      displayName: getSampleName(this.names.familyMembers, index),
      linkedPassengerIds: passengers.map(passenger => passenger.id),
      ...fields,
    });
  }

  async createPassenger(fields: PassengerFields = {}): Promise<Passenger> {
    const index = this.counts.passenger++;
    const { address, lat, lng } = getSampleHome(index);
    const {
      nfcUid,
      face,
      photo = await this.options.drawPortrait?.(index),
      ...creation
    } = fields;
    const body = {
      name: getSampleName(this.names.passengers, index),
      homeAddress: this.names.formatAddress(address),
      homeCoordinates: { lat, lng },
      ...creation,
    };
    let passenger = await readData(this.api.POST('/passengers', { body }));
    const path = withId(passenger.id);
    if (photo) {
      const form = await withForm({ photo });
      passenger = await readData(
        this.api.PUT('/passengers/{id}/photo', { ...path, ...form }),
      );
    }
    if (nfcUid) {
      passenger = await readData(
        this.api.PUT('/passengers/{id}/nfc-uid', { ...path, body: { nfcUid } }),
      );
    }
    if (face) {
      const form = await withForm({ photo: face, consentGivenBy: body.name });
      passenger = await readData(
        this.api.PUT('/passengers/{id}/face', { ...path, ...form }),
      );
    }
    return passenger;
  }

  createPassengers(count: number): Promise<Passenger[]> {
    return Promise.all(
      Array.from({ length: count }, () => this.createPassenger()),
    );
  }

  /** Visits the homes of `passengers` in the order given. */
  createRoute(
    passengers: Passenger[],
    fields: Partial<RouteCreation> = {},
  ): Promise<Route> {
    const { type = 'morning', name = this.names.route } = fields;
    const stops = buildStops(type, passengers, this.names.organisation);
    return readData(
      this.api.POST('/routes', { body: { stops, ...fields, type, name } }),
    );
  }

  /** Creates a Scheduled trip, by default for today and 15 minutes from now, and whatever it needs. */
  async createTrip(fields: TripFields = {}): Promise<TripRun> {
    const { type, name } = fields;
    const driver = fields.driver ?? (await this.createDriver());
    const passengers =
      fields.passengers ?? (fields.route ? [] : await this.createPassengers(2));
    const route =
      fields.route ?? (await this.createRoute(passengers, { type, name }));
    const body = {
      routeId: route.id,
      driverId: driver.id,
      date: fields.date ?? this.getDate(),
      plannedStart: fields.plannedStart ?? this.getTimeOfDay(15),
    };
    const trip = await readData(this.api.POST('/trips', { body }));
    return new TripRun(trip, route, driver, passengers);
  }

  private getLocalTime(): moment.Moment {
    return moment.tz(this.options.timezone).locale('en');
  }
}

export async function createOrganisation(
  backend: Backend,
  options: OrganisationOptions,
): Promise<SeededOrganisation> {
  const { timezone, names = shortNames, hasCentre = true } = options;
  const session = await signIn(backend, {
    email: options.coordinatorEmail ?? createUniqueEmail('coordinator'),
    newOrganisation: {
      name: names.organisation,
      displayName: names.coordinator,
      timezone,
    },
  });
  const { api } = session;
  const user = await readData(api.GET('/users/me'));
  if (hasCentre) {
    const body = { centre, phone: '+1 617 555 0100' };
    await readData(
      api.PATCH('/organisations/{id}', { ...withId(user.orgId), body }),
    );
  }
  const coordinator = createAccount(backend, user, session);
  return new SeededOrganisation(user.orgId, coordinator, api, backend, options);
}
