import type { Notice } from '../../src/core/api.generated';
import type { NoticeSource, PushGateway } from '../../src/platform/push';
import type { DeviceController } from './device-controller';

/**
 * Records each notice that the phone would display, and replays the notices
 * that are sent to the controller.
 */
export function createFakePushGateway(
  controller: DeviceController,
  source: NoticeSource,
): PushGateway {
  function recordNotice(notice: Notice): void {
    // A phone replaces a notification that has the same id.
    const otherNotices = controller
      .getState()
      .displayedNotices.filter(displayed => displayed.notice.id !== notice.id);
    controller.setState({
      displayedNotices: [
        ...otherNotices,
        { notice, ...source.describeNotice(notice) },
      ],
    });
  }

  return {
    register: async pushId => {
      await source.registerPushId(pushId);
      controller.setState({ pushId });
    },
    onNotice: handler => {
      function deliverNotice(notice: Notice): void {
        recordNotice(notice);
        handler(notice);
      }
      const unsubscribeFromSource = source.subscribe(deliverNotice);
      const unsubscribeFromInput = controller.subscribeToInput(input => {
        if (input.type === 'notice') {
          deliverNotice(input.notice);
        }
      });
      return () => {
        unsubscribeFromSource();
        unsubscribeFromInput();
      };
    },
  };
}
