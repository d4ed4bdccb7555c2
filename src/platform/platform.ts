import type { Camera } from './camera';
import type { DateTimePicker } from './date-time-picker';
import type { Device } from './device';
import type { Files, PhotoCache } from './files';
import type { LocationTracker } from './location';
import type { MapComponent } from './map';
import type { NfcReader } from './nfc';
import type { Permissions } from './permissions';
import type { PushGatewayFactory } from './push';
import type { TokenStore } from './token-store';

/** Every device capability that the app uses. The entry point supplies it. */
export interface Platform {
  camera: Camera;
  createPushGateway: PushGatewayFactory;
  DateTimePicker: DateTimePicker;
  device: Device;
  files: Files;
  location: LocationTracker;
  Map: MapComponent;
  nfc: NfcReader;
  permissions: Permissions;
  photoCache: PhotoCache;
  tokenStore: TokenStore;
}
