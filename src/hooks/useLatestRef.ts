import { useLayoutEffect, useRef, type RefObject } from 'react';

/** For a handler that resumes after an `await`, when the `value` of its own render may be stale. */
export function useLatestRef<Value>(value: Value): Readonly<RefObject<Value>> {
  const valueRef = useRef(value);
  useLayoutEffect(() => {
    valueRef.current = value;
  });
  return valueRef;
}
