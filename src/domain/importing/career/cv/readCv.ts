import { joinCareers, type Career } from '../career';
import { formatSourceLines, getLineText, type CvLine } from '../lines/cvLine';
import type { Topic } from '../words/headingWords';
import { readAchievements } from './achievements';
import { readContact } from './contact';
import { readCourses } from './courses';
import { namesQualification } from './degrees';
import { readEducation } from './education';
import { DOUBTS } from './doubts';
import { findJobEntries, type JobEntry } from './jobEntries';
import { readJobs } from './jobs';
import { hasLanguageName, readLanguages } from './languages';
import { inferDateOrder } from './numericDates';
import { readOutline } from './outline';
import { findPeriod } from './periods';
import { findPersonName } from './personName';
import { readProjects } from './projects';
import { splitSections, type Section } from './sections';
import { readSkills } from './skills';
import { namesJob } from './vocabulary';

/** Sections that can hold jobs or degrees whose own heading is missing or was not recognised. */
const TOPICS_WITH_UNHEADED_ENTRIES: Topic[] = ['contact', 'summary', 'skills', 'tools', 'other'];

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
    for (const line of [entry.header, entry.placeLine ?? [], entry.body].flat())
      sections.at(-1)?.lines.push(line);
  }
  return sections.length > 1 ? sections : [section];
}

function readSection({ topic, heading, lines }: Section): Partial<Career> {
  switch (topic) {
    case 'experience':
      return readJobs(lines);
    case 'volunteering':
      return readJobs(lines, 'volunteering');
    case 'projects':
      return readProjects(lines);
    case 'languages':
      return readLanguages(lines);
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
      return { unplaced: [[heading ?? [], lines].flat().map(getLineText).join('\n')] };
    default:
      return {};
  }
}

/** "Languages" can also head programming languages. */
function resolveLanguagesTopic(section: Section): Section {
  const isSkillList =
    section.topic === 'languages' && !section.lines.some(({ text }) => hasLanguageName(text));
  return isSkillList ? { ...section, topic: 'skills' } : section;
}

/** Parses the lines of a CV from any file format. */
export function readCv(sourceLines: readonly CvLine[]): Career {
  const dateOrder = inferDateOrder(sourceLines.map(getLineText).join('\n'));
  const lines = sourceLines.map((line) => ({ ...line, dateOrder }));
  const name = findPersonName(lines);
  const sections = splitSections(lines, name?.lines[0])
    .map(resolveLanguagesTopic)
    .flatMap(extractUnheadedEntries);
  const getLines = (topic: Topic): CvLine[] =>
    sections.flatMap((section) => (section.topic === topic ? section.lines : []));
  const contact = readContact(getLines('contact'), name);
  const summary = [...contact.prose, ...getLines('summary').map(getLineText)].join('\n');
  const profileProvenance = {
    sourceLines: formatSourceLines(getLines('contact')),
    doubts: name && !name.isCertain ? [DOUBTS.name] : undefined,
  };
  return joinCareers([
    { ...contact, profileProvenance },
    { profile: { summary }, outline: readOutline(sections) },
    ...sections.map(readSection),
  ]);
}
