import { getEvidenceTitle } from '@/domain/evidence/describe';
import type { Evidence, EvidenceFields, EvidenceFieldsOf } from '@/types/evidence.types';
import { getJobId, type CareerPreview, type PreviewItem } from './careerPreview';
import { replaceItem } from './previewEdits';
import type { GroupKey } from './previewGroups';

type Achievement = EvidenceFieldsOf<'achievement'>;

const SENTENCE_BOUNDARY = /(?<=[\p{Ll}\d%)]{3}[.!?]) (?=\p{Lu})|; | [•·] |\n+/u;

/** Swaps the title with the employer, or the qualification with the institution. */
export function swapNames(fields: EvidenceFields): EvidenceFields {
  if (fields.kind === 'experience')
    return { ...fields, title: fields.employer, employer: fields.title };
  if (fields.kind === 'education')
    return { ...fields, qualification: fields.institution, institution: fields.qualification };
  return fields;
}

/** Splits before the word at `wordIndex` or, without one, between sentences. */
export function splitAchievement(fields: Achievement, wordIndex?: number): Achievement[] {
  const words = fields.text.split(' ');
  const texts =
    wordIndex === undefined
      ? fields.text.split(SENTENCE_BOUNDARY)
      : [words.slice(0, wordIndex).join(' '), words.slice(wordIndex).join(' ')];
  return texts.map((text, index) => ({
    ...fields,
    text,
    metric: index === 0 ? fields.metric : undefined,
  }));
}

/** Turns each line of the summary of the job `jobId` into an achievement. */
export function convertSummaryToBullets(
  jobId: string,
  fields: EvidenceFieldsOf<'experience'>,
): EvidenceFields[] {
  const achievements = fields.summary
    .split('\n')
    .map((text): Achievement => ({ kind: 'achievement', experienceId: jobId, text }));
  return [{ ...fields, summary: '' }, ...achievements];
}

/** Returns the achievement that is listed after `item` under the same job. */
export function findNextAchievement(
  items: readonly PreviewItem[],
  item: PreviewItem,
): PreviewItem | undefined {
  return items
    .slice(items.findIndex(({ id }) => id === item.id) + 1)
    .find(
      ({ fields }) =>
        fields.kind === 'achievement' && fields.experienceId === getJobId(item.fields),
    );
}

export function joinWithNextAchievement(
  preview: CareerPreview,
  item: PreviewItem,
  evidence: readonly Evidence[],
): CareerPreview {
  const next = findNextAchievement(preview.items, item);
  if (item.fields.kind !== 'achievement' || next?.fields.kind !== 'achievement') return preview;
  const text = `${item.fields.text} ${next.fields.text}`;
  const metric = item.fields.metric ?? next.fields.metric;
  const withoutNext = replaceItem(preview, next.id, [], evidence);
  return replaceItem(withoutNext, item.id, [{ ...item.fields, text, metric }], evidence);
}

function getOrganisation(fields: EvidenceFields): string {
  if (fields.kind === 'experience') return fields.employer;
  if (fields.kind === 'education') return fields.institution;
  return (fields.kind === 'course' && fields.provider) || '';
}

/** Carries the name, the organisation and the dates over to another kind of item. */
export function convertToGroup(fields: EvidenceFields, group: GroupKey): EvidenceFields {
  const name = getEvidenceTitle(fields);
  const organisation = getOrganisation(fields);
  const hasPeriod = fields.kind === 'experience' || fields.kind === 'education';
  const startDate = hasPeriod ? fields.startDate : undefined;
  const completedDate = fields.kind === 'course' ? fields.completedDate : undefined;
  const endDate = hasPeriod ? fields.endDate : completedDate;
  switch (group) {
    case 'experience':
    case 'volunteering':
    case 'project': {
      const category = group === 'experience' ? undefined : group;
      if (fields.kind === 'experience') return { ...fields, category };
      const period = { startDate, endDate, current: false };
      return {
        kind: 'experience',
        category,
        title: name,
        employer: organisation,
        summary: '',
        ...period,
      };
    }
    case 'education':
      return { kind: group, qualification: name, institution: organisation, startDate, endDate };
    case 'course':
      return { kind: group, name, provider: organisation, completedDate: endDate };
    case 'achievement':
      return { kind: group, text: [name, organisation].filter(Boolean).join(', ') };
    case 'language':
      return { kind: 'skill', name, isLanguage: true };
    case 'skill':
    case 'tool':
      return { kind: group, name, group: 'group' in fields ? fields.group : undefined };
  }
}
