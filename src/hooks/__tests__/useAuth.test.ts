import { buildEntry, buildHousehold } from '@test/factories';
import { installFakeApi, TEST_CODE, TEST_EMAIL, type FakeApi } from '@test/fakeApi';
import { buildAuthSession } from '@test/sync/support/fixtures';
import { renderDataHook, runAction } from '@test/sync/support/renderDataHook';

import {
  useAuthenticate,
  useAuthUser,
  useRetainedRecords,
  useSignOut,
  useStartAuthSession,
} from '../useAuth';

const unsyncedHousehold = buildHousehold({ entries: [buildEntry({ syncState: 'pending' })] });
const authSession = buildAuthSession();

let api: FakeApi;

function useAuthHooks() {
  return {
    user: useAuthUser(),
    retainedRecords: useRetainedRecords(),
    authenticate: useAuthenticate(),
    startAuthSession: useStartAuthSession(),
    signOut: useSignOut(),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  api = installFakeApi();
});

it('authenticates without starting the auth session', async () => {
  const { result } = await renderDataHook(useAuthHooks, null);

  await runAction(() => result.current.authenticate.mutate({ email: TEST_EMAIL, code: TEST_CODE }));

  expect(result.current.authenticate.data).toEqual(authSession);
  expect(result.current.user).toBeNull();
});

it('reports a wrong code', async () => {
  const { result } = await renderDataHook(useAuthHooks, null);

  await runAction(() => result.current.authenticate.mutate({ email: TEST_EMAIL, code: '000000' }));

  expect(result.current.authenticate.error).toMatchObject({ code: 'invalid_code' });
});

it('has a user once the auth session starts', async () => {
  const { result } = await renderDataHook(useAuthHooks, null);

  await runAction(() => result.current.startAuthSession.mutate(authSession));

  expect(result.current.user).toEqual(authSession.user);
});

it('has no user and no retained records after sign-out', async () => {
  api.goOffline();
  const { result } = await renderDataHook(useAuthHooks, unsyncedHousehold);

  await runAction(() => result.current.signOut.mutate());

  expect(result.current).toMatchObject({ user: null, retainedRecords: null });
});

it('reports the records that a 401 retained', async () => {
  api.failRoute('GET /sync', { code: 'unauthorized' });

  const { result } = await renderDataHook(useRetainedRecords, unsyncedHousehold);

  expect(result.current).toEqual({
    userId: authSession.user.id,
    email: TEST_EMAIL,
    unsyncedCount: 1,
  });
});

it('reports no retained records while their owner is signed in', async () => {
  api.goOffline();

  const { result } = await renderDataHook(useRetainedRecords, unsyncedHousehold);

  expect(result.current).toBeNull();
});
