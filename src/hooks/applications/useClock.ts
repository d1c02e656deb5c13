import { lightFormat } from 'date-fns/lightFormat';
import { useMemo } from 'react';
import type { Clock } from '../../domain/applications/clock';
import { usePolledValue } from './usePolledValue';

function readLocalMinute(): string {
  return lightFormat(new Date(), 'yyyy-MM-dd HH:mm');
}

/** Re-renders once a minute. */
export function useClock(): Clock {
  const localMinute = usePolledValue(readLocalMinute);
  return useMemo(() => {
    const [today = '', time = ''] = localMinute.split(' ');
    return { today, time };
  }, [localMinute]);
}
