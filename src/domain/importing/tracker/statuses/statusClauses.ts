import { parseMonth } from '@/utils/months';
import { toPlainWords } from '../plainWords';
import { STATUS_TERMS, type StatusTerm } from '../vocabulary/statusTerms';
import { translateStatusWord } from './foreignWords';
import { correctSpelling } from './misspellings';

interface StatusClauses {
  clauses: StatusTerm[][];
  hasUnknownWord: boolean;
}

const MAX_PHRASE_LENGTH = 120;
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

function hasSubject(clause: readonly (StatusTerm | undefined)[]): boolean {
  return SUBJECTS.some((subject) => clause.includes(subject));
}

function removePostingNoun(clause: StatusTerm[]): StatusTerm[] {
  const describesPosting = POSTING_PREDICATES.some((term) => clause.includes(term));
  return describesPosting ? clause.filter((term) => term !== 'offerOrPosting') : clause;
}

/** Splits `phrase` into statements. `Offer - declined` is one; `Interviewed, no offer` is two. */
export function parseStatusClauses(phrase: string): StatusClauses {
  const parts = phrase
    .slice(0, MAX_PHRASE_LENGTH)
    .replace(GENDER_SUFFIX, '')
    .split(CLAUSE_BREAK)
    .map(tokenizeClause);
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
