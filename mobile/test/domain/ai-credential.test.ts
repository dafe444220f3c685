import { createCredentialFormSchema, type AiCredential } from '@/domain/ai-credential';
import { readCredential, saveCredential } from '@/stores/ai-credential';

import { TEST_API_KEY } from '../../dev/stand-ins/fake-summary-model';
import { createMemorySecretStorage } from '../fakes/memory-secret-storage';

const SAVED: AiCredential = {
  provider: 'other',
  baseUrl: 'https://example.com/v1',
  model: 'model-1',
  apiKey: TEST_API_KEY,
};
const schema = createCredentialFormSchema(SAVED, (problem) => problem);

test.each<Partial<AiCredential>>([
  { apiKey: ` ${TEST_API_KEY}\n` },
  { baseUrl: 'example.com/v1/' },
  { baseUrl: ' https://example.com/v1/chat/completions' },
])('normalises %j', (overrides) => {
  expect(schema.parse({ ...SAVED, ...overrides })).toEqual(SAVED);
});

test.each<[Partial<AiCredential>, string]>([
  [{ baseUrl: 'http://example.com/v1' }, 'addressInvalid'],
  [{ baseUrl: 'https://user@example.com' }, 'addressInvalid'],
  [{ baseUrl: '' }, 'addressInvalid'],
  [{ apiKey: 'two words' }, 'keyMalformed'],
  [{ apiKey: 'k'.repeat(401) }, 'tooLong'],
  [{ model: ' ' }, 'modelMissing'],
  [{ apiKey: '', provider: 'mistral' }, 'keyMissing'],
  [{ apiKey: '', baseUrl: 'https://example.org/v1' }, 'keyMissing'],
])('refuses case %# with its problem', (overrides, expected) => {
  expect(schema.safeParse({ ...SAVED, ...overrides }).error?.issues[0]?.message).toBe(expected);
});

test('the stored key survives a model change, and never moves to another address', async () => {
  const secrets = createMemorySecretStorage();
  await saveCredential(secrets, SAVED);
  await saveCredential(secrets, { ...SAVED, model: 'model-2', apiKey: '' });
  await expect(
    saveCredential(secrets, { ...SAVED, baseUrl: 'https://example.org', apiKey: '' }),
  ).rejects.toThrow('apiKey is required');
  expect(await readCredential(secrets)).toEqual({ ...SAVED, model: 'model-2' });
});

test('a damaged credential reads as absent', async () => {
  const secrets = createMemorySecretStorage();
  await secrets.setCredential('{"apiKey":');
  expect(await readCredential(secrets)).toBeNull();
});
