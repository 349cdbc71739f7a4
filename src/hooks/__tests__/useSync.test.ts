import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildEntry, buildHousehold } from '@test/factories';
import { installFakeApi, type FakeApi } from '@test/fakeApi';
import { renderDataHook, runAction } from '@test/sync/support/renderDataHook';

import {
  useDiscardRecord,
  useStorageRecovery,
  useSyncNow,
  useSyncStatus,
  useUnsyncedCount,
} from '../useSync';

const failedEntry = buildEntry({ syncState: 'failed' });
const household = buildHousehold({ entries: [failedEntry] });

let api: FakeApi;

function useSyncHooks() {
  return { unsyncedCount: useUnsyncedCount(), syncNow: useSyncNow(), discard: useDiscardRecord() };
}

beforeEach(() => {
  jest.useFakeTimers();
  api = installFakeApi();
});

it.each([
  ['a finished sync', () => {}, { isOnline: true, isSyncing: false, hasFailed: false }],
  ['a running sync', () => api.hangRoute('GET /sync'), { isSyncing: true }],
  ['a lost connection', () => api.goOffline(), { isOnline: false, hasFailed: true }],
])('reports the status of %s', async (_name, prepareApi, expected) => {
  prepareApi();

  const { result } = await renderDataHook(useSyncStatus);

  expect(result.current).toMatchObject(expected);
});

it('counts a failed record as unsynced', async () => {
  const { result } = await renderDataHook(useUnsyncedCount, household);

  expect(result.current).toBe(1);
});

it("uploads a failed record at the user's request", async () => {
  const { result } = await renderDataHook(useSyncHooks, household);

  await runAction(() => result.current.syncNow.mutate());

  expect(api.getChanges('entry')).toHaveLength(1);
  expect(result.current.unsyncedCount).toBe(0);
});

it('discards a failed record without uploading it', async () => {
  const { result } = await renderDataHook(useSyncHooks, household);

  await runAction(() => result.current.discard.mutate({ type: 'entry', id: failedEntry.id }));

  expect(api.getChanges('entry')).toEqual([]);
  expect(result.current.unsyncedCount).toBe(0);
});

it('reports an unreadable month until the notice is dismissed', async () => {
  await AsyncStorage.setItem('records:v1:entry:2026-12', '{');
  const { result } = await renderDataHook(useStorageRecovery);
  expect(result.current.hasRecovered).toBe(true);

  await runAction(result.current.dismiss);

  expect(result.current.hasRecovered).toBe(false);
});
