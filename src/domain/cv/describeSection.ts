import type { CvEntry, CvSection } from '../../types/cv.types';
import { formatMonthRange } from '../../utils/months';
import { joinDetails } from '../../utils/text';

export function headingLabel(heading: string): string {
  return heading.trim() || 'Untitled section';
}

/** `Analyst, Northwind` for a job or a degree; otherwise the heading. */
export function getSectionLabel({ heading, entry }: Pick<CvSection, 'heading' | 'entry'>): string {
  if (!entry) return headingLabel(heading);
  return (
    [entry.title.trim(), entry.organisation.trim()].filter(Boolean).join(', ') || 'Untitled entry'
  );
}

/** `Northwind · Leeds · Feb 2023 - Present`. */
export function entryDetails(entry: CvEntry): string {
  const dates = formatMonthRange(entry.startDate, entry.endDate, entry.current);
  return joinDetails(entry.organisation, entry.location, dates);
}

/** An entry's facts above some of its text, for comparing two versions. */
export function formatEntryWithText(entry: CvEntry | undefined, text: string): string {
  return [entry?.title, entry && entryDetails(entry), text].filter(Boolean).join('\n');
}
