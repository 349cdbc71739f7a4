import { Mutex } from 'async-mutex';

import type { Notifier, ScheduledNotification } from '@/services/types';

const scheduleMutex = new Mutex();

function isSameNotification(a: ScheduledNotification, b: ScheduledNotification): boolean {
  return (
    a.id === b.id && a.triggerAtMs === b.triggerAtMs && a.title === b.title && a.body === b.body
  );
}

function subtractNotifications(
  notifications: readonly ScheduledNotification[],
  excluded: readonly ScheduledNotification[],
): ScheduledNotification[] {
  return notifications.filter((a) => !excluded.some((b) => isSameNotification(a, b)));
}

/**
 * Makes the notifier's schedule equal `notifications`, writing only the differences. An empty list
 * cancels everything. Overlapping calls run in call order, so the last list wins.
 */
export function reconcileNotifications(
  notifier: Notifier,
  notifications: readonly ScheduledNotification[],
): Promise<void> {
  return scheduleMutex.runExclusive(async () => {
    const scheduled = await notifier.listScheduled();

    // Cancelling first keeps the total within iOS's limit of 64.
    for (const { id } of subtractNotifications(scheduled, notifications)) {
      await notifier.cancel(id);
    }
    for (const notification of subtractNotifications(notifications, scheduled)) {
      // `triggerAtMs` can pass while this call waits, and iOS rejects a time in the past.
      if (notification.triggerAtMs > Date.now()) {
        await notifier.schedule(notification);
      }
    }
  });
}
