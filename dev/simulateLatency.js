/** Resolves after `durationMs`. With 0 it sets no timer, so tests need not advance one. */
export async function simulateLatency(durationMs) {
  if (durationMs > 0) {
    await new Promise((resolve) => setTimeout(resolve, durationMs));
  }
}
