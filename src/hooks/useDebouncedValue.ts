import { startTransition, useEffect, useState } from 'react';

const PAUSE_MS = 80;

/** The value as of the last short pause, so that work done on it never holds up a keystroke. */
export function useDebouncedValue<Value extends object>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setDebouncedValue(value)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
