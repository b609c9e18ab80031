type EndpointFailure = `http_${number}` | 'connection_failed' | 'invalid_response';

/** The endpoint returned no completion. It has no `cause`, because a response body can quote the prompt or the key. */
export class ModelEndpointError extends Error {
  readonly failure: EndpointFailure;
  /** Null when a retry cannot succeed. */
  readonly retryDelayMs: number | null;

  constructor(failure: EndpointFailure, retryDelayMs: number | null) {
    super(`Model endpoint request failed: ${failure}`);
    this.name = 'ModelEndpointError';
    this.failure = failure;
    this.retryDelayMs = retryDelayMs;
  }
}
