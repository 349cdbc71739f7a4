import {
  addDays,
  listDates,
  toInstant,
  toLocalDate,
  type LocalDate,
  type LocalTime,
} from './dates';
import { findEntry, selectDayEntries } from './entries';
import type { Household, ReminderSettings } from './records';
import { getExpectedSessions } from './schedule';

/** Two reminders a day for this many days fit iOS's limit of 64 scheduled notifications. */
const PLANNED_DAY_COUNT = 30;

export type ReminderKind = 'daily' | 'evening';

export interface Reminder {
  /** Derived from `date` and `kind`, so that it is the same in every plan. */
  id: string;
  date: LocalDate;
  kind: ReminderKind;
  /** Milliseconds since the Unix epoch. */
  triggerAtMs: number;
}

function buildReminder(date: LocalDate, kind: ReminderKind, time: LocalTime): Reminder {
  return { id: `${date}_${kind}`, date, kind, triggerAtMs: toInstant(date, time).getTime() };
}

function hasUnloggedDelivery(household: Household, date: LocalDate): boolean {
  return household.suppliers.some((supplier) =>
    getExpectedSessions(supplier, date).some(
      (session) => !findEntry(household, { supplierId: supplier.id, date, session }),
    ),
  );
}

function planDay(household: Household, settings: ReminderSettings, date: LocalDate): Reminder[] {
  if (!hasUnloggedDelivery(household, date)) {
    return [];
  }
  const reminders: Reminder[] = [];
  if (settings.enabled && selectDayEntries(household, date).length === 0) {
    reminders.push(buildReminder(date, 'daily', settings.morningTime));
  }
  if (settings.eveningEnabled) {
    reminders.push(buildReminder(date, 'evening', settings.eveningTime));
  }
  return reminders;
}

/** Returns the reminders that are due after `now`, by date, in the device's time zone. */
export function planReminders(household: Household, now: Date): Reminder[] {
  const settings = household.settings?.reminder;
  if (!settings) {
    return [];
  }
  const today = toLocalDate(now);
  return listDates({ from: today, to: addDays(today, PLANNED_DAY_COUNT - 1) })
    .flatMap((date) => planDay(household, settings, date))
    .filter((reminder) => reminder.triggerAtMs > now.getTime());
}
