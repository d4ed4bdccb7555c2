import { Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import { createPushGateway } from './push-gateway';

jest.mock('react-native-notify-kit', () => ({
  displayNotification: jest.fn(),
}));

const notice = { id: 'notice-1' };

function deliverNotice(body) {
  const source = {
    subscribe: jest.fn(),
    describeNotice: () => ({ title: 'Picked up', body }),
  };
  const handler = jest.fn();
  createPushGateway(source).onNotice(handler);
  const [listener] = source.subscribe.mock.lastCall;
  listener(notice);
  return {
    handler,
    notification: notifee.displayNotification.mock.lastCall[0],
  };
}

test('a notice is displayed under its id and passed to the handler', () => {
  const { handler, notification } = deliverNotice('Rosa is on board');

  expect(notification).toMatchObject({
    id: 'notice-1',
    body: 'Rosa is on board',
  });
  expect(handler).toHaveBeenCalledWith(notice);
});

test.each([
  ['android', 'Rosa &amp; &lt;Ana>'],
  ['ios', 'Rosa & <Ana>'],
])('markup in a name stays text on %s', (system, expected) => {
  jest.replaceProperty(Platform, 'OS', system);

  expect(deliverNotice('Rosa & <Ana>').notification.body).toBe(expected);
});
