import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'floorspot.token';

export const tokenStorage = {
  loadToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  saveToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
  clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
