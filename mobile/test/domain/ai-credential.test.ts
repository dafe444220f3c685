import type { AiCredential } from '@/domain/ai-credential';
import { readCredential, saveCredential } from '@/stores/ai-credential';

import { TEST_API_KEY } from '../../dev/stand-ins/fake-summary-model';
import { createMemorySecretStorage } from '../fakes/memory-secret-storage';

const SAVED: AiCredential = {
  provider: 'other',
  baseUrl: 'https://example.com/v1',
  model: 'model-1',
  apiKey: TEST_API_KEY,
};

test('the stored key is kept after a model change', async () => {
  const secrets = createMemorySecretStorage();
  await saveCredential(secrets, SAVED);
  await saveCredential(secrets, { ...SAVED, model: 'model-2', apiKey: '' });
  expect(await readCredential(secrets)).toEqual({ ...SAVED, model: 'model-2' });
});

test('the stored key is not reused for another address', async () => {
  const secrets = createMemorySecretStorage();
  await saveCredential(secrets, SAVED);
  await expect(
    saveCredential(secrets, { ...SAVED, baseUrl: 'https://example.org', apiKey: '' }),
  ).rejects.toThrow('apiKey is required');
  expect(await readCredential(secrets)).toEqual(SAVED);
});

test('a malformed credential reads as absent', async () => {
  const secrets = createMemorySecretStorage();
  await secrets.setCredential('{"apiKey":');
  expect(await readCredential(secrets)).toBeNull();
});
