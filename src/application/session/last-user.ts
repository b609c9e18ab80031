import * as z from 'zod';
import type { AuthUser } from '@application/ports/auth-gateway';
import type { KeyValueStorage } from '@application/ports/key-value-storage';
import { deserializeValue, serializeValue } from '@application/sync/user-storage';
import { idSchema } from '@domain/records/record-fields';

// Firebase Auth reloads its stored user over the network before it reports one, and waits up to 60 s for each request
// on a phone. This cache lets the app open meanwhile. Its failures are ignored, because Auth's report replaces it.

const LAST_USER_KEY = 'sprigpot/lastUser';

const userSchema = z.object({ id: idSchema, email: z.string().nullable() });

export async function readLastUser(storage: KeyValueStorage): Promise<AuthUser | null> {
  try {
    const [entry] = await storage.multiGet([LAST_USER_KEY]);
    return userSchema.parse(deserializeValue(entry?.[1] ?? null));
  } catch {
    return null;
  }
}

export async function writeLastUser(storage: KeyValueStorage, user: AuthUser | null): Promise<void> {
  const write = user ? storage.multiSet([[LAST_USER_KEY, serializeValue(user)]]) : storage.multiRemove([LAST_USER_KEY]);
  await write.catch(() => undefined);
}
