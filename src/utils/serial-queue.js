/**
 * Returns enqueueTask(task), which runs async tasks one at a time in call order
 * and settles as its task does.
 */
export function createSerialQueue() {
  let tail = Promise.resolve();

  return function enqueueTask(task) {
    const result = tail.then(task);
    tail = result.catch(() => {
      // The caller receives the rejection through result.
    });
    return result;
  };
}
