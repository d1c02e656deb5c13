import { useState } from 'react';

/**
 * Returns the prop `value`, or while `isActive` its last value before that. A preview uses it so
 * that its rows do not react to its own writes.
 */
export function useSnapshotWhile<Value extends object>(isActive: boolean, value: Value): Value {
  const [snapshot, setSnapshot] = useState(value);
  if (!isActive && snapshot !== value) setSnapshot(value);
  return isActive ? snapshot : value;
}
