import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Clock } from '@application/ports/clock';
import type { SyncedRecord } from '@application/ports/remote-record-store';
import type { RecordState, RecordStore } from '@application/session/user-session';
import { COLLECTION_NAMES, RECORD_SCHEMAS, type CollectionName } from '@domain/records/collections';
import { createCollectionReplica, type CollectionReplica } from './collection-replica';
import { getRecordKey } from './stored-collection';
import type { StoredValues, UserStorage } from './user-storage';
import { validateValue } from './validate-value';

/** The record store, with the members that only the sync engine uses. */
export interface ReplicatedRecordStore extends RecordStore {
  replicas: Record<CollectionName, CollectionReplica>;
  /** Unlike `subscribe`, also reports changes that leave the state equal, such as an edit reaching storage. */
  subscribeToReplicas(listener: () => void): () => void;
}

interface RecordStoreOptions {
  userId: string;
  clock: Clock;
  storage: UserStorage;
  storedValues: StoredValues;
}

function mapCollections<Value>(getValue: (collection: CollectionName) => Value): Record<CollectionName, Value> {
  const entries = COLLECTION_NAMES.map((collection) => [collection, getValue(collection)]);
  return Object.fromEntries(entries) as Record<CollectionName, Value>;
}

function hasSameElements(first: readonly unknown[], second: readonly unknown[]): boolean {
  return first.length === second.length && first.every((element, index) => element === second[index]);
}

// A separate scope, so that the store's closures do not retain storedValues, a second copy of every record.
function createReplicas(
  { userId, storage, storedValues }: RecordStoreOptions,
  onChange: (collection: CollectionName) => void,
): Record<CollectionName, CollectionReplica> {
  return mapCollections((collection) =>
    createCollectionReplica({ path: { userId, collection }, storage, storedValues, onChange }),
  );
}

export function createRecordStore(options: RecordStoreOptions): ReplicatedRecordStore {
  const { userId, clock } = options;
  const replicas = createReplicas(options, publishChange);
  const replicaListeners = new Set<() => void>();
  const pendingCounts = mapCollections((collection) => replicas[collection].countPendingRecords());
  // The cast holds because each replica contains only records that its collection's schema has parsed.
  const initialRecords = mapCollections((collection) => replicas[collection].listRecords()) as unknown;
  const store = createStore<RecordState>(() => buildState(initialRecords as RecordState['records']));

  function buildState(records: RecordState['records']): RecordState {
    return {
      records,
      pendingWriteCount: Object.values(pendingCounts).reduce((total, count) => total + count),
      isProfileLoaded: replicas.profile.getCursor() !== null,
    };
  }

  function publishChange(collection: CollectionName): void {
    const { records } = store.getState();
    const latestRecords = replicas[collection].listRecords();
    const isUnchanged = hasSameElements(latestRecords, records[collection]);
    pendingCounts[collection] = replicas[collection].countPendingRecords();
    const state = buildState(isUnchanged ? records : { ...records, [collection]: latestRecords });
    if (!shallow(state, store.getState())) store.setState(state);
    for (const listener of replicaListeners) listener();
  }

  function createVersion(collection: CollectionName, fields: { id: string }, deleted: boolean): SyncedRecord {
    // updatedAt must exceed the previous value even if the device clock is behind.
    const updatedAt = Math.max(clock.getTime(), (replicas[collection].getRecord(fields.id)?.updatedAt ?? 0) + 1);
    const record = { ...fields, userId, updatedAt, deleted };
    return validateValue<SyncedRecord>(RECORD_SCHEMAS[collection], getRecordKey(collection, fields.id), record);
  }

  async function saveRecords(
    collection: CollectionName,
    drafts: readonly { id: string }[],
    deletedIds: readonly string[] = [],
  ): Promise<void> {
    const replica = replicas[collection];
    const deletedRecords = deletedIds.flatMap((id) => replica.getRecord(id) ?? []).filter((record) => !record.deleted);
    await replica.saveLocalRecords([
      ...drafts.map((draft) => createVersion(collection, draft, false)),
      ...deletedRecords.map((record) => createVersion(collection, record, true)),
    ]);
  }

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    replicas,
    subscribeToReplicas(listener) {
      replicaListeners.add(listener);
      return () => replicaListeners.delete(listener);
    },
    saveRecords,
    deleteRecords: (collection, ids) => saveRecords(collection, [], ids),
  };
}
