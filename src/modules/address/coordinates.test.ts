import fc from 'fast-check';
import { formatCoordinates, parseCoordinates } from './coordinates';

const seeded = { seed: 20270110 };
const degreesWithin = (limit: number) =>
  fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map(units => units / 1e5);
const anyCoordinates = fc.record({
  lat: degreesWithin(90),
  lng: degreesWithin(180),
});

describe('parseCoordinates', () => {
  it.each([
    '40.7128, -74.0060',
    '40.7128,-74.006',
    '  40.7128 -74.0060 ',
    '(+40.7128; −74.0060)',
    '40,7128; -74,0060',
    '40,7128, -74,0060',
    '40,7128 -74,0060',
    '40.7128° N, 74.0060° W',
    '40,7128º N 74,0060º O',
  ])('reads %p as latitude, then longitude', text => {
    expect(parseCoordinates(text)).toEqual({
      kind: 'valid',
      coordinates: { lat: 40.7128, lng: -74.006 },
    });
  });

  it('accepts a longitude of 0', () => {
    expect(parseCoordinates('51.4779, 0')).toEqual({
      kind: 'valid',
      coordinates: { lat: 51.4779, lng: 0 },
    });
  });

  it.each([
    '',
    '   ',
    ',',
    '40.7128',
    '40.7128,',
    '40,71',
    '12 45',
    '12 Quarry Road',
    '1e1, 2.0',
    '-40.7 S, 74.0 W',
    '74.0 W, 40.7 N',
    '1.0, 2.0, 3.0',
  ])('finds no coordinates in %p', text => {
    expect(parseCoordinates(text)).toEqual({ kind: 'notCoordinates' });
  });

  it.each(['90.1, 0.0', '0.0, -180.1', '-122.4194, 37.7749'])(
    'reports %p as out of range',
    text => {
      expect(parseCoordinates(text)).toEqual({ kind: 'outOfRange' });
    },
  );

  it('reads back any formatted coordinates', () => {
    fc.assert(
      fc.property(anyCoordinates, coordinates => {
        expect(parseCoordinates(formatCoordinates(coordinates))).toEqual({
          kind: 'valid',
          coordinates,
        });
      }),
      seeded,
    );
  });

  it('reads decimal commas as it reads decimal points', () => {
    fc.assert(
      fc.property(anyCoordinates.map(formatCoordinates), text => {
        expect(parseCoordinates(text.replace(/\./g, ','))).toEqual(
          parseCoordinates(text),
        );
      }),
      seeded,
    );
  });

  it('never returns an invalid angle, whatever the text', () => {
    const fragment = fc.constantFrom(...'0179.,; -N°', '45.5', '12,5', ', ');
    fc.assert(
      fc.property(fc.string({ unit: fragment, maxLength: 6 }), text => {
        const parsed = parseCoordinates(text);
        return (
          parsed.kind !== 'valid' ||
          (Math.abs(parsed.coordinates.lat) <= 90 &&
            Math.abs(parsed.coordinates.lng) <= 180)
        );
      }),
      { ...seeded, numRuns: 5000 },
    );
  });
});
