import * as SecureStore from 'expo-secure-store';

import { createSecureTokenStorage } from '../token-storage';

// The accessibility constants come from the native module, so an automatic mock lacks them.
jest.mock('expo-secure-store', () => ({
  ...jest.createMockFromModule('expo-secure-store'),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
}));

const tokenStorage = createSecureTokenStorage();

beforeEach(() => {
  const items = new Map();
  SecureStore.getItemAsync.mockImplementation(async (key) => items.get(key) ?? null);
  SecureStore.setItemAsync.mockImplementation(async (key, value) => items.set(key, value));
  SecureStore.deleteItemAsync.mockImplementation(async (key) => items.delete(key));
});

it('reads the token that it wrote', async () => {
  await tokenStorage.writeToken('token');
  expect(await tokenStorage.readToken()).toBe('token');
});

it('reads null after the token is deleted', async () => {
  await tokenStorage.writeToken('token');
  await tokenStorage.deleteToken();
  expect(await tokenStorage.readToken()).toBeNull();
});

it('writes the token so that a locked iPhone can read it', async () => {
  await tokenStorage.writeToken('token');
  const [, , options] = SecureStore.setItemAsync.mock.lastCall;
  expect(options).toEqual({ keychainAccessible: 'afterFirstUnlockThisDeviceOnly' });
});

it('rejects a failed read instead of reporting that there is no token', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));
  await expect(tokenStorage.readToken()).rejects.toThrow('User interaction is not allowed');
});
