import type * as z from 'zod';
import { formatSchemaError } from '../format-schema-error';
import type { ModelReply, ReplyDefect } from './model-reply';

export interface Rejection {
  /** A fixed identifier for logs. */
  code: string;
  /** The reason that the next attempt's prompt gives. It can quote user content, so it is never logged. */
  message: string;
}

export type ValidationResult<Value> = { isValid: true; value: Value } | { isValid: false; rejection: Rejection };

const DEFECT_MESSAGES: Record<ReplyDefect, string> = {
  truncated: 'The reply exceeded the output limit. Write less.',
  refused: 'The reply was empty or a refusal.',
  invalid_json: 'The reply was not valid JSON.',
};

export function parseReply<Value>(reply: ModelReply, schema: z.ZodType<Value>): ValidationResult<Value> {
  if (reply.defect) {
    return { isValid: false, rejection: { code: reply.defect, message: DEFECT_MESSAGES[reply.defect] } };
  }
  const result = schema.safeParse(reply.content);
  if (result.success) return { isValid: true, value: result.data };
  return { isValid: false, rejection: { code: 'invalid_schema', message: formatSchemaError(result.error) } };
}
