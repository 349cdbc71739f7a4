import {
  buildEntry,
  buildHousehold,
  buildPayment,
  buildRateChange,
  buildSecondSupplier,
  buildSupplier,
} from '@test/factories';
import { installFakeApi, type FakeApi } from '@test/fakeApi';
import { createSignedInDevice } from '@test/sync/support/fakeApiDevice';

let api: FakeApi;

beforeEach(() => {
  api = installFakeApi();
});

it.each([
  ['suppliers', [buildSecondSupplier({ createdAt: '2025-01-01T00:00:00.000Z' }), buildSupplier()]],
  ['rateChanges', [buildRateChange({ effectiveFrom: '2026-10-16' }), buildRateChange()]],
  [
    'entries',
    [
      buildEntry({ date: '2026-12-31' }),
      buildEntry({ date: '2027-01-01', session: 'morning' }),
      buildEntry({ date: '2027-01-01', session: 'evening' }),
      buildEntry({ date: '2027-01-02' }),
    ],
  ],
] as const)('sorts %s that arrive in reverse order', async (collection, expected) => {
  api.seedRecords({ [collection]: [...expected].reverse() });

  const device = await createSignedInDevice();

  expect(device.household[collection]).toMatchObject(expected);
});

it.each(['settings', 'suppliers', 'rateChanges', 'payments'] as const)(
  'keeps the identity of %s when an entry is saved',
  async (collection) => {
    api.seedRecords(
      buildHousehold({ rateChanges: [buildRateChange()], payments: [buildPayment()] }),
    );
    const device = await createSignedInDevice();
    const { household } = device;

    await device.repository.saveEntry({ entry: buildEntry() });

    expect(device.household[collection]).toBe(household[collection]);
  },
);

it('keeps the identity of an entry when another of its month is saved', async () => {
  api.seedRecords({ entries: [buildEntry({ session: 'morning' })] });
  const device = await createSignedInDevice();
  const [morningEntry] = device.household.entries;

  await device.repository.saveEntry({ entry: buildEntry({ session: 'evening' }) });

  expect(device.household.entries[0]).toBe(morningEntry);
});

it("keeps its identity when a pull returns only the device's own upload", async () => {
  const device = await createSignedInDevice();
  await device.repository.saveEntry({ entry: buildEntry() });
  await device.sync();
  const { snapshot } = device;

  await device.sync();

  expect(device.snapshot).toBe(snapshot);
});
