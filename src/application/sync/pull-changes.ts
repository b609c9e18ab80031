import type { RemoteRecordStore } from '@application/ports/remote-record-store';
import type { CollectionReplica } from './collection-replica';
import { waitForBackoff } from './timeouts';

/** `syncedAt` is a write's request time, so concurrent writes can commit slightly out of `syncedAt` order. */
const CURSOR_OVERLAP_MS = 5000;

/**
 * Runs one listener until it fails, a snapshot cannot be saved, or `signal` aborts.
 * Resolves with the number of snapshots saved.
 */
function runListener(
  replica: CollectionReplica,
  remoteRecordStore: RemoteRecordStore,
  signal: AbortSignal,
): Promise<number> {
  const cursor = replica.getCursor();
  const syncedAfter = Math.max((cursor ?? 0) - CURSOR_OVERLAP_MS, 0);
  let savedSnapshotCount = 0;
  let lastSave = Promise.resolve();

  return new Promise((resolve) => {
    const unsubscribe = remoteRecordStore.observeChanges(replica.path, syncedAfter, {
      onSnapshot(documents) {
        // A rejection skips every later save in the chain, so the cursor never passes a document that was not saved.
        lastSave = lastSave.then(async () => {
          await replica.saveSnapshot(documents, cursor === null && savedSnapshotCount === 0);
          savedSnapshotCount += 1;
        });
        lastSave.catch(stopListener);
      },
      onError: stopListener,
    });
    signal.addEventListener('abort', stopListener);

    function stopListener(): void {
      signal.removeEventListener('abort', stopListener);
      unsubscribe();
      resolve(savedSnapshotCount);
    }
  });
}

/** Saves the server's changes to `replica` until `signal` aborts. A failed listener restarts from the cursor. */
export async function pullChanges(
  replica: CollectionReplica,
  remoteRecordStore: RemoteRecordStore,
  signal: AbortSignal,
): Promise<void> {
  let failureCount = 0;
  while (!signal.aborted) {
    const savedSnapshotCount = await runListener(replica, remoteRecordStore, signal);
    failureCount = savedSnapshotCount > 0 ? 1 : failureCount + 1;
    await waitForBackoff(failureCount, signal);
  }
}
