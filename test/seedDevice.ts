import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Household } from '@/domain/records';
import { createRecordStorage } from '@/repositories/recordStorage';
import type { RecordError } from '@/repositories/types';
import type { TokenStore } from '@/services/types';

import { buildAuthSession, listHouseholdRecords } from './sync/support/fixtures';

interface SeedOptions {
  household: Household;
  tokenStore: TokenStore;
  /** The error of each record whose `syncState` is `failed`. */
  error?: RecordError;
}

/** Stores `household` as a device of home@example.com holds it after its first pull. */
export async function seedSignedInDevice({
  household,
  tokenStore,
  error = { code: 'record_limit_reached' },
}: SeedOptions): Promise<void> {
  const { user, token } = buildAuthSession();
  const records = createRecordStorage(AsyncStorage, Date);
  const updates = listHouseholdRecords(household).map((record) =>
    record.syncState === 'failed' ? { ...record, error } : record,
  );

  await records.writeOwner(user);
  await records.writeRecords(updates);
  await records.writeMetadata({ hasDownloaded: true });
  await tokenStore.setToken(token);
}
