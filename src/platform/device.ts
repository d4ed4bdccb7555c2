export type HapticKind = 'success' | 'failure' | 'selection';

export interface Device {
  getAppVersion: () => string;
  /** The user's preferred languages as ISO 639 codes, most preferred first. */
  getLanguageCodes: () => string[];
  /** An IANA name. */
  getTimezone: () => string;
  uses24HourClock: () => boolean;
  triggerHaptic: (kind: HapticKind) => void;
  setKeepAwake: (isEnabled: boolean) => void;
  /** Hands an https: or tel: URL to the system. */
  openUrl: (url: string) => Promise<void>;
}
