/** The metrics of one model call. They are logged, so no field may hold user content or model output. */
export interface ModelCall {
  /** 1 for the first call for a recipe or an image. */
  attemptNumber: number;
  /** `rejected`: the reply failed validation. `failed`: the endpoint gave no reply. */
  status: 'accepted' | 'rejected' | 'failed';
  /** The rejection code or the endpoint failure; null when accepted. */
  code: string | null;
  durationMs: number;
  inputTokenCount: number;
  outputTokenCount: number;
}

type TokenCounts = Pick<ModelCall, 'inputTokenCount' | 'outputTokenCount'>;

export function sumTokenCounts(calls: readonly TokenCounts[]): TokenCounts {
  return {
    inputTokenCount: calls.reduce((sum, call) => sum + call.inputTokenCount, 0),
    outputTokenCount: calls.reduce((sum, call) => sum + call.outputTokenCount, 0),
  };
}

/** Attributes a missing result to the endpoint when more calls failed than were rejected. */
export function hasEndpointFailed(calls: readonly ModelCall[]): boolean {
  const failedCount = calls.filter((call) => call.status === 'failed').length;
  const rejectedCount = calls.filter((call) => call.status === 'rejected').length;
  return failedCount > rejectedCount;
}

/** Returns the distinct rejection and failure codes of `calls`, separated by commas. */
export function formatCallCodes(calls: readonly ModelCall[]): string {
  return [...new Set(calls.flatMap((call) => call.code ?? []))].join(', ');
}
