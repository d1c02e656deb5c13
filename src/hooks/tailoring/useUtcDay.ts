import { now } from '../../utils/days';
import { usePolledValue } from '../applications/usePolledValue';

function getUtcDay(): string {
  return now().slice(0, 'yyyy-mm-dd'.length);
}

/** Returns the day by which plan periods count, and re-renders when it changes. */
export function useUtcDay(): string {
  return usePolledValue(getUtcDay);
}
