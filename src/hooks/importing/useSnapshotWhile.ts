import { useState } from 'react';

/**
 * Returns `value`, or while `isActive` the value from when it became active. A preview uses it so
 * that its rows are not recomputed after every saved batch.
 */
export function useSnapshotWhile<Value extends object>(isActive: boolean, value: Value): Value {
  const [snapshot, setSnapshot] = useState<Value>();
  if (isActive && !snapshot) setSnapshot(value);
  if (!isActive && snapshot) setSnapshot(undefined);
  return snapshot ?? value;
}
