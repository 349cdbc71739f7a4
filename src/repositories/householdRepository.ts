import { computeAmountMinor } from '@/domain/money';
import {
  getEntryId,
  getRateChangeId,
  type EntryData,
  type PaymentData,
  type RateChangeData,
  type ReminderSettings,
  type SupplierData,
} from '@/domain/records';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import type { Database } from './database';
import { isSameVersion } from './recordData';
import type { RecordStorage } from './recordStorage';
import type { SyncHistory } from './syncHistory';
import { SETTINGS_ID, type LocalRecord, type RecordKey, type RecordUpdate } from './types';
import {
  createPendingRecord,
  getEditTimestamp,
  getSuccessorTimestamp,
  mergeChange,
} from './versioning';

interface Write {
  previous: LocalRecord | undefined;
  next: LocalRecord;
}

/** Opaque to callers, and valid until the app restarts. */
export interface UndoToken {
  readonly writes: readonly Write[];
  readonly exchangeCount: number;
}

export interface SaveEntryInput {
  entry: EntryData;
  /** The entry's id before its supplier, date or session was edited. */
  movedFromId?: string;
}

/** An omitted field keeps its stored value. */
export interface SettingsChanges {
  currency?: string;
  reminder?: Partial<ReminderSettings>;
}

interface Repricing {
  repricedEntries: readonly EntryData[];
}

export type HouseholdRepository = ReturnType<typeof createHouseholdRepository>;

type Data = LocalRecord['data'];

function planEdit(records: RecordStorage, key: RecordKey, data: Data): Write[] {
  const previous = records.findRecord(key);
  if (!data && !previous?.data) {
    return [];
  }
  const updatedAt = getEditTimestamp(previous, records.getServerTimeMs());
  return [{ previous, next: createPendingRecord(previous, { ...key, updatedAt, data }) }];
}

/** Merges into the stored settings, since the caller's copy lacks any write that is still queued. */
function planSettingsEdit(records: RecordStorage, changes: SettingsChanges): Write[] {
  const key: RecordKey<'settings'> = { type: 'settings', id: SETTINGS_ID };
  const stored = records.findRecord(key)?.data ?? DEFAULT_SETTINGS;
  const reminder = { ...stored.reminder, ...changes.reminder };
  return planEdit(records, key, { ...stored, ...changes, reminder });
}

function planSuccessor(previous: LocalRecord | undefined, key: RecordKey, data: Data): Write {
  const updatedAt = getSuccessorTimestamp(previous);
  return { previous, next: createPendingRecord(previous, { ...key, updatedAt, data }) };
}

function getEntryKey(entry: EntryData): RecordKey<'entry'> {
  return { type: 'entry', id: getEntryId(entry) };
}

function planFill(records: RecordStorage, entry: EntryData): Write[] {
  const key = getEntryKey(entry);
  const previous = records.findRecord(key);
  return previous?.data ? [] : [planSuccessor(previous, key, entry)];
}

/** Takes only the rate of `repriced`, since a sync may have changed the entry after it was read. */
function planRepricing(records: RecordStorage, repriced: EntryData): Write[] {
  const key = getEntryKey(repriced);
  const previous = records.findRecord(key);
  const entry = previous?.data;
  const { rateMinor } = repriced;
  if (!entry || entry.isRateOverridden || entry.rateMinor === rateMinor) {
    return [];
  }
  const amountMinor = computeAmountMinor(entry.qtyMl, rateMinor);
  return [planSuccessor(previous, key, { ...entry, rateMinor, amountMinor })];
}

function planUndo(
  records: RecordStorage,
  syncHistory: SyncHistory,
  write: Write,
  isOnlyLocal: boolean,
): RecordUpdate[] {
  const key = { type: write.next.type, id: write.next.id };
  const current = records.findRecord(key);
  if (!current || !isSameVersion(current, write.next)) {
    return [];
  }
  if (isOnlyLocal) {
    // A tombstone would delete an entry from another device that this one has yet to pull.
    return [write.previous ?? key];
  }
  // The write may have replaced another device's version that was pulled only afterwards.
  const serverCopy = current.serverCopy ?? syncHistory.findReplacedVersion(key);
  const restored = serverCopy
    ? mergeChange(write.previous, { ...key, ...serverCopy })
    : write.previous;
  return [planSuccessor(current, key, restored?.data ?? null).next];
}

/** The user's writes. Each resolves once storage holds it, as a pending record. */
export function createHouseholdRepository(database: Database, syncHistory: SyncHistory) {
  function commitWrites(planWrites: (records: RecordStorage) => Write[]): Promise<UndoToken> {
    return database.runExclusive(async (records) => {
      const writes = planWrites(records);
      await records.writeRecords(writes.map((write) => write.next));
      return { writes, exchangeCount: syncHistory.getExchangeCount() };
    });
  }

  function editRecord(key: RecordKey, data: Data): Promise<UndoToken> {
    return commitWrites((records) => planEdit(records, key, data));
  }

  /** A move writes its destination first, so an interruption cannot lose the entry. */
  function saveEntry({ entry, movedFromId }: SaveEntryInput): Promise<UndoToken> {
    const key = getEntryKey(entry);
    if (movedFromId === undefined || movedFromId === key.id) {
      return editRecord(key, entry);
    }
    return commitWrites((records) => [
      ...planEdit(records, key, entry),
      ...planEdit(records, { type: 'entry', id: movedFromId }, null),
    ]);
  }

  function fillEntries(entries: readonly EntryData[]): Promise<UndoToken> {
    return commitWrites((records) => entries.flatMap((entry) => planFill(records, entry)));
  }

  function editRateChange(
    id: string,
    data: RateChangeData | null,
    repricedEntries: readonly EntryData[],
  ): Promise<UndoToken> {
    return commitWrites((records) => [
      ...planEdit(records, { type: 'rateChange', id }, data),
      ...repricedEntries.flatMap((entry) => planRepricing(records, entry)),
    ]);
  }

  /** Reverts in reverse order, and skips a record that has been written since. */
  function undoWrites({ writes, exchangeCount }: UndoToken): Promise<void> {
    return database.runExclusive((records) => {
      const isOnlyLocal = exchangeCount === syncHistory.getExchangeCount();
      const updates = writes.flatMap((write) => planUndo(records, syncHistory, write, isOnlyLocal));
      return records.writeRecords(updates.reverse());
    });
  }

  return {
    saveEntry,
    fillEntries,
    undoWrites,
    deleteEntry: (id: string) => editRecord({ type: 'entry', id }, null),
    savePayment: ({ id, payment }: { id: string; payment: PaymentData }) =>
      editRecord({ type: 'payment', id }, payment),
    deletePayment: (id: string) => editRecord({ type: 'payment', id }, null),
    saveSupplier: ({ id, supplier }: { id: string; supplier: SupplierData }) =>
      editRecord({ type: 'supplier', id }, supplier),
    saveRateChange: ({ rateChange, repricedEntries }: Repricing & { rateChange: RateChangeData }) =>
      editRateChange(getRateChangeId(rateChange), rateChange, repricedEntries),
    deleteRateChange: ({ id, repricedEntries }: Repricing & { id: string }) =>
      editRateChange(id, null, repricedEntries),
    saveSettings: (changes: SettingsChanges) =>
      commitWrites((records) => planSettingsEdit(records, changes)),
  };
}
