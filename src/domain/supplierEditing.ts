import { ISO_WEEKDAYS, toLocalDate, type LocalDate } from './dates';
import type { SupplierData } from './records';

export type SupplierDetails = Pick<
  SupplierData,
  'name' | 'ratePerLitreMinor' | 'initialBalanceMinor'
>;

export type SupplierSchedule = Pick<
  SupplierData,
  'sessions' | 'defaultQtyMl' | 'defaultEveningQtyMl' | 'deliveryWeekdays'
>;

export type SupplierChanges = Partial<SupplierData>;

/** `SupplierDetails` as typed into the form. */
export interface SupplierDetailsInput {
  name: string;
  ratePerLitreMinor: string;
  /** Empty for none. */
  initialBalanceMinor: string;
  isPaidAhead: boolean;
}

/** `SupplierSchedule` as typed into the form. */
export interface SupplierScheduleInput extends Pick<SupplierData, 'sessions' | 'deliveryWeekdays'> {
  defaultQtyMl: string;
  defaultEveningQtyMl: string;
}

export const NEW_SUPPLIER_DETAILS: SupplierDetails = {
  name: '',
  ratePerLitreMinor: 0,
  initialBalanceMinor: 0,
};

export const NEW_SUPPLIER_SCHEDULE: SupplierSchedule = {
  sessions: 'morning',
  defaultQtyMl: 1000,
  defaultEveningQtyMl: null,
  deliveryWeekdays: ISO_WEEKDAYS,
};

export function createSupplier(
  details: SupplierDetails,
  schedule: SupplierSchedule,
  now: Date,
): SupplierData {
  return {
    ...details,
    ...schedule,
    active: true,
    scheduleStartDate: toLocalDate(now),
    createdAt: now.toISOString(),
  };
}

/** True if other deliveries are expected under `schedule`. A change of quantity does not count. */
function changesExpectedDeliveries(supplier: SupplierData, schedule: SupplierSchedule): boolean {
  return (
    supplier.sessions !== schedule.sessions ||
    supplier.deliveryWeekdays.join() !== schedule.deliveryWeekdays.join()
  );
}

function changesUsualQuantities(supplier: SupplierData, schedule: SupplierSchedule): boolean {
  return (
    supplier.defaultQtyMl !== schedule.defaultQtyMl ||
    supplier.defaultEveningQtyMl !== schedule.defaultEveningQtyMl
  );
}

/** Returns the edited fields, never `ratePerLitreMinor`: an edited rate is a rate change. */
export function getSupplierChanges(
  supplier: SupplierData,
  details: SupplierDetails,
  schedule: SupplierSchedule,
  today: LocalDate,
): SupplierChanges {
  const changes: SupplierChanges = {};
  if (details.name !== supplier.name) {
    changes.name = details.name;
  }
  if (details.initialBalanceMinor !== supplier.initialBalanceMinor) {
    changes.initialBalanceMinor = details.initialBalanceMinor;
  }
  if (changesExpectedDeliveries(supplier, schedule)) {
    return { ...changes, ...schedule, scheduleStartDate: today };
  }
  return changesUsualQuantities(supplier, schedule) ? { ...changes, ...schedule } : changes;
}

/** Deliveries are expected again from `today`, not for the time in the archive. */
export function getRestoreChanges(today: LocalDate): SupplierChanges {
  return { active: true, scheduleStartDate: today };
}
