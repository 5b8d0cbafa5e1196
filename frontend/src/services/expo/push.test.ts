import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushService } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6, MAX: 7 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const PUSH_DATA = {
  hubId: 'hub-1',
  alertId: 'alert-1',
  eventType: 'leak_detected',
};

function buildNotification(data) {
  const content = {
    title: 'Leak in Laundry room',
    body: 'The water is off.',
    data,
  };
  return { request: { content, trigger: { type: 'push' } } };
}

beforeEach(() => {
  jest.resetAllMocks();
  notifications.getDevicePushTokenAsync.mockResolvedValue({
    type: Platform.OS,
    data: 'device-token',
  });
});

it('shows a push that arrives in the foreground', async () => {
  createPushService();
  const [{ handleNotification }] =
    notifications.setNotificationHandler.mock.calls[0];
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

it('resolves with the native device token', async () => {
  expect(await createPushService().register()).toBe('device-token');
});

it('rejects when the build has no push credentials', async () => {
  notifications.getDevicePushTokenAsync.mockRejectedValue(
    new Error('no credentials'),
  );
  await expect(createPushService().register()).rejects.toThrow(
    'no credentials',
  );
});

it('creates the channels before the permission prompt, on Android only', async () => {
  let actual;
  notifications.requestPermissionsAsync.mockImplementation(async () => {
    actual = notifications.setNotificationChannelAsync.mock.calls.map(
      ([id]) => id,
    );
    return { granted: true };
  });
  await createPushService().requestPermission();
  expect(actual).toEqual(
    Platform.select({ android: ['leaks', 'alerts'], ios: [] }),
  );
});

it('creates only channels that show a banner', async () => {
  await createPushService().register();
  const actual = notifications.setNotificationChannelAsync.mock.calls.map(
    ([, { importance }]) => importance,
  );
  const { MAX, HIGH } = Notifications.AndroidImportance;
  expect(actual).toEqual(Platform.select({ android: [MAX, HIGH], ios: [] }));
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [
    { status: 'undetermined', granted: false, canAskAgain: true },
    'undetermined',
  ],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reports the permission %j as %s', async (response, expected) => {
  notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await createPushService().getPermission()).toBe(expected);
});

it('delivers a received push with its data', () => {
  const handler = jest.fn();
  createPushService().onMessage(handler);
  notifications.addNotificationReceivedListener.mock.calls[0][0](
    buildNotification(PUSH_DATA),
  );
  expect(handler).toHaveBeenCalledWith({
    title: 'Leak in Laundry room',
    body: 'The water is off.',
    data: PUSH_DATA,
  });
});

it('delivers the tap that launched the app, and clears it', () => {
  notifications.getLastNotificationResponse.mockReturnValue({
    notification: buildNotification(PUSH_DATA),
  });
  const handler = jest.fn();
  createPushService().onTap(handler);
  expect(handler.mock.calls).toEqual([[PUSH_DATA]]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it.each([
  ['delivers a tap while the app runs', PUSH_DATA, [[PUSH_DATA]]],
  ['ignores a tap on a push without hubId', {}, []],
])('%s', (_name, data, expectedCalls) => {
  const handler = jest.fn();
  createPushService().onTap(handler);
  notifications.addNotificationResponseReceivedListener.mock.calls[0][0]({
    notification: buildNotification(data),
  });
  expect(handler.mock.calls).toEqual(expectedCalls);
});
