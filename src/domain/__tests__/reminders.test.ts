/** @jest-environment ./test/timeZoneEnvironment.js */
import {
  buildEntry,
  buildHousehold,
  buildSecondSupplier,
  buildSettings,
  buildSupplier,
  TODAY,
} from '@test/factories';

import { toInstant } from '../dates';
import type { Household, ReminderSettings } from '../records';
import { planReminders } from '../reminders';

const TOMORROW = '2027-01-24';

function buildReminderSettings(overrides: Partial<ReminderSettings>) {
  return buildSettings({ reminder: { ...buildSettings().reminder, ...overrides } });
}

const DAILY_ONLY = buildReminderSettings({ enabled: true });
const EVENING_ONLY = buildReminderSettings({ eveningEnabled: true });
const DAILY_AND_EVENING = buildReminderSettings({ enabled: true, eveningEnabled: true });

function planRemindersAt(time: string, records: Partial<Household>) {
  return planReminders(buildHousehold(records), toInstant(TODAY, time));
}

describe('the daily reminder', () => {
  const settings = DAILY_ONLY;

  it('is due at morningTime, with an id from its date and kind', () => {
    const [firstReminder] = planRemindersAt('07:00', { settings });

    expect(firstReminder).toEqual({
      id: '2027-01-23_daily',
      date: TODAY,
      kind: 'daily',
      triggerAtMs: Date.parse('2027-01-23T08:00+05:30'),
    });
  });

  it.each(['08:00', '08:01'])('starts tomorrow when planned at %s', (time) => {
    const [firstReminder] = planRemindersAt(time, { settings });

    expect(firstReminder?.date).toBe(TOMORROW);
  });

  it.each(['delivered', 'no_delivery'] as const)(
    'starts tomorrow when today has a %s entry',
    (status) => {
      const [firstReminder] = planRemindersAt('07:00', {
        settings,
        entries: [buildEntry({ status })],
      });

      expect(firstReminder?.date).toBe(TOMORROW);
    },
  );

  it('starts tomorrow when one of two expected deliveries is logged', () => {
    const suppliers = [buildSupplier({ sessions: 'both' })];

    const [firstReminder] = planRemindersAt('07:00', {
      settings,
      suppliers,
      entries: [buildEntry()],
    });

    expect(firstReminder?.date).toBe(TOMORROW);
  });

  it("is planned again after today's only entry is deleted", () => {
    const planWithEntry = planRemindersAt('07:00', { settings, entries: [buildEntry()] });

    const planAfterDeletion = planRemindersAt('07:30', { settings, entries: [] });

    expect(planAfterDeletion).toEqual([expect.objectContaining({ date: TODAY }), ...planWithEntry]);
  });
});

describe('the evening reminder', () => {
  const settings = EVENING_ONLY;

  it('is due at eveningTime when the morning is logged and the evening is expected', () => {
    const suppliers = [buildSupplier({ sessions: 'both' })];

    const [firstReminder] = planRemindersAt('09:00', {
      settings,
      suppliers,
      entries: [buildEntry()],
    });

    expect(firstReminder).toEqual({
      id: '2027-01-23_evening',
      date: TODAY,
      kind: 'evening',
      triggerAtMs: Date.parse('2027-01-23T20:00+05:30'),
    });
  });

  it("is due today when another supplier's delivery is not logged", () => {
    const suppliers = [buildSupplier(), buildSecondSupplier({ deliveryWeekdays: [6] })];

    const [firstReminder] = planRemindersAt('09:00', {
      settings,
      suppliers,
      entries: [buildEntry()],
    });

    expect(firstReminder?.date).toBe(TODAY);
  });

  it('starts tomorrow when every expected delivery is logged', () => {
    const suppliers = [buildSupplier({ sessions: 'both' })];
    const entries = [buildEntry(), buildEntry({ session: 'evening', status: 'no_delivery' })];

    const [firstReminder] = planRemindersAt('19:00', { settings, suppliers, entries });

    expect(firstReminder?.date).toBe(TOMORROW);
  });
});

describe('the plan', () => {
  it('has two reminders a day for 30 local days', () => {
    const reminders = planRemindersAt('05:00', { settings: DAILY_AND_EVENING });

    expect(reminders).toHaveLength(60);
    expect(reminders.at(-1)?.id).toBe('2027-02-21_evening');
  });

  it('has only the dates with an expected delivery', () => {
    const suppliers = [buildSupplier({ deliveryWeekdays: [1], scheduleStartDate: '2027-02-01' })];

    const reminders = planRemindersAt('07:00', { settings: DAILY_AND_EVENING, suppliers });

    const dates = new Set(reminders.map(({ date }) => date));
    expect([...dates]).toEqual(['2027-02-01', '2027-02-08', '2027-02-15']);
  });

  it('is empty when the only supplier is archived', () => {
    const suppliers = [buildSupplier({ active: false })];

    expect(planRemindersAt('07:00', { settings: DAILY_AND_EVENING, suppliers })).toEqual([]);
  });

  it('is empty when both reminders are off', () => {
    const settings = buildReminderSettings({ enabled: false, eveningEnabled: false });

    expect(planRemindersAt('07:00', { settings })).toEqual([]);
  });

  it('is empty before onboarding', () => {
    expect(planRemindersAt('07:00', { settings: null })).toEqual([]);
  });
});

describe('time zones', () => {
  const household = buildHousehold({ settings: DAILY_ONLY });

  it('moves a reminder to 08:00 in the new time zone', () => {
    const now = new Date('2027-01-23T01:00Z');
    const [kolkataReminder] = planReminders(household, now);

    setTimeZone('Europe/London');
    const [londonReminder] = planReminders(household, now);

    expect(kolkataReminder?.triggerAtMs).toBe(Date.parse('2027-01-23T08:00+05:30'));
    expect(londonReminder?.triggerAtMs).toBe(Date.parse('2027-01-23T08:00+00:00'));
  });

  it('keeps 08:00 across the start of daylight saving time', () => {
    setTimeZone('America/Toronto');

    const [saturday, sunday] = planReminders(household, new Date('2027-03-13T07:00-05:00'));

    expect(saturday?.triggerAtMs).toBe(Date.parse('2027-03-13T08:00-05:00'));
    expect(sunday?.triggerAtMs).toBe(Date.parse('2027-03-14T08:00-04:00'));
  });
});
