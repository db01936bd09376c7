import { useEffect, useState } from 'react';

/** Milliseconds since `since`. The device's clock is trusted to measure time, never to tell it. */
export function useElapsed(since: number, tickMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);
  return Math.max(0, now - since);
}
