/** Returns a function that runs async tasks one at a time. A failure affects only its own task. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}

/** Lets touches and rendering run between two pieces of synchronous work. */
export function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}
