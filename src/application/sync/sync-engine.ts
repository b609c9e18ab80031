import type { AppDependencies } from '@application/ports/app-dependencies';
import type { NetworkMonitor } from '@application/ports/network-monitor';
import { AppError } from '@domain/app-error';
import type { CollectionName } from '@domain/records/collections';
import { pullChanges } from './pull-changes';
import { pushPendingWrites } from './push-pending-writes';
import type { ReplicatedRecordStore } from './record-store';
import { awaitResponse, setAbortableTimeout } from './timeouts';

export const FLUSH_TIMEOUT_MS = 4000;

interface SyncEngine {
  pullRecord(collection: CollectionName, id: string): Promise<void>;
  /** Retries every pending write at once. Resolves within FLUSH_TIMEOUT_MS with the number still pending. */
  flushPendingWrites(): Promise<number>;
  /** Ends all listeners and timers synchronously. */
  stop(): void;
}

/**
 * Starts `task` whenever the device is online, and aborts the task's signal when it goes offline or `signal` aborts.
 * Returns the function that restarts the task.
 */
function runWhileOnline(
  networkMonitor: NetworkMonitor,
  signal: AbortSignal,
  task: (taskSignal: AbortSignal) => void,
): () => void {
  let taskController = new AbortController();

  function restartTask(): void {
    taskController.abort();
    if (signal.aborted || !networkMonitor.isOnline()) return;
    taskController = new AbortController();
    task(taskController.signal);
  }

  const unsubscribe = networkMonitor.subscribe(restartTask);
  signal.addEventListener('abort', () => {
    unsubscribe();
    taskController.abort();
  });
  restartTask();
  return restartTask;
}

function waitForPendingWrites(recordStore: ReplicatedRecordStore, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = recordStore.subscribe(({ pendingWriteCount }) => {
      if (pendingWriteCount > 0) return;
      cancelTimeout();
      stopWaiting();
    });
    const cancelTimeout = setAbortableTimeout(FLUSH_TIMEOUT_MS, signal, stopWaiting);

    function stopWaiting(): void {
      unsubscribe();
      resolve();
    }
  });
}

/** Syncs every collection of `recordStore`. It makes no request while `networkMonitor` reports offline. */
export function startSyncEngine(
  recordStore: ReplicatedRecordStore,
  { remoteRecordStore, networkMonitor }: Pick<AppDependencies, 'remoteRecordStore' | 'networkMonitor'>,
): SyncEngine {
  const controller = new AbortController();
  const { signal } = controller;

  runWhileOnline(networkMonitor, signal, (taskSignal) => {
    for (const replica of Object.values(recordStore.replicas)) void pullChanges(replica, remoteRecordStore, taskSignal);
  });
  const restartPushes = runWhileOnline(networkMonitor, signal, (taskSignal) =>
    pushPendingWrites(recordStore, remoteRecordStore, taskSignal),
  );

  return {
    async pullRecord(collection, id) {
      if (signal.aborted) throw new AppError('session_expired', 'pullRecord was called after the session ended');
      if (!networkMonitor.isOnline()) throw new AppError('offline', 'pullRecord requires a network connection');
      const replica = recordStore.replicas[collection];
      const document = await awaitResponse(remoteRecordStore.fetchRecord(replica.path, id), signal);
      if (document) await replica.saveServerDocument(document);
    },
    async flushPendingWrites() {
      if (networkMonitor.isOnline() && recordStore.getState().pendingWriteCount > 0) {
        restartPushes();
        await waitForPendingWrites(recordStore, signal);
      }
      return recordStore.getState().pendingWriteCount;
    },
    stop: () => controller.abort(),
  };
}
