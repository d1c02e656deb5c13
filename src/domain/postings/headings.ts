import { toPlainWords } from './plainWords';
import type { Line } from './lines';
import { statesRequirement, getTone } from './tone';
import {
  ADDRESS,
  ASIDE_HEADING,
  ASKING_HEADING,
  DISSUADING_HEADING,
  DUTY_HEADING,
  EMPLOYER_PRONOUN,
  JOINING_WORDS,
  QUESTION_OPENING,
  REQUIREMENT_TOPICS,
} from './vocabulary/headings';
import { PRIORITY_HEADING } from './vocabulary/priority';

export type Topic = 'requirements' | 'duties' | 'aside' | 'unknown';

const MAX_UNMARKED_WORD_COUNT = 7;
const MAX_INTRODUCTION_WORD_COUNT = 25;
const INTRODUCES = /: ?[-–*]?$|following[;.]?$|includes?;$|\bhave(?:…|\.{3})$/;
const TRAILING_EMOJI = / [\u2600-\u27bf\u{1f300}-\u{1faff}]{1,4}\ufe0f?$/u;
/** In `SKILLS (not limited to these)`. */
const TRAILING_REMARK = /(?<=\p{Lu}{6}) \([^()]*\)$/u;
const TRAILS_OFF = /^[^,(]{1,60}(?:…|\.\.\.|;) ?\??$/;

export function namesRequirements(text: string): boolean {
  if (PRIORITY_HEADING.test(toPlainWords(text))) return true;
  const words = toPlainWords(text).split(' ');
  return (
    words.some((word) => REQUIREMENT_TOPICS.has(word)) &&
    words.every((word) => REQUIREMENT_TOPICS.has(word) || JOINING_WORDS.has(word))
  );
}

export function findKnownTopic(text: string): Topic | undefined {
  const words = toPlainWords(text);
  if (namesRequirements(text)) return 'requirements';
  if (DISSUADING_HEADING.test(words)) return 'aside';
  if (ASKING_HEADING.test(words) && !/opportunit\w+ to|responsib|benefit|access to/.test(words))
    return 'requirements';
  if (DUTY_HEADING.test(words)) return 'duties';
  return ASIDE_HEADING.test(words) ? 'aside' : undefined;
}

/** A short line that ends on a colon introduces something, so one telling word is enough. */
function getIntroducedTopic(text: string): Topic {
  if (statesRequirement(getTone(text))) return 'requirements';
  const topic = findKnownTopic(text);
  const words = toPlainWords(text).split(' ');
  if (
    words.length > MAX_INTRODUCTION_WORD_COUNT ||
    !words.some((word) => REQUIREMENT_TOPICS.has(word))
  )
    return topic ?? 'unknown';
  // `Duties and skills:` could head either.
  return topic === 'duties' ? 'unknown' : (topic ?? 'requirements');
}

function isSetAsTitle(text: string): boolean {
  const isAsked = /^(?:about|our|your?|the|we|wir|das)\b/.test(toPlainWords(text));
  const lowerCaseWords = text.match(/ \p{Ll}{4}/gu)?.length ?? 0;
  return isAsked || text.endsWith('?') || lowerCaseWords === 0 || text.split(' ').length <= 2;
}

/** `How we do things` and `THE ROLE`, but not `SQL SERVER`. */
function isWordedAsHeading(text: string): boolean {
  const words = toPlainWords(text);
  const isInCapitals = !/\p{Ll}/u.test(text);
  return (
    QUESTION_OPENING.test(words) ||
    (isInCapitals && (ADDRESS.test(words) || EMPLOYER_PRONOUN.test(words)))
  );
}

/** A heading that speaks only of the employer is never over requirements. */
function guessTopic(text: string): Topic {
  const words = toPlainWords(text);
  return EMPLOYER_PRONOUN.test(words) && !ADDRESS.test(words) ? 'aside' : getIntroducedTopic(text);
}

/** A heading with no colon looks much like a list item, so it needs familiar words or a heading's position. */
function getUnmarkedTopic(text: string, isAboveList: boolean): Topic | undefined {
  if (namesRequirements(text)) return 'requirements';
  // `Other`, or what a restored break leaves of `Minimum Qualifications`.
  if (JOINING_WORDS.has(toPlainWords(text))) return 'unknown';
  const mayBeLong =
    /^What .*\)$|\?$/.test(text) ||
    !/\p{Ll}/u.test(text) ||
    /\b(?:have|are|if|you|bring)$/.test(text);
  const maxWordCount = mayBeLong ? MAX_UNMARKED_WORD_COUNT + 4 : MAX_UNMARKED_WORD_COUNT;
  if (text.split(' ').length > maxWordCount || text.includes(': ')) return undefined;
  const isShaped = isAboveList || isWordedAsHeading(text);
  const topic = findKnownTopic(text) ?? (isShaped ? guessTopic(text) : undefined);
  if (!topic) return undefined;
  const tone = getTone(text);
  if (tone === 'criterion') return undefined;
  if (isShaped && (tone !== 'demand' || text.endsWith('?'))) return topic;
  if (topic !== 'requirements') return isSetAsTitle(text) && tone !== 'demand' ? topic : undefined;
  return isSetAsTitle(text) || tone === 'plain' ? topic : undefined;
}

/** Returns the topic of a heading, or `undefined` if the line is not one. */
export function getHeadingTopic(
  { text, isBullet }: Pick<Line, 'text' | 'isBullet'>,
  isAboveList = false,
): Topic | undefined {
  if (INTRODUCES.test(text)) return getIntroducedTopic(text);
  if (!isBullet && TRAILS_OFF.test(text) && getTone(text) !== 'criterion')
    return findKnownTopic(text);
  if (/[.,]$/.test(text)) return undefined;
  if (!isBullet)
    return getUnmarkedTopic(
      text.replace(TRAILING_EMOJI, '').replace(TRAILING_REMARK, ''),
      isAboveList,
    );
  return namesRequirements(text) && !/ \p{Ll}{4}/u.test(text) ? 'requirements' : undefined;
}

/** `Five years in payroll, including:` asks for something as well as introducing a list. */
export function asksAsItIntroduces(text: string): boolean {
  const isSubstantial = /\d/.test(text) || text.split(' ').length > MAX_UNMARKED_WORD_COUNT;
  return isSubstantial && getTone(text) === 'criterion';
}

/** What the label of `Label: text` announces, if it could be a heading of its own. */
export function findLabelTopic(label: string): Topic | undefined {
  // `Bonus:` labels pay as often as a desirable skill, so it stays in its section.
  if (toPlainWords(label) === 'bonus') return undefined;
  return label.split(' ').length <= MAX_UNMARKED_WORD_COUNT && isSetAsTitle(label)
    ? findKnownTopic(label)
    : undefined;
}
