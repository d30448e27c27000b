import { useShallow } from 'zustand/react/shallow';
import { getVisibleRange } from '../domain/keyboardRange.js';
import { useAppStore } from './useAppStore.js';

/** Returns the keyboard's `{ firstNote, lastNote }`, as the same object until either changes. */
export function useVisibleRange() {
  return useAppStore('keyboard', useShallow(getVisibleRange));
}
