import type { RemoteRecordStore, SyncedRecord } from '@application/ports/remote-record-store';
import type { CollectionReplica } from './collection-replica';
import type { ReplicatedRecordStore } from './record-store';
import { getRecordKey } from './stored-collection';
import { awaitResponse, waitForBackoff } from './timeouts';

export const MAX_CONCURRENT_PUSHES = 8;

interface PendingWrite {
  /** The record's storage key. */
  key: string;
  replica: CollectionReplica;
  record: SyncedRecord;
}

export function listPendingWrites(recordStore: ReplicatedRecordStore): PendingWrite[] {
  return Object.values(recordStore.replicas).flatMap((replica) =>
    replica
      .listPendingRecords()
      .map((record) => ({ key: getRecordKey(replica.path.collection, record.id), replica, record })),
  );
}

/** Pushes current and future pending writes until `signal` aborts. Each record has its own backoff. */
export function pushPendingWrites(
  recordStore: ReplicatedRecordStore,
  remoteRecordStore: RemoteRecordStore,
  signal: AbortSignal,
): void {
  const inFlightKeys = new Set<string>();
  const backoffKeys = new Set<string>();
  const failureCounts = new Map<string, number>();

  function getFailureCount(key: string): number {
    return failureCounts.get(key) ?? 0;
  }

  function startPushes(): void {
    if (signal.aborted) return;
    const writes = listPendingWrites(recordStore)
      .filter(({ key }) => !inFlightKeys.has(key) && !backoffKeys.has(key))
      // Fewest failures first, so that records that always time out cannot starve the others.
      .sort((first, second) => getFailureCount(first.key) - getFailureCount(second.key))
      .slice(0, MAX_CONCURRENT_PUSHES - inFlightKeys.size);
    for (const write of writes) void pushWrite(write);
  }

  async function pushWrite({ key, replica, record }: PendingWrite): Promise<void> {
    inFlightKeys.add(key);
    try {
      const document = await awaitResponse(remoteRecordStore.pushRecord(replica.path, record), signal);
      await replica.saveServerDocument(document);
      failureCounts.delete(key);
    } catch {
      void scheduleRetry(key);
    }
    inFlightKeys.delete(key);
    startPushes();
  }

  async function scheduleRetry(key: string): Promise<void> {
    failureCounts.set(key, getFailureCount(key) + 1);
    backoffKeys.add(key);
    await waitForBackoff(getFailureCount(key), signal);
    backoffKeys.delete(key);
    startPushes();
  }

  const unsubscribe = recordStore.subscribeToReplicas(startPushes);
  signal.addEventListener('abort', unsubscribe);
  startPushes();
}
