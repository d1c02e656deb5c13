import { predictsOutcome } from '../tailoring/predictions';
import type { EvidencePassage } from './evidencePassages';
import type { Hit, Match } from './matcher';
import { phraseText } from './phrases';
import { extractTerms, isSpecificWord } from './terms';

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

/** Returns a sentence quoting the requirement's terms that have a word absent from the evidence. */
export function describeMissingTerms({
  requirement,
  missingWords,
}: EvidenceMatch): string | undefined {
  const absentWords = missingWords.filter((word) => isSpecificWord(word) && !word.otherForm);
  const terms = extractTerms(requirement)
    .filter((term) => term.some((word) => absentWords.some(({ start }) => start === word.start)))
    .map((term) => phraseText(requirement, term))
    .filter(isQuotable);
  return terms.length > 0 ? `Nothing in your evidence mentions ${anyOf(terms)}.` : undefined;
}

function describeOtherForm({ missingWords }: EvidenceMatch): string | undefined {
  return missingWords
    .filter((word) => word.otherForm && isSpecificWord(word))
    .map(
      ({ text, otherForm }) =>
        `You wrote “${otherForm}” where this says “${text}”, and only the same word counts.`,
    )
    .find(isQuotable);
}

/** Returns the advice for a row that has no listed-only name, missing term or other word form. */
function getFallbackAdvice({ coverage, hits, missingWords }: EvidenceMatch): string {
  if (coverage === 'covered') return 'Say what you did, and what came of it.';
  if (missingWords.length > 0) return 'Only one word matches. Add an achievement that shows this.';

  // The requirement has a single keyword, so only an exact name can cover it.
  const longerName = hits.find(({ passage }) => passage.isName)?.passage.text;
  return longerName !== undefined && isQuotable(longerName)
    ? `Only part of “${longerName}” matches. If it is the same thing, list it as the role names it.`
    : 'If this is one of your skills or tools, list it as one.';
}

/** Returns the row's hint, or undefined for a covered row with at least THIN_BELOW_WORDS words. */
export function getHint(match: EvidenceMatch): string | undefined {
  if (match.coverage === 'none') {
    return match.missingWords.length > 0
      ? describeOtherForm(match)
      : 'This has no keywords to look for, so judge it for yourself.';
  }
  if (match.coverage === 'covered' && !isThin(match)) return undefined;
  const advice = [onlyListedAdvice(match), describeMissingTerms(match), describeOtherForm(match)];
  return `More detail may help. ${advice.filter(Boolean).join(' ') || getFallbackAdvice(match)}`;
}
