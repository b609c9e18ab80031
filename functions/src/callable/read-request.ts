import type { CallableRequest } from 'firebase-functions/v2/https';
import type * as z from 'zod';
import { formatSchemaError } from '../format-schema-error';
import { createCallableError } from './create-callable-error';

export function requireUserId(request: CallableRequest<unknown>): string {
  if (!request.auth) throw createCallableError({ code: 'session_expired' }, 'The request has no ID token');
  return request.auth.uid;
}

export function parseRequestData<Data>(request: CallableRequest<unknown>, schema: z.ZodType<Data>): Data {
  const result = schema.safeParse(request.data);
  if (!result.success) throw createCallableError({ code: 'invalid_request' }, formatSchemaError(result.error));
  return result.data;
}
