/** @jest-environment ./test/timeZoneEnvironment.js */
import { act, fireEvent, screen } from '@testing-library/react-native';

import { toInstant } from '@/domain/dates';
import type { PermissionStatus } from '@/services/types';
import { pickTime, pressButton, pressControl, selectOption } from '@test/actions';
import { buildEntry, buildSettings, TODAY } from '@test/factories';
import { createFakeServices } from '@test/fakeServices';
import {
  advanceTime,
  flushUpdates,
  renderApp,
  returnToForeground,
  type RenderOptions,
} from '@test/renderApp';

const TODAY_REMINDER_ID = `${TODAY}_daily`;
const settings = buildSettings({ reminder: { ...buildSettings().reminder, enabled: true } });

async function renderWithReminder(
  options: RenderOptions = {},
  permission: PermissionStatus = 'granted',
) {
  const services = createFakeServices();
  services.notifier.setPermission(permission);
  return { ...(await renderApp({ settings, services, ...options })), notifier: services.notifier };
}

function setClockToReminderTime() {
  jest.setSystemTime(toInstant(TODAY, '08:00'));
}

describe('the 08:00 reminder', () => {
  it('appears when today has no entry', async () => {
    const { notifier } = await renderWithReminder();

    setClockToReminderTime();

    expect(notifier.getDelivered()).toMatchObject([{ title: 'Has the milk come?' }]);
  });

  it('does not appear after a save', async () => {
    const { notifier } = await renderWithReminder();
    await pressButton('Save');

    setClockToReminderTime();

    expect(notifier.getDelivered()).toEqual([]);
  });

  it("is cancelled when another phone's entry arrives", async () => {
    const { api, notifier } = await renderWithReminder();

    api.seedRecords({ entries: [buildEntry()] });
    await advanceTime(60_000);
    await flushUpdates();

    expect(notifier.cancel.mock.calls).toEqual([[TODAY_REMINDER_ID]]);
  });

  it("is back after today's only entry is deleted", async () => {
    const { notifier } = await renderWithReminder({ route: '/entry', entries: [buildEntry()] });

    await pressButton('Delete entry');

    expect(notifier.getScheduled()[0]?.id).toBe(TODAY_REMINDER_ID);
  });

  it.each(['/settings', '/payment', '/settings/privacy'])(
    'opens Today when tapped on %s',
    async (route) => {
      const { notifier } = await renderWithReminder({ route });
      setClockToReminderTime();

      act(() => notifier.tapNotification(TODAY_REMINDER_ID));
      await flushUpdates();

      expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    },
  );

  it('opens Today when its tap launches the app', async () => {
    const { services } = await renderWithReminder();
    setClockToReminderTime();
    screen.unmount();
    services.notifier.tapNotification(TODAY_REMINDER_ID);

    await renderApp({ route: '/settings', services });

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('moves to 08:00 in a new time zone', async () => {
    const { notifier } = await renderWithReminder();

    setTimeZone('Europe/London');
    await returnToForeground();

    expect(notifier.getScheduled()[0]?.triggerAtMs).toBe(Date.parse(`${TODAY}T08:00Z`));
  });

  it('follows a change of language', async () => {
    const { notifier } = await renderWithReminder({ route: '/settings' });

    await pressButton('Language');
    await selectOption('हिन्दी');

    expect(notifier.getScheduled()[0]?.title).toBe('दूध आ गया?');
  });

  it('is cancelled by sign-out', async () => {
    const { notifier } = await renderWithReminder({ route: '/settings' });

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(notifier.getScheduled()).toEqual([]);
  });
});

describe('the reminder settings', () => {
  const route = '/settings';

  it('mirror a new time to the account', async () => {
    const { api } = await renderWithReminder({ route });

    await pressButton('Daily reminder: 08:00');
    await pickTime('07:30');

    expect(api.getChanges('settings')).toMatchObject([
      { data: { reminder: { morningTime: '07:30' } } },
    ]);
  });

  it('keep both switches when the second is toggled before the first is stored', async () => {
    const { api } = await renderApp({ route });

    fireEvent.press(screen.getByRole('switch', { name: 'Daily reminder' }));
    fireEvent.press(screen.getByRole('switch', { name: 'Evening reminder' }));
    await flushUpdates();

    expect(api.getChanges('settings')).toMatchObject([
      { data: { reminder: { enabled: true, eveningEnabled: true } } },
    ]);
  });

  it('ask for permission when a reminder is switched on', async () => {
    const { services } = await renderApp({ route });

    await pressControl('switch', 'Evening reminder');

    expect(services.notifier.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('offer the reminders on a phone that has not been asked', async () => {
    const { notifier } = await renderWithReminder({ route }, 'undetermined');

    await pressButton('Turn on');

    expect(notifier.getScheduled()).toHaveLength(30);
  });

  it('show a notice when permission is denied', async () => {
    await renderWithReminder({ route }, 'denied');

    expect(screen.getByText('Reminders are off in system settings')).toBeOnTheScreen();
  });

  it('link to the system settings when permission is denied', async () => {
    const { services } = await renderWithReminder({ route }, 'denied');

    await pressButton('Open system settings');

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('clear the notice on return with permission', async () => {
    const { notifier } = await renderWithReminder({ route }, 'denied');

    notifier.setPermission('granted');
    await returnToForeground();

    expect(screen.queryByText('Reminders are off in system settings')).not.toBeOnTheScreen();
  });
});
