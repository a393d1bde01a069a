import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

test('a saved token is loaded from the secure store', async () => {
  await tokenStorage.saveToken('token-1');
  expect(await tokenStorage.loadToken()).toBe('token-1');
});

test('a cleared token is null', async () => {
  await tokenStorage.saveToken('token-1');
  await tokenStorage.clearToken();
  expect(await tokenStorage.loadToken()).toBeNull();
});
