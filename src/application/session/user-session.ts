import type { StoreApi } from 'zustand/vanilla';
import type { AppDependencies } from '@application/ports/app-dependencies';
import type { AuthUser } from '@application/ports/auth-gateway';
import type { CookProgress } from '@domain/cooking/cook-progress';
import type { DailyCandidates } from '@domain/daily-pick/daily-pick';
import type { RecipeSet } from '@domain/recipes/recipe-set';
import type { CollectionName, RecordTypes } from '@domain/records/collections';
import type { Draft } from '@domain/records/record-fields';

export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

export interface RecordState {
  /** Records that are not deleted. An unchanged record, and an unchanged collection, keeps its object identity. */
  records: { [Name in CollectionName]: readonly RecordTypes[Name][] };
  pendingWriteCount: number;
  /** True once this device has saved a complete server snapshot of the profile, and can read all of it. */
  isProfileLoaded: boolean;
}

/**
 * Both methods update the state synchronously, and resolve once the device has stored the change; neither awaits the
 * network. If storage fails, they restore the previous state and reject with an AppError.
 */
export interface RecordStore extends ReadonlyStore<RecordState> {
  /** Also deletes `deletedIds`, in the same storage write and state update. */
  saveRecords<Name extends CollectionName>(
    collection: Name,
    drafts: readonly Draft<RecordTypes[Name]>[],
    deletedIds?: readonly string[],
  ): Promise<void>;
  deleteRecords(collection: CollectionName, ids: readonly string[]): Promise<void>;
}

/** One value that is stored for this user on this device and never synced. `saveValue` behaves as `saveRecords`. */
export interface DeviceValueStore<Value> extends ReadonlyStore<{ value: Value | null }> {
  saveValue(value: Value | null): Promise<void>;
}

/** The signed-in user's stores. Use cases take it as their first parameter. After sign-out its writes are discarded. */
export interface UserSession {
  user: AuthUser;
  dependencies: AppDependencies;
  recordStore: RecordStore;
  recipeSetStore: DeviceValueStore<RecipeSet>;
  dailyCandidatesStore: DeviceValueStore<DailyCandidates>;
  cookProgressStore: DeviceValueStore<CookProgress>;
  /** Fetches one record from the server into `recordStore`, if it exists there. Rejects with an AppError. */
  pullRecord(collection: CollectionName, id: string): Promise<void>;
}
