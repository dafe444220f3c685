import axios, {
  isAxiosError,
  type AxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import * as z from 'zod';

import { ServiceError } from '@/services/service-error';

import { startRequestTimeout } from './request-timeout';

export const REQUEST_TIMEOUT_MS = 8000;

interface RequestConfig extends AxiosRequestConfig {
  /** The stall timeout: the longest interval without received bytes, in milliseconds. */
  timeout?: number;
  totalTimeoutMs?: number;
  signal?: AbortSignal;
}

/** Reads the delay-seconds form of Retry-After. */
function readRetryAfterMs(response: AxiosResponse): number | null {
  const header = String(response.headers['retry-after']);
  return /^\d+$/.test(header) ? Number(header) * 1000 : null;
}

function convertToServiceError(cause: AxiosError, url: string | undefined): ServiceError {
  const { response } = cause;
  // A connection that drops during the body leaves a response with a success status.
  if (!response || response.status < 300) {
    return new ServiceError('unreachable', `Request to ${url} failed: ${cause.message}`, { cause });
  }
  const message = `Request to ${url} failed with status ${response.status}`;
  const options = { cause, retryAfterMs: readRetryAfterMs(response) };
  if (response.status === 429) return new ServiceError('rateLimited', message, options);
  if (response.status >= 500) return new ServiceError('serverError', message, options);
  return new ServiceError('rejected', message, { cause });
}

/**
 * Sends a request and rejects with a ServiceError on failure. The body is text unless
 * `config.responseType` is set, because axios returns malformed JSON as a string without failing.
 */
export async function sendRequest<Body = string>({
  timeout: stallTimeoutMs = REQUEST_TIMEOUT_MS,
  totalTimeoutMs,
  signal,
  ...config
}: RequestConfig): Promise<AxiosResponse<Body>> {
  // axios's own `timeout` limits the total time on Android.
  const timeout = startRequestTimeout({ stallTimeoutMs, totalTimeoutMs, signal });
  try {
    return await axios.request<Body>({
      responseType: 'text',
      ...config,
      signal: timeout.signal,
      onDownloadProgress: timeout.restartStallTimer,
    });
  } catch (cause) {
    if (timeout.hasExpired()) {
      throw new ServiceError('timeout', `Request to ${config.url} timed out`, { cause });
    }
    throw isAxiosError(cause) ? convertToServiceError(cause, config.url) : cause;
  } finally {
    timeout.dispose();
  }
}

/** Parses a JSON response body. Throws an 'invalidResponse' ServiceError unless it matches `schema`. */
export function parseJsonBody<Body>(text: string, schema: z.ZodType<Body>): Body {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new ServiceError('invalidResponse', `Invalid response body: ${reason}`, { cause: error });
  }
}
