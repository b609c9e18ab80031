import { AppError, type AppErrorCode } from '@domain/app-error';
import { DAILY_GENERATION_LIMIT, DAILY_RECOGNITION_LIMIT } from '@domain/limits';
import { accountText } from './account-text';
import { formatTimeOfDay } from './format-text';

const ERROR_MESSAGES: Record<AppErrorCode, string> = {
  offline: "We can't reach Sprigpot. Check your connection and try again.",
  timeout: 'That took too long. Please try again.',
  storage_failed: "That change couldn't be saved on this phone. Free up some space and try again.",
  storage_unreadable: "Your saved data couldn't be opened on this phone. Please try again.",
  storage_format_unsupported: 'Your data was saved by a newer version of Sprigpot. Update the app to open it.',
  invalid_record: "That change couldn't be saved. Check the name and the amount.",
  invalid_email: accountText.emailInvalid,
  invalid_credentials: "That e-mail and password don't match. Try again, or reset your password.",
  email_in_use: 'There is already an account with that e-mail. Sign in instead.',
  weak_password: 'That password is too easy to guess. Choose a longer one.',
  too_many_attempts: 'Too many attempts. Wait a few minutes and try again.',
  account_disabled: 'This account has been disabled.',
  google_sign_in_failed: "Signing in with Google didn't work. Try again, or use your e-mail.",
  session_expired: 'Your sign-in has expired. Sign out, then sign in again.',
  profile_not_loaded: "We're still fetching your profile. Try again in a moment.",
  generation_quota_exceeded: `You've used today's ${DAILY_GENERATION_LIMIT} recipe searches.`,
  recognition_quota_exceeded: `You've used today's ${DAILY_RECOGNITION_LIMIT} photo scans.`,
  invalid_request: "Sprigpot couldn't handle that request. Update the app and try again.",
  model_unavailable: "Sprigpot isn't responding right now. Try again in a minute.",
  no_usable_items: "There's nothing in your pantry that we can cook with yet. Add a few foods that fit your profile.",
  no_valid_recipes: "We couldn't find new recipes that fit. Try again, or add a few more items.",
  image_unreadable: "That photo couldn't be read. Try another one.",
  share_failed: "The share sheet couldn't be opened. Please try again.",
  unknown: "That didn't work. Please try again.",
};

/** Returns the sentence that users see for `error`. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof AppError)) return ERROR_MESSAGES.unknown;
  const message = ERROR_MESSAGES[error.code];
  return error.resetsAt === null ? message : `${message} The limit resets at ${formatTimeOfDay(error.resetsAt)}.`;
}
