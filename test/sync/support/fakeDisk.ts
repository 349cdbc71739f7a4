import type { KeyValueStorage } from '@/repositories/types';
import type { TokenStore } from '@/services/types';
import { createFakeTokenStore } from '@test/fakeTokenStore';

export const DISK_FULL_ERROR = new Error('database or disk is full');

/** A device's AsyncStorage and token store, whose writes can be made to fail. */
export function createFakeDisk() {
  const values = new Map<string, string>();
  const { getToken, setToken, removeToken } = createFakeTokenStore();
  let remainingWriteCount = Infinity;

  async function runWrite(write: () => unknown): Promise<void> {
    if (remainingWriteCount === 0) {
      throw DISK_FULL_ERROR;
    }
    remainingWriteCount -= 1;
    await write();
  }

  const storage: KeyValueStorage = {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: (key, value) => runWrite(() => values.set(key, value)),
    async multiRemove(keys) {
      for (const key of keys) {
        await runWrite(() => values.delete(key));
      }
    },
  };

  const tokenStore: TokenStore = {
    getToken,
    setToken: (token) => runWrite(() => setToken(token)),
    removeToken: () => runWrite(removeToken),
  };

  /** Fails every write after the next `writeCount`. With a restart after it, this is a crash. */
  function limitWrites(writeCount: number): void {
    remainingWriteCount = writeCount;
  }

  return { values, storage, tokenStore, limitWrites };
}

export function ignoreDiskFull(error: unknown): void {
  if (error !== DISK_FULL_ERROR) {
    throw error;
  }
}
