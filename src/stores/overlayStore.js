import { createStore } from 'zustand/vanilla';

/** Holds the elements drawn above every screen, by id, in the order in which they opened. */
export function createOverlayStore() {
  return createStore((set, get) => ({
    elementsById: new Map(),

    showOverlay(id, element) {
      set({ elementsById: new Map(get().elementsById).set(id, element) });
    },

    removeOverlay(id) {
      const elementsById = new Map(get().elementsById);
      elementsById.delete(id);
      set({ elementsById });
    },
  }));
}
