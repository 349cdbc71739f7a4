import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '@/services/types';

const TOKEN_KEY = 'authToken';

// Readable when iOS starts the app on a locked phone, and never restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  removeToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
