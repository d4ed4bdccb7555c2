import { addHomes, assignPassengers, createStop } from './draft-stops';

const coordinates = { lat: 42.39, lng: -71.13 };
const margaret = {
  id: 'margaret',
  homeAddress: '48 Alder Street',
  homeCoordinates: coordinates,
};

const listPassengersByStop = (stops: { passengerIds: string[] }[]) =>
  stops.map(stop => stop.passengerIds);

describe('addHomes', () => {
  it('shares a stop between spellings of one address', () => {
    const harold = {
      ...margaret,
      id: 'harold',
      homeAddress: '48, ALDER  street',
    };
    const { stops } = addHomes([], [margaret, harold]);
    expect(listPassengersByStop(stops)).toEqual([['margaret', 'harold']]);
  });

  it('keeps equal addresses in different towns apart', () => {
    const homeCoordinates = { lat: 42.5, lng: -71.13 };
    const harold = { ...margaret, id: 'harold', homeCoordinates };
    const { stops } = addHomes([], [margaret, harold]);
    expect(listPassengersByStop(stops)).toEqual([['margaret'], ['harold']]);
  });

  it('needs no coordinates for an address that is already a stop', () => {
    const harold = { id: 'harold', homeAddress: margaret.homeAddress };
    const { stops } = addHomes([], [margaret, harold]);
    expect(listPassengersByStop(stops)).toEqual([['margaret', 'harold']]);
  });

  it('reports a passenger whose home has no coordinates', () => {
    const rosa = { id: 'rosa', homeAddress: '305 Cedar Avenue' };
    expect(addHomes([], [rosa])).toEqual({ stops: [], unlocated: [rosa] });
  });
});

describe('assignPassengers', () => {
  it('takes a passenger off their former stop', () => {
    const { stops } = addHomes([], [margaret]);
    const corner = createStop({ address: 'Corner shop', ...coordinates });
    const actual = assignPassengers([...stops, corner], corner.id, [
      'margaret',
    ]);
    expect(listPassengersByStop(actual)).toEqual([[], ['margaret']]);
  });
});

describe('createStop', () => {
  it.each([
    ['18 Clary St, Cambridge, MA 02139', '18 Clary St'],
    ['Flat 2, 18 Clary St', 'Flat 2, 18 Clary St'],
    ['Calle Mayor, 12', 'Calle Mayor, 12'],
    ['12, rue Haute', '12, rue Haute'],
  ])('labels %p as %p', (address, expected) => {
    expect(createStop({ address, ...coordinates }).label).toBe(expected);
  });

  it('cuts the label of a long address to the limit of the API', () => {
    const stop = createStop({ address: 'a'.repeat(500), ...coordinates });
    expect(stop.label).toHaveLength(200);
  });
});
