import type { LocalDate } from './dates';
import { findEntry } from './entries';
import type { Entry, EntryData, Household, Session, Supplier } from './records';
import { buildUsualEntry, getScheduledSessions, SESSIONS } from './schedule';

export interface Delivery {
  session: Session;
  usualEntry: EntryData;
  savedEntry: Entry | undefined;
}

/** Returns the supplier's sessions on `date` that are scheduled or have a saved entry. */
export function listDeliveries(
  household: Household,
  supplier: Supplier,
  date: LocalDate,
): Delivery[] {
  const scheduledSessions = getScheduledSessions(supplier, date);
  return SESSIONS.map((session) => ({
    session,
    usualEntry: buildUsualEntry(household, supplier, date, session),
    savedEntry: findEntry(household, { supplierId: supplier.id, date, session }),
  })).filter(({ session, savedEntry }) => savedEntry || scheduledSessions.includes(session));
}

/** Returns the delivery to log now: the only one, or the one of `session`, unless it is saved. */
export function findOpenDelivery(
  deliveries: readonly Delivery[],
  session: Session | undefined,
): Delivery | undefined {
  return deliveries.find(
    (delivery) => !delivery.savedEntry && (deliveries.length === 1 || delivery.session === session),
  );
}
