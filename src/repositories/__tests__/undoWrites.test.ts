import { buildEntry, buildHousehold } from '@test/factories';
import { installFakeApi, type FakeApi } from '@test/fakeApi';
import { createSignedInDevice } from '@test/sync/support/fakeApiDevice';
import { SEEDED_AT } from '@test/sync/support/fixtures';
import type { TestDevice } from '@test/sync/support/TestDevice';

const syncedEntry = buildEntry({ date: '2026-12-31' });
const editedEntry = { ...syncedEntry, note: 'Edited' };
const newEntry = buildEntry({ date: '2027-01-01' });

let api: FakeApi;
let device: TestDevice;

beforeEach(async () => {
  api = installFakeApi();
  api.seedRecords(buildHousehold({ entries: [syncedEntry] }), SEEDED_AT);
  device = await createSignedInDevice();
});

describe.each([
  ['an addition', () => device.repository.saveEntry({ entry: newEntry })],
  ['an edit', () => device.repository.saveEntry({ entry: editedEntry })],
  ['a move', () => device.repository.saveEntry({ entry: newEntry, movedFromId: syncedEntry.id })],
  ['a deletion', () => device.repository.deleteEntry(syncedEntry.id)],
  ['a fill', () => device.repository.fillEntries([newEntry, buildEntry({ date: '2026-12-30' })])],
])('undoing %s', (_name, writeEntries) => {
  it('leaves nothing to upload if no sync has reached the server', async () => {
    const { snapshot } = device;
    const undoToken = await writeEntries();

    await device.repository.undoWrites(undoToken);

    expect(device.snapshot).toEqual(snapshot);
  });

  it('reverts it on the server after a sync', async () => {
    const undoToken = await writeEntries();
    await device.sync();

    await device.repository.undoWrites(undoToken);
    await device.sync();

    const otherDevice = await createSignedInDevice();
    expect(otherDevice.household.entries).toMatchObject([syncedEntry]);
  });
});

it('reverts a write whose upload is in flight', async () => {
  const undoToken = await device.repository.saveEntry({ entry: newEntry });
  device.runDuringRequest('PUT', () => device.repository.undoWrites(undoToken));

  await device.sync();
  await device.sync();

  expect(api.getChanges('entry')[1]).toMatchObject({ id: newEntry.id, data: null });
  expect(device.household.entries).toMatchObject([syncedEntry]);
});

it('skips a record that was edited after the write', async () => {
  const undoToken = await device.repository.saveEntry({ entry: editedEntry });
  await device.repository.saveEntry({ entry: { ...syncedEntry, note: 'Edited again' } });

  await device.repository.undoWrites(undoToken);

  expect(device.household.entries).toMatchObject([{ note: 'Edited again' }]);
});

it('skips a filled entry that a user saved with equal contents on another device', async () => {
  const undoToken = await device.repository.fillEntries([newEntry]);
  api.seedRecords({ entries: [newEntry] });
  await device.sync();

  await device.repository.undoWrites(undoToken);

  expect(device.household.entries).toMatchObject([syncedEntry, newEntry]);
});

it('returns to an older entry that was pulled while the write was pending', async () => {
  api.seedRecords({ entries: [{ ...newEntry, note: 'Other device' }] }, SEEDED_AT);
  api.failRoute('PUT /entries/{id}', { code: 'internal_error' });
  const undoToken = await device.repository.saveEntry({ entry: newEntry });
  await device.sync();

  await device.repository.undoWrites(undoToken);

  expect(device.household.entries).toMatchObject([syncedEntry, { note: 'Other device' }]);
});
