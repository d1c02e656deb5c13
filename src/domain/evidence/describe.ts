import type { EvidenceFields, EvidenceKind, ExperienceCategory } from '../../types/evidence.types';
import type { Profile } from '../../types/profile.types';
import { formatMonth, formatMonthRange } from '../../utils/months';
import { countOf, joinDetails } from '../../utils/text';

export const KIND_LABELS: Record<EvidenceKind, { one: string; section: string }> = {
  experience: { one: 'Experience', section: 'Experience' },
  achievement: { one: 'Achievement', section: 'Achievements' },
  education: { one: 'Education', section: 'Education' },
  course: { one: 'Course', section: 'Courses' },
  skill: { one: 'Skill', section: 'Skills' },
  tool: { one: 'Tool', section: 'Tools' },
};

export const LEVEL_LABELS = { basic: 'Basic', working: 'Working', advanced: 'Advanced' } as const;

export const CATEGORY_LABELS: Record<ExperienceCategory, string> = {
  work: 'Work',
  volunteering: 'Volunteering',
  project: 'Project',
};

export function getEvidenceTitle(item: EvidenceFields): string {
  switch (item.kind) {
    case 'experience':
      return item.title;
    case 'achievement':
      return item.text;
    case 'education':
      return item.field ? `${item.qualification}, ${item.field}` : item.qualification;
    default:
      return item.name;
  }
}

export function getEvidenceDetails(item: EvidenceFields): (string | undefined)[] {
  switch (item.kind) {
    case 'experience': {
      const { category = 'work' } = item;
      const origin = [category !== 'work' && CATEGORY_LABELS[category], item.employer];
      return [joinDetails(...origin), formatMonthRange(item.startDate, item.endDate, item.current)];
    }
    case 'achievement':
      return [item.metric];
    case 'education':
      return [item.institution, formatMonthRange(item.startDate, item.endDate), item.grade];
    case 'course':
      return [item.provider, item.completedDate && formatMonth(item.completedDate)];
    case 'skill':
      return [item.proficiency ?? (item.level && LEVEL_LABELS[item.level])];
    case 'tool':
      return [item.yearsUsed === undefined ? undefined : countOf(item.yearsUsed, 'year')];
  }
}

/** `Northwind · Feb 2023 - Present`. Empty when the title says it all. */
export function getEvidenceSubtitle(item: EvidenceFields): string {
  return joinDetails(...getEvidenceDetails(item));
}

/** Returns up to two lines. `phone` starts a line, so that it does not wrap at its spaces. */
export function formatContactDetails({ email, phone, location }: Profile): string {
  return [email, joinDetails(phone, location)].filter(Boolean).join('\n');
}
