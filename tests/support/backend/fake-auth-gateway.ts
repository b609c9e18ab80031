import { randomUUID } from 'node:crypto';
import type { AuthGateway, AuthUser } from '@application/ports/auth-gateway';
import { AppError } from '@domain/app-error';

/** Its id is the `userId` of the records in create-records.ts. */
export const TEST_USER: AuthUser = { id: 'user-1', email: 'cook@example.com' };

export interface FakeAuthGateway extends AuthGateway {
  /** Changes the user as Auth itself would. Null simulates an expired session. */
  setUser(user: AuthUser | null): void;
}

export function createFakeAuthGateway(initialUser: AuthUser | null = null): FakeAuthGateway {
  const accounts = new Map<string, { user: AuthUser; password: string }>();
  const listeners = new Set<(user: AuthUser | null) => void>();
  let currentUser = initialUser;

  function setUser(user: AuthUser | null) {
    currentUser = user;
    for (const listener of listeners) listener(user);
  }

  return {
    setUser,
    observeUser(listener) {
      listeners.add(listener);
      void Promise.resolve().then(() => {
        if (listeners.has(listener)) listener(currentUser);
      });
      return () => listeners.delete(listener);
    },
    async signInWithEmail({ email, password }) {
      const account = accounts.get(email);
      if (account?.password !== password) throw new AppError('invalid_credentials', `No account matches ${email}`);
      setUser(account.user);
    },
    async createAccount({ email, password }) {
      if (accounts.has(email)) throw new AppError('email_in_use', `${email} already has an account`);
      const user = { id: randomUUID(), email };
      accounts.set(email, { user, password });
      setUser(user);
    },
    signInWithGoogle: async () => setUser(TEST_USER),
    sendPasswordReset: async () => undefined,
    signOut: async () => setUser(null),
  };
}
