import { useContext } from 'react';
import { StoresContext } from './contexts.js';

/** Returns this root's stores without subscribing to them. */
export function useStores() {
  return useContext(StoresContext);
}
