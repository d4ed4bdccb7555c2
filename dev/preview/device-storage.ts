import { DeviceController } from '../stand-ins/device-controller';
import type { DeviceSetup, DeviceState } from '../stand-ins/device-state';

export const DEVICE_STORAGE_KEY = 'preview-device';

declare global {
  interface Window {
    /** Set in the phone's window, for the panel and the browser tests. */
    deviceController: DeviceController;
  }
}

/** Leaves out the activity, the logs, and chosen files, which can exceed the storage quota. */
function selectLastingState(state: DeviceState): DeviceSetup {
  return {
    acceptsPermissionPrompts: state.acceptsPermissionPrompts,
    cachedPhotos: state.cachedPhotos,
    isOnline: state.isOnline,
    languageCodes: state.languageCodes,
    nfcAvailability: state.nfcAvailability,
    permissions: state.permissions,
    position: state.position,
    timezone: state.timezone,
    token: state.token,
    uses24HourClock: state.uses24HourClock,
  };
}

/** Restores the simulated phone from localStorage, and saves each change there. */
export function restoreDeviceController(): DeviceController {
  const controller = new DeviceController({
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...JSON.parse(localStorage.getItem(DEVICE_STORAGE_KEY) ?? '{}'),
  });
  controller.subscribeToState(state =>
    localStorage.setItem(
      DEVICE_STORAGE_KEY,
      JSON.stringify(selectLastingState(state)),
    ),
  );
  return controller;
}
