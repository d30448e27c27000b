import { useContext } from 'react';
import { LayoutContext } from './contexts.js';

/** Returns the result of `getLayout` for this root's measured size. */
export function useLayout() {
  return useContext(LayoutContext);
}
