const MAX_CACHE_SIZE = 4000;

/** Caches the results of `calculateValue` by key. The cache is cleared when it reaches MAX_CACHE_SIZE. */
export function memoizeByKey<Value>(calculateValue: (key: string) => Value): (key: string) => Value {
  const cache = new Map<string, Value>();
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    const value = calculateValue(key);
    cache.set(key, value);
    return value;
  };
}

/** Returns a getter that calls `createValue` on its first call only. */
export function memoizeValue<Value extends object>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
