import { createStore } from 'zustand/vanilla';
import type { AppDependencies } from '@application/ports/app-dependencies';
import type { AuthUser } from '@application/ports/auth-gateway';
import { createTaskQueue } from '@application/sync/task-queue';
import { readUserValues, removeUserValues } from '@application/sync/user-storage';
import { AppError } from '@domain/app-error';
import { readLastUser, writeLastUser } from './last-user';
import { openSession, type SessionHandle } from './open-session';
import type { ReadonlyStore, UserSession } from './user-session';

type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut' }
  | { status: 'signedIn'; session: UserSession }
  | { status: 'failed'; error: AppError };

export interface SessionStore extends ReadonlyStore<SessionState> {
  /** Follows the signed-in user. The returned function stops every listener and timer; `start` may then be repeated. */
  start(): () => void;
  /** Reads device storage again after the status `failed`. */
  retry(): void;
  /** Tries to push the pending writes for a few seconds at most. Resolves with the number still pending. */
  flushPendingWrites(): Promise<number>;
  /** Removes the user's data from the device, pending writes included. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, then signs out. It can be repeated after a rejection. */
  deleteAccount(): Promise<void>;
}

export function createSessionStore(dependencies: AppDependencies): SessionStore {
  const { auth, backendApi, networkMonitor, storage } = dependencies;
  const store = createStore<SessionState>(() => ({ status: 'loading' }));
  // Transitions run one at a time, so one session's writes have settled before the next session reads storage.
  const enqueueTransition = createTaskQueue();
  let isStarted = false;
  /** The last report of Auth; undefined before the first. */
  let reportedUser: AuthUser | null | undefined;
  /** The user whose session is open, or failed to open. */
  let activeUser: AuthUser | null = null;
  let handle: SessionHandle | null = null;

  function publishState(state: SessionState): void {
    if (isStarted) store.setState(state, true);
  }

  async function activateUser(user: AuthUser): Promise<void> {
    activeUser = user;
    try {
      const [storedValues] = await Promise.all([readUserValues(storage, user.id), writeLastUser(storage, user)]);
      if (!isStarted) return;
      handle = openSession(dependencies, user, storedValues);
      publishState({ status: 'signedIn', session: handle.session });
    } catch (cause) {
      const error = cause instanceof AppError ? cause : new AppError('unknown', 'openSession failed', { cause });
      publishState({ status: 'failed', error });
    }
  }

  /** Resolves with the storage keys of the pending writes, or null if no session was open. */
  async function closeSession(): Promise<string[] | null> {
    await handle?.close();
    const pendingKeys = handle?.listPendingKeys() ?? null;
    handle = null;
    activeUser = null;
    return pendingKeys;
  }

  /** Auth ended the session without `signOut`. Only pending writes stay, to be pushed at that user's next sign-in. */
  async function expireSession(user: AuthUser): Promise<void> {
    publishState({ status: 'loading' });
    const pendingKeys = await closeSession();
    await writeLastUser(storage, null);
    // A failed removal must not block the next user, whose keys have another prefix.
    if (pendingKeys) await removeUserValues(storage, user.id, new Set(pendingKeys)).catch(() => undefined);
  }

  async function reconcileSession(): Promise<void> {
    if (reportedUser === undefined) return;
    if (activeUser && activeUser.id !== reportedUser?.id) await expireSession(activeUser);
    if (reportedUser === null) publishState({ status: 'signedOut' });
    if (reportedUser && !handle) await activateUser(reportedUser);
  }

  async function restoreLastUser(): Promise<void> {
    const lastUser = await readLastUser(storage);
    if (lastUser && !activeUser) await activateUser(lastUser);
  }

  function start(): () => void {
    isStarted = true;
    void enqueueTransition(restoreLastUser);
    const unsubscribe = auth.observeUser((user) => {
      reportedUser = user;
      void enqueueTransition(reconcileSession);
    });

    return () => {
      unsubscribe();
      publishState({ status: 'loading' });
      isStarted = false;
      reportedUser = undefined;
      void handle?.close();
      void enqueueTransition(async () => {
        await closeSession();
      });
    };
  }

  function retry(): void {
    void enqueueTransition(async () => {
      if (!activeUser || handle) return;
      publishState({ status: 'loading' });
      await activateUser(activeUser);
    });
  }

  /** `user` is a parameter because Auth may end a deleted account's session before this transition runs. */
  function signOutUser(user: AuthUser | null): Promise<void> {
    return enqueueTransition(async () => {
      await auth.signOut();
      reportedUser = null;
      await closeSession();
      await writeLastUser(storage, null);
      try {
        if (user) await removeUserValues(storage, user.id, new Set());
      } finally {
        publishState({ status: 'signedOut' });
      }
    });
  }

  async function deleteAccount(): Promise<void> {
    if (!networkMonitor.isOnline()) throw new AppError('offline', 'deleteAccount requires a network connection');
    const user = activeUser;
    await backendApi.deleteAccount();
    await signOutUser(user);
  }

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    start,
    retry,
    flushPendingWrites: async () => (await handle?.flushPendingWrites()) ?? 0,
    signOut: () => signOutUser(activeUser),
    deleteAccount,
  };
}
