import { buildEntry, buildHousehold, buildPayment, buildRateChange } from '@test/factories';
import { createFakeDisk } from '@test/sync/support/fakeDisk';

import { createDatabase } from '../database';
import { createRecordStorage } from '../recordStorage';
import { RECORD_TYPES } from '../types';
// Installed apps hold this format. A change to it needs a new format version and a migration.
import fixture from './formatVersion1.json';

async function loadFixture() {
  const { storage, values } = createFakeDisk();
  Object.entries(fixture).forEach(([key, value]) => values.set(key, JSON.stringify(value)));
  const database = createDatabase(storage, Date);
  await database.runExclusive((records) => records.load());
  return database;
}

it('reads the household', async () => {
  const { snapshotStore } = await loadFixture();

  expect(snapshotStore.getState().household).toMatchObject(
    buildHousehold({
      rateChanges: [buildRateChange({ syncState: 'pending' })],
      entries: [buildEntry()],
      payments: [buildPayment({ id: 'bbbbbbbb-bbbb-4bbb-8bbb-bbbbbbbbbbbb', syncState: 'failed' })],
    }),
  );
});

it('reads the unsynced records', async () => {
  const { snapshotStore } = await loadFixture();

  expect(snapshotStore.getState().unsyncedRecords).toMatchObject([
    { type: 'rateChange', syncState: 'pending' },
    { type: 'entry', syncState: 'pending', data: null, deletedData: { date: '2027-01-22' } },
    { type: 'payment', syncState: 'failed', error: { fields: { date: 'future_date' } } },
  ]);
});

it('writes the same keys and values that it read', async () => {
  const { runExclusive } = await loadFixture();
  const { storage, values } = createFakeDisk();
  const copy = createRecordStorage(storage, Date);

  await runExclusive(async (records) => {
    await copy.writeOwner(fixture['records:v1:owner']);
    await copy.writeMetadata(records.getState().metadata);
    await copy.writeRecords(RECORD_TYPES.flatMap((type) => records.listRecords(type)));
  });

  const storedEntries = [...values].map(([key, text]) => [key, JSON.parse(text)]);
  expect(Object.fromEntries(storedEntries)).toEqual(fixture);
});
