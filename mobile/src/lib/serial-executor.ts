export type SerialExecutor = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs each task once all earlier tasks have settled. */
export function createSerialExecutor(): SerialExecutor {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
