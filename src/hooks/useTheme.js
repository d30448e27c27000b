import { useContext } from 'react';
import { ThemeContext } from './contexts.js';

/** Returns the active entry of `THEMES`. */
export function useTheme() {
  return useContext(ThemeContext);
}
