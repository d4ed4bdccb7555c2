import { render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { DialogHost } from './dialog-host.component';
import { FullScreenDialog } from './full-screen-dialog.component';

test('the back button closes the top dialog after the lower one renders again', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const closeTopDialog = jest.fn();
  const renderDialogs = () => (
    <DialogHost>
      <FullScreenDialog label="Lower" onClose={jest.fn()} />
      <FullScreenDialog label="Top" onClose={closeTopDialog} />
    </DialogHost>
  );
  render(renderDialogs());
  screen.rerender(renderDialogs());

  const [, handleBackPress] = addEventListener.mock.lastCall;
  handleBackPress();

  expect(closeTopDialog).toHaveBeenCalledTimes(1);
});

test('the screen is hidden from TalkBack only while a dialog is open', () => {
  const hiddenProps = { importantForAccessibility: 'no-hide-descendants' };
  render(
    <DialogHost>
      <FullScreenDialog label="Dialog" onClose={jest.fn()} />
    </DialogHost>,
  );
  expect(screen.UNSAFE_queryByProps(hiddenProps)).not.toBeNull();

  screen.rerender(<DialogHost />);

  expect(screen.UNSAFE_queryByProps(hiddenProps)).toBeNull();
});
