import { compareStrings } from '@/domain/collections';

import { parseJson } from './parseJson';
import { pickRecordData } from './recordData';
import type {
  LocalRecord,
  RecordDataByType,
  RecordType,
  RecordUpdate,
  SyncFields,
  UnsyncedRecordOf,
} from './types';

interface RowHeader<T extends RecordType> extends SyncFields<T> {
  id: string;
  updatedAt: string;
}

/** Flat and stored in order, so a parsed row goes into a `Household` without a copy or a sort. */
export type Row<T extends RecordType> = RecordDataByType[T] & RowHeader<T>;

interface StoredShard<T extends RecordType> {
  rows: readonly Row<T>[];
  tombstones: readonly RowHeader<T>[];
}

/** The immutable contents of one storage key. */
export interface Shard<T extends RecordType> extends StoredShard<T> {
  type: T;
  unsyncedRecords: readonly UnsyncedRecordOf<T>[];
}

/** The id breaks ties, so every device has the same order. Payments need no order. */
const SORT_KEYS: { [T in RecordType]: (row: Row<T>) => string } = {
  settings: () => '',
  supplier: (supplier) => supplier.createdAt + supplier.id,
  rateChange: (rateChange) => rateChange.effectiveFrom + rateChange.id,
  entry: (entry) => entry.date + (entry.session === 'morning' ? 0 : 1) + entry.id,
  payment: () => '',
};

function sortRows<T extends RecordType>(type: T, rows: readonly Row<T>[]): Row<T>[] {
  return rows
    .map((row) => ({ row, sortKey: SORT_KEYS[type](row) }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ row }) => row);
}

function pickHeader<T extends RecordType>(source: RowHeader<T>): RowHeader<T> {
  const { id, updatedAt, syncState, error, serverCopy, deletedData } = source;
  if (syncState === 'synced') {
    return { id, updatedAt, syncState };
  }
  return { id, updatedAt, syncState, error, serverCopy, deletedData };
}

/** Returns the records and tombstones that `predicate` accepts. */
export function selectRecords<T extends RecordType>(
  { type, rows, tombstones }: StoredShard<T> & { type: T },
  predicate: (header: RowHeader<T>) => boolean,
): LocalRecord<T>[] {
  const records = rows
    .filter(predicate)
    .map((row) => ({ type, data: pickRecordData(type, row), ...pickHeader<T>(row) }));
  const deletions = tombstones
    .filter(predicate)
    .map((tombstone) => ({ type, data: null, ...tombstone }));
  return [...records, ...deletions];
}

function toUnsyncedRecord<T extends RecordType>(record: LocalRecord<T>): UnsyncedRecordOf<T> {
  const { type, id, data, deletedData = null, error = null } = record;
  return { type, id, data, deletedData, error, syncState: error ? 'failed' : 'pending' };
}

export function createShard<T extends RecordType>(
  type: T,
  { rows, tombstones }: StoredShard<T> = { rows: [], tombstones: [] },
): Shard<T> {
  const unsynced = selectRecords({ type, rows, tombstones }, (row) => row.syncState !== 'synced');
  return { type, rows, tombstones, unsyncedRecords: unsynced.map(toUnsyncedRecord) };
}

/** Rows that `updates` does not name keep their identity. The last update of an id applies. */
export function updateShard<T extends RecordType>(
  shard: Shard<T>,
  updates: readonly RecordUpdate<T>[],
): Shard<T> {
  const { type } = shard;
  const updatesById = new Map(updates.map((update) => [update.id, update]));
  const rows = shard.rows.filter((row) => !updatesById.has(row.id));
  const tombstones = shard.tombstones.filter((tombstone) => !updatesById.has(tombstone.id));

  for (const update of updatesById.values()) {
    if (!('data' in update)) {
      continue;
    }
    if (update.data) {
      rows.push(Object.assign(pickHeader<T>(update), pickRecordData<T>(type, update.data)));
    } else {
      tombstones.push(pickHeader<T>(update));
    }
  }
  return createShard(type, { rows: sortRows(type, rows), tombstones });
}

export function serializeShard<T extends RecordType>({ rows, tombstones }: Shard<T>): string {
  return JSON.stringify({ rows, tombstones });
}

/** Checks only the ids: validating every field would cost several times the parse. */
function isRowList(value: unknown): boolean {
  return Array.isArray(value) && value.every((row) => typeof row?.id === 'string');
}

/** Returns null if `text` is unreadable. */
export function parseShard<T extends RecordType>(type: T, text: string | null): Shard<T> | null {
  const stored = parseJson(text) as StoredShard<T> | null | undefined;
  if (!stored || !isRowList(stored.rows) || !isRowList(stored.tombstones)) {
    return null;
  }
  return createShard(type, stored);
}
