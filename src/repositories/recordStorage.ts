import { shallow } from 'zustand/vanilla/shallow';

import { groupBy } from '@/domain/collections';

import { parseMetadata, parseOwner, type Metadata } from './metadata';
import {
  createShard,
  parseShard,
  selectRecords,
  serializeShard,
  updateShard,
  type Shard,
} from './shard';
import { EMPTY_STATE } from './snapshot';
import { getShardKey, getShardType, KEY_PREFIX, METADATA_KEY, OWNER_KEY } from './storageKeys';
import type {
  Clock,
  KeyValueStorage,
  LocalRecord,
  RecordKey,
  RecordType,
  RecordUpdate,
  User,
} from './types';

export type RecordStorage = ReturnType<typeof createRecordStorage>;

/**
 * A write-through copy of the stored records: memory changes only after storage has. It is not
 * safe for concurrent use, so it is reached through `Database.runExclusive`.
 */
export function createRecordStorage(storage: KeyValueStorage, clock: Clock) {
  let state = EMPTY_STATE;
  // Built on first use, to keep the cold start close to the cost of parsing.
  const recordIndexes = new WeakMap<object, Map<string, LocalRecord>>();

  function setShard<T extends RecordType>(shardKey: string, shard: Shard<T>): void {
    const table = new Map(state.tables[shard.type]).set(shardKey, shard);
    state = { ...state, tables: { ...state.tables, [shard.type]: table } };
  }

  /** Finds a record or its tombstone. */
  function findRecord<T extends RecordType>(key: RecordKey<T>): LocalRecord<T> | undefined {
    const shard = state.tables[key.type].get(getShardKey(key));
    if (!shard) {
      return undefined;
    }
    let index = recordIndexes.get(shard);
    if (!index) {
      index = new Map(selectRecords(shard, () => true).map((record) => [record.id, record]));
      recordIndexes.set(shard, index);
    }
    return index.get(key.id) as LocalRecord<T> | undefined;
  }

  /** Lists the records and tombstones of one type. */
  function listRecords<T extends RecordType>(type: T): LocalRecord<T>[] {
    return [...state.tables[type].values()].flatMap((shard) => selectRecords(shard, () => true));
  }

  /** Writes one key at a time, in order of first appearance. A failure keeps the earlier keys. */
  async function writeRecords(updates: readonly RecordUpdate[]): Promise<void> {
    if (!state.owner) {
      throw new Error('writeRecords requires an owner, but no user is signed in');
    }
    for (const [type, typeUpdates] of groupBy(updates, (update) => update.type)) {
      for (const [shardKey, shardUpdates] of groupBy(typeUpdates, getShardKey)) {
        const storedShard = state.tables[type].get(shardKey) ?? createShard(type);
        const shard = updateShard<RecordType>(storedShard, shardUpdates);
        await storage.setItem(shardKey, serializeShard(shard));
        setShard(shardKey, shard);
      }
    }
  }

  async function writeMetadata(fields: Partial<Metadata>): Promise<void> {
    const metadata = { ...state.metadata, ...fields };
    if (!shallow(metadata, state.metadata)) {
      await storage.setItem(METADATA_KEY, JSON.stringify(metadata));
      state = { ...state, metadata };
    }
  }

  async function writeOwner(owner: User): Promise<void> {
    await storage.setItem(OWNER_KEY, JSON.stringify(owner));
    state = { ...state, owner };
  }

  async function listStorageKeys(): Promise<string[]> {
    const storageKeys = await storage.getAllKeys();
    return storageKeys.filter((storageKey) => storageKey.startsWith(KEY_PREFIX));
  }

  /** Removing the owner is the commit point: `load` removes whatever a crash leaves after it. */
  async function clear(): Promise<void> {
    await storage.multiRemove([OWNER_KEY]);
    state = EMPTY_STATE;
    await storage.multiRemove(await listStorageKeys());
  }

  /** The cursor is reset first, so the shard is downloaded again wherever a crash interrupts. */
  async function quarantineShard(type: RecordType, shardKey: string, text: string): Promise<void> {
    // Without its settings, suppliers or rates the app would onboard again or misprice entries.
    const isAppUsable = type === 'entry' || type === 'payment';
    const hasDownloaded = state.metadata.hasDownloaded && isAppUsable;
    await writeMetadata({ cursor: null, hasDownloaded, hasRecovered: true });
    await storage.setItem(`${KEY_PREFIX}unreadable:${clock.now()}:${shardKey}`, text);
    await storage.multiRemove([shardKey]);
  }

  async function load(): Promise<void> {
    const values = new Map(await storage.multiGet(await listStorageKeys()));
    const owner = parseOwner(values.get(OWNER_KEY));
    if (!owner) {
      return clear();
    }

    state = { ...EMPTY_STATE, owner, metadata: parseMetadata(values.get(METADATA_KEY)) };
    for (const [storageKey, text] of values) {
      const type = getShardType(storageKey);
      if (!type) {
        continue;
      }
      const shard = parseShard(type, text);
      if (shard) {
        setShard(storageKey, shard);
      } else {
        await quarantineShard(type, storageKey, text ?? '');
      }
    }
  }

  return {
    getState: () => state,
    /** Estimates the server's clock, in milliseconds since the Unix epoch. */
    getServerTimeMs: () => clock.now() + state.metadata.clockOffsetMs,
    findRecord,
    listRecords,
    writeRecords,
    writeMetadata,
    writeOwner,
    clear,
    load,
  };
}
