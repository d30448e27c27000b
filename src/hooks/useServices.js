import { useContext } from 'react';
import { ServicesContext } from './contexts.js';

/** Returns the services that the entry point handed to this root. */
export function useServices() {
  return useContext(ServicesContext);
}
