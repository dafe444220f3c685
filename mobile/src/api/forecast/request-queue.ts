import { ServiceError } from '@/services/service-error';

/** The delay after a 429 response that has no Retry-After header. */
const DEFAULT_RATE_LIMIT_DELAY_MS = 10_000;
const MAX_CONSECUTIVE_TIMEOUTS = 2;

interface QueuedRequest {
  group: string;
  execute(): Promise<void>;
  reject(error: unknown): void;
}

/**
 * Returns a function that reads the time left of `durationMs`. It uses both clocks, because
 * `performance.now` pauses while the phone sleeps, and `Date.now` can be set back.
 */
function startCountdown(durationMs: number): () => number {
  const monotonicEndTime = performance.now() + durationMs;
  const systemEndTime = Date.now() + durationMs;
  return () =>
    Math.ceil(Math.min(monotonicEndTime - performance.now(), systemEndTime - Date.now()));
}

/**
 * Sends one request at a time: those of the priority group first, then in arrival order. Requests
 * reject unsent during a Retry-After delay, and once the server has stopped responding.
 */
export function createRequestQueue(getPriorityGroup: () => string | undefined) {
  const requests: QueuedRequest[] = [];
  let isProcessing = false;
  let timeoutCount = 0;
  let getRemainingDelayMs = () => 0;

  async function processRequests(): Promise<void> {
    isProcessing = true;
    while (requests.length > 0) {
      const index = requests.findIndex(({ group }) => group === getPriorityGroup());
      await requests.splice(Math.max(index, 0), 1)[0]?.execute();
    }
    isProcessing = false;
  }

  function recordFailure(error: ServiceError): void {
    const defaultDelayMs = error.kind === 'rateLimited' ? DEFAULT_RATE_LIMIT_DELAY_MS : 0;
    getRemainingDelayMs = startCountdown(error.retryAfterMs ?? defaultDelayMs);
    timeoutCount = error.kind === 'timeout' ? timeoutCount + 1 : 0;
    if (timeoutCount < MAX_CONSECUTIVE_TIMEOUTS) return;
    timeoutCount = 0;
    for (const request of requests.splice(0)) request.reject(error);
  }

  async function sendIfAllowed<Result>(sendRequest: () => Promise<Result>, signal?: AbortSignal) {
    if (signal?.aborted) throw new Error('The request was aborted while queued');
    const retryAfterMs = getRemainingDelayMs();
    if (retryAfterMs > 0) {
      throw new ServiceError('rateLimited', `Blocked for ${retryAfterMs} ms`, { retryAfterMs });
    }
    try {
      const result = await sendRequest();
      timeoutCount = 0;
      return result;
    } catch (error) {
      if (error instanceof ServiceError) recordFailure(error);
      throw error;
    }
  }

  return <Result>(group: string, sendRequest: () => Promise<Result>, signal?: AbortSignal) =>
    new Promise<Result>((resolve, reject) => {
      const execute = () => sendIfAllowed(sendRequest, signal).then(resolve, reject);
      requests.push({ group, execute, reject });
      if (!isProcessing) void processRequests();
    });
}
