import type { TokenStore } from '@/services/types';

export function createFakeTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => {
      storedToken = token;
    },
    removeToken: async () => {
      storedToken = null;
    },
  };
}
