import { useEffect, useState } from 'react';
import type { Loadable } from '../types/records.types';
import { useOffline } from './useOffline';

/** The latest result of `read`, which must be memoised. It runs again when the connection changes. */
export function useServerRead<Value>(read: () => Promise<Value>): Loadable<Value> {
  const offline = useOffline();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<Loadable<Value>>({ state: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    const retry = (): void => setAttempt(attempt + 1);
    read().then(
      (value) => isCurrent && setResult({ state: 'ready', value }),
      () => isCurrent && setResult(offline ? { state: 'unavailable' } : { state: 'failed', retry }),
    );
    return () => {
      isCurrent = false;
    };
  }, [read, offline, attempt]);
  return result;
}
