import { useServices } from './useServices.js';

/** An extension cannot read the system's text size, and scaled text would be invisible there. */
export function useAllowsFontScaling() {
  return !useServices().host;
}
