export interface RequestTimeout {
  /** Aborted after the timeout, with the caller's signal, or by `dispose`. */
  signal: AbortSignal;
  /** Clears the timer, and stops the transfer of any body that was not read. */
  dispose(): void;
}

/** Starts the timeout of a `fetch` request, which has no such option. */
export function startRequestTimeout(timeoutMs: number, callerSignal?: AbortSignal): RequestTimeout {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  callerSignal?.addEventListener('abort', abortRequest);
  if (callerSignal?.aborted) abortRequest();

  return {
    signal: controller.signal,
    dispose() {
      clearTimeout(timer);
      callerSignal?.removeEventListener('abort', abortRequest);
      abortRequest();
    },
  };
}
