export interface Deadline {
  signal: AbortSignal;
  getRemainingMs(): number;
}

export function createDeadline(durationMs: number): Deadline {
  const endTime = performance.now() + durationMs;
  return { signal: AbortSignal.timeout(durationMs), getRemainingMs: () => endTime - performance.now() };
}
