import type { CvSource } from '../../types/cv.types';
import type { Evidence, EvidenceOf } from '../../types/evidence.types';
import type { Profile } from '../../types/profile.types';
import { formatMonth } from '../../utils/months';
import { filledLines } from '../../utils/text';
import { oneLine } from './body';
import { findPhrase } from './phrases';

/** Stands in for an evidence id where a section came from the profile's summary. */
const PROFILE_SOURCE = 'profile';

function listed(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

function paragraphs(text: string): string {
  return filledLines(text).join('\n');
}

/** An achievement with its metric, unless the text already gives it. */
export function achievementWording({ text, metric }: EvidenceOf<'achievement'>): string {
  const line = oneLine(text);
  if (!metric || findPhrase(line.toLowerCase(), metric.toLowerCase()) >= 0) return line;
  return line.endsWith('.') ? `${line.slice(0, -1)} (${metric}).` : `${line} (${metric})`;
}

/** What an item puts on a CV: words for a body and, for a job or a degree, its facts. */
export function sourceOf(item: Evidence): CvSource {
  const evidenceId = item.id;
  switch (item.kind) {
    case 'experience': {
      const { title, employer: organisation, location, startDate, endDate, current } = item;
      const entry = { title, organisation, location, startDate, endDate, current };
      return { evidenceId, text: paragraphs(item.summary), entry };
    }
    case 'education': {
      const { institution: organisation, startDate, endDate, grade } = item;
      const title = listed(item.qualification, item.field);
      const entry = { title, organisation, startDate, endDate, current: false };
      return { evidenceId, text: grade ? `Grade: ${grade}` : '', entry };
    }
    case 'achievement':
      return { evidenceId, text: achievementWording(item) };
    case 'course': {
      const date = item.completedDate ? ` (${formatMonth(item.completedDate)})` : '';
      return { evidenceId, text: oneLine(listed(item.name, item.provider)) + date };
    }
    case 'skill':
    case 'tool':
      return { evidenceId, text: item.name };
  }
}

export function summarySource(profile: Profile | undefined): CvSource {
  return { evidenceId: PROFILE_SOURCE, text: paragraphs(profile?.summary ?? '') };
}
