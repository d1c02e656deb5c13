import { today } from '../../utils/days';
import { usePolledValue } from './usePolledValue';

/** Returns the local date as `yyyy-mm-dd`, and re-renders after midnight. */
export function useToday(): string {
  return usePolledValue(today);
}
