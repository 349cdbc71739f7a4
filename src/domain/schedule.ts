import { getIsoWeekday, type LocalDate } from './dates';
import { applyQuantity } from './entries';
import { getRateMinor } from './rates';
import type {
  EntryData,
  Household,
  Session,
  Supplier,
  SupplierData,
  SupplierSessions,
} from './records';

export const SESSIONS: readonly Session[] = ['morning', 'evening'];
export const SUPPLIER_SESSIONS: readonly SupplierSessions[] = [...SESSIONS, 'both'];

const EVENING_START_HOUR = 15;

export function getSessionAt(instant: Date): Session {
  return instant.getHours() < EVENING_START_HOUR ? 'morning' : 'evening';
}

export function getUsualSessions({ sessions }: Pick<SupplierData, 'sessions'>): readonly Session[] {
  return sessions === 'both' ? SESSIONS : [sessions];
}

export function getUsualQtyMl(
  supplier: Pick<SupplierData, 'sessions' | 'defaultQtyMl' | 'defaultEveningQtyMl'>,
  session: Session,
): number {
  if (supplier.sessions === 'both' && session === 'evening') {
    return supplier.defaultEveningQtyMl ?? supplier.defaultQtyMl;
  }
  return supplier.defaultQtyMl;
}

/** Returns the sessions of the supplier's weekly pattern on `date`, whenever it started. */
export function getScheduledSessions(supplier: SupplierData, date: LocalDate): readonly Session[] {
  return supplier.deliveryWeekdays.includes(getIsoWeekday(date)) ? getUsualSessions(supplier) : [];
}

/** Deliveries are expected only from `scheduleStartDate`, and only while the supplier is active. */
export function getExpectedSessions(supplier: SupplierData, date: LocalDate): readonly Session[] {
  const isScheduleInForce = supplier.active && date >= supplier.scheduleStartDate;
  return isScheduleInForce ? getScheduledSessions(supplier, date) : [];
}

/** Returns the entry for the supplier's usual quantity, at the rate in force on `date`. */
export function buildUsualEntry(
  { rateChanges }: Household,
  supplier: Supplier,
  date: LocalDate,
  session: Session,
): EntryData {
  const rateMinor = getRateMinor(supplier, rateChanges, date);
  return applyQuantity(
    { supplierId: supplier.id, date, session, rateMinor, isRateOverridden: false, note: '' },
    getUsualQtyMl(supplier, session),
  );
}
