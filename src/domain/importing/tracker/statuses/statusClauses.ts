import { memoizeByText } from '@/utils/memoize';
import { parseMonth } from '@/utils/months';
import { toPlainWords } from '../plainWords';
import { STATUS_TERMS, type StatusTerm } from '../vocabulary/statusTerms';
import { translateStatusWord } from './foreignWords';
import { correctSpelling } from './misspellings';

interface StatusClauses {
  clauses: StatusTerm[][];
  hasUnknownWord: boolean;
}

const MAX_PHRASE_LENGTH = 160;
const MAX_CACHED_CLAUSES = 2000;
/** Clauses that differ only in their dates share a cache entry. */
const LONG_NUMBER = /\d{2,}/g;
const CLAUSE_BREAK = /[,;:()[\]|>→–—\n]|\s[-/]|[-./]\s/;
const FRENCH_ELISION = /\b[dl]['’]/gi;
/** The optional endings of `Refusé(e)` and `Descartado/a`. */
const GENDER_SUFFIX = /\([ae]\)|\/a\b/gi;
const TERM_PATTERNS = Object.entries(STATUS_TERMS) as [StatusTerm, RegExp][];
const SUBJECTS: StatusTerm[] = [
  'applied',
  'application',
  'interview',
  'offer',
  'offerOrPosting',
  'offered',
  'reply',
];
/** What is said of a posting, as in `Oferta guardada`. */
const POSTING_PREDICATES: StatusTerm[] = ['saved', 'interested', 'apply', 'open', 'closed'];

function matchLongestTerm(words: string): { term?: StatusTerm; length: number } {
  let longest: { term?: StatusTerm; length: number } = { length: 0 };
  for (const [term, pattern] of TERM_PATTERNS) {
    const length = pattern.exec(words)?.[0].length ?? 0;
    if (length > longest.length) longest = { term, length };
  }
  if (longest.term) return longest;
  const [word = ''] = words.split(' ', 1);
  return { term: parseMonth(`${word} 2000`) ? 'filler' : undefined, length: word.length };
}

/** An unknown word gives `undefined`, followed by the term of any word that it probably means. */
function tokenizeClause(clause: string): (StatusTerm | undefined)[] {
  const terms: (StatusTerm | undefined)[] = [];
  let words = toPlainWords(clause.replace(FRENCH_ELISION, ''));
  while (words) {
    const { term, length } = matchLongestTerm(words);
    if (term !== 'filler') terms.push(term);
    const word = words.slice(0, length);
    const knownWord = term ? undefined : (translateStatusWord(word) ?? correctSpelling(word));
    if (knownWord) terms.push(matchLongestTerm(knownWord).term);
    words = words.slice(length).trimStart();
  }
  return terms;
}

const tokenizeCached = memoizeByText(tokenizeClause, MAX_CACHED_CLAUSES);

function hasSubject(clause: readonly (StatusTerm | undefined)[]): boolean {
  return SUBJECTS.some((subject) => clause.includes(subject));
}

function removePostingNoun(clause: StatusTerm[]): StatusTerm[] {
  const describesPosting = POSTING_PREDICATES.some((term) => clause.includes(term));
  return describesPosting ? clause.filter((term) => term !== 'offerOrPosting') : clause;
}

/** A diary has its latest event at one end or the other. */
export function removeMiddle(phrase: string): string {
  if (phrase.length <= MAX_PHRASE_LENGTH) return phrase;
  return `${phrase.slice(0, MAX_PHRASE_LENGTH / 2)};${phrase.slice(-MAX_PHRASE_LENGTH / 2)}`;
}

/** Splits a diary, such as `Applied March 3, 2026; rejected April 2, 2026`, into its events. */
export function splitEvents(cell: string): string[] {
  return cell.split(/[;|>→\n]|,(?! ?\d{4}(?![./-]\d))|(?<=\d{4}|[a-z]{5})\. /);
}

/** Splits `phrase` into statements. `Offer - declined` is one; `Interviewed, no offer` is two. */
export function parseStatusClauses(phrase: string): StatusClauses {
  const parts = removeMiddle(phrase)
    .replace(GENDER_SUFFIX, '')
    .split(CLAUSE_BREAK)
    .map((clause) => tokenizeCached(clause.replace(LONG_NUMBER, '0')));
  const clauses: StatusTerm[][] = [[]];
  // A negation beside an unknown word may negate that word, so its part suggests nothing.
  for (const part of parts.filter(
    (terms) => !terms.includes('not') || !terms.includes(undefined),
  )) {
    if (hasSubject(part) && hasSubject(clauses.at(-1) ?? [])) clauses.push([]);
    for (const term of part) {
      if (term === 'then') clauses.push([]);
      else if (term) clauses.at(-1)?.push(term);
    }
  }
  const hasUnknownWord = phrase.length > MAX_PHRASE_LENGTH || parts.flat().includes(undefined);
  return { clauses: clauses.map(removePostingNoun), hasUnknownWord };
}
