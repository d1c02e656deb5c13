import { joinWithConjunction } from '../../utils/text';
import { predictsOutcome } from '../tailoring/predictions';
import { getDemandCheck, getWeakMatchCheck } from './checks';
import type { EvidencePassage } from './evidencePassages';
import { isSpecificWord } from './generalWords';
import { listKeywords } from './keywords';
import type { Hit, Match } from './matcher';
import { findMissingTerms } from './missingTerms';
import { getPhraseText } from './phrases';
import type { EvidenceIndex } from './related/evidenceIndex';

type EvidenceMatch = Match<EvidencePassage>;

export interface Advice {
  /** The spec's "more detail may help", for a partial row or a thinly covered one. */
  hint?: string;
  /** The one remark that the row shows: its hint if it has one. */
  remark?: string;
  /** Names what a covered or partial row asks for and the evidence lacks. */
  missingTermsRemark?: string;
}

const THIN_BELOW_WORDS = 15;
const MAX_QUOTED_TERMS = 3;

/** Even in quotation marks, some words could make a hint read as a prediction. */
function isQuotable(text: string): boolean {
  return !predictsOutcome(text);
}

/** `“a”, “b” or “c”`. */
function quoteAlternatives(terms: readonly string[]): string {
  const quoted = terms.slice(0, MAX_QUOTED_TERMS).map((term) => `“${term}”`);
  return joinWithConjunction(quoted, 'or');
}

function isThin({ hits }: EvidenceMatch): boolean {
  let wordCount = 0;
  return hits.every(({ passage }) => {
    wordCount += passage.text.trim().split(/\s+/, THIN_BELOW_WORDS).length;
    return wordCount < THIN_BELOW_WORDS;
  });
}

function isShownInUse(name: Hit<EvidencePassage>, { hits }: EvidenceMatch): boolean {
  return hits.some(
    ({ passage: { item }, keys }) =>
      (item.kind === 'achievement' || item.kind === 'experience') &&
      name.keys.every((key) => keys.includes(key)),
  );
}

function describeListedOnly(match: EvidenceMatch): string | undefined {
  const listed = match.hits.find((hit) => hit.isExact && !isShownInUse(hit, match))?.passage;
  if (!listed) return undefined;
  const name = isQuotable(listed.text) ? listed.text : 'This';
  return `${name} is listed as a ${listed.item.kind}; add an achievement that shows it in use.`;
}

function describeMissingTerms(index: EvidenceIndex, requirement: string): string | undefined {
  const terms = findMissingTerms(index, requirement)
    .map((term) => getPhraseText(requirement, term))
    .filter(isQuotable);
  if (terms.length === 0) return undefined;
  return `Nothing in your evidence mentions ${quoteAlternatives([...new Set(terms)])}.`;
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
  if (missingWords.length > 0) return 'Only one word matches.';

  // The requirement has a single keyword, so only an exact name can cover it.
  const longerName = hits.find(({ passage }) => passage.isName)?.passage.text ?? '';
  return listKeywords(longerName).length > 1 && isQuotable(longerName)
    ? `Only part of “${longerName}” matches. If it is the same thing, list it as the role names it.`
    : 'If this is one of your skills or tools, list it as one.';
}

export function getAdvice(match: EvidenceMatch, index: EvidenceIndex): Advice {
  const { requirement, coverage, missingWords } = match;
  if (coverage === 'none') {
    const hasKeywords = missingWords.length > 0;
    return hasKeywords
      ? {}
      : { remark: 'This has no keywords to look for, so judge it for yourself.' };
  }
  const missingTermsRemark = describeMissingTerms(index, requirement);
  const warning = missingTermsRemark ?? getDemandCheck(requirement);
  if (coverage === 'covered' && !isThin(match))
    return { remark: warning ?? getWeakMatchCheck(match), missingTermsRemark };

  const advice =
    warning ??
    describeListedOnly(match) ??
    (coverage === 'covered' ? getWeakMatchCheck(match) : describeOtherForm(match)) ??
    getFallbackAdvice(match);
  const hint = `More detail may help. ${advice}`;
  return { hint, remark: hint, missingTermsRemark };
}
