import type { KeyValueStorage } from '@application/ports/key-value-storage';

export interface MemoryStorage extends KeyValueStorage {
  /** The stored strings, for inspection and corruption. */
  values: Map<string, string>;
  setWritesFailing(isFailing: boolean): void;
}

export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  let areWritesFailing = false;

  function checkWrite(entryCount: number) {
    if (entryCount === 0) throw new Error('AsyncStorage requires a non-empty array');
    if (areWritesFailing) throw new Error('database or disk is full');
  }

  return {
    values,
    setWritesFailing(isFailing) {
      areWritesFailing = isFailing;
    },
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async multiSet(entries) {
      checkWrite(entries.length);
      for (const [key, value] of entries) values.set(key, value);
    },
    async multiRemove(keys) {
      checkWrite(keys.length);
      for (const key of keys) values.delete(key);
    },
  };
}
