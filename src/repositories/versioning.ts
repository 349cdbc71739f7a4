import { isSameVersion } from './recordData';
import type { Change, LocalRecord, RecordVersion } from './types';

export function hasRefusedTimestamp(record: LocalRecord): boolean {
  return record.error?.fields?.updatedAt !== undefined;
}

/**
 * The `updatedAt` of a fill, a recomputed rate or an undo: the earliest one that replaces
 * `previous`. Such a write loses to anything that a user has since saved on another device, and of
 * two such writes the first to sync wins.
 */
export function getSuccessorTimestamp(previous: RecordVersion | undefined): string {
  const previousMs = previous ? Date.parse(previous.updatedAt) : 0;
  return new Date(previousMs + 1).toISOString();
}

/** The `updatedAt` of a user's edit. It replaces `previous` whatever the clocks say. */
export function getEditTimestamp(previous: LocalRecord | undefined, serverTimeMs: number): string {
  const now = new Date(serverTimeMs).toISOString();
  const lastValidVersion =
    previous && hasRefusedTimestamp(previous) ? previous.serverCopy : previous;
  const successor = getSuccessorTimestamp(lastValidVersion);
  return now > successor ? now : successor;
}

/** Returns the pending record with which `change` replaces `previous`. */
export function createPendingRecord(
  previous: LocalRecord | undefined,
  { type, id, updatedAt, data }: Change,
): LocalRecord {
  const serverCopy =
    previous?.syncState === 'synced'
      ? { updatedAt: previous.updatedAt, data: previous.data }
      : previous?.serverCopy;
  const deletedData = data ? undefined : (previous?.data ?? undefined);
  return { type, id, updatedAt, data, syncState: 'pending', serverCopy, deletedData };
}

/** The merge rule for pulls and write responses. Returns `local` itself if nothing changes. */
export function mergeChange(local: LocalRecord | undefined, incoming: Change): LocalRecord {
  const { type, id, updatedAt, data } = incoming;
  if (local?.syncState === 'synced' && isSameVersion(local, incoming)) {
    return local;
  }
  if (!local || updatedAt >= local.updatedAt) {
    return { type, id, updatedAt, data, syncState: 'synced' };
  }
  return local.syncState === 'synced' ? local : { ...local, serverCopy: { updatedAt, data } };
}
