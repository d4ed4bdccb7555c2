import { version } from '../../package.json';
import type { Device } from '../../src/platform/device';
import type { Platform } from '../../src/platform/platform';
import { createCamera } from './camera';
import { StandInDateTimePicker } from './date-time-picker';
import type { DeviceController } from './device-controller';
import { createLocationTracker } from './location';
import { StandInMap } from './map';
import { createNfcReader } from './nfc';
import { createPermissions } from './permissions';
import { createFakePushGateway } from './push-gateway';
import { createFiles, createPhotoCache, createTokenStore } from './storage';

function createDevice(controller: DeviceController): Device {
  return {
    getAppVersion: () => version,
    getLanguageCodes: () => controller.getState().languageCodes,
    getTimezone: () => controller.getState().timezone,
    uses24HourClock: () => controller.getState().uses24HourClock,
    triggerHaptic: kind => controller.appendToLog('haptics', kind),
    setKeepAwake: isKeptAwake => controller.setState({ isKeptAwake }),
    openUrl: async url => {
      if (!controller.getState().canOpenUrls) {
        throw new Error(`No application handles ${url}`);
      }
      controller.appendToLog('openedUrls', url);
    },
  };
}

export function createStandInPlatform(controller: DeviceController): Platform {
  return {
    camera: createCamera(controller),
    createPushGateway: source => createFakePushGateway(controller, source),
    DateTimePicker: StandInDateTimePicker,
    device: createDevice(controller),
    files: createFiles(controller),
    location: createLocationTracker(controller),
    Map: StandInMap,
    nfc: createNfcReader(controller),
    permissions: createPermissions(controller),
    photoCache: createPhotoCache(controller),
    tokenStore: createTokenStore(controller),
  };
}
