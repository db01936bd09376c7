import * as Notifications from 'expo-notifications';
import { devicePush } from '@/services/device-push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

test('a declined permission is not requested again until the next launch', async () => {
  await devicePush.register();
  await devicePush.register();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('the tap that launched the app is reported', () => {
  const notification = { request: { content: { data: { path: '/booking/1' } } } };
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue({ notification });
  const openPath = jest.fn();

  devicePush.subscribeToTaps(openPath);

  expect(openPath).toHaveBeenCalledWith('/booking/1');
});
