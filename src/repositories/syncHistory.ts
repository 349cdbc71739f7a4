import type { LocalRecord, RecordKey, RecordVersion } from './types';

export type SyncHistory = ReturnType<typeof createSyncHistory>;

function serializeKey({ type, id }: RecordKey): string {
  return `${type}:${id}`;
}

/** What Undo needs to know about past syncs. Like an undo token, it is held only in memory. */
export function createSyncHistory() {
  const replacedVersions = new Map<string, RecordVersion | undefined>();
  let exchangeCount = 0;

  function trackPull(): void {
    exchangeCount += 1;
  }

  function trackPush(record: LocalRecord): void {
    exchangeCount += 1;
    replacedVersions.set(serializeKey(record), record.serverCopy);
  }

  /** Counts stored pulls and started pushes. While it is constant, a write is only local. */
  function getExchangeCount(): number {
    return exchangeCount;
  }

  /** Returns the server's last known version of a record from before its latest push. */
  function findReplacedVersion(key: RecordKey): RecordVersion | undefined {
    return replacedVersions.get(serializeKey(key));
  }

  return { trackPull, trackPush, getExchangeCount, findReplacedVersion };
}
