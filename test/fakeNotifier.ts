import type { Notifier, PermissionStatus, ScheduledNotification } from '@/services/types';

type PermissionResponse = Exclude<PermissionStatus, 'undetermined'>;

/** Each `Notifier` method is a Jest mock, which records its calls. */
export interface FakeNotifier extends jest.Mocked<Notifier> {
  /** Changes the permission, as the system settings do. Initially `undetermined`. */
  setPermission(status: PermissionStatus): void;
  /** Sets the user's choice in the permission prompt. Initially `granted`. */
  setPermissionResponse(response: PermissionResponse): void;
  /** Returns the notifications that are due after `Date.now()`, earliest first. */
  getScheduled(): ScheduledNotification[];
  /** Returns the notifications that became due while the permission was granted, earliest first. */
  getDelivered(): ScheduledNotification[];
  /** Taps a delivered notification. Without a subscriber, this is the tap that launches the app. */
  tapNotification(id: string): void;
}

export function createFakeNotifier(): FakeNotifier {
  const scheduledById = new Map<string, ScheduledNotification>();
  const delivered: ScheduledNotification[] = [];
  const tapListeners = new Set<() => void>();
  let permission: PermissionStatus = 'undetermined';
  let permissionResponse: PermissionResponse = 'granted';
  let hasLaunchTap = false;

  function sortScheduled(): ScheduledNotification[] {
    return [...scheduledById.values()].sort((a, b) => a.triggerAtMs - b.triggerAtMs);
  }

  /** Runs before each read and write, because `jest.setSystemTime` fires no timer. */
  function deliverDueNotifications(): void {
    const due = sortScheduled().filter(({ triggerAtMs }) => triggerAtMs <= Date.now());
    due.forEach(({ id }) => scheduledById.delete(id));
    if (permission === 'granted') {
      delivered.push(...due);
    }
  }

  function setPermission(status: PermissionStatus): void {
    deliverDueNotifications();
    permission = status;
  }

  function getScheduled(): ScheduledNotification[] {
    deliverDueNotifications();
    return sortScheduled();
  }

  function getDelivered(): ScheduledNotification[] {
    deliverDueNotifications();
    return [...delivered];
  }

  function tapNotification(id: string): void {
    if (!getDelivered().some((notification) => notification.id === id)) {
      throw new Error(`No delivered notification has id "${id}".`);
    }
    hasLaunchTap = tapListeners.size === 0;
    tapListeners.forEach((listener) => listener());
  }

  return {
    permissionStatus: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => {
      if (permission === 'undetermined') {
        setPermission(permissionResponse);
      }
      return permission;
    }),
    listScheduled: jest.fn(async () => getScheduled()),
    schedule: jest.fn(async (notification) => {
      deliverDueNotifications();
      scheduledById.set(notification.id, notification);
    }),
    cancel: jest.fn(async (id) => {
      deliverDueNotifications();
      scheduledById.delete(id);
    }),
    subscribeToTaps: jest.fn((listener) => {
      tapListeners.add(listener);
      if (hasLaunchTap) {
        hasLaunchTap = false;
        listener();
      }
      return () => {
        tapListeners.delete(listener);
      };
    }),
    setPermission,
    setPermissionResponse: (response) => {
      permissionResponse = response;
    },
    getScheduled,
    getDelivered,
    tapNotification,
  };
}
