import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { SecretStorage } from '@/services/secret-storage';

const CREDENTIAL_KEY = 'ai-credential';
/** Excludes the keychain item from a restore on another device. */
const KEYCHAIN_OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secretStorage: SecretStorage = {
  getCredential: () => getItemAsync(CREDENTIAL_KEY, KEYCHAIN_OPTIONS),
  setCredential: (credential) => setItemAsync(CREDENTIAL_KEY, credential, KEYCHAIN_OPTIONS),
  deleteCredential: () => deleteItemAsync(CREDENTIAL_KEY, KEYCHAIN_OPTIONS),
};
