import type { ScheduledNotification } from '@/services/types';
import { createFakeNotifier } from '@test/fakeNotifier';

import { reconcileNotifications } from '../reconcileNotifications';

function buildNotification(date: string): ScheduledNotification {
  return {
    id: `${date}_daily`,
    triggerAtMs: Date.parse(`${date}T08:00`),
    title: 'Did the milk come?',
    body: 'Tap to log it.',
  };
}

const FIRST = buildNotification('2027-01-23');
const SECOND = buildNotification('2027-01-24');

async function createNotifierWith(notifications: ScheduledNotification[]) {
  const notifier = createFakeNotifier();
  await Promise.all(notifications.map((notification) => notifier.schedule(notification)));
  notifier.schedule.mockClear();
  return notifier;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-23T07:00') });
});

it('schedules only the missing notifications', async () => {
  const notifier = await createNotifierWith([FIRST]);

  await reconcileNotifications(notifier, [FIRST, SECOND]);

  expect(notifier.schedule.mock.calls).toEqual([[SECOND]]);
});

it('cancels only the notifications that are not in the list', async () => {
  const notifier = await createNotifierWith([FIRST, SECOND]);

  await reconcileNotifications(notifier, [SECOND]);

  expect(notifier.cancel.mock.calls).toEqual([[FIRST.id]]);
});

it('cancels every notification for an empty list', async () => {
  const notifier = await createNotifierWith([FIRST, SECOND]);

  await reconcileNotifications(notifier, []);

  expect(notifier.getScheduled()).toEqual([]);
});

it.each([
  ['triggerAtMs', Date.parse('2027-01-23T09:30')],
  ['title', 'क्या दूध आया?'],
  ['body', 'दर्ज करने के लिए टैप करें।'],
])('replaces a notification whose %s changed', async (field, value) => {
  const notifier = await createNotifierWith([FIRST]);
  const changedNotification = { ...FIRST, [field]: value };

  await reconcileNotifications(notifier, [changedNotification]);

  expect(notifier.getScheduled()).toEqual([changedNotification]);
});

it('does not schedule a notification whose time has passed', async () => {
  const notifier = createFakeNotifier();
  jest.setSystemTime(FIRST.triggerAtMs);

  await reconcileNotifications(notifier, [FIRST, SECOND]);

  expect(notifier.schedule.mock.calls).toEqual([[SECOND]]);
});

it('applies the last list when calls overlap', async () => {
  const notifier = createFakeNotifier();

  await Promise.all([
    reconcileNotifications(notifier, [FIRST, SECOND]),
    reconcileNotifications(notifier, [SECOND]),
  ]);

  expect(notifier.getScheduled()).toEqual([SECOND]);
});

it('completes the schedule on the call after a failure', async () => {
  const notifier = createFakeNotifier();
  notifier.schedule.mockRejectedValueOnce(new Error('Scheduling failed'));
  await expect(reconcileNotifications(notifier, [FIRST])).rejects.toThrow('Scheduling failed');

  await reconcileNotifications(notifier, [FIRST]);

  expect(notifier.getScheduled()).toEqual([FIRST]);
});
