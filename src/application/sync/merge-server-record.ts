import * as z from 'zod';
import type { SyncedRecord } from '@application/ports/remote-record-store';
import { RECORD_SCHEMAS, type CollectionName } from '@domain/records/collections';
import { syncedRecordSchema } from '@domain/records/record-fields';
import type { RecordEntry } from './stored-collection';

const tombstoneSchema = syncedRecordSchema.extend({ deleted: z.literal(true) });

/** Returns null if `data` is invalid. A deletion applies even if this app version cannot read its other fields. */
export function parseServerRecord(collection: CollectionName, data: unknown): SyncedRecord | null {
  return RECORD_SCHEMAS[collection].safeParse(data).data ?? tombstoneSchema.safeParse(data).data ?? null;
}

/** Applies last-write-wins. Returns the entry that replaces `localEntry`, or null if `localEntry` stays. */
export function mergeServerRecord(localEntry: RecordEntry | undefined, serverRecord: SyncedRecord): RecordEntry | null {
  if (!localEntry || serverRecord.updatedAt > localEntry.record.updatedAt) {
    return { record: serverRecord, isPending: false };
  }
  if (serverRecord.updatedAt < localEntry.record.updatedAt || !localEntry.isPending) return null;

  // Equal updatedAt: either this device's own write, which keeps its object identity, or a tie with another device.
  // The server accepts only the first of two tied writes, so its copy wins on every device.
  const isSameWrite = JSON.stringify(serverRecord) === JSON.stringify(localEntry.record);
  return { record: isSameWrite ? localEntry.record : serverRecord, isPending: false };
}
