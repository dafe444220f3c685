import type { TFunction } from 'i18next';
import * as z from 'zod';

import {
  AI_PROVIDERS,
  API_KEY_PATTERN,
  BASE_URL_PATTERN,
  canReuseKey,
  normalizeBaseUrl,
  type AiEndpoint,
} from '@/domain/ai-credential';

/** Keeps the credential under the secure store's limit of about 2 KB. */
const MAX_FIELD_LENGTH = 400;

/** An empty `apiKey` is valid only where the key of `saved` can be reused. */
export function createCredentialFormSchema(t: TFunction, saved: AiEndpoint | null) {
  const limit = MAX_FIELD_LENGTH;
  const textSchema = z.string().trim().max(limit, t('assistant.setup.problems.tooLong', { limit }));
  return z
    .object({
      provider: z.enum(AI_PROVIDERS),
      baseUrl: textSchema
        .overwrite(normalizeBaseUrl)
        .regex(BASE_URL_PATTERN, t('assistant.setup.problems.addressInvalid')),
      model: textSchema.min(1, t('assistant.setup.problems.modelMissing')),
      apiKey: textSchema.refine(
        (key) => key === '' || API_KEY_PATTERN.test(key),
        t('assistant.setup.problems.keyMalformed'),
      ),
    })
    .refine((values) => values.apiKey !== '' || canReuseKey(saved, values), {
      path: ['apiKey'],
      error: t('assistant.setup.problems.keyMissing'),
    });
}
