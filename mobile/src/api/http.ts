import axios, {
  AxiosError,
  isAxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { z } from 'zod';

import { ServiceError } from '@/services/service-error';

export const REQUEST_TIMEOUT_MS = 8000;

/** Reads the delay-seconds form of Retry-After. */
function readRetryAfterMs(response: AxiosResponse): number | null {
  const header = String(response.headers['retry-after']);
  return /^\d+$/.test(header) ? Number(header) * 1000 : null;
}

function convertToServiceError(error: AxiosError, url: string | undefined): ServiceError {
  if (error.code === AxiosError.ETIMEDOUT) {
    return new ServiceError('timeout', `Request to ${url} failed: ${error.message}`);
  }
  const { response } = error;
  // A connection that drops during the body leaves a response with a success status.
  if (!response || response.status < 300) {
    return new ServiceError('unreachable', `Request to ${url} failed: ${error.message}`);
  }
  const message = `Request to ${url} failed with status ${response.status}`;
  if (response.status === 429) {
    return new ServiceError('rateLimited', message, { retryAfterMs: readRetryAfterMs(response) });
  }
  if (response.status >= 500) {
    return new ServiceError('serverError', message, { retryAfterMs: readRetryAfterMs(response) });
  }
  return new ServiceError('rejected', message);
}

/**
 * Sends a request and rejects with a ServiceError on failure. The body is text unless
 * `config.responseType` is set, because axios returns malformed JSON as a string without failing.
 */
export async function sendRequest<Body = string>(
  config: AxiosRequestConfig,
): Promise<AxiosResponse<Body>> {
  try {
    return await axios.request<Body>({
      timeout: REQUEST_TIMEOUT_MS,
      responseType: 'text',
      transitional: { clarifyTimeoutError: true },
      ...config,
    });
  } catch (error) {
    throw isAxiosError(error) ? convertToServiceError(error, config.url) : error;
  }
}

/** Parses a JSON response body. Throws an 'invalidResponse' ServiceError unless it fits `schema`. */
export function parseJsonBody<Body>(text: string, schema: z.ZodType<Body>): Body {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new ServiceError('invalidResponse', `Invalid response body: ${reason}`);
  }
}
