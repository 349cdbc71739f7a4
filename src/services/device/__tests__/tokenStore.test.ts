import * as SecureStore from 'expo-secure-store';

import { tokenStore } from '../tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

it('returns the stored token', async () => {
  await tokenStore.setToken('token-1');

  expect(await tokenStore.getToken()).toBe('token-1');
});

it('returns null after the token is removed', async () => {
  await tokenStore.setToken('token-2');

  await tokenStore.removeToken();

  expect(await tokenStore.getToken()).toBeNull();
});

it('restricts the keychain item to this device', async () => {
  await tokenStore.setToken('token-3');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('authToken', 'token-3', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
