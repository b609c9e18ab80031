import * as z from 'zod';
import { MIN_PASSWORD_LENGTH } from '@domain/limits';
import { accountText } from '@presentation/i18n/account-text';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email({ pattern: z.regexes.html5Email, error: accountText.emailInvalid }));

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, accountText.passwordEmpty),
});

export const createAccountSchema = z.object({
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH, accountText.passwordTooShort),
});
