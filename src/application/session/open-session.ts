import type { AppDependencies } from '@application/ports/app-dependencies';
import type { AuthUser } from '@application/ports/auth-gateway';
import { listPendingWrites } from '@application/sync/push-pending-writes';
import { createRecordStore } from '@application/sync/record-store';
import { startSyncEngine } from '@application/sync/sync-engine';
import { createUserStorage, type StoredValues } from '@application/sync/user-storage';
import { cookProgressSchema } from '@domain/cooking/cook-progress';
import { dailyCandidatesSchema } from '@domain/daily-pick/daily-pick';
import { recipeSetSchema } from '@domain/recipes/recipe-set';
import { createDeviceValueStore } from './device-value-store';
import type { UserSession } from './user-session';

export interface SessionHandle {
  session: UserSession;
  flushPendingWrites(): Promise<number>;
  /** Returns the storage keys of the pending writes. */
  listPendingKeys(): string[];
  /** Stops sync synchronously and discards later writes. Resolves when the earlier writes have settled. Idempotent. */
  close(): Promise<void>;
}

/** Creates the user's stores from `storedValues` and starts to sync them. */
export function openSession(dependencies: AppDependencies, user: AuthUser, storedValues: StoredValues): SessionHandle {
  const storage = createUserStorage(dependencies.storage, user.id);
  const recordStore = createRecordStore({ userId: user.id, clock: dependencies.clock, storage, storedValues });
  const syncEngine = startSyncEngine(recordStore, dependencies);

  return {
    session: {
      user,
      dependencies,
      recordStore,
      recipeSetStore: createDeviceValueStore('recipeSet', recipeSetSchema, storage, storedValues),
      dailyCandidatesStore: createDeviceValueStore('dailyCandidates', dailyCandidatesSchema, storage, storedValues),
      cookProgressStore: createDeviceValueStore('cookProgress', cookProgressSchema, storage, storedValues),
      pullRecord: syncEngine.pullRecord,
    },
    flushPendingWrites: syncEngine.flushPendingWrites,
    listPendingKeys: () => listPendingWrites(recordStore).map((write) => write.key),
    close() {
      syncEngine.stop();
      return storage.close();
    },
  };
}
