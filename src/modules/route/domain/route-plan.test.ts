import { planRoute } from './route-plan';

const DEGREES_PER_KILOMETRE = 180 / Math.PI / 6371;

const createStop = (kilometres: number, passengerIds: string[] = []) => ({
  lat: 0,
  lng: kilometres * DEGREES_PER_KILOMETRE,
  passengerIds,
});

describe('planRoute', () => {
  it('allows 2 minutes a kilometre and 3 minutes an intervening stop', () => {
    const stops = [createStop(0), createStop(2), createStop(5)];
    expect(planRoute(stops, 'morning').offsetMinutes).toEqual([0, 4, 13]);
  });

  it('sums the legs', () => {
    const stops = [createStop(0), createStop(5), createStop(2)];
    expect(planRoute(stops, 'morning').metres).toBeCloseTo(8000);
  });

  it('measures the longest morning ride from the first stop with a passenger', () => {
    const stops = [createStop(0), createStop(2, ['rosa']), createStop(5)];
    expect(planRoute(stops, 'morning').longestRideMinutes).toBe(9);
  });

  it('measures the longest afternoon ride to the last stop with a passenger', () => {
    const stops = [createStop(0), createStop(2, ['rosa']), createStop(5)];
    expect(planRoute(stops, 'afternoon').longestRideMinutes).toBe(4);
  });

  it('plans no travel for the centre alone', () => {
    expect(planRoute([createStop(0)], 'morning')).toEqual({
      metres: 0,
      offsetMinutes: [0],
      totalMinutes: 0,
      longestRideMinutes: 0,
    });
  });
});
