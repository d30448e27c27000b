import { useEffect, useState } from 'react';
import { useServices } from './useServices.js';

/** Returns the time in epoch milliseconds, and re-renders every `intervalMs` to update it. */
export function useCurrentTime(intervalMs) {
  const { getCurrentTime } = useServices();
  const [currentTimeMs, setCurrentTimeMs] = useState(() => getCurrentTime());

  useEffect(() => {
    const timer = setInterval(() => setCurrentTimeMs(getCurrentTime()), intervalMs);
    return () => clearInterval(timer);
  }, [getCurrentTime, intervalMs]);

  return currentTimeMs;
}
