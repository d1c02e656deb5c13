import { joinCareers, type Career } from '../career';
import { formatSourceLines, getLineText, type CvLine } from '../lines/cvLine';
import type { Topic } from '../words/headingWords';
import { readAchievements } from './achievements';
import { readContact } from './contact';
import { readCourses } from './courses';
import { readEducation } from './education';
import { DOUBTS } from './doubts';
import { readJobs } from './jobs';
import { hasLanguageName, readLanguages } from './languages';
import { findAmbiguousDates, inferDateOrder } from './numericDates';
import { detectLanguage, readOutline } from './outline';
import { findPersonName } from './personName';
import { readProjects } from './projects';
import { splitSections, type Section } from './sections';
import { readSkills } from './skills';
import { extractUnheadedEntries, findStrayPeriods } from './unheadedEntries';

function readSection({ topic, heading, lines, isInferred }: Section): Partial<Career> {
  switch (topic) {
    case 'experience':
      return readJobs(lines, { isInferred });
    case 'volunteering':
      return readJobs(lines, { category: 'volunteering' });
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
  const text = sourceLines.map(getLineText).join('\n');
  // Only English puts the month first.
  const dateOrder =
    inferDateOrder(text) ??
    (findAmbiguousDates(text).length > 0 && detectLanguage(text) !== 'en' ? 'dayFirst' : undefined);
  const lines = sourceLines.map((line) => ({ ...line, dateOrder }));
  const name = findPersonName(lines);
  const sections = extractUnheadedEntries(
    splitSections(lines, name?.lines[0]).map(resolveLanguagesTopic),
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
  ]);
}
