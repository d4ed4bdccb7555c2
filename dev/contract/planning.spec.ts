import { readData, withId } from '../api/client';
import { drawPortrait } from '../demo/portraits';
import { describeContract, describeRefusal, expect } from './contract-test';

describeContract(test => {
  test('a passenger needs only a name', async ({ organisation }) => {
    const actual = await readData(
      organisation.api.POST('/passengers', { body: { name: 'Ada Byron' } }),
    );

    expect(actual).toEqual({
      id: expect.any(String),
      orgId: organisation.id,
      name: 'Ada Byron',
      reference: '',
      notes: '',
      driverNote: '',
      assistance: [],
      handoverRequired: false,
      homeAddress: '',
      contacts: [],
      familyMembers: [],
      attendanceDays: ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'],
      plannedAbsences: [],
      routes: [],
      qrToken: expect.any(String),
      faceEnrolled: false,
      active: true,
    });
  });

  test('a repeated id creates nothing', async ({ organisation }) => {
    const id = crypto.randomUUID();
    await organisation.createPassenger({ id });
    await organisation.createPassenger({ id });

    const { items } = await readData(organisation.api.GET('/passengers'));

    expect(items).toHaveLength(1);
  });

  test('a photo is served as JPEG', async ({ organisation }) => {
    const photo = await drawPortrait(0);
    const { photoUrl } = await organisation.createPassenger({ photo });

    const { response } = await organisation.api.GET(photoUrl, {
      parseAs: 'blob',
    });

    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
  });

  test('an NFC card belongs to one passenger', async ({ organisation }) => {
    const nfcUid = '04A1B2C3D4E580';
    await organisation.createPassenger({ nfcUid });
    const { id } = await organisation.createPassenger();

    const actual = await describeRefusal(
      organisation.api.PUT('/passengers/{id}/nfc-uid', {
        ...withId(id),
        body: { nfcUid },
      }),
    );

    expect(actual).toBe('409 nfc_uid_in_use');
  });

  test('a stale route is refused', async ({ organisation }) => {
    const route = await organisation.createRoute(
      await organisation.createPassengers(1),
    );
    const request = {
      ...withId(route.id),
      body: { ...route, name: 'Renamed' },
    };
    await readData(organisation.api.PUT('/routes/{id}', request));

    const actual = await describeRefusal(
      organisation.api.PUT('/routes/{id}', request),
    );

    expect(actual).toBe('409 stale_route');
  });

  test("a driver's list holds their own trips of the date", async ({
    organisation,
  }) => {
    const { trip, driver } = await organisation.createTrip();
    await organisation.createTrip();
    await organisation.createTrip({ driver, date: organisation.getDate(1) });
    const { api } = await driver.getSession();

    const { items } = await readData(
      api.GET('/trips', { params: { query: { date: trip.date } } }),
    );

    expect(items).toMatchObject([
      {
        id: trip.id,
        state: 'Scheduled',
        stopCount: 3,
        finalStopCount: 0,
        statusCounts: { pending: 2, pickedUp: 0, droppedOff: 0, absent: 0 },
      },
    ]);
  });

  test("a trip holds its passengers' cards", async ({ organisation }) => {
    const passenger = await organisation.createPassenger({
      nfcUid: '04A1B2C3',
    });
    const run = await organisation.createTrip({ passengers: [passenger] });

    const { passengers } = await run.fetchTrip();

    expect(passengers).toMatchObject([
      { qrToken: passenger.qrToken, nfcUid: '04A1B2C3' },
    ]);
  });

  test("a driver cannot read another driver's trip", async ({
    organisation,
  }) => {
    const { trip } = await organisation.createTrip();
    const otherDriver = await organisation.createDriver();
    const { api } = await otherDriver.getSession();

    const actual = await describeRefusal(
      api.GET('/trips/{id}', withId(trip.id)),
    );

    expect(actual).toBe('403 forbidden');
  });
});
