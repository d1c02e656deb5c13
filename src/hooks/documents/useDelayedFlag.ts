import { useEffect, useState } from 'react';

/** Returns true once `isSet` has been true for `delayMs` without interruption. */
export function useDelayedFlag(isSet: boolean, delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isSet) return undefined;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [isSet, delayMs]);
  return isSet && hasElapsed;
}
