import { useEffect, useState } from 'react';

/** Returns `value`, or its last defined value for `retentionMs` after it becomes undefined. */
export function useRetainedValue<Value>(
  value: Value | undefined,
  retentionMs: number,
): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  const isDefined = value !== undefined;
  if (isDefined && value !== lastValue) setLastValue(value);

  useEffect(() => {
    if (isDefined) return;
    const timer = setTimeout(() => setLastValue(undefined), retentionMs);
    return () => clearTimeout(timer);
  }, [isDefined, retentionMs]);

  return value ?? lastValue;
}
