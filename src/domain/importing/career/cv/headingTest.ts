import { isListLabel } from '../jobText';
import type { Topic } from '../words/headingWords';
import type { Candidate } from './headingCandidates';
import { isJobTopic, guessTopic } from './headings';
import { findPeriod } from './periods';
import { namesJob, namesOrganisation, namesSchool } from './vocabulary';

type HeadingTest = (candidate: Candidate, index: number, within: Topic) => Topic | undefined;

const MAX_WORD_COUNT = 7;

function isWholeLine({ line, rest }: Candidate): boolean {
  return !rest && !line.bullet;
}

function isMainTopic(topic: Topic | undefined): boolean {
  return topic === 'experience' || topic === 'education';
}

function hasEntries(topic: Topic): boolean {
  return isJobTopic(topic) || topic === 'education' || topic === 'projects';
}

/** Returns the styles that this CV reserves for headings: most lines in them name a topic. */
function findHeadingStyles(candidates: readonly Candidate[]): Set<string> {
  const namedStyles = new Set(candidates.flatMap(({ topic, style }) => (topic ? style : [])));
  return new Set(
    [...namedStyles].filter((style) => {
      const alike = candidates.filter((candidate) => candidate.style === style && candidate.words);
      const topics = alike.flatMap(({ topic, words }) => topic ?? findCustomTopic(words) ?? []);
      // Labels such as "Tools: Excel" have a style of their own too.
      const isLabelStyle = !alike.some(isWholeLine) && !topics.includes('education');
      return !isLabelStyle && new Set(topics).size > 1 && topics.length * 2 > alike.length;
    }),
  );
}

function findCustomTopic(words: string): Topic | undefined {
  if (!isShortPhrase(words)) return undefined;
  // "Hospital Experience" is a heading, although it contains a word for an organisation.
  const endsInTopic = guessTopic(words.split(' ').at(-1) ?? '') === 'experience';
  const isName = (namesOrganisation(words) || namesJob(words)) && !/ attended$/i.test(words);
  return isName && !endsInTopic ? undefined : guessTopic(words);
}

function isShortPhrase(words: string): boolean {
  return (
    words.split(' ', MAX_WORD_COUNT + 1).length <= MAX_WORD_COUNT && /^[^\d.|@]+\.?$/.test(words)
  );
}

/** Tells headings from lines that only read like one. The style decides where the CV has one. */
export function createHeadingTest(candidates: readonly Candidate[]): HeadingTest {
  const headingStyles = findHeadingStyles(candidates);
  const mainHeadings = candidates.filter(
    ({ topic, words }) => isMainTopic(topic) && !isListLabel(words),
  );
  const hasStyledHeadings = mainHeadings.some(({ style }) => headingStyles.has(style));
  const mainStyles = new Set(mainHeadings.map(({ style }) => style));
  const isDated = candidates.map(({ line }) => findPeriod(line.text)?.isRange);
  const isNearDate = (index: number): boolean => isDated.slice(index - 1, index + 3).includes(true);
  const useCounts = new Map<string, number>();
  for (const { words } of candidates) useCounts.set(words, (useCounts.get(words) ?? 0) + 1);

  /** For a line in a style that other text shares. */
  const classifyByWords: HeadingTest = (candidate, index, within) => {
    const { words, style, topic } = candidate;
    if (!topic) {
      const isJobList = /\b(Experience|EXPERIENCE|History)\b/.test(words) && isWholeLine(candidate);
      return isJobList && mainStyles.has(style) ? findCustomTopic(words) : undefined;
    }
    // "Achievements" under every job is part of each job.
    if (isJobTopic(within) && topic !== within && useCounts.get(words) !== 1) return undefined;
    if (!hasStyledHeadings && mainStyles.has(style)) return topic;
    if (within === 'contact' && (isWholeLine(candidate) || topic === 'summary')) return topic;
    if (/skills$/i.test(words) && within !== 'skills' && !hasEntries(within)) return topic;
    if (!isWholeLine(candidate)) return undefined;
    if (hasEntries(within) && (topic === 'contact' || isListLabel(words))) return undefined;
    if (mainStyles.has(style) && (within !== 'skills' || isMainTopic(topic))) return topic;
    const isInPassing = within === 'skills' || words.endsWith(':') || isNearDate(index);
    const isCapitals = words === words.toUpperCase();
    if (!hasStyledHeadings || !hasEntries(within))
      return isCapitals || !isInPassing || mainHeadings.length === 0 ? topic : undefined;
    const isSetApart = isCapitals || candidate.line.look !== candidates[index + 1]?.line.look;
    return isSetApart && !namesJob(words) && (!words.endsWith(':') || topic === 'skills')
      ? topic
      : undefined;
  };

  const classifyByStyle: HeadingTest = (candidate, index, within) => {
    const { line, words } = candidate;
    if (candidate.topic) return candidate.topic;
    if (!isShortPhrase(words) || !isWholeLine(candidate)) return undefined;
    const topic = findCustomTopic(words);
    const mayNameEntry =
      hasEntries(within) &&
      (namesSchool(words) || namesJob(words) || (isNearDate(index) && !line.size));
    const mayBeSkill = within === 'skills' && !line.look;
    if (topic ?? (mayNameEntry || mayBeSkill)) return topic;
    if (within !== 'contact') return 'other';
    // Without a type size, this may be the name or the headline.
    const isAboveProse = (candidates[index + 1]?.line.text.length ?? 0) > 60;
    return line.size && index > 1 && isAboveProse && !namesJob(words) ? 'summary' : undefined;
  };

  return (candidate, index, within) =>
    (headingStyles.has(candidate.style) ? classifyByStyle : classifyByWords)(
      candidate,
      index,
      within,
    );
}
