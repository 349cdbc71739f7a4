import { PermissionStatus, type NotificationResponse } from 'expo-notifications';

import { createNotifier } from '../notifier';
import {
  buildRequest,
  mockedNotifications,
  mockPermission,
  NOTIFICATION,
} from './notifierFixtures';

jest.mock('expo-notifications', () => jest.requireActual('./expoNotificationsMock'));

const TAP_RESPONSE: NotificationResponse = {
  actionIdentifier: mockedNotifications.DEFAULT_ACTION_IDENTIFIER,
  notification: { date: NOTIFICATION.triggerAtMs, request: buildRequest() },
};

beforeEach(() => {
  jest.clearAllMocks();
});

describe('permission', () => {
  it.each([
    [PermissionStatus.GRANTED, true],
    [PermissionStatus.UNDETERMINED, true],
    [PermissionStatus.DENIED, false],
  ])("reports the system's status %s", async (status, canAskAgain) => {
    mockPermission(status, { canAskAgain });

    expect(await createNotifier().permissionStatus()).toBe(status);
  });

  it('requests alerts and sound but no badge', async () => {
    mockPermission(PermissionStatus.GRANTED);

    await createNotifier().requestPermission();

    expect(mockedNotifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  it.each([PermissionStatus.GRANTED, PermissionStatus.DENIED])(
    'returns the result of a request that was %s',
    async (status) => {
      mockPermission(status);

      expect(await createNotifier().requestPermission()).toBe(status);
    },
  );
});

describe('scheduling', () => {
  it("schedules a date trigger under the notification's id", async () => {
    const { id, triggerAtMs, title, body } = NOTIFICATION;

    await createNotifier().schedule(NOTIFICATION);

    expect(mockedNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: id,
      content: { title, body, sound: true, data: { triggerAtMs } },
      trigger: { type: 'date', date: triggerAtMs, channelId: 'reminders' },
    });
  });

  it('lists a request with the time from its data', async () => {
    mockedNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([buildRequest()]);

    expect(await createNotifier().listScheduled()).toEqual([NOTIFICATION]);
  });

  it('cancels a notification by id', async () => {
    await createNotifier().cancel(NOTIFICATION.id);

    expect(mockedNotifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
      NOTIFICATION.id,
    );
  });

  it('shows a notification that is due in the foreground', async () => {
    createNotifier();
    const handler = mockedNotifications.setNotificationHandler.mock.lastCall?.[0];

    const behavior = await handler?.handleNotification(TAP_RESPONSE.notification);

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });
});

describe('taps', () => {
  const addListener = mockedNotifications.addNotificationResponseReceivedListener;
  const listener = jest.fn();

  it('reports no tap after an ordinary launch', () => {
    mockedNotifications.getLastNotificationResponse.mockReturnValueOnce(null);

    createNotifier().subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the tap that launched the app', () => {
    mockedNotifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

    createNotifier().subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('clears a reported tap', () => {
    mockedNotifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

    createNotifier().subscribeToTaps(listener);

    expect(mockedNotifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('reports a tap while the app is running', () => {
    createNotifier().subscribeToTaps(listener);
    const emitResponse = addListener.mock.lastCall?.[0];

    emitResponse?.(TAP_RESPONSE);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('removes its subscription on unsubscribe', () => {
    const subscription = { remove: jest.fn() };
    addListener.mockReturnValueOnce(subscription);
    const unsubscribe = createNotifier().subscribeToTaps(listener);

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
