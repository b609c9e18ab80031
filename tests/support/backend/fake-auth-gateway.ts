import type { AuthGateway, AuthUser } from '@application/ports/auth-gateway';

/** Its id is the `userId` of the records in create-records.ts. */
export const TEST_USER: AuthUser = { id: 'user-1', email: 'cook@example.com' };

export interface FakeAuthGateway extends AuthGateway {
  /** Changes the user as Auth itself would. Null simulates an expired session. */
  setUser(user: AuthUser | null): void;
}

export function createFakeAuthGateway(initialUser: AuthUser | null): FakeAuthGateway {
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
    signInWithEmail: async () => setUser(TEST_USER),
    createAccount: async () => setUser(TEST_USER),
    signInWithGoogle: async () => setUser(TEST_USER),
    sendPasswordReset: async () => undefined,
    signOut: async () => setUser(null),
  };
}
