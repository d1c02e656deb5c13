import { groupItems } from '@/utils/arrays';
import { isListLabel } from '../jobText';
import type { Topic } from '../words/headingWords';
import { getLastWord } from '../words/wordTable';
import type { Candidate } from './headingCandidates';
import { guessTopic, isJobTopic, isMainTopic } from './headings';
import { findPeriod } from './periods';
import { namesJob, namesRole, namesSchool } from './vocabulary';

type HeadingTest = (candidate: Candidate, index: number, within: Topic) => Topic | undefined;

const MAX_WORD_COUNT = 7;
/** Of the lines in one style. */
const MIN_HEADING_SHARE = 0.25;
/** As a share of the size of the main headings. */
const MIN_HEADING_SCALE = 0.7;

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
      const isLabelStyle =
        !alike.some(({ isWholeLine }) => isWholeLine) && !topics.includes('education');
      return !isLabelStyle && new Set(topics).size > 1 && topics.length * 2 > alike.length;
    }),
  );
}

function findCustomTopic(words: string): Topic | undefined {
  if (!isShortPhrase(words)) return undefined;
  // "Hospital Experience" is a heading, although it contains a word for an organisation.
  const lastWord = getLastWord(words);
  const isTitleWithJobType = [lastWord, words.replace(lastWord, '')].every(namesJob);
  const endsInTopic = guessTopic(lastWord) === 'experience' && !isTitleWithJobType;
  return namesRole(words) && !endsInTopic ? undefined : guessTopic(words);
}

function isShortPhrase(words: string): boolean {
  return (
    words.split(' ', MAX_WORD_COUNT + 1).length <= MAX_WORD_COUNT &&
    /^[^\d.|@]+\.{0,3}$/.test(words)
  );
}

/** Tells headings from lines that only read like one. The style decides where the CV has one. */
export function createHeadingTest(candidates: readonly Candidate[]): HeadingTest {
  const headingStyles = findHeadingStyles(candidates);
  const mainHeadings = candidates.filter(
    ({ topic, words }) => isMainTopic(topic) && !isListLabel(words),
  );
  const hasStyledHeadings = mainHeadings.some(({ style }) => headingStyles.has(style));
  const maxHeadingSize = Math.max(...mainHeadings.map(({ line }) => line.size ?? 0));
  const isSmall = ({ line }: Candidate): boolean =>
    (line.size ?? Infinity) < MIN_HEADING_SCALE * maxHeadingSize;
  const mainStyles = new Set(mainHeadings.map(({ style }) => style));
  const isDated = candidates.map(({ line }) => findPeriod(line.text)?.isRange);
  const isNearDate = (index: number): boolean => isDated.slice(index - 1, index + 3).includes(true);
  const candidatesByLook = groupItems(candidates, ({ line }) => line.look);
  const candidatesByWords = groupItems(candidates, ({ words }) => words);
  const isRepeated = (words: string): boolean => candidatesByWords.get(words)?.length !== 1;

  /** For a line in a style that other text shares. */
  const classifyByWords: HeadingTest = (candidate, index, within) => {
    const { words, style, topic } = candidate;
    const isCapitals = words === words.toUpperCase();
    if (!topic) {
      const isMarked = isCapitals || /\b(Experience|History)\b/.test(words);
      if (!isMarked || !candidate.isWholeLine || !mainStyles.has(style)) return undefined;
      const customTopic = findCustomTopic(words);
      const isDegree = customTopic === 'education' && within === 'education';
      return customTopic && hasEntries(customTopic) && !isDegree ? customTopic : undefined;
    }
    // The only heading for jobs or education counts in any style.
    const isOnlyMainHeading = mainHeadings.filter((other) => other.topic === topic).length === 1;
    if (isOnlyMainHeading && (isCapitals || (candidate.isWholeLine && words.includes(' '))))
      return topic;
    // "Summer Internship" among jobs is a title.
    if (topic === within && isJobTopic(within) && namesJob(words) && isNearDate(index))
      return undefined;
    // "Achievements" under every job is part of each job.
    if (isJobTopic(within) && topic !== within && isRepeated(words)) return undefined;
    if (!hasStyledHeadings && mainStyles.has(style)) return topic;
    if (within === 'contact' && (candidate.isWholeLine || topic === 'summary')) return topic;
    if (/\(s\)$/.test(words) && topic === 'languages' && within !== topic) return topic;
    if (!candidate.isWholeLine) return undefined;
    if (hasEntries(within) && (topic === 'contact' || isListLabel(words))) return undefined;
    if (mainStyles.has(style) && (within !== 'skills' || isMainTopic(topic))) return topic;
    const isInPassing = within === 'skills' || words.endsWith(':') || isNearDate(index);
    if (!hasStyledHeadings || !hasEntries(within))
      return isCapitals || !isInPassing || mainHeadings.length === 0 ? topic : undefined;
    const alike = candidatesByLook.get(candidate.line.look) ?? [];
    const hasOwnStyle =
      alike.filter((other) => other.topic).length >= MIN_HEADING_SHARE * alike.length;
    const isSetApart = isCapitals || (hasOwnStyle && !isSmall(candidate));
    return isSetApart && !namesJob(words) ? topic : undefined;
  };

  const classifyByStyle: HeadingTest = (candidate, index, within) => {
    const { line, words } = candidate;
    if (isListLabel(words) && isRepeated(words)) return undefined;
    if (candidate.topic) return candidate.topic;
    if (!isShortPhrase(words) || !candidate.isWholeLine) return undefined;
    const topic = isRepeated(words) ? undefined : findCustomTopic(words);
    const mayNameEntry =
      hasEntries(within) &&
      (namesSchool(words) || namesJob(words) || (isNearDate(index) && !line.look));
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
