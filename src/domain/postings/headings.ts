import { plainWords } from './lines';
import type { Line } from './lines';
import { statesRequirement, getTone } from './tone';
import {
  ASIDE_HEADING,
  ASKING_HEADING,
  DUTY_HEADING,
  JOINING_WORDS,
  REQUIREMENT_TOPICS,
} from './vocabulary/headings';

export type Topic = 'requirements' | 'duties' | 'aside' | 'unknown';

const MOST_WORDS_UNMARKED = 7;
const INTRODUCES = /: ?[-–]?$|following[;.]?$|includes?;$|\bhave(?:…|\.{3})$/;
const TRAILING_EMOJI = / [\u2600-\u27bf\u{1f300}-\u{1faff}]{1,4}\ufe0f?$/u;
const TRAILS_OFF = /^[^,(]{1,60}(?:…|\.\.\.|;) ?\??$/;

function namesRequirements(text: string): boolean {
  const words = plainWords(text).split(' ');
  return (
    words.some((word) => REQUIREMENT_TOPICS.has(word)) &&
    words.every((word) => REQUIREMENT_TOPICS.has(word) || JOINING_WORDS.has(word))
  );
}

function findKnownTopic(text: string): Topic | undefined {
  const words = plainWords(text);
  if (namesRequirements(text)) return 'requirements';
  if (ASKING_HEADING.test(words) && !/opportunit\w+ to|responsib|benefit|access to/.test(words))
    return 'requirements';
  if (DUTY_HEADING.test(words)) return 'duties';
  return ASIDE_HEADING.test(words) ? 'aside' : undefined;
}

/** A line that ends on a colon introduces something, so one telling word is enough. */
function introducedTopic(text: string): Topic {
  if (statesRequirement(getTone(text))) return 'requirements';
  const topic = findKnownTopic(text);
  if (
    !plainWords(text)
      .split(' ')
      .some((word) => REQUIREMENT_TOPICS.has(word))
  )
    return topic ?? 'unknown';
  // `Duties and skills:` could head either.
  return topic === 'duties' ? 'unknown' : (topic ?? 'requirements');
}

function isSetAsTitle(text: string): boolean {
  const isAsked =
    /^(?:wh(?:at|y|o)|how|about|our|your?|the|we|was|wir|das|ce que|pourquoi|lo que|que)\b/.test(
      plainWords(text),
    );
  const lowerCaseWords = text.match(/ \p{Ll}{4}/gu)?.length ?? 0;
  return isAsked || text.endsWith('?') || lowerCaseWords === 0 || text.split(' ').length <= 2;
}

/** `WHO YOU WILL MEET`, but not `SQL SERVER`. */
function isBanner(text: string): boolean {
  const isAddress = /\b(?:OUR|YOUR?|WE|WHAT|WHO|HOW|WIR|UNS|[NV]OUS|QUE?)\b|^THE /.test(text);
  return isAddress && !/\p{Ll}/u.test(text);
}

/** A heading with no colon looks much like a list item, so it needs familiar words. */
function getUnmarkedTopic(text: string): Topic | undefined {
  if (namesRequirements(text)) return 'requirements';
  const isLeadIn = text.endsWith('?') || /\b(?:have|are|if|you)$/.test(text);
  const maxWordCount = isLeadIn ? MOST_WORDS_UNMARKED + 4 : MOST_WORDS_UNMARKED;
  if (text.split(' ').length > maxWordCount || text.includes(': ')) return undefined;
  const topic = findKnownTopic(text) ?? (isBanner(text) ? 'unknown' : undefined);
  if (!topic) return undefined;
  const tone = getTone(text);
  if (tone === 'criterion') return undefined;
  if (topic !== 'requirements') return isSetAsTitle(text) && tone !== 'demand' ? topic : undefined;
  return isSetAsTitle(text) || tone === 'plain' ? topic : undefined;
}

/** Returns the topic of a heading, or `undefined` if the line is not one. */
export function getHeadingTopic({ text, isBullet }: Line): Topic | undefined {
  if (INTRODUCES.test(text)) return introducedTopic(text);
  if (!isBullet && TRAILS_OFF.test(text) && getTone(text) !== 'criterion')
    return findKnownTopic(text);
  if (/[.,]$/.test(text)) return undefined;
  if (!isBullet) return getUnmarkedTopic(text.replace(TRAILING_EMOJI, ''));
  return namesRequirements(text) && !/ \p{Ll}{4}/u.test(text) ? 'requirements' : undefined;
}

/** `Five years in payroll, including:` asks for something as well as introducing a list. */
export function asksAsItIntroduces(text: string): boolean {
  const isSubstantial = /\d/.test(text) || text.split(' ').length > MOST_WORDS_UNMARKED;
  return isSubstantial && getTone(text) === 'criterion';
}

/** What the label of `Label: text` announces, if it could be a heading of its own. */
export function topicOfLabel(label: string): Topic | undefined {
  return label.split(' ').length <= MOST_WORDS_UNMARKED && isSetAsTitle(label)
    ? findKnownTopic(label)
    : undefined;
}
