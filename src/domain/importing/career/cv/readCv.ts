import { joinCareers, type Career } from '../career';
import { formatSourceLines, getLineText, type CvLine } from '../lines/cvLine';
import { findStructure } from '../structure/findStructure';
import type { ClassifiedLine } from '../structure/types';
import type { Topic } from '../words/headingWords';
import { readAchievements } from './achievements';
import { readContact } from './contact';
import { readCourses } from './courses';
import { readEducation } from './education';
import { DOUBTS } from './doubts';
import { findTopic, guessTopic } from './headings';
import { readJobs } from './jobs';
import { hasLanguageName, readLanguages } from './languages';
import { findAmbiguousDates, inferDateOrder } from './numericDates';
import { detectLanguage, readOutline } from './outline';
import { findPeriod } from './periods';
import { readPersonName } from './personName';
import { readProjects } from './projects';
import { listSections, type Section } from './sections';
import { readSkills } from './skills';
import { namesJob } from './vocabulary';

/** The readers of these sections drop periods, or split their lines into names. */
const TOPICS_WITHOUT_PERIODS: Topic[] = ['skills', 'tools', 'languages', 'courses'];

function readSection({ topic, heading, lines, entries = [] }: Section): Partial<Career> {
  switch (topic) {
    case 'experience':
    case 'volunteering':
      return readJobs(entries);
    case 'projects':
      return readProjects(lines);
    case 'languages':
      return readLanguages(lines);
    case 'education':
      return readEducation(entries);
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

/** Returns the lines of `section` that are dated like a job, and whose period no finding keeps. */
function findStrayPeriods({ topic, lines }: Section): string[] {
  if (!TOPICS_WITHOUT_PERIODS.includes(topic)) return [];
  return lines.flatMap(({ text }, index) => {
    if (!findPeriod(text)?.isRange) return [];
    const header = lines.slice(Math.max(0, index - 1), index + 2).map(getLineText);
    return header.some(namesJob) ? header.join('\n') : [];
  });
}

/** A skill that was taken for a heading would otherwise be lost. */
function isDoubtfulHeading({ role, text }: ClassifiedLine): boolean {
  return role === 'heading' && !findTopic(text) && !guessTopic(text);
}

/** Parses the lines of a CV from any file format. */
export function readCv(sourceLines: readonly CvLine[]): Career {
  const text = sourceLines.map(getLineText).join('\n');
  // Only English puts the month first.
  const dateOrder =
    inferDateOrder(text) ??
    (findAmbiguousDates(text).length > 0 && detectLanguage(text) !== 'en' ? 'dayFirst' : undefined);
  const { person, blocks } = findStructure(sourceLines.map((line) => ({ ...line, dateOrder })));
  const name = readPersonName(person);
  const sections = listSections(blocks, name?.parts.map(({ line }) => line) ?? []).map(
    resolveLanguagesTopic,
  );
  const getLines = (topic: Topic): CvLine[] =>
    sections.flatMap((section) => (section.topic === topic ? section.lines : []));
  const contact = readContact(getLines('contact'), name);
  const summary = [...contact.prose, ...getLines('summary').map(getLineText)].join('\n');
  const profileProvenance = {
    sourceLines: formatSourceLines(getLines('contact')),
    doubts: name && !name.isCertain ? [DOUBTS.name] : undefined,
  };
  return joinCareers([
    // The preview shows only the first few unplaced texts until it is expanded.
    { unplaced: sections.flatMap(findStrayPeriods) },
    { ...contact, profileProvenance },
    { profile: { summary }, outline: readOutline(sections) },
    ...sections.map(readSection),
    { unplaced: blocks.flatMap(({ lines }) => lines.filter(isDoubtfulHeading).map(getLineText)) },
  ]);
}
