import { getShardType } from '@/repositories/storageKeys';
import type { Credentials } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/ApiError';

import { createNetwork } from './network';
import { createRandom, type Weighted } from './random';
import { createUser } from './user';
import { completeOnboarding, revokeToken } from '../support/accounts';
import { ignoreDiskFull } from '../support/fakeDisk';
import type { Server } from '../support/servers';
import { TestDevice } from '../support/TestDevice';

const DEVICE_COUNT = 3;
const STEP_COUNT = 80;
const START_TIME_MS = Date.parse('2024-11-03T06:00:00.000Z');
const MAX_CLOCK_ERROR_MS = 3 * 86_400_000;

type User = ReturnType<typeof createUser>;

function ignoreInjectedError(error: unknown): void {
  if (!(error instanceof ApiError)) {
    ignoreDiskFull(error);
  }
}

function restartDevice({ device, dismissUndo }: User): Promise<void> {
  dismissUndo();
  return device.restart();
}

/** Runs random steps under faults, then removes the faults and syncs every device. */
export async function runSimulation(server: Server, credentials: Credentials, seed: number) {
  const random = createRandom(seed);
  let timeMs = START_TIME_MS;
  const clock = { now: () => timeMs };
  const network = createNetwork(random, clock);
  const devices = Array.from({ length: DEVICE_COUNT }, () => new TestDevice(server.url, clock));
  const users = devices.map((device) => createUser(device, random));

  function changeClock({ device }: User): void {
    device.clockErrorMs = random.pickInteger(-MAX_CLOCK_ERROR_MS, MAX_CLOCK_ERROR_MS);
  }

  /** Unsynced records exist nowhere else, so only a device without any can recover in full. */
  async function corruptShard(user: User): Promise<void> {
    const { disk, snapshot } = user.device;
    const shardKeys = [...disk.values.keys()].filter(getShardType);
    if (snapshot.unsyncedRecords.length === 0 && shardKeys.length > 0) {
      disk.values.set(random.pickItem(shardKeys), '{"rows":[');
      await restartDevice(user);
    }
  }

  const steps: Weighted<(user: User) => Promise<void> | void> = [
    [50, (user) => user.runAction()],
    [28, ({ device }) => device.sync()],
    [5, ({ device }) => device.dataLayer.sync.retrySync()],
    [5, changeClock],
    [4, network.deliverDelayedRequests],
    [3, ({ device }) => revokeToken(server, device)],
    [3, restartDevice],
    [2, corruptShard],
  ];

  async function runStep(user: User): Promise<void> {
    if (user.device.authSession) {
      await random.pickWeighted(steps)(user);
    } else {
      user.dismissUndo();
      await user.device.signIn(credentials);
    }
  }

  /** A failed write is followed by a restart, as in a crash, or not, as on a full disk. */
  async function runStepWithDiskFaults(user: User): Promise<void> {
    const hasDiskFault = random.pickBoolean(20);
    user.device.disk.limitWrites(hasDiskFault ? random.pickInteger(0, 4) : Infinity);
    await runStep(user).catch(ignoreInjectedError);
    if (hasDiskFault && random.pickBoolean(70)) {
      await restartDevice(user);
    }
  }

  /** The user also edits while a request is in flight. */
  function enableNetworkFaults({ device, runAction }: User): void {
    device.fetch = async (request) => {
      if (random.pickBoolean(15)) {
        await runAction();
      }
      return network.sendWithFaults(request);
    };
  }

  async function syncWithoutFaults(): Promise<void> {
    for (const device of [...devices, ...devices]) {
      device.fetch = network.sendRequest;
      device.disk.limitWrites(Infinity);
      await device.dataLayer.sync.retrySync();
      if (!device.authSession) {
        await device.signIn(credentials);
        await device.dataLayer.sync.retrySync();
      }
    }
  }

  await syncWithoutFaults();
  await completeOnboarding(random.pickItem(devices));
  await syncWithoutFaults();

  users.forEach(enableNetworkFaults);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    timeMs += random.pickItem([0, 1, 1000, 60_000]);
    await runStepWithDiskFaults(random.pickItem(users));
  }
  await syncWithoutFaults();

  return { devices, confirmedWrites: users.flatMap((user) => [...user.confirmedWrites]) };
}
