import { ServiceError } from '@/services/service-error';

/** The delay after a 429 response that has no Retry-After header. */
const DEFAULT_RATE_LIMIT_DELAY_MS = 10_000;

interface QueuedRequest {
  group: string;
  execute(): Promise<void>;
}

export interface RequestQueue {
  /** Calls `send` when its turn comes, or rejects without calling it if `signal` is aborted. */
  enqueue<Result>(
    group: string,
    send: () => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result>;
  /** Moves the requests of `group` to the front until the returned function is called. */
  prioritizeGroup(group: string): () => void;
}

/**
 * Sends one request at a time: the priority group first, then the rest of the previous request's
 * group, then in arrival order. During a server's Retry-After delay, requests reject unsent.
 */
export function createRequestQueue(): RequestQueue {
  const requests: QueuedRequest[] = [];
  let priority: { group: string } | null = null;
  let previousGroup: string | null = null;
  let isProcessing = false;
  let blockedUntil = 0;

  function dequeueRequest(): QueuedRequest | undefined {
    let index = requests.findIndex(({ group }) => group === priority?.group);
    if (index < 0) index = requests.findIndex(({ group }) => group === previousGroup);
    return requests.splice(Math.max(index, 0), 1)[0];
  }

  async function processRequests(): Promise<void> {
    isProcessing = true;
    for (let request = dequeueRequest(); request; request = dequeueRequest()) {
      previousGroup = request.group;
      await request.execute();
    }
    isProcessing = false;
  }

  function recordRetryDelay({ kind, retryAfterMs }: ServiceError): void {
    const defaultDelayMs = kind === 'rateLimited' ? DEFAULT_RATE_LIMIT_DELAY_MS : 0;
    blockedUntil = Date.now() + (retryAfterMs ?? defaultDelayMs);
  }

  async function sendIfAllowed<Result>(send: () => Promise<Result>, signal?: AbortSignal) {
    if (signal?.aborted) throw new Error('The request was aborted while queued');
    const remainingMs = blockedUntil - Date.now();
    if (remainingMs > 0) {
      throw new ServiceError('rateLimited', `Rate limited for ${remainingMs} ms`, {
        retryAfterMs: remainingMs,
      });
    }
    try {
      return await send();
    } catch (error) {
      if (error instanceof ServiceError) recordRetryDelay(error);
      throw error;
    }
  }

  return {
    enqueue(group, send, signal) {
      return new Promise((resolve, reject) => {
        requests.push({ group, execute: () => sendIfAllowed(send, signal).then(resolve, reject) });
        if (!isProcessing) void processRequests();
      });
    },
    prioritizeGroup(group) {
      const ownPriority = { group };
      priority = ownPriority;
      return () => {
        if (priority === ownPriority) priority = null;
      };
    },
  };
}
