interface KeyedQueue {
  /** Runs `task` once every earlier task with the same `key` has settled. */
  enqueueTask<Result>(key: string, task: () => Promise<Result>): Promise<Result>;
}

export function createKeyedQueue(): KeyedQueue {
  const lastResults = new Map<string, Promise<unknown>>();
  return {
    enqueueTask(key, task) {
      const result = (lastResults.get(key) ?? Promise.resolve()).then(task, task);
      lastResults.set(key, result);
      return result.finally(() => {
        if (lastResults.get(key) === result) lastResults.delete(key);
      });
    },
  };
}
