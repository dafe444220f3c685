import { isAxiosError } from 'axios';
import * as z from 'zod';

import { tryParseJson } from '@/domain/json';
import { PostLimitError } from '@/services/reports-api';
import { ServiceError } from '@/services/service-error';

import type { components } from './reports-schema.generated';

type ErrorBody = components['schemas']['ErrorBody'];

const errorBodySchema = z.object({
  detail: z.unknown(),
  limit: z.enum(['device', 'address']).nullish() satisfies z.ZodType<ErrorBody['limit']>,
});

/** Names the limit of a 429, and keeps the kind 'rejected' only for the server's field errors. */
export function rethrowWithDetail(error: unknown): never {
  if (!(error instanceof ServiceError)) throw error;
  const { cause } = error;
  // Null for a body that is not the server's, such as a proxy's HTML page.
  const body = isAxiosError(cause) ? tryParseJson(cause.response?.data, errorBodySchema) : null;
  if (error.kind === 'rateLimited' && body?.limit) {
    throw new PostLimitError(body.limit, { cause: error, retryAfterMs: error.retryAfterMs });
  }
  if (error.kind === 'rejected' && !Array.isArray(body?.detail)) {
    throw new ServiceError('invalidResponse', error.message, { cause: error });
  }
  throw error;
}
