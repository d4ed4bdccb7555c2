import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './android-picker.component';
import { IosDateTimePicker } from './ios-picker.component';
import { toPickerDate, toWallClockValue } from './wall-clock';

jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));
jest.mock('react-i18next', () => ({
  useTranslation: () => ({ t: key => key }),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

test.each([
  ['date', '2027-03-14'],
  ['date', '2028-02-29'],
  ['time', '00:00'],
  ['time', '02:30'],
  ['time', '23:59'],
])('the %s %s survives the round trip', (mode, value) => {
  expect(toWallClockValue(mode, toPickerDate(mode, value))).toBe(value);
});

test('the Android dialog opens once and confirms to the latest callback', () => {
  const onConfirm = jest.fn();
  render(
    <AndroidDateTimePicker mode="time" value="08:00" onConfirm={jest.fn()} />,
  );
  screen.rerender(
    <AndroidDateTimePicker mode="time" value="08:00" onConfirm={onConfirm} />,
  );

  const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
  onValueChange({}, new Date(2027, 0, 1, 9, 5));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(onConfirm).toHaveBeenCalledWith('09:05');
});

test('the iOS picker confirms its selection only on Done', () => {
  const onConfirm = jest.fn();
  render(
    <IosDateTimePicker mode="date" value="2027-01-10" onConfirm={onConfirm} />,
  );
  const [{ onValueChange }] = NativePicker.mock.lastCall;

  act(() => onValueChange({}, new Date(2027, 0, 12)));
  expect(onConfirm).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText('common.done'));
  expect(onConfirm).toHaveBeenCalledWith('2027-01-12');
});
