import { Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import type { Notice } from '../../core/api.generated';
import type { NoticeSource, PushGateway } from '../push';
import { getAndroidOptions } from './android-notification';

/** Shows the notices that reach the running app as local notifications. */
export function createPushGateway(source: NoticeSource): PushGateway {
  async function displayNotice(notice: Notice): Promise<void> {
    const { title, body } = source.describeNotice(notice);
    await notifee.displayNotification({
      id: notice.id,
      title: toNotificationText(title),
      body: toNotificationText(body),
      android: { ...getAndroidOptions('notices'), showTimestamp: true },
      ios: { sound: 'default' },
    });
  }

  return {
    register: source.registerPushId,
    onNotice: handler =>
      source.subscribe(notice => {
        // The Notices tab lists the notice even if the system refuses to display it.
        displayNotice(notice).catch(console.warn);
        handler(notice);
      }),
  };
}

/** On Android the library parses the text as HTML, and it holds names that users typed. */
function toNotificationText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}
