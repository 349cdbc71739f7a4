import { buildEntry, buildHousehold, buildSecondSupplier, buildSettings } from '@test/factories';
import { installFakeApi, type FakeApi } from '@test/fakeApi';
import { createSignedInDevice } from '@test/sync/support/fakeApiDevice';
import { SEEDED_AT } from '@test/sync/support/fixtures';
import type { TestDevice } from '@test/sync/support/TestDevice';

const syncedEntry = buildEntry();

let api: FakeApi;
let device: TestDevice;

function saveNote(note: string) {
  return device.repository.saveEntry({ entry: { ...syncedEntry, note } });
}

async function discardFirstUnsyncedRecord(): Promise<void> {
  const [record] = device.snapshot.unsyncedRecords;
  if (!record) {
    throw new Error('unsyncedRecords is empty');
  }
  await device.dataLayer.syncRepository.discardRecord(record);
}

beforeEach(async () => {
  api = installFakeApi();
  api.seedRecords(buildHousehold({ entries: [syncedEntry] }), SEEDED_AT);
  device = await createSignedInDevice();
});

it.each([
  ['an addition', () => device.repository.saveEntry({ entry: buildEntry({ session: 'evening' }) })],
  ['two edits', () => Promise.all([saveNote('First'), saveNote('Second')])],
  ['a deletion', () => device.repository.deleteEntry(syncedEntry.id)],
  ['new settings', () => device.repository.saveSettings(buildSettings({ currency: 'PKR' }))],
])("returns to the server's copy, without a sync, after %s", async (_name, writeRecord) => {
  const { snapshot } = device;
  await writeRecord();
  await device.restart();

  await discardFirstUnsyncedRecord();

  expect(device.snapshot).toEqual(snapshot);
});

it('returns to a version that was pulled after the discarded edit', async () => {
  await saveNote('Refused');
  api.seedRecords({ entries: [buildEntry({ note: 'Other device' })] }, '2021-01-01T00:00:00.000Z');
  api.failRoute('PUT /entries/{id}', { code: 'validation_failed' });
  await device.sync();

  await discardFirstUnsyncedRecord();

  expect(device.household.entries).toMatchObject([{ note: 'Other device', syncState: 'synced' }]);
});

it('follows the server if the discarded edit was already being uploaded', async () => {
  await saveNote('Uploaded');
  device.runDuringRequest('PUT', discardFirstUnsyncedRecord);

  await device.sync();

  expect(device.household.entries).toMatchObject([{ note: 'Uploaded', syncState: 'synced' }]);
});

it('removes the entries of a discarded supplier that the server never had', async () => {
  const { snapshot } = device;
  const supplier = buildSecondSupplier();
  await device.repository.saveSupplier({ id: supplier.id, supplier });
  await device.repository.saveEntry({ entry: buildEntry({ supplierId: supplier.id }) });

  await discardFirstUnsyncedRecord();

  expect(device.snapshot).toEqual(snapshot);
});

it('keeps a record that is already synced', async () => {
  await device.dataLayer.syncRepository.discardRecord({ type: 'entry', id: syncedEntry.id });

  expect(device.household.entries).toMatchObject([syncedEntry]);
});
