import * as Notifications from 'expo-notifications';

import type { ScheduledNotification } from '@/services/types';

/** The importing test file must replace the library with expoNotificationsMock.ts. */
export const mockedNotifications = jest.mocked(Notifications);

export const NOTIFICATION: ScheduledNotification = {
  id: '2027-01-23_daily',
  triggerAtMs: Date.parse('2027-01-23T08:00'),
  title: 'Did the milk come?',
  body: 'Tap to log it.',
};

export function mockPermission(
  status: Notifications.PermissionStatus,
  { canAskAgain = true } = {},
) {
  mockedNotifications.getPermissionsAsync.mockResolvedValue({
    status,
    canAskAgain,
    granted: status === Notifications.PermissionStatus.GRANTED,
    expires: 'never',
  });
}

/** Returns `NOTIFICATION` as the library reports it. */
export function buildRequest(): Notifications.NotificationRequest {
  const { id, triggerAtMs, title, body } = NOTIFICATION;
  return {
    identifier: id,
    content: {
      title,
      body,
      data: { triggerAtMs },
      subtitle: null,
      categoryIdentifier: null,
      sound: 'default',
    },
    trigger: { type: 'unknown' },
  };
}
