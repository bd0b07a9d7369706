import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationService } from '@/device/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const ALERT = { title: 'Scout is Wagging', body: 'Come and play', route: '/map' };
const TAP = { notification: { request: { content: { data: { route: '/map' } } } } };

const native = jest.mocked(Notifications);
let service;

beforeEach(() => {
  jest.useFakeTimers();
  native.getLastNotificationResponse.mockReturnValue(null);
  native.clearLastNotificationResponse.mockImplementation(() =>
    native.getLastNotificationResponse.mockReturnValue(null),
  );
  service = createNotificationService();
});

test('a notification shows a banner while the app is in the foreground', async () => {
  const [handler] = native.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('permission is requested when Android reports denied before its first prompt', async () => {
  native.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });
  native.requestPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await service.requestPermission()).toBe(true);
});

test('permission is not requested once the system allows no more prompts', async () => {
  native.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await service.requestPermission()).toBe(false);
  expect(native.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a channel is created on Android only', async () => {
  await service.showNotification(ALERT);

  const channelIds = native.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.select({ android: ['alerts'], ios: [] }));
});

test('a notification carries its route', async () => {
  await service.showNotification(ALERT);

  expect(native.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: expect.objectContaining({ title: ALERT.title, data: { route: '/map' } }),
    trigger: { channelId: 'alerts' },
  });
});

test('a scheduled notification has its id and date', async () => {
  const date = new Date('2030-01-01T12:00:00Z');

  await service.scheduleNotification('wag-timer', ALERT, date);

  expect(native.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'wag-timer',
    trigger: { type: 'date', date },
  });
});

test('clearing removes scheduled and delivered notifications', async () => {
  await service.clearNotifications();

  expect(native.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(native.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('the push token is the device token', async () => {
  native.getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });

  expect(await service.getPushToken()).toBe('device-token');
});

test('the push token is null without Firebase', async () => {
  native.getDevicePushTokenAsync.mockRejectedValue(new Error('FirebaseApp is not initialized'));

  expect(await service.getPushToken()).toBeNull();
});

test('the push token is null when the request hangs', async () => {
  native.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

  const token = service.getPushToken();
  jest.advanceTimersByTime(10_000);

  expect(await token).toBeNull();
});

test('a tap reports the route of its notification', () => {
  const onTap = jest.fn();
  service.subscribeToTaps(onTap);
  const [emitResponse] = native.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(TAP);

  expect(onTap).toHaveBeenCalledWith('/map');
});

test('the tap that launched the app is reported once', () => {
  native.getLastNotificationResponse.mockReturnValue(TAP);
  const onTap = jest.fn();

  service.subscribeToTaps(onTap);
  service.subscribeToTaps(onTap);

  expect(onTap.mock.calls).toEqual([['/map']]);
});
