import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { App } from '../../src/app';
import { API_PATH } from '../api/backend';
import { createStandInPlatform } from '../stand-ins/platform';
import { restoreDeviceController } from './device-storage';
import { simulateNetwork } from './network';
import { SystemBars } from './system-bars';
import { simulateFontScale } from './text-scale';

/**
 * Prepares this window to act as a phone, and returns the app.
 * The query may hold `systemBars` and `fontScale=<number>`.
 */
export function startPhone(): ReactElement {
  const query = new URLSearchParams(window.location.search);
  const controller = restoreDeviceController();
  window.deviceController = controller;
  simulateNetwork(controller);
  if (query.has('fontScale')) {
    simulateFontScale(Number(query.get('fontScale')));
  }
  // BottomSheetTextInput calls this on blur, and react-native-web lacks it.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: TextInput.State.currentlyFocusedField,
  });

  return (
    <>
      <App
        platform={createStandInPlatform(controller)}
        apiBaseUrl={window.location.origin + API_PATH}
      />
      {query.has('systemBars') && <SystemBars />}
    </>
  );
}
