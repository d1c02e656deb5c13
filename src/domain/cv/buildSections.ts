import type { CvEntry, CvSection, CvSource, SectionKind } from '../../types/cv.types';
import type { Evidence, EvidenceKind } from '../../types/evidence.types';
import type { Profile } from '../../types/profile.types';
import { itemsOfKind } from '../evidence/ordering';
import { bulletLine, withItems } from './body';
import { sourceOf, summarySource } from './wording';

export const HEADINGS: Record<SectionKind, string> = {
  summary: 'Summary',
  job: 'Experience',
  achievements: 'Achievements',
  education: 'Education',
  courses: 'Courses and certificates',
  skills: 'Skills',
  tools: 'Tools',
  custom: '',
};

/** Sorts as text: a current job last, then by its end and its start. */
export function recency(entry: CvEntry | undefined): string {
  const end = entry?.current ? '9999' : (entry?.endDate ?? entry?.startDate ?? '');
  return `${end.padEnd(7)}${entry?.startDate ?? ''}`;
}

function newestFirst(sections: CvSection[]): CvSection[] {
  return sections.sort((a, b) => recency(b.entry).localeCompare(recency(a.entry)));
}

function entrySection(kind: SectionKind, source: CvSource, bullets: CvSource[] = []): CvSection {
  const lines = [source.text, ...bullets.map(({ text }) => bulletLine(text))];
  return {
    key: source.evidenceId,
    kind,
    heading: HEADINGS[kind],
    entry: source.entry,
    body: lines.filter(Boolean).join('\n'),
    sources: [source, ...bullets],
  };
}

function listSection(kind: SectionKind, sources: CvSource[]): CvSection[] {
  const texts = sources.map(({ text }) => text);
  const body = withItems(kind, '', texts);
  return body ? [{ key: kind, kind, heading: HEADINGS[kind], body, sources }] : [];
}

export function blankSection(key: string, kind: SectionKind, heading = HEADINGS[kind]): CvSection {
  const hasEntry = kind === 'job' || kind === 'education';
  const entry = hasEntry ? { title: '', organisation: '', current: false } : undefined;
  return { key, kind, heading, entry, body: '', sources: [] };
}

/** A CV's sections from evidence. The summary is always there, if only to be written later. */
export function buildSections(
  profile: Profile | undefined,
  evidence: readonly Evidence[],
): CvSection[] {
  const items = [...evidence].sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  const all = (kind: EvidenceKind): CvSource[] =>
    items.filter((item) => item.kind === kind).map(sourceOf);
  const jobs = all('experience');
  const linked = new Map(jobs.map((job): [string, CvSource[]] => [job.evidenceId, []]));
  const unlinked: CvSource[] = [];
  for (const item of items) {
    if (item.kind === 'achievement')
      (linked.get(item.experienceId ?? '') ?? unlinked).push(sourceOf(item));
  }
  const summary = summarySource(profile);
  return [
    {
      key: 'summary',
      kind: 'summary',
      heading: HEADINGS.summary,
      body: summary.text,
      sources: [summary],
    },
    ...newestFirst(jobs.map((job) => entrySection('job', job, linked.get(job.evidenceId)))),
    ...listSection('achievements', unlinked),
    ...newestFirst(all('education').map((degree) => entrySection('education', degree))),
    ...listSection('courses', itemsOfKind('course', evidence).map(sourceOf)),
    ...listSection('skills', all('skill')),
    ...listSection('tools', all('tool')),
  ];
}
