import { Platform as NativePlatform } from 'react-native';
import type { Platform } from '../platform';
import { PhotoCamera } from './camera/photo-camera.component';
import { QrScanner } from './camera/qr-scanner.component';
import { cropSquare, pickSquareFromLibrary } from './camera/square-photo';
import { AndroidDateTimePicker } from './date-time-picker/android-picker.component';
import { IosDateTimePicker } from './date-time-picker/ios-picker.component';
import { device } from './device';
import { files } from './files/files';
import { photoCache } from './files/photo-cache';
import { createLocationTracker } from './location/location-tracker';
import { PhoneMap } from './map/map.component';
import { createAndroidNfcSession } from './nfc/android-session';
import { createIosNfcSession } from './nfc/ios-session';
import { createNfcReader } from './nfc/nfc-reader';
import { createPermissions } from './permissions';
import { createPushGateway } from './push-gateway';
import { tokenStore } from './token-store';

const isIos = NativePlatform.OS === 'ios';
const permissions = createPermissions();

export const phonePlatform: Platform = {
  camera: { QrScanner, PhotoCamera, cropSquare, pickSquareFromLibrary },
  createPushGateway,
  DateTimePicker: isIos ? IosDateTimePicker : AndroidDateTimePicker,
  device,
  files,
  location: createLocationTracker(permissions),
  Map: PhoneMap,
  nfc: createNfcReader(
    isIos ? createIosNfcSession() : createAndroidNfcSession(),
  ),
  permissions,
  photoCache,
  tokenStore,
};
