import type {
  EventCreation,
  EventReceipt,
  Passenger,
  PositionUpdate,
  Route,
  Trip,
} from '../../src/core/api.generated';
import type { Account } from './account';
import { readData, withId, type ApiClient } from './client';

type EventFields = Partial<EventCreation>;

/** A trip with its people. The methods act as its driver, through the API. */
export class TripRun {
  constructor(
    /** As it was when created. */
    readonly trip: Trip,
    readonly route: Route,
    readonly driver: Account,
    readonly passengers: Passenger[],
  ) {}

  getPassenger(index: number): Passenger {
    const passenger = this.passengers[index];
    if (!passenger) {
      throw new Error(`The trip has no passenger at index ${index}`);
    }
    return passenger;
  }

  async fetchTrip(): Promise<Trip> {
    const api = await this.getApi();
    return readData(api.GET('/trips/{id}', withId(this.trip.id)));
  }

  async startTrip(at = new Date().toISOString()): Promise<Trip> {
    const api = await this.getApi();
    const body = { clientId: crypto.randomUUID(), at };
    return readData(
      api.POST('/trips/{id}/start', { ...withId(this.trip.id), body }),
    );
  }

  async endTrip(at = new Date().toISOString()): Promise<Trip> {
    const api = await this.getApi();
    const body = {
      clientId: crypto.randomUUID(),
      at,
      vehicleEmptyConfirmed: true,
    };
    return readData(
      api.POST('/trips/{id}/end', { ...withId(this.trip.id), body }),
    );
  }

  /** Builds a successful QR pickup at the proper stop, with `fields` applied. */
  buildEvent(passenger: Passenger, fields: EventFields = {}): EventCreation {
    const { action = 'pickup', method = 'qr' } = fields;
    const isDropoff = action === 'dropoff' || action === 'handoverFailed';
    const isAtCentre = isDropoff === (this.trip.type === 'morning');
    const stop = this.trip.stopSnapshot.find(({ kind, passengerIds }) =>
      isAtCentre ? kind === 'centre' : passengerIds.includes(passenger.id),
    );
    const credentials: Record<string, string | undefined> = {
      qr: passenger.qrToken,
      nfc: passenger.nfcUid,
    };
    return {
      clientId: crypto.randomUUID(),
      passengerId: passenger.id,
      stopId: stop?.id,
      action,
      method,
      result: 'success',
      credential: credentials[method],
      lat: stop?.lat,
      lng: stop?.lng,
      at: new Date().toISOString(),
      ...fields,
    };
  }

  async recordEvent(
    passenger: Passenger,
    fields: EventFields = {},
  ): Promise<EventReceipt> {
    const api = await this.getApi();
    const body = this.buildEvent(passenger, fields);
    return readData(
      api.POST('/trips/{id}/events', { ...withId(this.trip.id), body }),
    );
  }

  pickUp(passenger: Passenger, fields?: EventFields): Promise<EventReceipt> {
    return this.recordEvent(passenger, { action: 'pickup', ...fields });
  }

  dropOff(passenger: Passenger, fields?: EventFields): Promise<EventReceipt> {
    return this.recordEvent(passenger, { action: 'dropoff', ...fields });
  }

  markAbsent(
    passenger: Passenger,
    fields?: EventFields,
  ): Promise<EventReceipt> {
    return this.recordEvent(passenger, {
      action: 'absent',
      method: 'manual',
      absentReason: 'unwell',
      ...fields,
    });
  }

  async sendPosition(
    position: Omit<PositionUpdate, 'at'> & { at?: string },
  ): Promise<void> {
    const api = await this.getApi();
    const { lat, lng, speed, stopEtas } = position;
    const at = position.at ?? new Date().toISOString();
    const body = { lat, lng, speed, stopEtas, at };
    await readData(
      api.POST('/trips/{id}/position', { ...withId(this.trip.id), body }),
    );
  }

  /** Starts the trip, picks everyone up, drops everyone off and ends it. */
  async completeTrip(): Promise<Trip> {
    await this.startTrip();
    for (const passenger of this.passengers) {
      await this.pickUp(passenger);
    }
    for (const passenger of this.passengers) {
      await this.dropOff(passenger, {
        receivedBy: passenger.handoverRequired ? 'A relative' : undefined,
      });
    }
    return this.endTrip();
  }

  private async getApi(): Promise<ApiClient> {
    return (await this.driver.getSession()).api;
  }
}
