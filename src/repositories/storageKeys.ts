import { getMonth } from '@/domain/dates';

import { RECORD_TYPES, type RecordKey, type RecordType } from './types';

const FORMAT_VERSION = 1;

export const KEY_PREFIX = `records:v${FORMAT_VERSION}:`;
export const OWNER_KEY = `${KEY_PREFIX}owner`;
export const METADATA_KEY = `${KEY_PREFIX}metadata`;

/**
 * Entries and payments are sharded because Android cannot read a value of 2 MB. The key depends
 * only on the id, so no edit moves a record between two keys.
 */
export function getShardKey({ type, id }: RecordKey): string {
  switch (type) {
    case 'entry':
      return `${KEY_PREFIX}entry:${getMonth(id.slice(id.indexOf('_') + 1))}`;
    case 'payment':
      return `${KEY_PREFIX}payment:${id.charAt(0)}`;
    default:
      return KEY_PREFIX + type;
  }
}

/** Returns undefined for a key that holds no records. */
export function getShardType(storageKey: string): RecordType | undefined {
  return RECORD_TYPES.find((type) => storageKey.startsWith(KEY_PREFIX + type));
}
