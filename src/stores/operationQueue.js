/**
 * Returns `enqueue(operation)`, which runs `operation` after all earlier ones and resolves to its
 * result. An operation must not reject.
 */
export function createOperationQueue() {
  let lastOperation = Promise.resolve();

  return function enqueue(operation) {
    lastOperation = lastOperation.then(operation);
    return lastOperation;
  };
}
