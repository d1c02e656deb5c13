import { isListLabel } from '../jobText';
import type { Candidate } from './headingCandidates';
import { looseTopicOf, type Topic } from './headings';
import { findPeriod } from './periods';
import { namesJob, namesOrganisation, namesSchool } from './vocabulary';

type HeadingTest = (candidate: Candidate, index: number, within: Topic) => Topic | undefined;

/** Words that are seldom anything but a heading, however they are set. */
const SURE_HEADING =
  /experience|employment|history|education|qualifications|skills|certifications|references|referees|hobbies|honou?rs|aboutme/i;
/** "Hospital Experience" is a heading, although it contains a word for an organisation. */
const HEADING_ENDING = / (?:experience|attended)$/i;
const MOST_WORDS = 5;

function isSure({ words }: Candidate): boolean {
  return SURE_HEADING.test(words.replace(/\s/g, ''));
}

function standsAlone({ line, rest }: Candidate): boolean {
  return !rest && !line.bullet;
}

/** How this CV sets its headings, as its surest ones show. */
function headingStyles(named: readonly Candidate[]): Set<string> {
  const main = named
    .filter(isSure)
    .filter(({ topic }) => topic === 'experience' || topic === 'education');
  return new Set((main.length > 0 ? main : named).map(({ style }) => style));
}

/** Tells headings from lines that only read like one. */
export function headingTest(candidates: readonly Candidate[]): HeadingTest {
  const named = candidates.filter(({ topic }) => topic);
  const styles = headingStyles(named);
  const alike = candidates.filter(({ style }) => styles.has(style));
  const isStyleDistinctive = alike.filter(({ topic }) => topic).length * 2 > alike.length;
  const isDated = candidates.map(({ line }) => findPeriod(line.text)?.isRange);
  const isNearDate = (index: number): boolean => isDated.slice(index - 1, index + 3).includes(true);
  const timesUsed = new Map<string, number>();
  for (const { words } of named) timesUsed.set(words, (timesUsed.get(words) ?? 0) + 1);

  const classifyKnownHeading: HeadingTest = (candidate, index, within) => {
    const { words, style, topic } = candidate;
    // "Achievements" under every job is part of each job.
    const recurs = within === 'experience' && topic !== within && timesUsed.get(words) !== 1;
    if (styles.has(style)) return recurs && !isStyleDistinctive ? undefined : topic;
    if (within === 'contact' && (standsAlone(candidate) || topic === 'summary')) return topic;
    if (/skills$/i.test(words) && within !== 'skills' && within !== 'experience') return topic;
    if (recurs || !standsAlone(candidate)) return undefined;
    if (isSure(candidate)) return topic;
    if (within === 'experience' && (topic === 'other' || isListLabel(words))) return undefined;
    const isInPassing = within === 'skills' || words.endsWith(':') || isNearDate(index);
    return words === words.toUpperCase() || !isInPassing ? topic : undefined;
  };

  const classifyCustomHeading: HeadingTest = (candidate, index, within) => {
    const { line, words, style } = candidate;
    const isShort = words.split(' ').length <= MOST_WORDS && /^[^\d,.|@]+$/.test(words);
    if (!isShort || !standsAlone(candidate)) return undefined;
    const isName = (namesOrganisation(words) || namesJob(words)) && !HEADING_ENDING.test(words);
    const topic = isName ? undefined : looseTopicOf(words);
    if (!styles.has(style)) return /^(work|employment) history/i.test(words) ? topic : undefined;
    if (!isStyleDistinctive)
      return /\b(Experience|EXPERIENCE|History)\b/.test(words) ? topic : undefined;
    const mayNameEntry =
      (within === 'experience' || within === 'education') &&
      (isNearDate(index) || namesSchool(words));
    const mayBeSkill = within === 'skills' && !line.look;
    return topic ?? (within === 'contact' || mayNameEntry || mayBeSkill ? undefined : 'other');
  };

  return (candidate, index, within) =>
    (candidate.topic ? classifyKnownHeading : classifyCustomHeading)(candidate, index, within);
}
