import * as z from 'zod';
import { MIN_PASSWORD_LENGTH } from '@domain/limits';
import { accountText } from '@presentation/i18n/account-text';

/** The text to display beside each invalid field. */
export interface CredentialErrors {
  email?: string | null;
  password?: string | null;
}

export function validateEmail(email: string): string | null {
  return z.regexes.html5Email.test(email) ? null : accountText.emailInvalid;
}

/** The length applies only to a new account: a password that was reset through Firebase can be shorter. */
export function validatePassword(password: string, isNewAccount: boolean): string | null {
  if (isNewAccount && password.length < MIN_PASSWORD_LENGTH) return accountText.passwordTooShort;
  return password === '' ? accountText.passwordEmpty : null;
}
