import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/v2/https';
import type { ErrorDetails } from '@domain/api/error-details';

const STATUS_CODES: Record<ErrorDetails['code'], FunctionsErrorCode> = {
  session_expired: 'unauthenticated',
  invalid_request: 'invalid-argument',
  image_unreadable: 'invalid-argument',
  no_usable_items: 'failed-precondition',
  generation_quota_exceeded: 'resource-exhausted',
  recognition_quota_exceeded: 'resource-exhausted',
  model_unavailable: 'unavailable',
  no_valid_recipes: 'aborted',
};

/** `message` is for developers; the app selects the user's text by `details.code`. */
export function createCallableError(details: ErrorDetails, message: string): HttpsError {
  return new HttpsError(STATUS_CODES[details.code], message, details);
}
