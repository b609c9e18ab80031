import type * as z from 'zod';
import type { CollectionName } from '@domain/records/collections';
import type { syncedRecordSchema } from '@domain/records/record-fields';

/** A record of any collection. */
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

export interface CollectionPath {
  userId: string;
  collection: CollectionName;
}

/** The server's copy of a record. `data` has not been validated. */
export interface RemoteDocument {
  id: string;
  data: unknown;
}

export interface ChangedDocument extends RemoteDocument {
  /** The server's time of the last write, in epoch milliseconds. */
  syncedAt: number;
}

export interface ChangeObserver {
  /**
   * The first call has every matching document, and is made even if there is none. Later calls have the documents
   * written since. Each call is confirmed by the server, never served from a cache.
   */
  onSnapshot(documents: readonly ChangedDocument[]): void;
  /** The listener has ended. */
  onError(): void;
}

/** Requests reject with an AppError. They have no timeout of their own. */
export interface RemoteRecordStore {
  /** Writes `record` if its `updatedAt` exceeds the server's. Resolves with the copy that the server then holds. */
  pushRecord(path: CollectionPath, record: SyncedRecord): Promise<RemoteDocument>;
  fetchRecord(path: CollectionPath, id: string): Promise<RemoteDocument | null>;
  /** Listens to the documents whose `syncedAt` exceeds `syncedAfter`. Returns the unsubscribe function. */
  observeChanges(path: CollectionPath, syncedAfter: number, observer: ChangeObserver): () => void;
}
