import type { NotificationAndroid } from 'react-native-notify-kit';
import { lightColors } from '../../shared/theme/colors';

/** MainApplication creates both channels, with names in the phone's language. */
export function getAndroidOptions(
  channelId: 'notices' | 'tracking',
): NotificationAndroid {
  return {
    channelId,
    smallIcon: 'ic_notification',
    color: lightColors.primary,
    pressAction: { id: 'default' },
  };
}
