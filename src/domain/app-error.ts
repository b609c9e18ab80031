export type AppErrorCode =
  | 'offline'
  | 'timeout'
  | 'storage_failed'
  | 'storage_unreadable'
  | 'storage_format_unsupported'
  | 'invalid_record'
  | 'invalid_email'
  | 'invalid_credentials'
  | 'email_in_use'
  | 'weak_password'
  | 'too_many_attempts'
  | 'account_disabled'
  | 'google_sign_in_failed'
  | 'session_expired'
  | 'profile_not_loaded'
  | 'generation_quota_exceeded'
  | 'recognition_quota_exceeded'
  | 'invalid_request'
  | 'model_unavailable'
  | 'no_usable_items'
  | 'no_valid_recipes'
  | 'image_unreadable'
  | 'share_failed'
  | 'unknown';

interface AppErrorOptions extends ErrorOptions {
  resetsAt?: number;
}

/** The error that adapters and use cases reject with. `message` is for developers; `code` selects the user's text. */
export class AppError extends Error {
  readonly code: AppErrorCode;
  /** Epoch milliseconds at which an exceeded quota resets; null for other codes. */
  readonly resetsAt: number | null;

  constructor(code: AppErrorCode, message: string, options: AppErrorOptions = {}) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
    this.resetsAt = options.resetsAt ?? null;
  }
}

export function hasErrorCode(error: unknown, code: AppErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}
