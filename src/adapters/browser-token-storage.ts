import type { KeyValueStorage } from './key-value-storage';
import type { TokenStorage } from './token-storage';

const TOKEN_KEY = 'sessionToken';

/** For `sessionStorage`, because expo-secure-store has no web implementation. */
export function createBrowserTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    readToken: async () => storage.getItem(TOKEN_KEY),
    writeToken: async (token) => storage.setItem(TOKEN_KEY, token),
    deleteToken: async () => storage.removeItem(TOKEN_KEY),
  };
}
