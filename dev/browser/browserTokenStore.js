const TOKEN_KEY = 'browserPreview.sessionToken';

/** Implements src/services/tokenStore.js with localStorage. */
export const browserTokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
