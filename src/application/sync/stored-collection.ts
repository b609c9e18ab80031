import * as z from 'zod';
import type { SyncedRecord } from '@application/ports/remote-record-store';
import { RECORD_SCHEMAS, type CollectionName } from '@domain/records/collections';
import { timestampSchema } from '@domain/records/record-fields';
import type { StorageWriter, StoredValues } from './user-storage';

/** The value of a record's storage key. One write saves both fields. */
export interface RecordEntry {
  record: SyncedRecord;
  /** True until the server holds this version or a later one. */
  isPending: boolean;
}

interface StoredCollection {
  entries: Map<string, RecordEntry>;
  unreadableIds: Set<string>;
  /** The greatest `syncedAt` that has been saved. Null: the device's copy is incomplete, and is fetched whole. */
  cursor: number | null;
}

export function getRecordKey(collection: CollectionName, id: string): string {
  return `records/${collection}/${id}`;
}

function getCursorKey(collection: CollectionName): string {
  return `cursors/${collection}`;
}

export function parseStoredCollection(values: StoredValues, collection: CollectionName): StoredCollection {
  const entrySchema = z.object({ record: RECORD_SCHEMAS[collection], isPending: z.boolean() });
  const keyPrefix = getRecordKey(collection, '');
  const entries = new Map<string, RecordEntry>();
  const unreadableIds = new Set<string>();

  for (const [key, value] of values) {
    if (!key.startsWith(keyPrefix)) continue;
    const entry = entrySchema.safeParse(value).data;
    if (entry) entries.set(entry.record.id, entry);
    else unreadableIds.add(key.slice(keyPrefix.length));
  }

  const storedCursor = timestampSchema.safeParse(values.get(getCursorKey(collection))).data ?? null;
  return { entries, unreadableIds, cursor: unreadableIds.size === 0 ? storedCursor : null };
}

function isSyncedTombstone({ record, isPending }: RecordEntry): boolean {
  return record.deleted && !isPending;
}

/** Stores `entries`, except that a synced tombstone removes its key. */
export async function writeEntries(
  writer: StorageWriter,
  collection: CollectionName,
  entries: readonly RecordEntry[],
): Promise<void> {
  const getEntryKey = (entry: RecordEntry): string => getRecordKey(collection, entry.record.id);
  const retainedEntries = entries.filter((entry) => !isSyncedTombstone(entry));
  await writer.setValues(retainedEntries.map((entry) => [getEntryKey(entry), entry]));
  await writer.removeValues(entries.filter(isSyncedTombstone).map(getEntryKey));
}

export function writeCursor(writer: StorageWriter, collection: CollectionName, cursor: number | null): Promise<void> {
  const key = getCursorKey(collection);
  return cursor === null ? writer.removeValues([key]) : writer.setValues([[key, cursor]]);
}
