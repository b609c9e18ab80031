import {
  collection,
  doc,
  getDocFromServer,
  onSnapshot,
  query,
  runTransaction,
  serverTimestamp,
  Timestamp,
  where,
  type CollectionReference,
  type Firestore,
  type QuerySnapshot,
  type Transaction,
} from 'firebase/firestore';
import type {
  ChangedDocument,
  ChangeObserver,
  CollectionPath,
  RemoteDocument,
  RemoteRecordStore,
} from '@application/ports/remote-record-store';
import { throwAppError } from './translate-firebase-error';

/** A snapshot from the cache may be partial, so its changes are buffered until the server confirms one. */
function createSnapshotListener(observer: ChangeObserver): (snapshot: QuerySnapshot) => void {
  const bufferedDocuments = new Map<string, ChangedDocument>();
  return (snapshot) => {
    for (const { type, doc: document } of snapshot.docChanges()) {
      const { syncedAt, ...data } = document.data();
      const { id } = document;
      if (type === 'removed') bufferedDocuments.delete(id);
      else bufferedDocuments.set(id, { id, data, syncedAt: Math.floor((syncedAt as Timestamp).toMillis()) });
    }
    if (snapshot.metadata.fromCache) return;
    observer.onSnapshot([...bufferedDocuments.values()]);
    bufferedDocuments.clear();
  };
}

export function createRemoteRecordStore(firestore: Firestore): RemoteRecordStore {
  function getCollection(path: CollectionPath): CollectionReference {
    return collection(firestore, 'users', path.userId, path.collection);
  }

  return {
    pushRecord(path, record) {
      const reference = doc(getCollection(path), record.id);

      async function writeRecordIfNewer(transaction: Transaction): Promise<RemoteDocument> {
        const serverData = (await transaction.get(reference)).data();
        if (serverData && serverData.updatedAt >= record.updatedAt) return { id: record.id, data: serverData };
        transaction.set(reference, { ...record, syncedAt: serverTimestamp() });
        return { id: record.id, data: record };
      }

      // The sync engine retries. The SDK's own retries would continue while offline and after sign-out.
      return runTransaction(firestore, writeRecordIfNewer, { maxAttempts: 1 }).catch(throwAppError);
    },
    async fetchRecord(path, id) {
      const snapshot = await getDocFromServer(doc(getCollection(path), id)).catch(throwAppError);
      return snapshot.exists() ? { id, data: snapshot.data() } : null;
    },
    observeChanges(path, syncedAfter, observer) {
      const changesQuery = query(getCollection(path), where('syncedAt', '>', Timestamp.fromMillis(syncedAfter)));
      // Without includeMetadataChanges, a snapshot in which only fromCache changed is not reported.
      const options = { includeMetadataChanges: true };
      return onSnapshot(changesQuery, options, createSnapshotListener(observer), observer.onError);
    },
  };
}
