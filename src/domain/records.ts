import type { components } from '@/services/api/schema';

type Schemas = components['schemas'];

export type SupplierData = Schemas['SupplierData'];
export type RateChangeData = Schemas['RateChangeData'];
export type EntryData = Schemas['EntryData'];
export type PaymentData = Schemas['PaymentData'];
export type Settings = Schemas['SettingsData'];
export type ReminderSettings = Schemas['ReminderSettings'];

export type Session = EntryData['session'];
export type SupplierSessions = SupplierData['sessions'];
export type PaymentMethod = PaymentData['method'];

export type SyncState = 'synced' | 'pending' | 'failed';

interface RecordMetadata {
  id: string;
  syncState: SyncState;
}

export type Supplier = SupplierData & RecordMetadata;
export type RateChange = RateChangeData & RecordMetadata;
export type Entry = EntryData & RecordMetadata;
export type Payment = PaymentData & RecordMetadata;

/** An immutable snapshot of the account's records on this device, without tombstones. */
export interface Household {
  /** Null until onboarding has finished on some device. */
  settings: Settings | null;
  /** In ascending `createdAt` order, archived suppliers included. */
  suppliers: readonly Supplier[];
  /** In ascending `effectiveFrom` order. */
  rateChanges: readonly RateChange[];
  /** In ascending `date` order, morning before evening. */
  entries: readonly Entry[];
  /** In no particular order. */
  payments: readonly Payment[];
}

/** The fields that identify an entry: there is at most one entry for each combination. */
export type EntryKey = Pick<EntryData, 'supplierId' | 'date' | 'session'>;

/** Derived, so that two offline devices that log one delivery write the same record. */
export function getEntryId({ supplierId, date, session }: EntryKey): string {
  return `${supplierId}_${date}_${session}`;
}

export function getRateChangeId({ supplierId, effectiveFrom }: RateChangeData): string {
  return `${supplierId}_${effectiveFrom}`;
}
