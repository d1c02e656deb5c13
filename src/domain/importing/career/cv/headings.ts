import { LANGUAGE_TABLE } from '@/domain/documents/languages';
import { memoizeByText } from '@/utils/memoize';
import { HEADING_QUALIFIERS, TOPIC_PHRASES, TOPIC_WORDS, type Topic } from '../words/headingWords';
import { CACHE_SIZE, createAlternation, createMatcher, splitWords } from '../words/wordTable';

const INFLECTION = '(?:e[nrs]?|[ns])?';
const TOPIC_PATTERNS = Object.entries(TOPIC_WORDS).map(([topic, words]) => ({
  topic: topic as Topic,
  source: createAlternation(words),
}));
const ANY_TOPIC_WORD = TOPIC_PATTERNS.map(({ source }) => `(${source})`).join('|');
const QUALIFIER = createAlternation(HEADING_QUALIFIERS) + INFLECTION;
// These match text without spaces: l e t t e r - s p a c e d headings and German compounds have none.
const FIRST_TOPIC_WORD = new RegExp(
  `^(?:${QUALIFIER}){0,4}?(?:${ANY_TOPIC_WORD})${INFLECTION}(?:${QUALIFIER}|(?:${ANY_TOPIC_WORD})${INFLECTION}){0,6}$`,
);
const PHRASE_MATCHERS = TOPIC_PHRASES.map(([topic, words]) => ({
  topic,
  matches: createMatcher(words),
}));
/** The headings that the app itself writes, in every language. */
const EXPORTED_HEADINGS = new Map(
  Object.values(LANGUAGE_TABLE).flatMap(({ headings }) =>
    Object.entries(headings).map(([key, heading]): [string, Topic] => [
      splitWords(heading).join(''),
      key === 'job' ? 'experience' : (key as Topic),
    ]),
  ),
);
/** Alone, these label one line of an entry or are its title. */
const FIELD_LABEL =
  /^(position|role|job|degree|course|internship|volunteer|tool|stage|emploi|diplome|praktikum|practicas|benevole|zertifikat)$/;
const NUMERAL_OR_REMARK = /^[IVX]+[.)] | \((?:cont|sel|aus|suite|\d)[^()]{0,12}\)$/gi;
const MAX_HEADING_LENGTH = 70;

function findTopicOfLetters(letters: string): Topic | undefined {
  const match = FIRST_TOPIC_WORD.exec(letters);
  return match ? TOPIC_PATTERNS.find((_pattern, index) => match[index + 1])?.topic : undefined;
}

/** What a heading of the writer's own, such as "Corporate Experience", is about. */
export function guessTopic(text: string): Topic | undefined {
  const topics = splitWords(text).flatMap((word) => findTopicOfLetters(word) ?? []);
  return topics.includes('experience') && topics[0] !== 'volunteering' ? 'experience' : topics[0];
}

function matchTopic(text: string): Topic | undefined {
  if (/\d\d|@|[a-zà-ÿ]\.$/.test(text)) return undefined;
  const letters = splitWords(text.replace(NUMERAL_OR_REMARK, '')).join('');
  if (FIELD_LABEL.test(letters) || / (?:de[rs]?|of)$/.test(text)) return undefined;
  return (
    EXPORTED_HEADINGS.get(letters) ??
    PHRASE_MATCHERS.find(({ matches }) => matches(letters))?.topic ??
    findTopicOfLetters(letters)
  );
}

const matchTopicOnce = memoizeByText((text) => ({ topic: matchTopic(text) }), CACHE_SIZE);

/** What a section is about, if the text is made only of the words that headings are made of. */
export function findTopic(text: string): Topic | undefined {
  return text.length > MAX_HEADING_LENGTH ? undefined : matchTopicOnce(text).topic;
}

/** True for a heading that the app itself writes, in any language. */
export function isStandardHeading(text: string): boolean {
  return EXPORTED_HEADINGS.has(splitWords(text).join(''));
}

export function isMainTopic(topic: Topic | undefined): boolean {
  return topic === 'experience' || topic === 'education';
}

/** True for a section whose entries have a title, an organisation and dates. */
export function isJobTopic(topic: Topic | undefined): boolean {
  return topic === 'experience' || topic === 'volunteering';
}
