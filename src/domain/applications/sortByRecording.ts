import type { StatusEvent } from '../../types/application.types';
import { compareText } from '../../utils/text';
import { getStatusRank } from './stages';

/** `at` comes from a device's clock, which may be wrong, so each move follows the one that it continues. */
export function sortByRecording(events: readonly StatusEvent[]): StatusEvent[] {
  const remaining = [...events].sort(
    (a, b) => compareText(a.at, b.at) || getStatusRank(a.to) - getStatusRank(b.to),
  );
  const sorted: StatusEvent[] = [];
  while (remaining.length > 0) {
    const index = remaining.findIndex(({ from }) => from === sorted.at(-1)?.to);
    sorted.push(...remaining.splice(Math.max(index, 0), 1));
  }
  return sorted;
}
