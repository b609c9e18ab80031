import { AppError } from '@domain/app-error';

export const REQUEST_TIMEOUT_MS = 15_000;
export const INITIAL_BACKOFF_MS = 1000;
export const MAX_BACKOFF_MS = 60_000;

/** Calls `callback` after `delayMs`, or as soon as `signal` aborts. Returns the function that cancels the call. */
export function setAbortableTimeout(delayMs: number, signal: AbortSignal, callback: () => void): () => void {
  const timeoutId = setTimeout(runCallback, delayMs);
  signal.addEventListener('abort', runCallback);
  if (signal.aborted) runCallback();
  return cancelTimeout;

  function cancelTimeout(): void {
    clearTimeout(timeoutId);
    signal.removeEventListener('abort', runCallback);
  }

  function runCallback(): void {
    cancelTimeout();
    callback();
  }
}

/** Resolves after a delay that doubles with each consecutive failure, or as soon as `signal` aborts. */
export function waitForBackoff(failureCount: number, signal: AbortSignal): Promise<void> {
  const delayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return new Promise((resolve) => setAbortableTimeout(delayMs, signal, resolve));
}

/** Settles as `request` does, but rejects after REQUEST_TIMEOUT_MS or as soon as `signal` aborts. */
export function awaitResponse<Response>(request: Promise<Response>, signal: AbortSignal): Promise<Response> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = setAbortableTimeout(REQUEST_TIMEOUT_MS, signal, () =>
      reject(new AppError('timeout', `The request was aborted or exceeded ${REQUEST_TIMEOUT_MS} ms`)),
    );
    request.finally(cancelTimeout).then(resolve, reject);
  });
}
