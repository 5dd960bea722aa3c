import * as Notifications from 'expo-notifications';
import { push } from '../push';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  addPushTokenListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('maps the system response %j to %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await push.getPermission()).toBe(expectedPermission);
});

test('reports a native token only when it differs from the previous one', () => {
  const onChange = jest.fn();
  push.observeTokenChange(onChange);
  const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;

  ['first', 'first', 'second', 'second'].forEach((data) => emitToken({ data }));

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('reports and clears the tap that launched the app', () => {
  const data = { managerId: 'manager-1' };
  const onTap = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });

  push.observeTaps(onTap);

  expect(onTap).toHaveBeenCalledWith(data);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
