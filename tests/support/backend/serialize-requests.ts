import { deleteApp, type FirebaseApp } from 'firebase/app';
import type { RemoteRecordStore } from '@application/ports/remote-record-store';
import { createTaskQueue } from '@application/sync/task-queue';

// Shared by all clients in a test file, because one client's commit is sent on another client's stream.
const enqueueTask = createTaskQueue();

/**
 * Runs pushes and listener start-ups one at a time. When they overlap, the Firestore emulator can corrupt the gRPC
 * stream of the SDK's Node build, which then backs off for a minute. Phones use WebChannel and need no such wrapper.
 * https://github.com/firebase/firebase-tools/issues/8654
 */
export function serializeRequests(remoteRecordStore: RemoteRecordStore): RemoteRecordStore {
  return {
    ...remoteRecordStore,
    pushRecord: (path, record) =>
      new Promise((resolve, reject) => {
        enqueueTask(() => remoteRecordStore.pushRecord(path, record).then(resolve)).catch(reject);
      }),
    observeChanges(path, syncedAfter, observer) {
      const startUp = Promise.withResolvers<void>();
      let isSubscribed = true;
      let unsubscribe: (() => void) | undefined;

      void enqueueTask(() => {
        if (!isSubscribed) return undefined;
        unsubscribe = remoteRecordStore.observeChanges(path, syncedAfter, {
          onSnapshot(documents) {
            startUp.resolve();
            observer.onSnapshot(documents);
          },
          onError() {
            startUp.resolve();
            observer.onError();
          },
        });
        return startUp.promise;
      });

      return () => {
        isSubscribed = false;
        unsubscribe?.();
        startUp.resolve();
      };
    },
  };
}

/** Deleting an app during its push would leave the push unsettled, which would block the queue. */
export function deleteAppAfterRequests(app: FirebaseApp): Promise<void> {
  return enqueueTask(() => deleteApp(app));
}
