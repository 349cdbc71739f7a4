import { buildEntry, buildHousehold } from '@test/factories';
import { installFakeApi } from '@test/fakeApi';
import { createSignedInDevice } from '@test/sync/support/fakeApiDevice';
import { ignoreDiskFull } from '@test/sync/support/fakeDisk';
import type { TestDevice } from '@test/sync/support/TestDevice';

const DECEMBER_KEY = 'records:v1:entry:2026-12';
const TRUNCATED_TEXT = '{"rows":[{"id":"1111';

const decemberEntry = buildEntry({ date: '2026-12-31' });
const januaryEntry = buildEntry({ date: '2027-01-01' });

let device: TestDevice;

async function restartWithValue(storageKey: string, text = TRUNCATED_TEXT): Promise<void> {
  device.disk.values.set(storageKey, text);
  await device.restart();
}

beforeEach(async () => {
  installFakeApi().seedRecords(buildHousehold({ entries: [decemberEntry, januaryEntry] }));
  device = await createSignedInDevice();
});

describe('an unreadable month', () => {
  it.each([TRUNCATED_TEXT, '', 'null', '[]', '{"rows":[null],"tombstones":[]}'])(
    'leaves the other months usable: %j',
    async (text) => {
      await restartWithValue(DECEMBER_KEY, text);

      expect(device.household.entries).toMatchObject([januaryEntry]);
      expect(device.snapshot).toMatchObject({ hasDownloaded: true, hasRecovered: true });
    },
  );

  it('is downloaded again', async () => {
    await restartWithValue(DECEMBER_KEY);

    await device.sync();

    expect(device.household.entries).toMatchObject([decemberEntry, januaryEntry]);
  });

  it.each([1, 2])('is downloaded again after a crash at write %i', async (writeCount) => {
    device.disk.values.set(DECEMBER_KEY, TRUNCATED_TEXT);
    device.disk.limitWrites(writeCount);
    await device.dataLayer.accountRepository.loadRecords().catch(ignoreDiskFull);

    await device.restart();
    await device.sync();

    expect(device.household.entries).toMatchObject([decemberEntry, januaryEntry]);
  });

  it('keeps its text under another key', async () => {
    await restartWithValue(DECEMBER_KEY);

    await device.sync();
    await device.restart();

    expect([...device.disk.values.values()]).toContain(TRUNCATED_TEXT);
  });

  it('is still reported after another restart', async () => {
    await restartWithValue(DECEMBER_KEY);

    await device.restart();

    expect(device.snapshot.hasRecovered).toBe(true);
  });

  it('is removed at sign-out', async () => {
    await restartWithValue(DECEMBER_KEY);

    await device.dataLayer.auth.signOut();

    expect(device.disk.values.size).toBe(0);
  });
});

it.each(['settings', 'supplier', 'rateChange'])(
  'requires a download before use if the %s key is unreadable',
  async (type) => {
    await restartWithValue(`records:v1:${type}`);

    expect(device.snapshot.hasDownloaded).toBe(false);
  },
);

it('keeps pending records if the metadata is unreadable', async () => {
  await device.repository.saveEntry({ entry: buildEntry() });

  await restartWithValue('records:v1:metadata');

  expect(device.snapshot.unsyncedRecords).toHaveLength(1);
});
