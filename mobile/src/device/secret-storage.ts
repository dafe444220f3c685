import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { SecretStorage } from '@/services/secret-storage';

const CREDENTIAL_KEY = 'ai-credential';
/** Keeps the keychain item from being restored to another device. */
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secretStorage: SecretStorage = {
  getCredential: () => getItemAsync(CREDENTIAL_KEY, OPTIONS),
  setCredential: (credential) => setItemAsync(CREDENTIAL_KEY, credential, OPTIONS),
  deleteCredential: () => deleteItemAsync(CREDENTIAL_KEY, OPTIONS),
};
