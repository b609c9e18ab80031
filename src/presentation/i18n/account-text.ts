import { MIN_PASSWORD_LENGTH } from '@domain/limits';
import { formatCount } from './format-text';

export const accountText = {
  email: 'E-mail',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  forgotPassword: 'Forgot password?',
  signIn: 'Sign in',
  createAccount: 'Create account',
  or: 'or',
  continueWithGoogle: 'Continue with Google',
  newUserPrompt: 'New here?',
  existingUserPrompt: 'Already have an account?',
  emailInvalid: 'Enter an e-mail address such as name@example.com.',
  passwordEmpty: 'Enter your password.',
  passwordTooShort: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  formatResetSent: (email: string) => `If ${email} has an account, a link to reset the password is on its way.`,
  section: 'Account',
  exportData: 'Export my data',
  exportDetail: 'One file with everything you have saved',
  signOut: 'Sign out',
  deleteAccount: 'Delete account',
  formatUnsyncedWarning: (count: number) => ({
    title: `${formatCount(count, 'change')} not synced yet`,
    message:
      'Signing out clears this phone, so anything not synced will be lost. Connect to the internet first to keep it.',
    confirm: 'Sign out anyway',
    cancel: 'Stay signed in',
  }),
  deleteWarning: {
    title: 'Delete your account?',
    message:
      "Your pantry, recipes, history, shopping list and profile will be removed from this phone and from our servers. This can't be undone.",
    confirm: 'Delete everything',
    cancel: 'Keep my account',
  },
};
