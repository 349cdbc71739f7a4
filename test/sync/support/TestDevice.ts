import type { Clock } from '@/repositories/types';
import type { Credentials, Fetch } from '@/services/api/apiClient';
import { createDataLayer, type DataLayer } from '@/services/sync/dataLayer';

import { createFakeDisk } from './fakeDisk';

/** The app's real data layer on a fake disk. It has no sync triggers: a test calls `sync`. */
export class TestDevice {
  readonly disk = createFakeDisk();
  dataLayer: DataLayer;
  isOnline = true;
  /** How far the device's clock is ahead. */
  clockErrorMs = 0;
  fetch: Fetch = (request) => fetch(request);

  constructor(
    private readonly apiUrl: string,
    private readonly clock: Clock = Date,
  ) {
    this.dataLayer = this.createDataLayer();
  }

  get repository() {
    return this.dataLayer.householdRepository;
  }

  get snapshot() {
    return this.dataLayer.snapshotStore.getState();
  }

  get household() {
    return this.snapshot.household;
  }

  get syncStatus() {
    return this.dataLayer.syncStatusStore.getState();
  }

  get authSession() {
    return this.dataLayer.auth.getAuthSession();
  }

  sync(): Promise<void> {
    return this.dataLayer.sync.requestSync();
  }

  async signIn(credentials: Credentials): Promise<void> {
    const { api, auth } = this.dataLayer;
    await auth.startAuthSession(await api.authenticate(credentials));
    await this.sync();
  }

  /** Discards everything in memory and starts again from a working disk. */
  async restart(): Promise<void> {
    this.disk.limitWrites(Infinity);
    this.dataLayer = this.createDataLayer();
    await this.dataLayer.auth.restoreAuthSession();
  }

  /** Runs `action` once, after the server handles a `method` request and before the app knows. */
  runDuringRequest(method: 'GET' | 'PUT' | 'DELETE', action: () => Promise<unknown>): void {
    const baseFetch = this.fetch;
    this.fetch = async (request) => {
      const response = await baseFetch(request);
      if (request.method === method) {
        this.fetch = baseFetch;
        await action();
      }
      return response;
    };
  }

  private createDataLayer(): DataLayer {
    return createDataLayer({
      apiUrl: this.apiUrl,
      storage: this.disk.storage,
      tokenStore: this.disk.tokenStore,
      clock: { now: () => this.clock.now() + this.clockErrorMs },
      fetch: async (request) => {
        if (!this.isOnline) {
          throw new TypeError('Network request failed');
        }
        return this.fetch(request);
      },
    });
  }
}

/** Syncs in the given order, twice, so that each device also receives the later ones' uploads. */
export async function syncDevices(...devices: TestDevice[]): Promise<void> {
  for (const device of [...devices, ...devices]) {
    device.isOnline = true;
    await device.sync();
  }
}
