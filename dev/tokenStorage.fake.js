const TOKEN_KEY = 'floorspot.dev.token';

export const tokenStorage = {
  loadToken: async () => localStorage.getItem(TOKEN_KEY),
  saveToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};
