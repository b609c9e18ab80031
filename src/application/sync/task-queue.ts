/** Runs `task` after every earlier task has settled, and settles as `task` does. */
type EnqueueTask = (task: () => Promise<void> | void) => Promise<void>;

export function createTaskQueue(): EnqueueTask {
  let lastTask = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; later tasks still run.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
