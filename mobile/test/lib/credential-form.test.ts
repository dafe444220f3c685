import type { AiCredential } from '@/domain/ai-credential';
import { createCredentialFormSchema } from '@/lib/forms/credential-form';
import type { assistant } from '@/locales/en/assistant';

import { TEST_API_KEY } from '../../dev/stand-ins/fake-summary-model';
import { t } from '../helpers/form-issues';

const SAVED: AiCredential = {
  provider: 'other',
  baseUrl: 'https://example.com/v1',
  model: 'model-1',
  apiKey: TEST_API_KEY,
};
const schema = createCredentialFormSchema(t, SAVED);

test.each<Partial<AiCredential>>([
  { apiKey: ` ${TEST_API_KEY}\n` },
  { baseUrl: 'example.com/v1/' },
  { baseUrl: ' https://example.com/v1/chat/completions' },
])('normalises %j', (overrides) => {
  expect(schema.parse({ ...SAVED, ...overrides })).toEqual(SAVED);
});

test.each<[Partial<AiCredential>, keyof typeof assistant.setup.problems]>([
  [{ baseUrl: 'http://example.com/v1' }, 'addressInvalid'],
  [{ baseUrl: 'https://user@example.com' }, 'addressInvalid'],
  [{ baseUrl: '' }, 'addressInvalid'],
  [{ apiKey: 'two words' }, 'keyMalformed'],
  [{ apiKey: 'k'.repeat(401) }, 'tooLong'],
  [{ model: ' ' }, 'modelMissing'],
  [{ apiKey: '', provider: 'mistral' }, 'keyMissing'],
  [{ apiKey: '', baseUrl: 'https://example.org/v1' }, 'keyMissing'],
])('rejects %j as %s', (overrides, messageKey) => {
  expect(schema.safeParse({ ...SAVED, ...overrides }).error?.issues[0]?.message).toBe(
    t(`assistant.setup.problems.${messageKey}`, { limit: 400 }),
  );
});
