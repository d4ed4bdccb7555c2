import fc from 'fast-check';
import type { Coordinates, RouteType } from '../../core/api.generated';
import {
  getPathMetres,
  optimiseStopOrder,
  shortenStopOrder,
} from './stop-order';

const seeded = { seed: 20270110 };

/** Stops along the equator, about 1.1 km a unit. */
const createLine = (positions: number[]) =>
  positions.map(position => ({ lat: 0, lng: position / 100 }));

// A coarse grid, so that equal distances and repeated points occur.
const gridStep = fc.integer({ min: 0, max: 30 }).map(step => step / 300);
const anyStop = fc.record({
  lat: gridStep.map(offset => 42 + offset),
  lng: gridStep.map(offset => -71 + offset),
});
const anyRouteType = fc.constantFrom<RouteType>('morning', 'afternoon');

function checkRoutes(
  length: { minLength?: number; maxLength: number },
  check: (stops: Coordinates[], routeType: RouteType) => void,
) {
  const anyStops = fc.array(anyStop, { ...length, size: 'max' });
  fc.assert(fc.property(anyStops, anyRouteType, check), seeded);
}

function listPermutations<Item>(items: Item[]): Item[][] {
  return items.length === 0
    ? [[]]
    : items.flatMap((item, index) =>
        listPermutations(items.filter((_, other) => other !== index)).map(
          rest => [item, ...rest],
        ),
      );
}

function findOptimalMetres(stops: Coordinates[], routeType: RouteType) {
  const movable = stops.slice(1);
  const fixedEnd = routeType === 'morning' ? movable.splice(-1) : [];
  return Math.min(
    ...listPermutations(movable).map(middle =>
      getPathMetres([stops[0], ...middle, ...fixedEnd]),
    ),
  );
}

describe.each([
  ['optimiseStopOrder', optimiseStopOrder],
  ['shortenStopOrder', shortenStopOrder],
])('%s', (_, orderStops) => {
  it('returns each stop once', () => {
    checkRoutes({ maxLength: 20 }, (stops, routeType) => {
      const indexes = orderStops(stops, routeType).map(stop =>
        stops.indexOf(stop),
      );
      expect(indexes.sort((a, b) => a - b)).toEqual([...stops.keys()]);
    });
  });

  it('keeps the first stop first', () => {
    checkRoutes({ minLength: 1, maxLength: 20 }, (stops, routeType) => {
      expect(orderStops(stops, routeType)[0]).toBe(stops[0]);
    });
  });

  it('keeps the centre last on a morning route', () => {
    checkRoutes({ minLength: 1, maxLength: 20 }, stops => {
      expect(orderStops(stops, 'morning').at(-1)).toBe(stops.at(-1));
    });
  });

  it('may move the last stop of an afternoon route', () => {
    expect(orderStops(createLine([0, 3, 1]), 'afternoon')).toEqual(
      createLine([0, 1, 3]),
    );
  });

  it('gives the same order for the same input', () => {
    checkRoutes({ maxLength: 20 }, (stops, routeType) => {
      expect(orderStops(stops, routeType)).toEqual(
        orderStops(stops, routeType),
      );
    });
  });
});

describe('optimiseStopOrder', () => {
  it('goes to the nearest stop, even where that lengthens the route', () => {
    expect(optimiseStopOrder(createLine([0, -2, 1, 3, 9]), 'morning')).toEqual(
      createLine([0, 1, 3, -2, 9]),
    );
  });

  it('takes the earlier of two equally near stops', () => {
    const stops = createLine([0, 1, -1]);
    expect(optimiseStopOrder(stops, 'afternoon')).toEqual(stops);
  });
});

describe('shortenStopOrder', () => {
  it('never lengthens a route', () => {
    checkRoutes({ maxLength: 30 }, (stops, routeType) => {
      const optimised = optimiseStopOrder(stops, routeType);
      expect(
        getPathMetres(shortenStopOrder(optimised, routeType)),
      ).toBeLessThanOrEqual(getPathMetres(optimised));
    });
  });

  it('matches an exhaustive search on small routes', () => {
    checkRoutes({ minLength: 2, maxLength: 7 }, (stops, routeType) => {
      expect(getPathMetres(shortenStopOrder(stops, routeType))).toBeCloseTo(
        findOptimalMetres(stops, routeType),
      );
    });
  });

  it('straightens 100 shuffled stops along a line', () => {
    const positions = [...Array(100).keys()];
    const shuffled = positions.map(position => (position * 37) % 100);
    expect(shortenStopOrder(createLine(shuffled), 'afternoon')).toEqual(
      createLine(positions),
    );
  });
});
