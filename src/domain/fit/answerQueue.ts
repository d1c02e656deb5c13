import { COVERAGES } from '../../types/fit.types';
import type { FitRow } from './assessFit';

/** Returns each requirement once: essentials first and, among equals, the least evidence first. */
export function sortForAnswering(rows: readonly FitRow[]): FitRow[] {
  const getRank = ({ priority, coverage }: FitRow): number =>
    (priority === 'essential' ? 0 : COVERAGES.length) - COVERAGES.indexOf(coverage);
  const distinctRows = new Map(rows.map((row) => [row.requirement, row]));
  return [...distinctRows.values()].sort((first, second) => getRank(first) - getRank(second));
}

/** Returns the first of `rows` without an answer after `previous`, wrapping round to the start. */
export function findNextUnanswered(rows: readonly FitRow[], previous?: FitRow): FitRow | undefined {
  const start = previous ? rows.indexOf(previous) + 1 : 0;
  return [...rows.slice(start), ...rows.slice(0, start)].find(({ answer }) => !answer);
}
