import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const TOKEN_KEY = 'quarterturn.sessionToken';

export const tokenStore = {
  // A token that the keystore can no longer decrypt counts as expired, so the user can sign in again.
  getToken: () => getItemAsync(TOKEN_KEY).catch(() => null),
  setToken: (token) => setItemAsync(TOKEN_KEY, token),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
