import { useEffect, useState } from 'react';
import { useServices } from './useServices.js';

/** Returns the time in epoch milliseconds, and re-renders every `intervalMs` to update it. */
export function useCurrentTime(intervalMs) {
  const { getCurrentTimeMs } = useServices();
  const [currentTimeMs, setCurrentTimeMs] = useState(() => getCurrentTimeMs());

  useEffect(() => {
    const timer = setInterval(() => setCurrentTimeMs(getCurrentTimeMs()), intervalMs);
    return () => clearInterval(timer);
  }, [getCurrentTimeMs, intervalMs]);

  return currentTimeMs;
}
