import { createContext, useContext } from 'react';
import { getSectionDirection, getSectionLayout } from '../domain/editLayout.js';

/** The `{ width, height }` that an Edit panel, or one section of it, may fill. */
export const PanelSizeContext = createContext(null);

/** Returns the `size` of the surrounding panel or section, and how controls fit into it. */
export function usePanelLayout() {
  const size = useContext(PanelSizeContext);
  return { size, sectionDirection: getSectionDirection(size), ...getSectionLayout(size) };
}
