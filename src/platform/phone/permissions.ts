import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as SystemStatus,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type { PermissionName, Permissions } from '../permissions';

const { ANDROID, IOS } = PERMISSIONS;

function getSystemPermission(name: 'camera' | 'location'): Permission {
  const systemPermissions =
    Platform.OS === 'ios'
      ? { camera: IOS.CAMERA, location: IOS.LOCATION_WHEN_IN_USE }
      : { camera: ANDROID.CAMERA, location: ANDROID.ACCESS_FINE_LOCATION };
  return systemPermissions[name];
}

async function checkStatus(name: PermissionName): Promise<SystemStatus> {
  return name === 'notifications'
    ? (await checkNotifications()).status
    : check(getSystemPermission(name));
}

async function showPrompt(name: PermissionName): Promise<SystemStatus> {
  if (name === 'notifications') {
    return (await requestNotifications(['alert', 'sound'])).status;
  }
  if (name === 'location' && Platform.OS === 'android') {
    // Android 12 ignores a request for fine location without coarse location.
    const statuses = await requestMultiple([
      ANDROID.ACCESS_FINE_LOCATION,
      ANDROID.ACCESS_COARSE_LOCATION,
    ]);
    return statuses[ANDROID.ACCESS_FINE_LOCATION];
  }
  return request(getSystemPermission(name));
}

export function createPermissions(): Permissions {
  // Android reports a refusal only as the result of a request, never of a check.
  const refusedNames = new Set<PermissionName>();
  // Android answers a request with a refusal while another prompt is open.
  let lastPrompt: Promise<unknown> = Promise.resolve();
  return {
    getStatus: async name => {
      const status = await checkStatus(name);
      if (status === 'granted') {
        return 'granted';
      }
      // The library's `denied` means that the prompt can still be shown.
      const isRequestable = status === 'denied' && !refusedNames.has(name);
      return isRequestable ? 'requestable' : 'denied';
    },
    requestPermission: async name => {
      const prompt = lastPrompt.then(() => showPrompt(name));
      lastPrompt = prompt.catch(() => undefined);
      const isGranted = (await prompt) === 'granted';
      if (!isGranted) {
        refusedNames.add(name);
      }
      return isGranted;
    },
    openSettings: () => openSettings('application'),
  };
}
