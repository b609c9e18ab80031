import { setTimeout } from 'node:timers/promises';
import type { Deadline } from './deadline';
import type { ModelCall } from './model-call';
import { ModelEndpointError } from './model-endpoint-error';
import type { ModelReply } from './model-reply';
import type { ValidationResult } from './parse-reply';

/** Three recipe calls of about 6 s each fit in MODEL_DEADLINE_MS. */
const MAX_ATTEMPT_COUNT = 3;

interface ModelTask<Value> {
  /** `rejectionReason` is the message of the latest rejection, or null before the first. */
  callModel(rejectionReason: string | null): Promise<ModelReply>;
  validateReply(reply: ModelReply, isLastAttempt: boolean): ValidationResult<Value>;
}

interface ModelTaskResult<Value> {
  /** Null when no attempt gave a valid reply. */
  value: Value | null;
  calls: ModelCall[];
}

interface CallFailure {
  failureCode: string;
  /** Null when a retry cannot succeed before the deadline. */
  retryDelayMs: number | null;
}

function classifyFailure(error: unknown, deadline: Deadline): CallFailure {
  if (deadline.signal.aborted) return { failureCode: 'deadline_exceeded', retryDelayMs: null };
  if (!(error instanceof ModelEndpointError)) return { failureCode: 'unexpected_error', retryDelayMs: null };
  const canRetry = error.retryDelayMs !== null && error.retryDelayMs < deadline.getRemainingMs();
  return { failureCode: error.failure, retryDelayMs: canRetry ? error.retryDelayMs : null };
}

/** Calls the model until a reply is valid. Retries a rejected reply at once and a transient failure after its delay. */
export async function callModelWithRetries<Value>(
  task: ModelTask<Value>,
  deadline: Deadline,
): Promise<ModelTaskResult<Value>> {
  const calls: ModelCall[] = [];
  let rejectionReason: string | null = null;

  for (let attemptNumber = 1; attemptNumber <= MAX_ATTEMPT_COUNT; attemptNumber += 1) {
    const isLastAttempt = attemptNumber === MAX_ATTEMPT_COUNT;
    const startTime = performance.now();
    const outcome = await task.callModel(rejectionReason).catch((error: unknown) => classifyFailure(error, deadline));
    const attempt = { attemptNumber, durationMs: Math.round(performance.now() - startTime) };

    if ('failureCode' in outcome) {
      calls.push({ ...attempt, status: 'failed', code: outcome.failureCode, inputTokenCount: 0, outputTokenCount: 0 });
      if (outcome.retryDelayMs === null || isLastAttempt) break;
      await setTimeout(outcome.retryDelayMs);
      continue;
    }

    const metrics = {
      ...attempt,
      inputTokenCount: outcome.inputTokenCount,
      outputTokenCount: outcome.outputTokenCount,
    };
    const result = task.validateReply(outcome, isLastAttempt);
    if (result.isValid)
      return { value: result.value, calls: [...calls, { ...metrics, status: 'accepted', code: null }] };
    calls.push({ ...metrics, status: 'rejected', code: result.rejection.code });
    rejectionReason = result.rejection.message;
  }
  return { value: null, calls };
}
