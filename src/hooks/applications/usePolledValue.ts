import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 10_000;

/** Re-renders when the result of `readValue`, which must be a stable function, changes. */
export function usePolledValue(readValue: () => string): string {
  const [value, setValue] = useState(readValue);
  useEffect(() => {
    const timer = setInterval(() => setValue(readValue()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [readValue]);
  return value;
}
