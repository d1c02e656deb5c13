import type { Topic } from '../words/headingWords';
import { namesQualification } from './degrees';
import { findJobEntries, getEntryLines, type JobEntry } from './jobEntries';
import { findPeriod } from './periods';
import type { Section } from './sections';
import { isJobTitle, namesJob, namesOrganisation, namesSchool } from './vocabulary';

/** Sections that can hold jobs or degrees whose own heading is missing or was not recognised. */
const TOPICS_WITH_UNHEADED_ENTRIES: Topic[] = [
  'contact',
  'summary',
  'skills',
  'tools',
  'languages',
  'other',
];

/** Returns the topic that an entry's header shows. Weaker signs of a job count if `expectsJob`. */
function inferTopic({ period, header, role }: JobEntry, expectsJob: boolean): Topic | undefined {
  const [title = '', employer = ''] = [role.title?.text, role.employer?.text];
  const pieces = header.flatMap((line) => line.pieces);
  const hasSchool = pieces.some(namesSchool);
  const hasQualification = pieces.some(
    (piece) => namesQualification(piece) && !/, [A-Z]{2}$/.test(piece),
  );
  if (!period) return undefined;
  if (hasQualification && (hasSchool || (period.isRange && !isJobTitle(title)))) return 'education';
  if (!period.isRange)
    return expectsJob && isJobTitle(title) && employer ? 'experience' : undefined;
  return namesJob(title) || (expectsJob && title && employer && !hasSchool)
    ? 'experience'
    : undefined;
}

function hasDates({ lines }: Section): boolean {
  return lines.some(({ text }) => findPeriod(text));
}

function extractEntries(section: Section, hasJobSection: boolean): Section[] {
  const isEducation = section.topic === 'education';
  const mayHoldEntries = isEducation
    ? !hasJobSection
    : TOPICS_WITH_UNHEADED_ENTRIES.includes(section.topic);
  if (!mayHoldEntries || !hasDates(section)) return [section];
  const { leadingLines, entries } = findJobEntries(section.lines);
  const sections: Section[] = [{ ...section, lines: leadingLines }];
  for (const entry of entries) {
    const { title, employer } = entry.role;
    const isKnownRole = namesJob(title?.text ?? '') || namesOrganisation(employer?.text ?? '');
    const expectsJob = sections.at(-1)?.topic === 'experience' || (isKnownRole && !hasJobSection);
    // A course can be named after a job, but has a school or no duties.
    const isCourse =
      isEducation &&
      (entry.body.length === 0 || getEntryLines(entry).some(({ text }) => namesSchool(text)));
    const topic = (isCourse ? undefined : inferTopic(entry, expectsJob)) ?? section.topic;
    if (sections.at(-1)?.topic !== topic)
      sections.push({ ...section, topic, isInferred: hasJobSection || isEducation, lines: [] });
    for (const line of getEntryLines(entry)) sections.at(-1)?.lines.push(line);
  }
  return sections.length > 1 ? sections : [section];
}

/** Moves dated entries with a job title or a qualification into sections of their own. */
export function extractUnheadedEntries(sections: readonly Section[]): Section[] {
  const hasJobSection = sections.some(
    (section) => section.topic === 'experience' && hasDates(section),
  );
  return sections.flatMap((section) => extractEntries(section, hasJobSection));
}
