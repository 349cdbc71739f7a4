import { PermissionStatus } from 'expo-notifications';

import { createNotifier } from '../notifier';
import {
  buildRequest,
  mockedNotifications,
  mockPermission,
  NOTIFICATION,
} from './notifierFixtures';

jest.mock('expo-notifications', () => jest.requireActual('./expoNotificationsMock'));

it('requests the permission without a call to the channel API', async () => {
  mockPermission(PermissionStatus.GRANTED);

  await createNotifier().requestPermission();

  expect(mockedNotifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  expect(mockedNotifications.getNotificationChannelAsync).not.toHaveBeenCalled();
});

it('lists notifications without scheduling them again', async () => {
  jest.useFakeTimers({ now: NOTIFICATION.triggerAtMs - 1 });
  mockedNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([buildRequest()]);

  await createNotifier().listScheduled();

  expect(mockedNotifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});
