import { groupBy } from '@/domain/collections';

import type { Database } from './database';
import { isSameVersion } from './recordData';
import type { RecordStorage } from './recordStorage';
import type { SyncHistory } from './syncHistory';
import {
  RECORD_TYPES,
  type Change,
  type LocalRecord,
  type RecordError,
  type RecordKey,
  type RecordUpdate,
} from './types';
import { getEditTimestamp, hasRefusedTimestamp, mergeChange } from './versioning';

/** A smaller difference between two measurements is network latency. */
const CLOCK_OFFSET_TOLERANCE_MS = 2000;

/** One or more consecutive pages of a pull. */
export interface PullResult {
  changes: readonly Change[];
  cursor: string;
  hasMore: boolean;
  requiresFullSync: boolean;
  clockOffsetMs: number;
}

export type SyncRepository = ReturnType<typeof createSyncRepository>;

/** Suppliers are written first, so an interruption leaves no record without its supplier. */
function mergeChanges(records: RecordStorage, changes: readonly Change[]): Promise<void> {
  const changesByType = groupBy(changes, (change) => change.type);
  const orderedChanges = RECORD_TYPES.flatMap((type) => changesByType.get(type) ?? []);
  const updates = orderedChanges.flatMap((change) => {
    const local = records.findRecord(change);
    const merged = mergeChange(local, change);
    return merged === local ? [] : merged;
  });
  return records.writeRecords(updates);
}

/** Includes tombstones, or a restored backup would bring deleted records back. */
function markAllPending(records: RecordStorage): Promise<void> {
  const updates = RECORD_TYPES.flatMap((type) => records.listRecords(type)).map(
    ({ type, id, updatedAt, data }) => ({ type, id, updatedAt, data, syncState: 'pending' }),
  );
  return records.writeRecords(updates);
}

function revertToServerCopy({ type, id, serverCopy }: LocalRecord): RecordUpdate {
  return serverCopy ? { type, id, ...serverCopy, syncState: 'synced' } : { type, id };
}

function referencesSupplier({ data, deletedData }: LocalRecord, supplierId: string): boolean {
  const contents = data ?? deletedData;
  return contents !== undefined && 'supplierId' in contents && contents.supplierId === supplierId;
}

/** The storage side of sync. The queue of uploads is the pending records themselves. */
export function createSyncRepository(
  { runExclusive, snapshotStore }: Database,
  syncHistory: SyncHistory,
) {
  function listUnsyncedRecords(records: RecordStorage): LocalRecord[] {
    const keys: readonly RecordKey[] = snapshotStore.getState().unsyncedRecords;
    return keys.flatMap((key) => records.findRecord(key) ?? []);
  }

  function getCursor(): Promise<string | null> {
    return runExclusive((records) => records.getState().metadata.cursor);
  }

  /** The cursor is written last, so an interrupted merge is pulled again. */
  function storePull(pull: PullResult): Promise<void> {
    return runExclusive(async (records) => {
      syncHistory.trackPull();
      if (pull.requiresFullSync) {
        await markAllPending(records);
      }
      await mergeChanges(records, pull.changes);

      const { clockOffsetMs, hasDownloaded } = records.getState().metadata;
      const hasDrifted = Math.abs(pull.clockOffsetMs - clockOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS;
      await records.writeMetadata({
        cursor: pull.cursor,
        clockOffsetMs: hasDrifted ? pull.clockOffsetMs : clockOffsetMs,
        hasDownloaded: hasDownloaded || !pull.hasMore,
      });
    });
  }

  function listPendingKeys(): RecordKey[] {
    const { unsyncedRecords } = snapshotStore.getState();
    return unsyncedRecords.filter((record) => record.syncState === 'pending');
  }

  /** Returns the version to upload, or null if the record is no longer pending. */
  function startPush(key: RecordKey): Promise<Change | null> {
    return runExclusive((records) => {
      const record = records.findRecord(key);
      if (record?.syncState !== 'pending') {
        return null;
      }
      syncHistory.trackPush(record);
      return record;
    });
  }

  function storePushResponse(change: Change): Promise<void> {
    return runExclusive((records) => mergeChanges(records, [change]));
  }

  /** Does nothing if the record was edited while `refused` was in flight. */
  function markFailed(refused: Change, error: RecordError): Promise<void> {
    return runExclusive(async (records) => {
      const record = records.findRecord(refused);
      if (record && isSameVersion(record, refused)) {
        await records.writeRecords([{ ...record, syncState: 'failed', error }]);
      }
    });
  }

  /** A record keeps its `updatedAt`, and so its order among edits, unless that was refused. */
  function requeueFailedRecords(): Promise<void> {
    return runExclusive((records) => {
      const failedRecords = listUnsyncedRecords(records).filter((record) => record.error);
      const updates = failedRecords.map((record): LocalRecord => {
        const updatedAt = hasRefusedTimestamp(record)
          ? getEditTimestamp(record, records.getServerTimeMs())
          : record.updatedAt;
        return { ...record, updatedAt, syncState: 'pending', error: undefined };
      });
      return records.writeRecords(updates);
    });
  }

  /** Returns an unsynced record to the server's copy, or removes it if the server has none. */
  function discardRecord(key: RecordKey): Promise<void> {
    return runExclusive(async (records) => {
      const record = records.findRecord(key);
      if (!record || record.syncState === 'synced') {
        return;
      }
      // The server would never accept the records of a supplier that it does not have.
      const isNewSupplier = record.type === 'supplier' && !record.serverCopy?.data;
      const dependents = isNewSupplier
        ? listUnsyncedRecords(records).filter((other) => referencesSupplier(other, record.id))
        : [];
      await records.writeRecords([...dependents, record].map(revertToServerCopy));
    });
  }

  return {
    getCursor,
    storePull,
    listPendingKeys,
    startPush,
    storePushResponse,
    markFailed,
    requeueFailedRecords,
    discardRecord,
  };
}
