import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Linking } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';
import {
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import type { Device } from '../device';

const hapticTypes = {
  success: 'notificationSuccess',
  failure: 'notificationError',
  selection: 'impactLight',
} as const;

export const device: Device = {
  getAppVersion: getVersion,
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  getTimezone: getTimeZone,
  uses24HourClock,
  triggerHaptic: kind => trigger(hapticTypes[kind]),
  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  openUrl: url => Linking.openURL(url),
};
