/**
 * Returns a version of the async `action` that does nothing while an earlier call is in progress.
 * The system's pickers and share sheet reject a second request, which a double tap would make.
 */
export function ignoreOverlappingCalls(action) {
  let isInProgress = false;

  return async function runAction(...args) {
    if (isInProgress) {
      return undefined;
    }
    isInProgress = true;
    try {
      return await action(...args);
    } finally {
      isInProgress = false;
    }
  };
}
