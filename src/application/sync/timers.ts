import { AppError } from '@domain/app-error';

export const REQUEST_TIMEOUT_MS = 15_000;
export const INITIAL_BACKOFF_MS = 1000;
export const MAX_BACKOFF_MS = 60_000;

/** Calls `callback` after `delayMs`, or as soon as `signal` aborts. Returns the function that cancels the call. */
export function startTimer(delayMs: number, signal: AbortSignal, callback: () => void): () => void {
  const timer = setTimeout(fireTimer, delayMs);
  signal.addEventListener('abort', fireTimer);
  if (signal.aborted) fireTimer();
  return cancelTimer;

  function cancelTimer(): void {
    clearTimeout(timer);
    signal.removeEventListener('abort', fireTimer);
  }

  function fireTimer(): void {
    cancelTimer();
    callback();
  }
}

/** Resolves after a delay that doubles with each consecutive failure, or as soon as `signal` aborts. */
export function waitForBackoff(failureCount: number, signal: AbortSignal): Promise<void> {
  const delayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return new Promise((resolve) => startTimer(delayMs, signal, resolve));
}

/** Settles as `request` does, but rejects after REQUEST_TIMEOUT_MS or as soon as `signal` aborts. */
export function awaitResponse<Response>(request: Promise<Response>, signal: AbortSignal): Promise<Response> {
  return new Promise((resolve, reject) => {
    const cancelTimer = startTimer(REQUEST_TIMEOUT_MS, signal, () =>
      reject(new AppError('timeout', `The request was aborted or exceeded ${REQUEST_TIMEOUT_MS} ms`)),
    );
    request.finally(cancelTimer).then(resolve, reject);
  });
}
