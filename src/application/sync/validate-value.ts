import * as z from 'zod';
import { AppError } from '@domain/app-error';

/** Returns `value` as parsed by `schema`. Throws `invalid_record`, naming `key` and each invalid field. */
export function validateValue<Value>(schema: z.ZodType<Value>, key: string, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new AppError('invalid_record', `${key} is invalid: ${z.prettifyError(result.error)}`, { cause: result.error });
}
