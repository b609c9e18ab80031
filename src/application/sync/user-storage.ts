import * as z from 'zod';
import type { KeyValueStorage } from '@application/ports/key-value-storage';
import { AppError } from '@domain/app-error';
import { FORMAT_VERSION } from '@domain/records/collections';
import { createTaskQueue } from './task-queue';

/** One user's values by key, without the user's key prefix. An unreadable value is `undefined`. */
export type StoredValues = ReadonlyMap<string, unknown>;

/** Keys omit the user's key prefix. Both methods reject with `storage_failed`. */
export interface StorageWriter {
  setValues(entries: readonly (readonly [key: string, value: unknown])[]): Promise<void>;
  removeValues(keys: readonly string[]): Promise<void>;
}

export interface UserStorage {
  /** Runs `task` after all earlier tasks. After `close`, resolves without running it. */
  enqueueWrite(task: (writer: StorageWriter) => Promise<void>): Promise<void>;
  /** Resolves when the tasks enqueued before this call have settled. */
  close(): Promise<void>;
}

const envelopeSchema = z.object({ formatVersion: z.number(), value: z.unknown().optional() });

function getUserKeyPrefix(userId: string): string {
  return `sprigpot/users/${userId}/`;
}

export function serializeValue(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

function parseEnvelope(json: string | null): z.infer<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(json ?? 'null'));
  } catch {
    return null;
  }
}

/** Returns `undefined` if `json` is unreadable. Throws if a newer app wrote it, so that this one overwrites nothing. */
export function deserializeValue(json: string | null): unknown {
  const envelope = parseEnvelope(json);
  if (envelope && envelope.formatVersion > FORMAT_VERSION) {
    const message = `formatVersion must be at most ${FORMAT_VERSION}, found ${envelope.formatVersion}`;
    throw new AppError('storage_format_unsupported', message);
  }
  return envelope?.value;
}

async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

function throwWriteError(cause: unknown): never {
  throw new AppError('storage_failed', 'Device storage rejected a write', { cause });
}

export async function readUserValues(storage: KeyValueStorage, userId: string): Promise<StoredValues> {
  const prefix = getUserKeyPrefix(userId);
  const entries = await listKeys(storage, prefix)
    .then((keys) => storage.multiGet(keys))
    .catch((cause: unknown) => {
      throw new AppError('storage_unreadable', 'Device storage rejected a read', { cause });
    });
  return new Map(entries.map(([key, json]) => [key.slice(prefix.length), deserializeValue(json)]));
}

/** Removes all of the user's values except `retainedKeys`. */
export async function removeUserValues(
  storage: KeyValueStorage,
  userId: string,
  retainedKeys: ReadonlySet<string>,
): Promise<void> {
  const prefix = getUserKeyPrefix(userId);
  const keys = await listKeys(storage, prefix).catch(throwWriteError);
  const removedKeys = keys.map((key) => key.slice(prefix.length)).filter((key) => !retainedKeys.has(key));
  await createStorageWriter(storage, prefix).removeValues(removedKeys);
}

// AsyncStorage throws on an empty array, hence the length checks.
function createStorageWriter(storage: KeyValueStorage, prefix: string): StorageWriter {
  return {
    async setValues(entries) {
      if (entries.length === 0) return;
      await storage
        .multiSet(entries.map(([key, value]) => [prefix + key, serializeValue(value)]))
        .catch(throwWriteError);
    },
    async removeValues(keys) {
      if (keys.length === 0) return;
      await storage.multiRemove(keys.map((key) => prefix + key)).catch(throwWriteError);
    },
  };
}

export function createUserStorage(storage: KeyValueStorage, userId: string): UserStorage {
  const writer = createStorageWriter(storage, getUserKeyPrefix(userId));
  const enqueueTask = createTaskQueue();
  let isClosed = false;

  return {
    enqueueWrite: (task) => enqueueTask(() => (isClosed ? undefined : task(writer))),
    close: () =>
      enqueueTask(() => {
        isClosed = true;
      }),
  };
}
