import type {
  ChangedDocument,
  CollectionPath,
  RemoteRecordStore,
  SyncedRecord,
} from '@application/ports/remote-record-store';
import { AppError } from '@domain/app-error';
import type { CollectionName, RecordTypes } from '@domain/records/collections';

/** `hanging` holds requests and snapshots until the mode changes. `failing` rejects requests and ends listeners. */
type ClientMode = 'available' | 'hanging' | 'failing';

interface MemoryClient extends RemoteRecordStore {
  setMode(mode: ClientMode): void;
}

export interface MemoryServer {
  createClient(): MemoryClient;
  /** Writes each record under its `userId`, unconditionally and without validation. */
  putRecords<Stored extends SyncedRecord>(collection: CollectionName, records: readonly Stored[]): void;
  /** Tombstones are included. */
  listRecords<Name extends CollectionName>(userId: string, collection: Name): RecordTypes[Name][];
}

interface ServerCollection {
  documents: Map<string, ChangedDocument & { data: SyncedRecord }>;
  listeners: Set<(documents: ChangedDocument[]) => void>;
}

/** The server's clock advances by this much on each write, so that older documents fall behind a client's cursor. */
const WRITE_INTERVAL_MS = 10_000;

export function createMemoryServer(): MemoryServer {
  const collections = new Map<string, ServerCollection>();
  let serverTime = 0;

  function getCollection({ userId, collection }: CollectionPath) {
    const key = `${userId}/${collection}`;
    const serverCollection: ServerCollection = collections.get(key) ?? { documents: new Map(), listeners: new Set() };
    collections.set(key, serverCollection);
    return serverCollection;
  }

  function writeRecord(path: CollectionPath, record: SyncedRecord) {
    serverTime += WRITE_INTERVAL_MS;
    const document = { id: record.id, data: record, syncedAt: serverTime };
    const { documents, listeners } = getCollection(path);
    documents.set(record.id, document);
    for (const listener of listeners) listener([document]);
    return document;
  }

  function createClient(): MemoryClient {
    const resumeCallbacks: (() => void)[] = [];
    let mode: ClientMode = 'available';

    async function waitForConnection() {
      if (mode === 'hanging') await new Promise<void>((resolve) => resumeCallbacks.push(resolve));
      if (mode === 'failing') throw new AppError('offline', 'The client mode is failing');
    }

    return {
      setMode(nextMode) {
        mode = nextMode;
        if (mode !== 'hanging') for (const resume of resumeCallbacks.splice(0)) resume();
      },
      async pushRecord(path, record) {
        await waitForConnection();
        const document = getCollection(path).documents.get(record.id);
        return document && document.data.updatedAt >= record.updatedAt ? document : writeRecord(path, record);
      },
      async fetchRecord(path, id) {
        await waitForConnection();
        return getCollection(path).documents.get(id) ?? null;
      },
      observeChanges(path, syncedAfter, observer) {
        const { documents, listeners } = getCollection(path);
        let lastDelivery = Promise.resolve();

        function deliverSnapshot(changedDocuments: ChangedDocument[]) {
          lastDelivery = lastDelivery.then(waitForConnection).then(
            () => (listeners.has(deliverSnapshot) ? observer.onSnapshot(changedDocuments) : undefined),
            () => (listeners.delete(deliverSnapshot) ? observer.onError() : undefined),
          );
        }

        listeners.add(deliverSnapshot);
        deliverSnapshot([...documents.values()].filter((document) => document.syncedAt > syncedAfter));
        return () => listeners.delete(deliverSnapshot);
      },
    };
  }

  return {
    createClient,
    putRecords(collection, records) {
      for (const record of records) writeRecord({ userId: record.userId, collection }, record);
    },
    listRecords: <Name extends CollectionName>(userId: string, collection: Name) =>
      [...getCollection({ userId, collection }).documents.values()].map(({ data }) => data as RecordTypes[Name]),
  };
}
