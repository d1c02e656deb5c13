import type { CvSection } from '../../types/cv.types';
import { groupConsecutiveItems } from '../../utils/arrays';
import { fold } from '../../utils/text';

/** Returns a key that is equal for roles that can print under one employer's name. */
function getEmployerKey({ kind, heading, entry }: CvSection): string | undefined {
  if (kind === 'education' || !entry?.title.trim() || !entry.organisation.trim()) return undefined;
  return `${heading}\n${fold(entry.organisation.trim())}`;
}

/** Splits `sections` into runs of consecutive roles at one employer. Any other section is alone. */
export function groupByEmployer(sections: readonly CvSection[]): CvSection[][] {
  return groupConsecutiveItems(sections, (section, previous) => {
    const key = getEmployerKey(section);
    return key === undefined || key !== getEmployerKey(previous) || Boolean(section.startsNewPage);
  });
}
