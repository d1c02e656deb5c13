import type { CvSection } from '../../types/cv.types';
import type { SnapshotOf } from '../../types/snapshot.types';
import { mapLines } from '../cv/outline';
import { setLineHidden } from '../lines/lineCommands';
import { countExcessLines } from './pageFit';

export function hideLines(sections: readonly CvSection[], lineIds: readonly string[]): CvSection[] {
  const hiddenIds = new Set(lineIds);
  return mapLines(sections, (line) => (hiddenIds.has(line.id) ? setLineHidden(line, true) : line));
}

/** Counts the lines by which `cv` would exceed its page limit without the lines `hiddenIds`. */
export function countExcessWithout(cv: SnapshotOf<'cv'>, hiddenIds: readonly string[]): number {
  const sections = hideLines(cv.sections, hiddenIds);
  return countExcessLines({ ...cv, sections }, cv.settings.maxPages ?? Infinity);
}

/** Returns the shortest prefix of `candidateIds` without which `cv` fits, or all of them. */
export function proposeLinesToHide(
  cv: SnapshotOf<'cv'>,
  candidateIds: readonly string[],
): string[] {
  let [minCount, maxCount] = [0, candidateIds.length];
  while (minCount < maxCount) {
    const count = Math.floor((minCount + maxCount) / 2);
    if (countExcessWithout(cv, candidateIds.slice(0, count)) === 0) maxCount = count;
    else minCount = count + 1;
  }
  return candidateIds.slice(0, minCount);
}
