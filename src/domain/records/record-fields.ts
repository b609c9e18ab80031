import * as z from 'zod';
import { MAX_NAME_LENGTH } from '@domain/limits';

export const idSchema = z.string().regex(/^[\w-]{1,128}$/);
/** Epoch milliseconds. */
export const timestampSchema = z.number().int().nonnegative();
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

/** The fields that every synced record has. */
export const syncedRecordSchema = z.object({
  id: idSchema,
  userId: idSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});

/** A record without the fields that the record store sets on save. Distributes over a union of record types. */
export type Draft<SyncedRecord> = SyncedRecord extends unknown
  ? Omit<SyncedRecord, 'userId' | 'updatedAt' | 'deleted'>
  : never;
