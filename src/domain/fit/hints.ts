import { predictsOutcome } from '../tailoring/predictions';
import type { EvidencePassage } from './evidencePassages';
import { GENERAL_WORDS } from './generalWords';
import type { Hit, Match } from './matcher';
import { phrasesOf, phraseText } from './phrases';

type EvidenceMatch = Match<EvidencePassage>;

const THIN_BELOW_WORDS = 15;
const MOST_QUOTED = 4;

/** Even in quotation marks, some words could make a hint read as a prediction. */
function isQuotable(text: string): boolean {
  return !predictsOutcome(text);
}

/** `“a”, “b” or “c”`. */
function anyOf(words: readonly string[]): string {
  const quoted = words.slice(0, MOST_QUOTED).map((word) => `“${word}”`);
  const last = quoted.pop() ?? '';
  return quoted.length > 0 ? `${quoted.join(', ')} or ${last}` : last;
}

function isThin({ hits }: EvidenceMatch): boolean {
  let words = 0;
  return hits.every(({ passage }) => {
    words += passage.text.trim().split(/\s+/, THIN_BELOW_WORDS).length;
    return words < THIN_BELOW_WORDS;
  });
}

function isShownInUse(name: Hit<EvidencePassage>, { hits }: EvidenceMatch): boolean {
  return hits.some(
    ({ passage: { item }, keys }) =>
      (item.kind === 'achievement' || item.kind === 'experience') &&
      name.keys.every((key) => keys.includes(key)),
  );
}

function onlyListedAdvice(match: EvidenceMatch): string | undefined {
  const listed = match.hits.find((hit) => hit.isExact && !isShownInUse(hit, match))?.passage;
  if (!listed) return undefined;
  const name = isQuotable(listed.text) ? listed.text : 'This';
  return `${name} is listed as a ${listed.item.kind}; add an achievement that shows it in use.`;
}

function absentWordsAdvice({ requirement, missingWords }: EvidenceMatch): string | undefined {
  const phrases = phrasesOf(
    requirement,
    missingWords.filter(({ otherForm }) => !otherForm),
  );
  const telling = phrases.filter((words) => words.some(({ key }) => !GENERAL_WORDS.has(key)));
  const texts = (telling.length > 0 ? telling : phrases)
    .map((words) => phraseText(requirement, words))
    .filter(isQuotable);
  return texts.length > 0 ? `Nothing in your evidence mentions ${anyOf(texts)}.` : undefined;
}

function otherFormAdvice({ missingWords }: EvidenceMatch): string | undefined {
  return missingWords
    .filter(({ otherForm }) => otherForm)
    .map(({ text, otherForm }) => `You wrote “${otherForm}” where this says “${text}”.`)
    .find(isQuotable);
}

/** What would help. A covered row with enough behind it needs nothing. */
export function hintFor(match: EvidenceMatch): string | undefined {
  if (match.coverage === 'none') {
    return match.missingWords.length > 0
      ? otherFormAdvice(match)
      : 'This has no keywords to look for, so judge it for yourself.';
  }
  if (match.coverage === 'covered' && !isThin(match)) return undefined;
  const advice = [onlyListedAdvice(match), absentWordsAdvice(match), otherFormAdvice(match)];
  const otherwise =
    match.coverage === 'partial'
      ? 'If this is one of your skills or tools, list it as one.'
      : 'Say what you did, and what came of it.';
  return `More detail may help. ${advice.filter(Boolean).join(' ') || otherwise}`;
}
