import type { Coordinates, Notice } from '../../src/core/api.generated';
import type { HapticKind } from '../../src/platform/device';
import type { LocalFile, SharedFile } from '../../src/platform/files';
import type { NfcAvailability } from '../../src/platform/nfc';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/platform/permissions';

export interface VehiclePosition extends Coordinates {
  /** 10 by default. */
  accuracyMetres?: number;
  /** How old each fix is when it is reported. 0 by default. */
  ageMs?: number;
  /** Metres a second. */
  speed?: number;
}

export interface DisplayedNotice {
  notice: Notice;
  title: string;
  body: string;
}

/** The simulated phone. JSON-serialisable, so that it can cross into a browser. */
export interface DeviceState {
  // Settings and surroundings, which a test or the panel chooses.
  isOnline: boolean;
  languageCodes: string[];
  timezone: string;
  uses24HourClock: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  /** The user's answer when a `requestable` permission is requested. */
  acceptsPermissionPrompts: boolean;
  nfcAvailability: NfcAvailability;
  /** Null means no GPS signal. */
  position: VehiclePosition | null;
  /** What the camera captures. Null makes the capture fail. */
  cameraPhoto: LocalFile | null;
  /** What the library picker returns. Null means that the user cancels. */
  libraryPhoto: LocalFile | null;
  /** False makes the library picker reject, as it does when access is denied. */
  canOpenLibrary: boolean;
  cancelsCrop: boolean;
  /** What the document picker returns. Null means that the user cancels. */
  spreadsheet: LocalFile | null;
  canOpenUrls: boolean;

  // Storage, which survives a restart.
  token: string | null;
  cachedPhotos: Record<string, string>;

  // What the app is doing.
  isScanning: boolean;
  isTorchOn: boolean;
  isReadingNfc: boolean;
  isTracking: boolean;
  isKeptAwake: boolean;
  pushId: string | null;

  // What the app has done, oldest first.
  deletedFiles: LocalFile[];
  displayedNotices: DisplayedNotice[];
  haptics: HapticKind[];
  openedSettings: ('app' | 'nfc')[];
  openedUrls: string[];
  requestedPermissions: PermissionName[];
  sharedFiles: (SharedFile & { subject: string })[];
}

/** A grey JPEG of 64 by 64 pixels. */
const blankPhoto: LocalFile = {
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  uri: 'data:image/jpeg;base64,/9j/2wBDABsSFBcUERsXFhceHBsgKEIrKCUlKFE6PTBCYFVlZF9VXVtqeJmBanGQc1tdhbWGkJ6jq62rZ4C8ybqmx5moq6T/2wBDARweHigjKE4rK06kbl1upKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKT/wAARCABAAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAID/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AqAaIAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAf/2Q==',
};

export const defaultDeviceState: DeviceState = {
  isOnline: true,
  languageCodes: ['en'],
  timezone: 'America/New_York',
  uses24HourClock: true,
  permissions: {
    camera: 'requestable',
    location: 'requestable',
    notifications: 'requestable',
  },
  acceptsPermissionPrompts: true,
  nfcAvailability: 'enabled',
  position: { lat: 42.3865, lng: -71.1385 },
  cameraPhoto: blankPhoto,
  libraryPhoto: blankPhoto,
  canOpenLibrary: true,
  cancelsCrop: false,
  spreadsheet: null,
  canOpenUrls: true,
  token: null,
  cachedPhotos: {},
  isScanning: false,
  isTorchOn: false,
  isReadingNfc: false,
  isTracking: false,
  isKeptAwake: false,
  pushId: null,
  deletedFiles: [],
  displayedNotices: [],
  haptics: [],
  openedSettings: [],
  openedUrls: [],
  requestedPermissions: [],
  sharedFiles: [],
};

/** The state of a phone before the app starts. */
export type DeviceSetup = Partial<Omit<DeviceState, 'permissions'>> & {
  permissions?: Partial<DeviceState['permissions']>;
};

export function applyDeviceSetup(
  state: DeviceState,
  setup: DeviceSetup,
): DeviceState {
  return {
    ...state,
    ...setup,
    permissions: { ...state.permissions, ...setup.permissions },
  };
}
