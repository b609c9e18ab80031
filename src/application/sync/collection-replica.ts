import type {
  ChangedDocument,
  CollectionPath,
  RemoteDocument,
  SyncedRecord,
} from '@application/ports/remote-record-store';
import { AppError } from '@domain/app-error';
import type { CollectionName } from '@domain/records/collections';
import { mergeServerRecord, parseServerRecord } from './merge-server-record';
import { getRecordKey, parseStoredCollection, writeCursor, writeEntries, type RecordEntry } from './stored-collection';
import type { StorageWriter, StoredValues, UserStorage } from './user-storage';

/** The device's copy of one collection. */
export interface CollectionReplica {
  path: CollectionPath;
  getCursor(): number | null;
  /** Returns the latest local version, which may be a tombstone. */
  getRecord(id: string): SyncedRecord | undefined;
  /** Returns the latest local version of each record that is not deleted. */
  listRecords(): SyncedRecord[];
  /** Returns the versions to push. A version that storage may still reject is not among them. */
  listPendingRecords(): SyncedRecord[];
  /** Counts the records whose latest local version is not on the server. */
  countPendingRecords(): number;
  /** Applies `records` synchronously, and reverts them if storage fails. */
  saveLocalRecords(records: readonly SyncedRecord[]): Promise<void>;
  saveServerDocument(document: RemoteDocument): Promise<void>;
  /** Saves `documents`, then advances the cursor. `isComplete` means that they are the whole collection. */
  saveSnapshot(documents: readonly ChangedDocument[], isComplete: boolean): Promise<void>;
}

interface ReplicaOptions {
  path: CollectionPath;
  storage: UserStorage;
  storedValues: StoredValues;
  onChange: (collection: CollectionName) => void;
}

export function createCollectionReplica({ path, storage, storedValues, onChange }: ReplicaOptions): CollectionReplica {
  const { collection } = path;
  // Mirrors device storage, but also retains synced tombstones, so that a late response cannot restore their records.
  const stored = parseStoredCollection(storedValues, collection);
  const optimisticRecords = new Map<string, SyncedRecord>();

  function getRecord(id: string): SyncedRecord | undefined {
    return optimisticRecords.get(id) ?? stored.entries.get(id)?.record;
  }

  function listRecords(): SyncedRecord[] {
    const ids = new Set([...stored.entries.keys(), ...optimisticRecords.keys()]);
    return [...ids].map(getRecord).filter((record): record is SyncedRecord => record?.deleted === false);
  }

  function listPendingRecords(): SyncedRecord[] {
    return [...stored.entries.values()].filter((entry) => entry.isPending).map((entry) => entry.record);
  }

  function countPendingRecords(): number {
    return new Set([...listPendingRecords().map((record) => record.id), ...optimisticRecords.keys()]).size;
  }

  async function commitEntries(writer: StorageWriter, entries: readonly RecordEntry[]): Promise<void> {
    if (entries.length === 0) return;
    await writeEntries(writer, collection, entries);
    for (const entry of entries) stored.entries.set(entry.record.id, entry);
    onChange(collection);
  }

  function commitServerRecords(writer: StorageWriter, records: readonly SyncedRecord[]): Promise<void> {
    const entries = records.flatMap((record) => mergeServerRecord(stored.entries.get(record.id), record) ?? []);
    return commitEntries(writer, entries);
  }

  async function saveLocalRecords(records: readonly SyncedRecord[]): Promise<void> {
    const entries = records.map((record) => ({ record, isPending: true }));
    // Enqueued before onChange, so that a write made by a subscriber is stored after this one.
    const write = storage.enqueueWrite((writer) => commitEntries(writer, entries));
    for (const record of records) optimisticRecords.set(record.id, record);
    onChange(collection);
    try {
      await write;
    } finally {
      for (const record of records) {
        if (optimisticRecords.get(record.id) === record) optimisticRecords.delete(record.id);
      }
      onChange(collection);
    }
  }

  async function saveServerDocument({ id, data }: RemoteDocument): Promise<void> {
    const record = parseServerRecord(collection, data);
    if (!record) throw new AppError('invalid_record', `The server's copy of ${collection}/${id} is invalid`);
    await storage.enqueueWrite((writer) => commitServerRecords(writer, [record]));
  }

  async function commitSnapshot(
    writer: StorageWriter,
    documents: readonly ChangedDocument[],
    isComplete: boolean,
  ): Promise<void> {
    const unreadableIds = new Set(isComplete ? [] : stored.unreadableIds);
    const records: SyncedRecord[] = [];
    for (const { id, data } of documents) {
      const record = parseServerRecord(collection, data);
      if (record) {
        records.push(record);
        unreadableIds.delete(id);
      } else {
        unreadableIds.add(id);
      }
    }
    await commitServerRecords(writer, records);

    if (isComplete) {
      const unrecoverableIds = [...stored.unreadableIds].filter((id) => !stored.entries.has(id));
      await writer.removeValues(unrecoverableIds.map((id) => getRecordKey(collection, id)));
    }

    const latestSyncedAt = documents.reduce((latest, { syncedAt }) => Math.max(latest, syncedAt), stored.cursor ?? 0);
    const cursor = unreadableIds.size === 0 ? latestSyncedAt : null;
    if (cursor !== stored.cursor) await writeCursor(writer, collection, cursor);
    stored.cursor = cursor;
    stored.unreadableIds = unreadableIds;
    onChange(collection);
  }

  return {
    path,
    getCursor: () => stored.cursor,
    getRecord,
    listRecords,
    listPendingRecords,
    countPendingRecords,
    saveLocalRecords,
    saveServerDocument,
    saveSnapshot: (documents, isComplete) =>
      storage.enqueueWrite((writer) => commitSnapshot(writer, documents, isComplete)),
  };
}
