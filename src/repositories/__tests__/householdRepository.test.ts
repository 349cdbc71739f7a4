import {
  buildEntry,
  buildHousehold,
  buildPayment,
  buildRateChange,
  buildSettings,
} from '@test/factories';
import { installFakeApi, type FakeApi } from '@test/fakeApi';
import { createSignedInDevice } from '@test/sync/support/fakeApiDevice';
import { DISK_FULL_ERROR, ignoreDiskFull } from '@test/sync/support/fakeDisk';
import { SEEDED_AT } from '@test/sync/support/fixtures';
import type { TestDevice } from '@test/sync/support/TestDevice';

const syncedEntry = buildEntry({ date: '2026-12-31', qtyMl: 1500 });
const newEntry = buildEntry({ date: '2027-01-01' });

let api: FakeApi;
let device: TestDevice;

beforeEach(async () => {
  api = installFakeApi();
  api.seedRecords(buildHousehold({ entries: [syncedEntry] }), SEEDED_AT);
  device = await createSignedInDevice();
});

describe('saveEntry', () => {
  it('keeps a pending entry across a restart', async () => {
    await device.repository.saveEntry({ entry: newEntry });

    await device.restart();

    expect(device.household.entries[1]).toMatchObject({ ...newEntry, syncState: 'pending' });
  });

  it('replaces the entry of the same supplier, date and session', async () => {
    await device.repository.saveEntry({ entry: { ...syncedEntry, note: 'Guests' } });

    expect(device.household.entries).toMatchObject([{ note: 'Guests' }]);
  });

  it('writes one storage key', async () => {
    const setItem = jest.spyOn(device.disk.storage, 'setItem');

    await device.repository.saveEntry({ entry: newEntry });

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  it('keeps both of two concurrent saves to one month', async () => {
    await Promise.all([
      device.repository.saveEntry({ entry: newEntry }),
      device.repository.saveEntry({ entry: { ...newEntry, session: 'evening' } }),
    ]);

    await device.restart();

    expect(device.snapshot.unsyncedRecords).toHaveLength(2);
  });

  it('rejects and changes nothing on a full disk', async () => {
    const { snapshot } = device;
    device.disk.limitWrites(0);

    await expect(device.repository.saveEntry({ entry: newEntry })).rejects.toBe(DISK_FULL_ERROR);

    expect(device.snapshot).toBe(snapshot);
  });

  it('rejects after sign-out', async () => {
    await device.dataLayer.auth.signOut();

    await expect(device.repository.saveEntry({ entry: newEntry })).rejects.toThrow('owner');
  });

  it('deletes the source of a move', async () => {
    await device.repository.saveEntry({ entry: newEntry, movedFromId: syncedEntry.id });

    expect(device.household.entries).toMatchObject([{ id: newEntry.id }]);
  });

  it('keeps an entry that is moved onto itself', async () => {
    await device.repository.saveEntry({ entry: syncedEntry, movedFromId: syncedEntry.id });

    expect(device.household.entries).toMatchObject([{ id: syncedEntry.id }]);
  });

  it('keeps the source and the destination of an interrupted move', async () => {
    device.disk.limitWrites(1);

    await device.repository
      .saveEntry({ entry: newEntry, movedFromId: syncedEntry.id })
      .catch(ignoreDiskFull);

    expect(device.household.entries).toMatchObject([{ id: syncedEntry.id }, { id: newEntry.id }]);
  });

  it('ignores the id of a spread record', async () => {
    await device.repository.saveEntry({ entry: { ...syncedEntry, date: newEntry.date } });

    expect(device.household.entries).toMatchObject([{ id: syncedEntry.id }, { id: newEntry.id }]);
  });
});

describe('a deletion', () => {
  it('is listed as unsynced with the contents that it removed', async () => {
    const { id, syncState, ...deletedData } = syncedEntry;

    await device.repository.deleteEntry(id);

    expect(device.snapshot.unsyncedRecords).toEqual([
      { type: 'entry', id, data: null, deletedData, syncState: 'pending', error: null },
    ]);
  });

  it('leaves no tombstone for a record that the device does not have', async () => {
    await device.repository.deletePayment(buildPayment().id);

    expect(device.snapshot.unsyncedRecords).toEqual([]);
  });
});

describe('fillEntries', () => {
  it('adds only the entries that do not exist', async () => {
    await device.repository.fillEntries([buildEntry({ date: syncedEntry.date }), newEntry]);

    expect(device.household.entries).toMatchObject([syncedEntry, { id: newEntry.id }]);
  });

  it('replaces a synced deletion on the server', async () => {
    await device.repository.deleteEntry(syncedEntry.id);
    await device.sync();

    await device.repository.fillEntries([buildEntry({ date: syncedEntry.date, qtyMl: 500 })]);
    await device.sync();

    expect(api.getChanges('entry')).toMatchObject([{ data: { qtyMl: 500 } }]);
  });
});

describe('saveSettings', () => {
  it('keeps every one of several concurrent changes to different fields', async () => {
    await Promise.all([
      device.repository.saveSettings({ currency: 'PKR' }),
      device.repository.saveSettings({ reminder: { morningTime: '06:15' } }),
      device.repository.saveSettings({ reminder: { eveningTime: '21:45' } }),
    ]);

    expect(device.household.settings).toEqual({
      currency: 'PKR',
      reminder: { ...buildSettings().reminder, morningTime: '06:15', eveningTime: '21:45' },
    });
  });
});

describe('repricing', () => {
  const rateChange = buildRateChange({ effectiveFrom: '2026-12-01', ratePerLitreMinor: 6400 });
  const repricedEntries = [buildEntry({ date: syncedEntry.date, qtyMl: 1500, rateMinor: 6400 })];

  it('stores the rate change and the new amounts', async () => {
    await device.repository.saveRateChange({ rateChange, repricedEntries });

    expect(device.household.rateChanges).toMatchObject([{ id: rateChange.id }]);
    expect(device.household.entries).toMatchObject([{ rateMinor: 6400, amountMinor: 9600 }]);
  });

  it('keeps a quantity that changed after the caller read the entry', async () => {
    await device.repository.saveEntry({
      entry: buildEntry({ date: syncedEntry.date, qtyMl: 500 }),
    });

    await device.repository.saveRateChange({ rateChange, repricedEntries });

    expect(device.household.entries).toMatchObject([{ qtyMl: 500, amountMinor: 3200 }]);
  });

  it('keeps a rate that was overridden after the caller read the entry', async () => {
    await device.repository.saveEntry({ entry: { ...syncedEntry, isRateOverridden: true } });

    await device.repository.saveRateChange({ rateChange, repricedEntries });

    expect(device.household.entries).toMatchObject([{ rateMinor: 6000 }]);
  });

  it('skips an entry that was deleted after the caller read it', async () => {
    await device.repository.deleteEntry(syncedEntry.id);

    await device.repository.saveRateChange({ rateChange, repricedEntries });

    expect(device.household.entries).toEqual([]);
  });

  it('restores the amounts when the rate change is deleted', async () => {
    await device.repository.saveRateChange({ rateChange, repricedEntries });

    await device.repository.deleteRateChange({ id: rateChange.id, repricedEntries: [syncedEntry] });

    expect(device.household.rateChanges).toEqual([]);
    expect(device.household.entries).toMatchObject([{ rateMinor: 6000, amountMinor: 9000 }]);
  });
});
