import { fireEvent, screen } from '@testing-library/react-native';
import {
  chooseOption,
  openRunningTrip,
  pickUpEveryone,
  pressButton,
} from '../../../../../dev/jest/driver-steps';
import { Avatar } from '../../../../shared/components';

async function openPassengerList(scenario) {
  const harness = await openRunningTrip(scenario);
  await pressButton('Passenger list');
  return harness;
}

test('a status filter shows its count and only its passengers', async () => {
  await openPassengerList({ prepare: run => run.pickUp(run.passengers[0]) });

  await chooseOption('Picked Up 1');

  expect(screen.getByText('Margaret Ellis')).toBeVisible();
  expect(screen.queryByText('Harold Okafor')).not.toBeOnTheScreen();
});

test('an absent passenger who turns up late is picked up with the usual verification', async () => {
  const { run, device, expectEvents } = await openPassengerList({
    prepare: tripRun => tripRun.markAbsent(tripRun.passengers[0]),
  });

  await pressButton('Actions for Margaret Ellis');
  await pressButton('Pick up after all');
  await device.holdUpCard(run.passengers[0].qrToken);

  await expectEvents([
    { action: 'pickup', method: 'qr', refusalCode: undefined },
  ]);
});

test('a drop-off at another location records where and why', async () => {
  const { run, device, expectEvents } = await openPassengerList({
    prepare: pickUpEveryone,
  });
  await pressButton('Actions for Margaret Ellis');
  await pressButton('Drop off at another location');

  fireEvent.changeText(
    await screen.findByLabelText('Location'),
    'City Hospital',
  );
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Chest pain');
  await pressButton('Continue');
  await device.holdUpCard(run.passengers[0].qrToken);

  await expectEvents([
    {
      action: 'dropoff',
      dropoffLocation: 'City Hospital',
      reason: 'Chest pain',
      refusalCode: undefined,
    },
  ]);
});

describe('with 100 stops', () => {
  const passengers = Array.from({ length: 100 }, (_, index) => ({
    homeAddress: `${index + 1} Long Road`,
  }));

  test('only the first rows are rendered', async () => {
    await openPassengerList({ passengers });

    expect(
      screen.getAllByRole('button', { name: /^Actions for/ }).length,
    ).toBeLessThan(25);
  });

  test('a new position renders no passenger again', async () => {
    const { device } = await openPassengerList({ passengers });
    // A render gives an element a new props object.
    const listAvatarProps = () =>
      screen.UNSAFE_getAllByType(Avatar).map(avatar => avatar.props);
    const propsBefore = listAvatarProps();

    await device.moveVehicle({ lat: 42.4, lng: -71.2 });

    expect(propsBefore.length).toBeGreaterThan(0);
    expect(
      listAvatarProps().filter(props => !propsBefore.includes(props)),
    ).toEqual([]);
  });
});
