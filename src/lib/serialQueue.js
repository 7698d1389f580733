/** Returns a function that runs asynchronous tasks one at a time, in call order. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();

  return function enqueue(task) {
    // A task's failure reaches its own caller and does not affect later tasks.
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
