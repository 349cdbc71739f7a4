import { AndroidImportance, PermissionStatus } from 'expo-notifications';

import { createNotifier } from '../notifier';
import {
  getNotificationChannelAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from './expoNotificationsMock';
import {
  buildRequest,
  mockedNotifications,
  mockPermission,
  NOTIFICATION,
} from './notifierFixtures';

jest.mock('expo-notifications', () => jest.requireActual('./expoNotificationsMock'));

beforeEach(() => {
  jest.clearAllMocks();
});

describe('permission', () => {
  it('is undetermined before the first request, although the system reports denied', async () => {
    mockPermission(PermissionStatus.DENIED, { canAskAgain: true });

    expect(await createNotifier().permissionStatus()).toBe('undetermined');
  });

  it('is denied on the launch after one refusal', async () => {
    mockPermission(PermissionStatus.DENIED, { canAskAgain: true });
    await createNotifier().requestPermission();

    expect(await createNotifier().permissionStatus()).toBe('denied');
  });

  it('is denied when the channel is blocked', async () => {
    mockPermission(PermissionStatus.GRANTED);
    getNotificationChannelAsync.mockResolvedValueOnce({ importance: AndroidImportance.NONE });

    expect(await createNotifier().permissionStatus()).toBe('denied');
  });
});

describe('the channel', () => {
  it('is created before the permission request', async () => {
    mockPermission(PermissionStatus.GRANTED);

    await createNotifier().requestPermission();

    const [channelCallIndex] = setNotificationChannelAsync.mock.invocationCallOrder;
    const [requestCallIndex = 0] = requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelCallIndex).toBeLessThan(requestCallIndex);
  });

  it('is created for a notification that is scheduled without a permission request', async () => {
    await createNotifier().schedule(NOTIFICATION);

    expect(setNotificationChannelAsync).toHaveBeenCalledWith(
      'reminders',
      expect.objectContaining({ importance: AndroidImportance.HIGH }),
    );
  });
});

describe('alarms', () => {
  beforeEach(() => {
    mockedNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([buildRequest()]);
  });

  it('are restored once for each launch', async () => {
    jest.useFakeTimers({ now: NOTIFICATION.triggerAtMs - 1 });
    const notifier = createNotifier();

    await notifier.listScheduled();
    await notifier.listScheduled();

    expect(mockedNotifications.scheduleNotificationAsync.mock.calls).toEqual([
      [expect.objectContaining({ identifier: NOTIFICATION.id })],
    ]);
  });

  it('are not restored after their time', async () => {
    jest.useFakeTimers({ now: NOTIFICATION.triggerAtMs });

    await createNotifier().listScheduled();

    expect(mockedNotifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});
