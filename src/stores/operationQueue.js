/**
 * Returns `enqueueOperation(operation)`, which runs `operation` after all earlier ones and resolves to its
 * result. An operation must not reject.
 */
export function createOperationQueue() {
  let lastOperation = Promise.resolve();

  return function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation);
    return lastOperation;
  };
}
