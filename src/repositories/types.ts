import type {
  EntryData,
  PaymentData,
  RateChangeData,
  Settings,
  SupplierData,
  SyncState,
} from '@/domain/records';
import type { components } from '@/services/api/schema';

type Schemas = components['schemas'];

/** The part of AsyncStorage that the repositories use. Only a write of one key is atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Clock {
  /** Milliseconds since the Unix epoch, by the device's clock. */
  now(): number;
}

export type User = Schemas['User'];

export interface RecordDataByType {
  settings: Settings;
  supplier: SupplierData;
  rateChange: RateChangeData;
  entry: EntryData;
  payment: PaymentData;
}

export type RecordType = keyof RecordDataByType;

/** In push order: a supplier precedes the records that reference it. */
export const RECORD_TYPES = ['settings', 'supplier', 'rateChange', 'entry', 'payment'] as const;

export const SETTINGS_ID = 'settings';

export interface RecordKey<T extends RecordType = RecordType> {
  type: T;
  id: string;
}

export interface RecordVersion<T extends RecordType = RecordType> {
  /** ISO 8601 in UTC with milliseconds, so it sorts as a string. */
  updatedAt: string;
  /** Null for a deletion. */
  data: RecordDataByType[T] | null;
}

export type Change<T extends RecordType = RecordType> = RecordKey<T> & RecordVersion<T>;

/** The server's reason for refusing a record. */
export type RecordError = Pick<Schemas['Error'], 'code' | 'fields'>;

export interface SyncFields<T extends RecordType = RecordType> {
  syncState: SyncState;
  /** Set on a failed record. */
  error?: RecordError;
  /** Set on an unsynced record that the server also has: the latest version received. */
  serverCopy?: RecordVersion<T>;
  /** Set on an unsynced deletion: the contents that it removed. */
  deletedData?: RecordDataByType[T];
}

export type LocalRecord<T extends RecordType = RecordType> = Change<T> & SyncFields<T>;

export interface UnsyncedRecordOf<T extends RecordType> extends RecordKey<T> {
  /** Null for a deletion. */
  data: RecordDataByType[T] | null;
  /** What a deletion removed. Also null for one that is uploaded again after a server restore. */
  deletedData: RecordDataByType[T] | null;
  syncState: 'pending' | 'failed';
  error: RecordError | null;
}

export type UnsyncedRecord = { [T in RecordType]: UnsyncedRecordOf<T> }[RecordType];

/** A bare key removes the record from the device without leaving a tombstone. */
export type RecordUpdate<T extends RecordType = RecordType> = LocalRecord<T> | RecordKey<T>;
