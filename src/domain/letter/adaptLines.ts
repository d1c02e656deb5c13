// Carries text from one application to another. A name that may describe the user's own career is
// never replaced, because that would make the text false.
import type { Evidence } from '../../types/evidence.types';
import { MAX_EARLIER_NAME_COUNT, type Line } from '../../types/line.types';
import { splitSentences } from '../../utils/sentences';
import { escapePattern, fold } from '../../utils/text';
import { findPhrase } from '../cv/phrases';
import { getEntrySources, getLineSources, getWording } from '../cv/wording';
import { listKeywordTerms } from '../fit/keywords';
import { createLine } from '../lines/lineIds';
import { getBody } from '../lines/lineText';
import { setLineText } from '../lines/textEdits';
import { hasApplicationCue, isHistoryMention } from './applicationCues';
import { endSentence } from './evidenceParagraphs';
import type { Addressee } from './letterFrame';

export interface Adaptation {
  from: Addressee & { location?: string };
  to: Addressee & { location?: string };
  evidence: readonly Evidence[];
}

interface AdaptedLines {
  lines: Line[];
  /** The words of `lines` that still refer to the earlier application. */
  earlierNames: string[];
}

const ROLE_NOUN = /^ (?:role|position|post|job|vacancy)\b/;
export const LEGAL_FORM =
  /,? (?:Ltd|Limited|Inc|LLC|LLP|plc|PLC|GmbH|AG|SAS|S\.?[AL]|S\.p\.A|B\.?V)\.?$/;
const INDEFINITE_ARTICLE = /(\b(?:as|for|of|be|become) )an? $/i;
/** A vowel other than the U of "User", or an abbreviation whose first letter's name starts with one. */
const VOWEL_SOUND = /^(?:(?!Eu)[AEIOaeio]|U[lmnpr][^aeiouA-Z]|[FHLMNRSX][A-Z&]{1,2}\b)/;
const MIN_INITIAL_COUNT = 3;

function includesPhrase(text: string, phrase: string): boolean {
  return findPhrase(fold(text), fold(phrase)) >= 0;
}

/** The whole-word occurrences of `name` in any case. */
function findMentions(text: string, name: string): { offset: number; mention: string }[] {
  const pattern = new RegExp(String.raw`(?<![\p{L}\d])${escapePattern(name)}(?![\p{L}\d])`, 'giu');
  return Array.from(text.matchAll(pattern), ({ 0: mention, index }) => ({
    offset: index,
    mention,
  }));
}

/** `isInCareer`: the evidence has `name` too, so only its first mention after a cue is replaced. */
function replaceName(sentence: string, name: string, newName: string, isInCareer: boolean): string {
  return findMentions(sentence, name)
    .filter(({ offset, mention }, index) => {
      const leadIn = sentence.slice(0, offset);
      const followingText = sentence.slice(offset + mention.length);
      const isName = mention === name || ROLE_NOUN.test(followingText);
      const isAppliedFor = !isInCareer || (index === 0 && hasApplicationCue(leadIn));
      return isName && isAppliedFor && !isHistoryMention(leadIn, followingText);
    })
    .reduceRight((text, { offset, mention }) => {
      const rest = text.slice(offset + mention.length);
      // A name such as "Acme Inc." shares its full stop with the sentence.
      const endsSentence = rest === '.' || (rest === '' && mention.endsWith('.'));
      const article = VOWEL_SOUND.test(newName) ? 'an' : 'a';
      const leadIn = text.slice(0, offset).replace(INDEFINITE_ARTICLE, `$1${article} `);
      return leadIn + (endsSentence ? endSentence(newName) : newName + rest);
    }, sentence);
}

/** The ways in which a text may refer to `name`: by one of its words, or by its initials. */
function listShortForms(name: string): string[] {
  const words = listKeywordTerms(name.replace(LEGAL_FORM, '')).map(({ text }) => text);
  const initials = words.map((word) => word.charAt(0)).join('');
  return words.length >= MIN_INITIAL_COUNT ? [...words, initials] : words;
}

export function getCareerText(evidence: readonly Evidence[]): string {
  return evidence
    .flatMap((item) => [...getLineSources(item), ...getEntrySources(getWording(item))])
    .map(({ text }) => text)
    .join('\n');
}

/** The words of `body` that refer to the application `from`, and not to the application `to`. */
export function findEarlierNames(body: string, { from, to, evidence }: Adaptation): string[] {
  const listNames = ({ employer, location, contacts = [] }: Adaptation['from']): string[] => [
    employer,
    ...(location ? [location] : []),
    ...contacts.map(({ name }) => name),
  ];
  const newText = [to.title, ...listNames(to)].join('\n');
  const knownText = `${newText}\n${getCareerText(evidence)}`;
  const shortForms = listNames(from).flatMap(listShortForms);
  // A name is capitalised, except in a web or e-mail address.
  const isUsedAsName = ({ offset, mention }: { offset: number; mention: string }): boolean =>
    mention !== mention.toLowerCase() || /^\.\w/.test(body.slice(offset + mention.length));
  const appliesForTitle = splitSentences(body).some(
    (sentence) => replaceName(sentence, from.title, to.title, true) !== sentence,
  );

  const fullNames = [
    ...(includesPhrase(newText, from.employer) ? [] : [from.employer]),
    ...(includesPhrase(appliesForTitle ? newText : knownText, from.title) ? [] : [from.title]),
  ].flatMap((name) => findMentions(body, name));
  const partialNames = shortForms
    .filter((name) => !includesPhrase(knownText, name))
    .flatMap((name) => findMentions(body, name))
    .filter(isUsedAsName)
    .filter(({ offset }) =>
      fullNames.every(
        (full) => offset < full.offset || offset >= full.offset + full.mention.length,
      ),
    );
  const mentions = [...fullNames, ...partialNames].map(({ mention }) => mention);
  return [...new Set(mentions)].slice(0, MAX_EARLIER_NAME_COUNT);
}

/** Copies `lines` with the new role and employer. The copies keep their evidence. */
export function adaptLines(lines: readonly Line[], adaptation: Adaptation): AdaptedLines {
  const { from, to, evidence } = adaptation;
  const careerText = getCareerText(evidence);
  const shortEmployer = from.employer.replace(LEGAL_FORM, '');
  const isTitleInCareer = includesPhrase(careerText, from.title);
  const isEmployerInCareer = includesPhrase(careerText, shortEmployer);

  const adaptSentence = (sentence: string): string => {
    const employer = sentence.includes(from.employer) ? from.employer : shortEmployer;
    const withTitle = replaceName(sentence, from.title, to.title, isTitleInCareer);
    return replaceName(withTitle, employer, to.employer, isEmployerInCareer);
  };
  const adaptedLines = lines.map((line) =>
    createLine(setLineText(line, splitSentences(line.text).map(adaptSentence).join(' '))),
  );
  return {
    lines: adaptedLines,
    earlierNames: findEarlierNames(getBody(adaptedLines), adaptation),
  };
}
