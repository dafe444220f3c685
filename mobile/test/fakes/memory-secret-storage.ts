import type { SecretStorage } from '@/services/secret-storage';

export function createMemorySecretStorage(credential: string | null = null): SecretStorage {
  return {
    getCredential: async () => credential,
    async setCredential(value) {
      credential = value;
    },
    async deleteCredential() {
      credential = null;
    },
  };
}
