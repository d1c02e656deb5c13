import { joinCareers, type Career } from '../career';
import { sentenceOf, type CvLine } from '../lines/cvLine';
import { readAchievements } from './achievements';
import { readContact } from './contact';
import { readCourses } from './courses';
import { namesQualification } from './degrees';
import { readEducation } from './education';
import { classifyLines } from './entryLines';
import type { Topic } from './headings';
import { findJobEntries, type JobEntry } from './jobEntries';
import { readJobs } from './jobs';
import { findAmbiguousDates, inferDateOrder } from './numericDates';
import { findPeriod } from './periods';
import { sectionsOf, type Section } from './sections';
import { readSkills } from './skills';
import { namesJob } from './vocabulary';

/** Sections that can hold jobs or degrees whose own heading is missing or was not recognised. */
const TOPICS_WITH_UNHEADED_ENTRIES: Topic[] = ['contact', 'summary', 'skills', 'tools', 'other'];
const DATED_TOPICS: Topic[] = ['experience', 'education', 'courses'];

/** Returns the topic that an entry's header shows. `previousTopic` is that of the entry above it. */
function inferTopic({ period, header, role }: JobEntry, previousTopic?: Topic): Topic | undefined {
  if (!period?.isRange) return undefined;
  const pieces = header.flatMap((line) => line.pieces);
  if (pieces.some((piece) => namesQualification(piece) && !/, [A-Z]{2}$/.test(piece)))
    return 'education';
  const continuesJobs = previousTopic === 'experience' && role.title && role.employer;
  return continuesJobs || namesJob(role.title?.text ?? '') ? 'experience' : undefined;
}

/** Moves entries with a date range and a job title or a qualification into sections of their own. */
function extractUnheadedEntries(section: Section): Section[] {
  if (!TOPICS_WITH_UNHEADED_ENTRIES.includes(section.topic)) return [section];
  if (!section.lines.some(({ text }) => findPeriod(text))) return [section];
  const { leadingLines, entries } = findJobEntries(section.lines);
  const sections: Section[] = [{ ...section, lines: leadingLines }];
  for (const entry of entries) {
    const topic = inferTopic(entry, sections.at(-1)?.topic) ?? section.topic;
    if (sections.at(-1)?.topic !== topic) sections.push({ ...section, topic, lines: [] });
    for (const line of [...entry.header, ...entry.body]) sections.at(-1)?.lines.push(line);
  }
  return sections.length > 1 ? sections : [section];
}

function readSection({ topic, heading, lines }: Section): Partial<Career> {
  switch (topic) {
    case 'experience':
      return readJobs(lines);
    case 'education':
      return readEducation(lines);
    case 'courses':
      return readCourses(lines);
    case 'skills':
      return readSkills(lines, 'skill');
    case 'tools':
      return readSkills(lines, 'tool');
    case 'achievements':
      return readAchievements(lines);
    case 'other':
      return { unplaced: [[heading ?? [], lines].flat().map(sentenceOf).join('\n')] };
    default:
      return {};
  }
}

/** Returns a note for each entry date that loses its month because the date order is unknown. */
function describeAmbiguousDates(sections: readonly Section[]): string[] {
  const dates = sections
    .filter(({ topic }) => DATED_TOPICS.includes(topic))
    .flatMap(({ topic, lines }) => {
      const ambiguousLines = lines.filter(({ text }) => findAmbiguousDates(text).length > 0);
      return classifyLines(ambiguousLines).filter(({ period }) => topic !== 'experience' || period);
    })
    .flatMap(({ text }) => findAmbiguousDates(text));
  return [...new Set(dates)].map(
    (date) =>
      `In “${date}”, either number could be the month, so only the year was kept. Edit that item to add the month.`,
  );
}

/** Parses the lines of a CV from any file format. */
export function readCv(lines: readonly CvLine[]): Career {
  const dateOrder = inferDateOrder(lines.map(sentenceOf).join('\n'));
  const sections = sectionsOf(lines)
    .flatMap(extractUnheadedEntries)
    .map((section) => ({
      ...section,
      lines: section.lines.map((line) => ({ ...line, dateOrder })),
    }));
  const getLines = (topic: Topic): CvLine[] =>
    sections.flatMap((section) => (section.topic === topic ? section.lines : []));
  const contact = readContact(getLines('contact'));
  const summary = [...contact.prose, ...getLines('summary').map(sentenceOf)].join('\n');
  const problems = dateOrder ? [] : describeAmbiguousDates(sections);
  return joinCareers([contact, { profile: { summary }, problems }, ...sections.map(readSection)]);
}
