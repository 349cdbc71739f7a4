import type { Entry } from '@/domain/records';
import type { Credentials } from '@/services/api/apiClient';
import { buildEntry, buildPayment, buildRateChange } from '@test/factories';

import {
  completeOnboarding,
  createAccount,
  revokeToken,
  signInNewDevice,
} from './support/accounts';
import { startDevServer, type DevServer } from './support/servers';
import { syncDevices, type TestDevice } from './support/TestDevice';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
/** The real server refuses a future date. */
const DATE = '2024-11-01';
const ENTRY_ID = buildEntry({ date: DATE }).id;

let server: DevServer;
let credentials: Credentials;
let first: TestDevice;
let second: TestDevice;

function saveEntry(device: TestDevice, overrides: Partial<Entry> = {}) {
  return device.repository.saveEntry({ entry: buildEntry({ date: DATE, ...overrides }) });
}

function fillEntry(device: TestDevice, overrides: Partial<Entry> = {}) {
  return device.repository.fillEntries([buildEntry({ date: DATE, ...overrides })]);
}

/** Makes the device's next write the later one, even if a slow pull skewed its clock offset. */
function advanceClock(device: TestDevice): void {
  device.clockErrorMs += MINUTE_MS;
}

function expectOnBoth(collection: 'entries' | 'payments', expected: object[]): void {
  for (const device of [first, second]) {
    expect(device.household[collection]).toMatchObject(expected);
    expect(device.snapshot.unsyncedRecords).toEqual([]);
  }
}

beforeAll(async () => {
  server = await startDevServer();
});

afterAll(() => server.stop());

beforeEach(async () => {
  credentials = await createAccount(server);
  first = await signInNewDevice(server, credentials);
  await completeOnboarding(first);
  second = await signInNewDevice(server, credentials);
});

describe.each([
  ['first', () => syncDevices(first, second)],
  ['second', () => syncDevices(second, first)],
])('offline writes, when the %s device reconnects first', (_name, reconnectDevices) => {
  it('keeps the later of two saves for one session', async () => {
    await saveEntry(first, { qtyMl: 1000 });
    advanceClock(second);
    await saveEntry(second, { qtyMl: 1500 });

    await reconnectDevices();

    expectOnBoth('entries', [{ qtyMl: 1500 }]);
  });

  it('keeps the first of two fills to sync', async () => {
    await fillEntry(first, { status: 'no_delivery' });
    await first.sync();
    advanceClock(second);
    await fillEntry(second);

    await reconnectDevices();

    expectOnBoth('entries', [{ status: 'no_delivery' }]);
  });

  it('keeps a no-delivery entry over a later fill', async () => {
    await saveEntry(first, { status: 'no_delivery' });
    await fillEntry(second);

    await reconnectDevices();

    expectOnBoth('entries', [{ status: 'no_delivery' }]);
  });

  it('keeps a no-delivery entry when a later fill is undone', async () => {
    await saveEntry(first, { status: 'no_delivery' });
    const undoToken = await fillEntry(second);
    await second.repository.undoWrites(undoToken);

    await reconnectDevices();

    expectOnBoth('entries', [{ status: 'no_delivery' }]);
  });

  it('keeps a no-delivery entry when a later fill is synced and then undone', async () => {
    await saveEntry(first, { status: 'no_delivery' });
    const undoToken = await fillEntry(second);
    await second.sync();
    await second.repository.undoWrites(undoToken);

    await reconnectDevices();

    expectOnBoth('entries', [{ status: 'no_delivery' }]);
  });

  it('keeps an entry when the other device saves over it and undoes that', async () => {
    await saveEntry(first, { qtyMl: 1500 });
    await first.sync();
    second.isOnline = false;
    const undoToken = await saveEntry(second, { qtyMl: 500 });
    await second.sync();
    await second.repository.undoWrites(undoToken);

    await reconnectDevices();

    expectOnBoth('entries', [{ qtyMl: 1500 }]);
  });

  it('keeps a corrected quantity over a later recomputed rate', async () => {
    await saveEntry(first, { qtyMl: 1000 });
    await syncDevices(first, second);
    advanceClock(first);
    await saveEntry(first, { qtyMl: 1500 });
    await second.repository.saveRateChange({
      rateChange: buildRateChange({ effectiveFrom: DATE, ratePerLitreMinor: 6400 }),
      repricedEntries: [buildEntry({ date: DATE, rateMinor: 6400 })],
    });

    await reconnectDevices();

    expectOnBoth('entries', [{ qtyMl: 1500 }]);
  });
});

it('keeps a fill that is repeated after its undo has reached both devices', async () => {
  const undoToken = await fillEntry(first);
  await syncDevices(first, second);
  await first.repository.undoWrites(undoToken);
  await syncDevices(first, second);

  await fillEntry(second, { qtyMl: 750 });
  await syncDevices(first, second);

  expectOnBoth('entries', [{ qtyMl: 750 }]);
});

it('restores an entry when the other device saves over it, syncs and undoes that', async () => {
  await saveEntry(first, { qtyMl: 1500 });
  await first.sync();
  advanceClock(second);
  const undoToken = await saveEntry(second, { qtyMl: 500 });
  await second.sync();

  await second.repository.undoWrites(undoToken);
  await syncDevices(second, first);

  expectOnBoth('entries', [{ qtyMl: 1500 }]);
});

it('keeps the correction of an entry whose device was a day fast', async () => {
  first.clockErrorMs = DAY_MS;
  await saveEntry(first, { qtyMl: 1000 });
  await syncDevices(first, second);

  await saveEntry(second, { qtyMl: 1500 });
  await syncDevices(first, second);

  expectOnBoth('entries', [{ qtyMl: 1500 }]);
});

it('uploads on retry an entry that was refused because the clock was years fast', async () => {
  first.clockErrorMs = 800 * DAY_MS;
  await saveEntry(first);
  await first.sync();
  expect(first.household.entries).toMatchObject([{ syncState: 'failed' }]);

  await first.dataLayer.sync.retrySync();
  await second.sync();

  expectOnBoth('entries', [{ date: DATE }]);
});

it('keeps a payment deleted when an older PUT arrives afterwards', async () => {
  const payment = buildPayment({ date: DATE });
  await first.repository.savePayment({ id: payment.id, payment });
  await syncDevices(first, second);
  await second.repository.savePayment({ id: payment.id, payment: { ...payment, note: 'Edited' } });
  advanceClock(first);
  await first.repository.deletePayment(payment.id);

  // The deletion misses the second device's pull, so that device sends its PUT.
  second.runDuringRequest('GET', () => first.sync());
  await syncDevices(second, first);

  expectOnBoth('payments', []);
});

it('counts a payment once after its date moves to the previous month', async () => {
  const { id, ...payment } = buildPayment({ date: '2024-11-01' });
  await first.repository.savePayment({ id, payment });
  await syncDevices(first, second);

  await first.repository.savePayment({ id, payment: { ...payment, date: '2024-10-31' } });
  await syncDevices(first, second);

  expectOnBoth('payments', [{ date: '2024-10-31' }]);
});

it('keeps an entry that is deleted and then logged again', async () => {
  await saveEntry(first);
  await first.repository.deleteEntry(ENTRY_ID);
  await syncDevices(first, second);

  await saveEntry(second, { qtyMl: 750 });
  await syncDevices(first, second);

  expectOnBoth('entries', [{ qtyMl: 750 }]);
});

it('uploads five pending writes after a 401 and a sign-in by the same user', async () => {
  const entries = [1, 2, 3, 4, 5].map((day) => ({ date: `2024-11-0${day}` }));
  await Promise.all(entries.map((entry) => saveEntry(first, entry)));
  await revokeToken(server, first);
  await first.sync();
  expect(first.authSession).toBeNull();

  await first.restart();
  await first.signIn(credentials);
  await second.sync();

  expectOnBoth('entries', entries);
});

it('clears the other device at its next request after the account is deleted', async () => {
  await saveEntry(second);

  await first.dataLayer.auth.deleteAccount();
  await second.sync();

  expect(second.authSession).toBeNull();
  expect(second.disk.values.size).toBe(0);
});
