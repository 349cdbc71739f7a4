import type { Change, RecordDataByType, RecordType } from './types';

type DataPickers = { [T in RecordType]: (source: RecordDataByType[T]) => RecordDataByType[T] };

const DATA_PICKERS: DataPickers = {
  settings: ({ currency, reminder }) => ({
    currency,
    reminder: {
      enabled: reminder.enabled,
      morningTime: reminder.morningTime,
      eveningEnabled: reminder.eveningEnabled,
      eveningTime: reminder.eveningTime,
    },
  }),
  supplier: (supplier) => ({
    name: supplier.name,
    ratePerLitreMinor: supplier.ratePerLitreMinor,
    defaultQtyMl: supplier.defaultQtyMl,
    defaultEveningQtyMl: supplier.defaultEveningQtyMl,
    sessions: supplier.sessions,
    deliveryWeekdays: supplier.deliveryWeekdays,
    scheduleStartDate: supplier.scheduleStartDate,
    initialBalanceMinor: supplier.initialBalanceMinor,
    active: supplier.active,
    createdAt: supplier.createdAt,
  }),
  rateChange: (rateChange) => ({
    supplierId: rateChange.supplierId,
    ratePerLitreMinor: rateChange.ratePerLitreMinor,
    effectiveFrom: rateChange.effectiveFrom,
  }),
  entry: (entry) => ({
    supplierId: entry.supplierId,
    date: entry.date,
    session: entry.session,
    status: entry.status,
    qtyMl: entry.qtyMl,
    rateMinor: entry.rateMinor,
    amountMinor: entry.amountMinor,
    isRateOverridden: entry.isRateOverridden,
    note: entry.note,
  }),
  payment: (payment) => ({
    supplierId: payment.supplierId,
    date: payment.date,
    amountMinor: payment.amountMinor,
    method: payment.method,
    periodFrom: payment.periodFrom,
    periodTo: payment.periodTo,
    note: payment.note,
    createdAt: payment.createdAt,
  }),
};

/** Copies the API's fields of `source`, in a fixed order. The server refuses any other field. */
export function pickRecordData<T extends RecordType>(
  type: T,
  source: RecordDataByType[T],
): RecordDataByType[T] {
  return DATA_PICKERS[type](source);
}

function serializeData({ type, data }: Change): string {
  return JSON.stringify(data && pickRecordData(type, data));
}

/** Also compares the contents, because two devices can derive the same `updatedAt`. */
export function isSameVersion(first: Change, second: Change): boolean {
  return first.updatedAt === second.updatedAt && serializeData(first) === serializeData(second);
}
