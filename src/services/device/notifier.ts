import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifier, PermissionStatus, ScheduledNotification } from '@/services/types';

const CHANNEL_ID = 'reminders';
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function createChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Milkslate',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** Android's settings can turn off a channel while the app keeps its permission. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return false;
  }
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) {
    return (await isChannelBlocked()) ? 'denied' : 'granted';
  }
  // Android 13 and later give the same response before the first request and after one refusal.
  const wasRequested = (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
  return canAskAgain && !wasRequested ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<PermissionStatus> {
  // Android shows the permission prompt only for an app that has a channel.
  await createChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return getPermissionStatus();
}

async function listScheduledNotifications(): Promise<ScheduledNotification[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => ({
    id: identifier,
    triggerAtMs: Number(content.data?.triggerAtMs),
    title: content.title ?? '',
    body: content.body ?? '',
  }));
}

async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  const { id, triggerAtMs, title, body } = notification;
  // Android 12 and earlier grant the permission without a call to requestPermission.
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS stores a DATE trigger as a relative interval, so `data` keeps the absolute time.
    content: { title, body, sound: true, data: { triggerAtMs } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAtMs,
      channelId: CHANNEL_ID,
    },
  });
}

/** A force stop removes an Android app's alarms, but the library still lists their requests. */
async function restoreAlarms(notifications: ScheduledNotification[]): Promise<void> {
  const upcoming = notifications.filter(({ triggerAtMs }) => triggerAtMs > Date.now());
  await Promise.all(upcoming.map(scheduleNotification));
}

function subscribeToTaps(listener: () => void): () => void {
  function handleTap() {
    // The library retains the last response, and the next subscriber would receive it again.
    Notifications.clearLastNotificationResponse();
    listener();
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
  if (Notifications.getLastNotificationResponse()) {
    handleTap();
  }
  return () => subscription.remove();
}

export function createNotifier(): Notifier {
  let shouldRestoreAlarms = Platform.OS === 'android';

  // Without a handler, a notification that is due while the app is in the foreground is discarded.
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    permissionStatus: getPermissionStatus,
    requestPermission,
    async listScheduled() {
      const notifications = await listScheduledNotifications();
      if (shouldRestoreAlarms) {
        await restoreAlarms(notifications);
        shouldRestoreAlarms = false;
      }
      return notifications;
    },
    schedule: scheduleNotification,
    cancel: Notifications.cancelScheduledNotificationAsync,
    subscribeToTaps,
  };
}
