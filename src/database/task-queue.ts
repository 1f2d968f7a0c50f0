export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time in call order. */
export function createTaskQueue(): TaskQueue {
  let queueTail: Promise<unknown> = Promise.resolve();
  return function enqueueTask(task) {
    // The caller receives a rejection through its own result; the next task runs either way.
    const result = queueTail.then(task, task);
    queueTail = result;
    return result;
  };
}
