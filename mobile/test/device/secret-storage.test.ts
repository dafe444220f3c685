import { setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

import { secretStorage } from '@/device/secret-storage';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

test('returns the stored credential', async () => {
  await secretStorage.setCredential('credential');
  expect(await secretStorage.getCredential()).toBe('credential');
});

test('returns null after the credential is deleted', async () => {
  await secretStorage.setCredential('credential');
  await secretStorage.deleteCredential();
  expect(await secretStorage.getCredential()).toBeNull();
});

test('stores the credential for this device only, without biometrics', async () => {
  await secretStorage.setCredential('credential');
  expect(setItemAsync).toHaveBeenLastCalledWith('ai-credential', 'credential', {
    keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});
