import { FirebaseError } from 'firebase/app';
import { errorDetailsSchema } from '@domain/api/error-details';
import { AppError, type AppErrorCode } from '@domain/app-error';

const APP_ERROR_CODES = new Map<string, AppErrorCode>([
  ['auth/network-request-failed', 'offline'],
  ['auth/timeout', 'timeout'],
  ['auth/invalid-email', 'invalid_email'],
  ['auth/missing-email', 'invalid_email'],
  ['auth/invalid-credential', 'invalid_credentials'],
  ['auth/missing-password', 'invalid_credentials'],
  ['auth/user-not-found', 'invalid_credentials'],
  ['auth/wrong-password', 'invalid_credentials'],
  ['auth/email-already-in-use', 'email_in_use'],
  ['auth/account-exists-with-different-credential', 'email_in_use'],
  ['auth/weak-password', 'weak_password'],
  ['auth/password-does-not-meet-requirements', 'weak_password'],
  ['auth/too-many-requests', 'too_many_attempts'],
  ['auth/user-disabled', 'account_disabled'],
  ['auth/user-token-expired', 'session_expired'],
  ['functions/deadline-exceeded', 'timeout'],
  ['functions/invalid-argument', 'invalid_request'],
  ['functions/unauthenticated', 'session_expired'],
  // Firestore's codes have no prefix.
  ['unavailable', 'offline'],
  ['deadline-exceeded', 'timeout'],
  ['unauthenticated', 'session_expired'],
]);

export function translateFirebaseError(cause: unknown): AppError {
  if (cause instanceof AppError) return cause;
  if (!(cause instanceof FirebaseError)) return new AppError('unknown', String(cause), { cause });

  const details = 'details' in cause ? errorDetailsSchema.safeParse(cause.details).data : undefined;
  const code = details?.code ?? APP_ERROR_CODES.get(cause.code) ?? 'unknown';
  const options = details?.resetsAt === undefined ? { cause } : { cause, resetsAt: details.resetsAt };
  return new AppError(code, `${cause.code}: ${cause.message}`, options);
}

export function throwAppError(cause: unknown): never {
  throw translateFirebaseError(cause);
}
