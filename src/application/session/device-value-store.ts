import type * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { StoredValues, UserStorage } from '@application/sync/user-storage';
import { validateValue } from '@application/sync/validate-value';
import type { DeviceValueStore } from './user-session';

/** A stored value that `schema` rejects loads as null: the app can produce each of these values again. */
export function createDeviceValueStore<Value>(
  name: string,
  schema: z.ZodType<Value>,
  storage: UserStorage,
  storedValues: StoredValues,
): DeviceValueStore<Value> {
  const key = `values/${name}`;
  let storedValue: Value | null = schema.safeParse(storedValues.get(key)).data ?? null;
  const store = createStore<{ value: Value | null }>(() => ({ value: storedValue }));

  async function saveValue(input: Value | null): Promise<void> {
    const value = input === null ? null : validateValue(schema, key, input);
    const write = storage.enqueueWrite(async (writer) => {
      await (value === null ? writer.removeValues([key]) : writer.setValues([[key, value]]));
      storedValue = value;
    });
    store.setState({ value });
    const optimisticState = store.getState();
    try {
      await write;
    } finally {
      const isLatestWrite = store.getState() === optimisticState;
      if (isLatestWrite && storedValue !== value) store.setState({ value: storedValue });
    }
  }

  return { getState: store.getState, getInitialState: store.getInitialState, subscribe: store.subscribe, saveValue };
}
