import { act, render, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';
import { getFocusRegion } from './focus-region';
import { PhoneMap } from './map.component';

jest.mock('react-native-maps', () => jest.fn(() => null));

const centre = { lat: 42.37, lng: -71.11 };
const home = { lat: 42.39, lng: -71.15 };

function renderReadyMap(focusPoints) {
  const animateToRegion = jest.fn();
  render(<PhoneMap markers={[]} focusPoints={focusPoints} />);
  const [{ ref, onMapReady }] = MapView.mock.lastCall;
  ref.current = { animateToRegion };
  act(onMapReady);
  return animateToRegion;
}

test('the region holds every point with a margin', () => {
  expect(getFocusRegion([centre, home])).toEqual({
    latitude: expect.closeTo(42.38),
    longitude: expect.closeTo(-71.13),
    latitudeDelta: expect.closeTo(0.03, 4),
    longitudeDelta: expect.closeTo(0.06, 4),
  });
});

test('a single point has a region of a few streets', () => {
  expect(getFocusRegion([centre]).latitudeDelta).toBe(0.004);
});

test('the map refits when a focus point changes', () => {
  const animateToRegion = renderReadyMap([centre]);

  screen.rerender(<PhoneMap markers={[]} focusPoints={[home]} />);

  expect(animateToRegion.mock.lastCall[0]).toEqual(getFocusRegion([home]));
});

test('the map does not refit for equal focus points', () => {
  const animateToRegion = renderReadyMap([centre]);

  screen.rerender(<PhoneMap markers={[]} focusPoints={[{ ...centre }]} />);

  expect(animateToRegion).not.toHaveBeenCalled();
});
