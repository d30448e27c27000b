const SLICE_DURATION_MS = 4;

/**
 * Returns `yieldIfDue()`, for a long task to await between steps. Once a slice is used up, it lets
 * touches and frames run first.
 */
export function createTimeSlicer() {
  let sliceStartMs = performance.now();

  return async function yieldIfDue() {
    if (performance.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
  };
}
