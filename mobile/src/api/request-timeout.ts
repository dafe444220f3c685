/** Bounds a response that is very slow but never stalls: 2 minutes for a stall timeout of 8 s. */
const TOTAL_TIMEOUT_FACTOR = 15;

export interface TimeoutOptions {
  /** The longest interval without received bytes. */
  stallTimeoutMs: number;
  totalTimeoutMs?: number;
  signal?: AbortSignal;
}

export function startRequestTimeout({
  stallTimeoutMs,
  totalTimeoutMs = stallTimeoutMs * TOTAL_TIMEOUT_FACTOR,
  signal: callerSignal,
}: TimeoutOptions) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const totalTimer = setTimeout(abortRequest, totalTimeoutMs);
  let stallTimer = setTimeout(abortRequest, stallTimeoutMs);
  callerSignal?.addEventListener('abort', abortRequest);
  if (callerSignal?.aborted) abortRequest();

  return {
    /** Aborted by either timeout, by the caller's signal, or by `dispose`. */
    signal: controller.signal,
    hasExpired: () => controller.signal.aborted && !callerSignal?.aborted,
    restartStallTimer() {
      clearTimeout(stallTimer);
      if (!controller.signal.aborted) stallTimer = setTimeout(abortRequest, stallTimeoutMs);
    },
    /** Clears the timers, and stops the transfer of any body that was not read. */
    dispose() {
      clearTimeout(stallTimer);
      clearTimeout(totalTimer);
      callerSignal?.removeEventListener('abort', abortRequest);
      abortRequest();
    },
  };
}
