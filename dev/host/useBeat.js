import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 50;

/** Returns the transport's position in beats, and re-renders while it moves. */
export function useBeat(getBeat) {
  const [beat, setBeat] = useState(0);

  useEffect(() => {
    const timer = setInterval(() => setBeat(Math.max(0, getBeat())), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getBeat]);

  return beat;
}
