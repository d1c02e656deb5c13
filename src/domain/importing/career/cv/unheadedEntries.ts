import { getLineText } from '../lines/cvLine';
import type { Topic } from '../words/headingWords';
import { namesQualification } from './degrees';
import { findJobEntries, getEntryLines, type JobEntry } from './jobEntries';
import { findPeriod } from './periods';
import { isProse } from './pieces';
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

/** Sections with dated entries of their own, which hold jobs only if no other section does. */
const TOPICS_WITH_DATED_ENTRIES: Topic[] = ['education', 'courses', 'achievements'];
/** The readers of these sections drop periods, or split their lines into names. */
const TOPICS_WITHOUT_PERIODS: Topic[] = ['skills', 'tools', 'languages', 'courses'];

/** Returns the topic that an entry's header shows. Weaker signs of a job count if `expectsJob`. */
function inferTopic({ period, header, role }: JobEntry, expectsJob: boolean): Topic | undefined {
  const [title = '', employer = ''] = [role.title?.text, role.employer?.text];
  const pieces = header.flatMap((line) => line.pieces);
  const hasSchool = pieces.some(namesSchool);
  const hasQualification = pieces.some(namesQualification);
  if (!period) return undefined;
  const isDatedName = period.isRange && !isJobTitle(title) && !pieces.some(isProse);
  if (hasQualification && (hasSchool || isDatedName)) return 'education';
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
  const hasOwnEntries = TOPICS_WITH_DATED_ENTRIES.includes(section.topic);
  const mayHoldEntries = hasOwnEntries
    ? !hasJobSection
    : TOPICS_WITH_UNHEADED_ENTRIES.includes(section.topic);
  if (!mayHoldEntries || !hasDates(section)) return [section];
  const { leadingLines, entries } = findJobEntries(section.lines);
  const sections: Section[] = [{ ...section, lines: leadingLines }];
  for (const entry of entries) {
    const { title, employer } = entry.role;
    const isKnownRole = namesJob(title?.text ?? '') || namesOrganisation(employer?.text ?? '');
    const followsJob = sections.some(({ topic }) => topic === 'experience');
    const expectsJob = followsJob || (isKnownRole && !hasJobSection);
    // A course can be named after a job, but has a school or no duties.
    const isCourse =
      hasOwnEntries &&
      ((entry.body.length === 0 && !followsJob) ||
        [...entry.header, ...entry.body.slice(0, 1)].some(({ text }) => namesSchool(text)));
    const topic = (isCourse ? undefined : inferTopic(entry, expectsJob)) ?? section.topic;
    if (sections.at(-1)?.topic !== topic)
      sections.push({ ...section, topic, isInferred: hasJobSection || hasOwnEntries, lines: [] });
    for (const line of getEntryLines(entry)) sections.at(-1)?.lines.push(line);
  }
  return sections.length > 1 ? sections : [section];
}

/** Returns the lines of `section` that are dated like a job, and whose period no finding keeps. */
export function findStrayPeriods({ topic, lines }: Section): string[] {
  if (!TOPICS_WITHOUT_PERIODS.includes(topic)) return [];
  return lines.flatMap(({ text }, index) => {
    if (!findPeriod(text)?.isRange) return [];
    const header = lines.slice(Math.max(0, index - 1), index + 2).map(getLineText);
    return header.some(namesJob) ? header.join('\n') : [];
  });
}

/** Moves dated entries with a job title or a qualification into sections of their own. */
export function extractUnheadedEntries(sections: readonly Section[]): Section[] {
  const hasJobSection = sections.some(
    (section) => section.topic === 'experience' && hasDates(section),
  );
  return sections.flatMap((section) => extractEntries(section, hasJobSection));
}
