import { plainWords } from './lines';
import type { Line } from './lines';
import { toneOf } from './tone';
import {
  ASIDE_HEADING,
  ASKING_HEADING,
  DUTY_HEADING,
  JOINING_WORDS,
  REQUIREMENT_TOPICS,
} from './vocabulary/headings';

export type Topic = 'requirements' | 'duties' | 'aside' | 'unknown';

const MOST_WORDS_UNMARKED = 7;

export function namesRequirements(text: string): boolean {
  const words = plainWords(text).split(' ');
  return (
    words.some((word) => REQUIREMENT_TOPICS.has(word)) &&
    words.every((word) => REQUIREMENT_TOPICS.has(word) || JOINING_WORDS.has(word))
  );
}

function knownTopic(text: string): Topic | undefined {
  const words = plainWords(text);
  if (namesRequirements(text)) return 'requirements';
  if (ASKING_HEADING.test(words) && !/opportunit|responsib|benefit|access to/.test(words))
    return 'requirements';
  if (DUTY_HEADING.test(words)) return 'duties';
  return ASIDE_HEADING.test(words) ? 'aside' : undefined;
}

/** A line that ends on a colon introduces something, so one telling word is enough. */
function introducedTopic(text: string): Topic {
  const mentionsRequirements = plainWords(text)
    .split(' ')
    .some((word) => REQUIREMENT_TOPICS.has(word));
  if (toneOf(text) === 'demand') return 'requirements';
  return knownTopic(text) ?? (mentionsRequirements ? 'requirements' : 'unknown');
}

function isSetAsTitle(text: string): boolean {
  const isAsked =
    /^(?:wh(?:at|y|o)|how|about|our|your|the|we|was|wir|das|ce que|pourquoi|lo que|que)\b/.test(
      plainWords(text),
    );
  const lowerCaseWords = text.match(/ \p{Ll}{4}/gu)?.length ?? 0;
  return isAsked || text.endsWith('?') || lowerCaseWords === 0 || text.split(' ').length <= 2;
}

/** What a line announces, if it is a heading. */
export function topicOf({ text, isBullet }: Line): Topic | undefined {
  if (/(?::-?|…|\.\.\.)\s?[-–?]?$|following[;.]?$|includes?;$/.test(text))
    return introducedTopic(text);
  if (isBullet && !/^\p{Lu}{4}/u.test(text))
    return /^\S+$/.test(text) || !namesRequirements(text) ? undefined : 'requirements';
  if (namesRequirements(text)) return 'requirements';
  if (text.split(' ').length > MOST_WORDS_UNMARKED || /[.,]$|: /.test(text)) return undefined;
  const topic = knownTopic(text);
  if (topic === 'requirements')
    return isSetAsTitle(text) || toneOf(text) === 'plain' ? topic : undefined;
  return isSetAsTitle(text) && toneOf(text) !== 'demand' ? topic : undefined;
}

/** What the label of `Label: text` announces, if it could be a heading of its own. */
export function topicOfLabel(label: string): Topic | undefined {
  return label.split(' ').length <= MOST_WORDS_UNMARKED && isSetAsTitle(label)
    ? knownTopic(label)
    : undefined;
}
