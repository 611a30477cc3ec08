import * as SecureStore from 'expo-secure-store';

const KEY = 'refreshToken';
// The background task runs while the phone is locked, when the default could not be read.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Where the refresh token is kept. */
export const tokenStore = {
  usesCookie: false,
  read: async () => (await SecureStore.getItemAsync(KEY, OPTIONS)) ?? undefined,
  write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
