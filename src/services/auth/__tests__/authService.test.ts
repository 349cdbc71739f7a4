import { buildEntry, buildHousehold, buildPayment } from '@test/factories';
import { installFakeApi, TEST_EMAIL, type FakeApi } from '@test/fakeApi';
import {
  createSignedInDevice,
  CREDENTIALS,
  OTHER_CREDENTIALS,
} from '@test/sync/support/fakeApiDevice';
import { ignoreDiskFull } from '@test/sync/support/fakeDisk';
import type { TestDevice } from '@test/sync/support/TestDevice';

let api: FakeApi;
let device: TestDevice;

function savePendingEntry() {
  return device.repository.saveEntry({ entry: buildEntry() });
}

async function syncWithError(code: 'unauthorized' | 'account_deleted'): Promise<void> {
  api.failRoute('GET /sync', { code });
  await device.sync();
  api.restoreRoute('GET /sync');
}

async function switchUser(): Promise<void> {
  api.restoreRoute('GET /sync');
  await device.dataLayer.auth.signOut();
  await device.signIn(OTHER_CREDENTIALS);
}

async function expectSignedOut(): Promise<void> {
  expect(device.authSession).toBeNull();
  expect(await device.disk.tokenStore.getToken()).toBeNull();
}

async function expectDeviceCleared(): Promise<void> {
  await expectSignedOut();
  expect([...device.disk.values.keys()]).toEqual([]);
}

beforeEach(async () => {
  jest.useFakeTimers();
  api = installFakeApi();
  api.seedRecords(buildHousehold());
  device = await createSignedInDevice();
});

describe('restoreAuthSession', () => {
  it('signs in the stored user', async () => {
    await device.restart();

    expect(device.authSession?.user.email).toBe(TEST_EMAIL);
  });

  it('removes a token that survived a reinstall', async () => {
    device.disk.values.clear();

    await device.restart();

    await expectDeviceCleared();
  });

  it('removes synced records that have no token', async () => {
    await device.disk.tokenStore.removeToken();

    await device.restart();

    await expectDeviceCleared();
  });
});

describe('signOut', () => {
  it('revokes the token', async () => {
    const token = device.authSession?.token;

    await device.dataLayer.auth.signOut();

    expect(api.getRequests('DELETE /auth/session')).toMatchObject([{ token }]);
  });

  it.each([
    ['offline', () => api.goOffline()],
    ['while the server does not answer', () => api.hangRoute('DELETE /auth/session')],
  ])('clears the device %s', async (_name, breakNetwork) => {
    await savePendingEntry();
    breakNetwork();

    await device.dataLayer.auth.signOut();

    await expectDeviceCleared();
  });

  it('keeps storage keys that hold no records', async () => {
    device.disk.values.set('preferences', '{}');

    await device.dataLayer.auth.signOut();

    expect([...device.disk.values.keys()]).toEqual(['preferences']);
  });

  it.each([1, 2, 3, 4, 5])(
    'is finished at the next start after a crash at write %i',
    async (writeCount) => {
      await savePendingEntry();
      device.disk.limitWrites(writeCount);
      await device.dataLayer.auth.signOut().catch(ignoreDiskFull);

      await device.restart();

      await expectDeviceCleared();
    },
  );
});

describe('a 401', () => {
  it('clears a device that has nothing unsynced', async () => {
    await syncWithError('unauthorized');

    await expectDeviceCleared();
  });

  it('signs out but retains the records if any is unsynced', async () => {
    await savePendingEntry();

    await syncWithError('unauthorized');
    await device.restart();

    await expectSignedOut();
    expect(device.snapshot.unsyncedRecords).toHaveLength(1);
  });

  it('clears unsynced records too if the account was deleted', async () => {
    await savePendingEntry();

    await syncWithError('account_deleted');

    await expectDeviceCleared();
  });
});

describe('retained records', () => {
  beforeEach(async () => {
    await savePendingEntry();
    await syncWithError('unauthorized');
  });

  it('are uploaded when their owner signs in', async () => {
    await device.signIn(CREDENTIALS);

    expect(api.getChanges('entry')).toHaveLength(1);
  });

  it('are removed when another user signs in', async () => {
    await device.signIn(OTHER_CREDENTIALS);

    expect(device.household).toMatchObject({ suppliers: [], entries: [] });
  });

  it.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
    "never reach another user's account after a crash at write %i of that sign-in",
    async (writeCount) => {
      const authSession = await device.dataLayer.api.authenticate(OTHER_CREDENTIALS);
      device.disk.limitWrites(writeCount);
      await device.dataLayer.auth.startAuthSession(authSession).catch(ignoreDiskFull);

      await device.restart();
      await device.sync();
      await device.signIn(OTHER_CREDENTIALS);

      expect(api.getRequests('PUT /entries/{id}')).toEqual([]);
    },
  );
});

describe('a response to an earlier auth session', () => {
  it('is discarded if it is a page of changes', async () => {
    api.seedRecords({ payments: [buildPayment()] });
    device.runDuringRequest('GET', switchUser);

    await device.sync();

    expect(device.household.payments).toEqual([]);
  });

  it('is discarded if it is a stored change', async () => {
    await savePendingEntry();
    device.runDuringRequest('PUT', switchUser);

    await device.sync();

    expect(device.household.entries).toEqual([]);
  });

  it('is discarded if it is a 401', async () => {
    device.runDuringRequest('GET', switchUser);

    await syncWithError('unauthorized');

    expect(device.authSession?.user.email).toBe(OTHER_CREDENTIALS.email);
    expect(device.syncStatus.hasFailed).toBe(false);
  });
});

describe('deleteAccount', () => {
  it('clears the device after the server has deleted the account', async () => {
    await device.dataLayer.auth.deleteAccount();

    expect(api.getChanges('supplier')).toEqual([]);
    await expectDeviceCleared();
  });

  it('keeps the user signed in if the server fails', async () => {
    api.failRoute('DELETE /account', { code: 'database_unavailable' });

    await expect(device.dataLayer.auth.deleteAccount()).rejects.toThrow('database_unavailable');

    expect(device.authSession).not.toBeNull();
  });

  it('succeeds if a sync learns of the deletion before its response arrives', async () => {
    device.runDuringRequest('DELETE', () => syncWithError('account_deleted'));

    await device.dataLayer.auth.deleteAccount();

    await expectDeviceCleared();
  });
});
