export type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** Returns a function that runs tasks one at a time, in order. A rejected task does not stop the later ones. */
export function createTaskQueue(): EnqueueTask {
  let lastTaskSettled: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTaskSettled.then(task);
    lastTaskSettled = result.catch(() => undefined);
    return result;
  };
}
