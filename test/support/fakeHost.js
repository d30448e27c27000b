/** Returns a `host` service whose audio unit has no preset and no mappings. */
export function createFakeHost() {
  return {
    getState: () => ({ mappings: [] }),
    setCurrentPreset: jest.fn(),
    setParameterTouched: jest.fn(),
    subscribeToVisibility: () => () => {},
  };
}
