import { buildEntry, buildHousehold, buildPayment, buildSupplier } from '@test/factories';
import { API_URL, installFakeApi, type FakeApi } from '@test/fakeApi';
import { createSignedInDevice, CREDENTIALS } from '@test/sync/support/fakeApiDevice';
import { TestDevice } from '@test/sync/support/TestDevice';

let api: FakeApi;
let device: TestDevice;

beforeEach(() => {
  jest.useFakeTimers();
  api = installFakeApi();
  device = new TestDevice(API_URL);
});

describe('a first download of two pages', () => {
  beforeEach(() => {
    api.seedRecords({ payments: Array.from({ length: 1200 }, () => buildPayment()) });
  });

  it('stores both', async () => {
    await device.signIn(CREDENTIALS);

    expect(device.household.payments).toHaveLength(1200);
    expect(device.snapshot.hasDownloaded).toBe(true);
  });

  it('is unfinished if the connection drops after the first', async () => {
    device.runDuringRequest('GET', async () => api.goOffline());

    await device.signIn(CREDENTIALS);

    expect(device.snapshot.hasDownloaded).toBe(false);
    expect(device.syncStatus).toMatchObject({ hasFailed: true, downloadedCount: 1000 });
  });

  it('resumes at the second after a restart', async () => {
    device.runDuringRequest('GET', async () => api.goOffline());
    await device.signIn(CREDENTIALS);
    api.goOnline();

    await device.restart();
    await device.sync();

    expect(device.syncStatus.downloadedCount).toBe(200);
    expect(device.household.payments).toHaveLength(1200);
  });
});

describe('a crash after the first write of a pull', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    device = await createSignedInDevice();
    api.seedRecords({ entries: [buildEntry()] });
    api.seedRecords({ suppliers: [buildSupplier()] });
    device.disk.limitWrites(1);
    await device.sync();
    await device.restart();
  });

  it('leaves no entry without its supplier', () => {
    expect(device.household).toMatchObject({ suppliers: [buildSupplier()], entries: [] });
  });

  it('leaves the remaining changes to the next pull', async () => {
    await device.sync();

    expect(device.household.entries).toHaveLength(1);
  });
});

it.each([-3, 3])("stamps edits with the server's time on a clock %i days off", async (dayCount) => {
  device.clockErrorMs = dayCount * 86_400_000;
  await device.signIn(CREDENTIALS);
  await device.restart();

  await device.repository.saveEntry({ entry: buildEntry() });
  await device.sync();

  expect(api.getChanges('entry')).toMatchObject([{ updatedAt: new Date().toISOString() }]);
});

it('writes nothing to storage when there are no changes', async () => {
  api.seedRecords(buildHousehold());
  await device.signIn(CREDENTIALS);
  const setItem = jest.spyOn(device.disk.storage, 'setItem');
  device.runDuringRequest('GET', () => jest.advanceTimersByTimeAsync(300));

  await device.sync();

  expect(setItem).not.toHaveBeenCalled();
});

describe('a server that was restored to an empty backup', () => {
  beforeEach(async () => {
    api.seedRecords(buildHousehold({ entries: [buildEntry()] }));
    await device.signIn(CREDENTIALS);

    api = installFakeApi();
    const serverTime = new Date().toISOString();
    const page = { changes: [], cursor: '0', hasMore: false, requiresFullSync: true, serverTime };
    device.fetch = async (request) => {
      const hasOldCursor = request.url.endsWith('/sync?since=3');
      return hasOldCursor ? Response.json(page) : fetch(request);
    };
  });

  it.each([0, 1, 2, 3])('receives every record despite a crash at write %i', async (writeCount) => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    device.disk.limitWrites(writeCount);
    await device.sync();

    await device.restart();
    await device.sync();

    const otherDevice = await createSignedInDevice();
    expect(otherDevice.household).toMatchObject(buildHousehold({ entries: [buildEntry()] }));
  });
});
