import { joinCareers, type Career } from '../career';
import { sentenceOf, type CvLine } from '../lines/cvLine';
import { readAchievements } from './achievements';
import { readContact } from './contact';
import { readCourses } from './courses';
import { namesQualification } from './degrees';
import { readEducation } from './education';
import { classifyLines } from './entryLines';
import type { Topic } from './headings';
import { jobEntries } from './jobEntries';
import { readJobs } from './jobs';
import { sectionsOf, type Section } from './sections';
import { readSkills } from './skills';
import { namesJob } from './vocabulary';

/** Sections that can hold jobs or degrees whose own heading is missing or was not recognised. */
const TOPICS_WITH_UNHEADED_ENTRIES: Topic[] = ['contact', 'summary', 'skills', 'tools', 'other'];

/** Moves entries with a date range and a job title or a qualification into sections of their own. */
function extractUnheadedEntries(section: Section): Section[] {
  if (!TOPICS_WITH_UNHEADED_ENTRIES.includes(section.topic)) return [section];
  const { opening, jobs } = jobEntries(classifyLines(section.lines));
  const sections: Section[] = [{ ...section, lines: opening }];
  for (const { header, body, period } of jobs) {
    const pieces = period?.isRange ? header.flatMap((line) => line.pieces) : [];
    const isDegree = pieces.some(
      (piece) => namesQualification(piece) && !/, [A-Z]{2}$/.test(piece),
    );
    const fallbackTopic = pieces.some(namesJob) ? 'experience' : section.topic;
    const topic = isDegree ? 'education' : fallbackTopic;
    if (sections.at(-1)?.topic !== topic) sections.push({ ...section, topic, lines: [] });
    for (const line of [...header, ...body]) sections.at(-1)?.lines.push(line);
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

/** What a CV's lines say, whichever kind of file they came from. */
export function readCv(lines: readonly CvLine[]): Career {
  const sections = sectionsOf(lines).flatMap(extractUnheadedEntries);
  const linesAbout = (wanted: Section['topic']): CvLine[] =>
    sections.flatMap((section) => (section.topic === wanted ? section.lines : []));
  const contact = readContact(linesAbout('contact'));
  const summary = [...contact.prose, ...linesAbout('summary').map(sentenceOf)].join('\n');
  return joinCareers([contact, { profile: { summary } }, ...sections.map(readSection)]);
}
