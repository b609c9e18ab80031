export interface AuthUser {
  id: string;
  email: string | null;
}

export interface Credentials {
  email: string;
  password: string;
}

/** Each method rejects with an AppError. */
export interface AuthGateway {
  /** Calls `listener` once the stored session is read, and on each change. Returns the unsubscribe function. */
  observeUser(listener: (user: AuthUser | null) => void): () => void;
  signInWithEmail(credentials: Credentials): Promise<void>;
  createAccount(credentials: Credentials): Promise<void>;
  /** Resolves without signing in when the user cancels. */
  signInWithGoogle(): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  signOut(): Promise<void>;
}
