import { createStore } from 'zustand';

import {
  aiCredentialSchema,
  canReuseKey,
  type AiCredential,
  type AiEndpoint,
} from '@/domain/ai-credential';
import { tryParseJson } from '@/domain/json';
import type { SecretStorage } from '@/services/secret-storage';

/** Counts saves and deletions, so that a screen can follow them without holding the key. */
export const credentialRevisionStore = createStore(() => 0);

/** Returns null when no valid credential is stored. */
export async function readCredential(secrets: SecretStorage): Promise<AiCredential | null> {
  const text = await secrets.getCredential();
  // A parser's error is not logged, because it can quote the key.
  return text === null ? null : tryParseJson(text, aiCredentialSchema);
}

/** Returns the stored credential without its key. */
export async function readEndpoint(secrets: SecretStorage): Promise<AiEndpoint | null> {
  const credential = await readCredential(secrets);
  return (
    credential && {
      provider: credential.provider,
      baseUrl: credential.baseUrl,
      model: credential.model,
    }
  );
}

/** An empty `credential.apiKey` keeps the stored key, if the provider and address are unchanged. */
export async function saveCredential(
  secrets: SecretStorage,
  credential: AiCredential,
): Promise<void> {
  let { apiKey } = credential;
  if (apiKey === '') {
    const saved = await readCredential(secrets);
    if (!saved || !canReuseKey(saved, credential)) {
      throw new Error('apiKey is required when provider or baseUrl changes');
    }
    apiKey = saved.apiKey;
  }
  await secrets.setCredential(JSON.stringify({ ...credential, apiKey }));
  credentialRevisionStore.setState((revision) => revision + 1);
}

export async function deleteCredential(secrets: SecretStorage): Promise<void> {
  await secrets.deleteCredential();
  credentialRevisionStore.setState((revision) => revision + 1);
}
