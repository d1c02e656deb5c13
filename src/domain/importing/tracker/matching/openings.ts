import { getLinkKey, getRoleKey, getTitleKey } from '@/domain/applications/duplicates';
import type { Application } from '@/types/application.types';
import { dayOf } from '@/utils/days';
import { toPlainWords } from '../plainWords';

/** What tells one job opening from another, normalised for comparison. */
export interface Opening {
  id: string;
  role: string;
  employer: string;
  title: string;
  link?: string;
  town?: string;
  jobId?: string;
  appliedDate?: string;
  /** The date of applying was still in the future when the application was last saved. */
  isDateImpossible: boolean;
}

type OpeningFields = Pick<
  Application,
  'title' | 'employer' | 'url' | 'location' | 'appliedDate'
> & { updatedAt?: string };

export function describeOpening(id: string, fields: OpeningFields, jobId?: string): Opening {
  const { title, employer, url, location, appliedDate, updatedAt } = fields;
  return {
    id,
    role: getRoleKey(fields),
    employer: employer.toLowerCase(),
    title: getTitleKey(title),
    link: getLinkKey(url),
    town: location && toPlainWords(location.split(/[,(/]/, 1)[0] ?? ''),
    jobId: jobId && toPlainWords(jobId),
    appliedDate,
    isDateImpossible: Boolean(appliedDate && updatedAt && appliedDate > dayOf(updatedAt)),
  };
}

/** Returns `undefined` if either value is unknown. */
export function compareKnown(first?: string, second?: string): boolean | undefined {
  return first && second ? first === second : undefined;
}

/** For two openings of one role: they are the same unless something known tells them apart. */
export function isSameOpening(first: Opening, second: Opening): boolean {
  return (
    compareKnown(first.jobId, second.jobId) ??
    compareKnown(first.link, second.link) ??
    (compareKnown(first.appliedDate, second.appliedDate) !== false &&
      compareKnown(first.town, second.town) !== false)
  );
}

/** Returns, by row id, the id of the stored application or earlier row that the row repeats. */
export function findDuplicates(
  rows: readonly Opening[],
  stored: readonly Opening[],
): Map<string, string> {
  const originalsByRole = new Map<string, Opening[]>();
  const originalIds = new Map<string, string>();
  [...stored, ...rows].forEach((opening, index) => {
    const originals = originalsByRole.get(opening.role) ?? [];
    const original =
      index >= stored.length && originals.find((other) => isSameOpening(opening, other));
    if (original) originalIds.set(opening.id, original.id);
    else originals.push(opening);
    originalsByRole.set(opening.role, originals);
  });
  return originalIds;
}
