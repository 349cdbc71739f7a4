import { getEntryId } from '@/domain/records';
import { createRecordStorage } from '@/repositories/recordStorage';
import { RECORD_TYPES, type Change } from '@/repositories/types';

import { runSimulation } from './simulation/runSimulation';
import { createAccount, readServerChanges } from './support/accounts';
import { ignoreDiskFull } from './support/fakeDisk';
import { buildChanges } from './support/fixtures';
import { startDevServer, type DevServer } from './support/servers';
import type { TestDevice } from './support/TestDevice';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 5);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

let server: DevServer;

function indexById<Value>(changes: readonly Change[], getValue: (change: Change) => Value) {
  return Object.fromEntries(changes.map((change) => [change.id, getValue(change)]));
}

async function expectStorageToEqual(device: TestDevice, serverChanges: Change[]): Promise<void> {
  const records = createRecordStorage(device.disk.storage, Date);
  await records.load();
  const storedRecords = RECORD_TYPES.flatMap((type) => records.listRecords(type));

  expect(indexById(storedRecords, (record) => record)).toEqual(
    indexById(serverChanges, (change) => ({ ...change, syncState: 'synced' })),
  );
}

function expectHouseholdToEqual({ household }: TestDevice, serverChanges: Change[]): void {
  const liveChanges = serverChanges.filter((change) => change.data);

  expect(indexById(buildChanges(household), (change) => change.data)).toEqual(
    indexById(liveChanges, (change) => change.data),
  );
  expect(new Set(household.entries.map(getEntryId)).size).toBe(household.entries.length);
}

function listLostWrites(confirmedWrites: Change[], serverChanges: Change[]): Change[] {
  const updatedAtById = indexById(serverChanges, (change) => change.updatedAt);
  return confirmedWrites.filter((write) => write.updatedAt > (updatedAtById[write.id] ?? ''));
}

beforeAll(async () => {
  jest.spyOn(console, 'warn').mockImplementation((_message, error) => ignoreDiskFull(error));
  server = await startDevServer();
});

afterAll(() => server.stop());

it.each(SEEDS)('converges without losing a confirmed write, seed %i', async (seed) => {
  const credentials = await createAccount(server);

  const { devices, confirmedWrites } = await runSimulation(server, credentials, seed);

  const serverChanges = await readServerChanges(server, credentials);
  for (const device of devices) {
    await expectStorageToEqual(device, serverChanges);
    expectHouseholdToEqual(device, serverChanges);
  }
  expect(confirmedWrites).not.toEqual([]);
  expect(listLostWrites(confirmedWrites, serverChanges)).toEqual([]);
});
