import { useStore } from 'zustand';
import { useStores } from './useStores.js';

/** Subscribes to the part of the store `storeName` that `selector` returns. */
export function useAppStore(storeName, selector) {
  return useStore(useStores()[storeName], selector);
}
