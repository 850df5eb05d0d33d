/** Returns a function that runs tasks one at a time. A rejected task blocks no other. */
export function createSerialQueue() {
  let tail: Promise<unknown> = Promise.resolve();

  return function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
