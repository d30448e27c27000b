const ANY_KEY = Symbol('any key');

/** An in-memory stand-in for AsyncStorage whose reads and writes can be made to fail. */
export function createMemoryStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  const failingReadKeys = new Set();
  const failingWriteKeys = new Set();

  function assertAvailable(failingKeys, operation, key) {
    if (failingKeys.has(ANY_KEY) || failingKeys.has(key)) {
      throw new Error(`simulated ${operation} failure for key ${key}`);
    }
  }

  return {
    items,
    async getItem(key) {
      assertAvailable(failingReadKeys, 'read', key);
      return items.get(key) ?? null;
    },
    async setItem(key, text) {
      assertAvailable(failingWriteKeys, 'write', key);
      items.set(key, text);
    },
    async removeItem(key) {
      assertAvailable(failingWriteKeys, 'write', key);
      items.delete(key);
    },
    failReads(key = ANY_KEY) {
      failingReadKeys.add(key);
    },
    failWrites(key = ANY_KEY) {
      failingWriteKeys.add(key);
    },
    restore() {
      failingReadKeys.clear();
      failingWriteKeys.clear();
    },
  };
}
