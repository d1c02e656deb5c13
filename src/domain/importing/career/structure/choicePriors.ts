import { hasClass, isWord } from './tokens';
import type { Candidate, Field, Token, TokenRange } from './types';

// The network's probabilities are multiplied by these weights.
/** Several readings of a field can be right, and share its probability. Its absence has one. */
const ABSENCE_WEIGHT = 0.35;
const CUT_CLAUSE_WEIGHT = 0.35;
const MALFORMED_WEIGHT = 0.002;

/** "The" and "La" can start a name, but not in lower case. */
function isJoiningWord(token: Token | undefined): boolean {
  return hasClass(token, 'function') && token?.shape === 'lower';
}

function cutsClause({ line: { tokens } }: TokenRange, index: number, step: number): boolean {
  const outer = tokens[index + step];
  return outer?.clause === tokens[index]?.clause && !hasClass(outer, 'function');
}

/** True for the "RA" of "Resident Assistant (RA)". */
function abbreviatesTitle({ line: { tokens }, first, last }: TokenRange): boolean {
  if (first !== last || !hasClass(tokens[first - 2], 'job')) return false;
  const initials = tokens
    .slice(0, first)
    .flatMap((token) => (isWord(token) ? token.word.charAt(0) : []));
  return initials.join('').endsWith(tokens[first]?.word ?? '');
}

function isMalformed(range: TokenRange, field: Field): boolean {
  const {
    line: { tokens },
    first,
    last,
  } = range;
  const words = tokens.slice(first, last + 1).filter(isWord);
  // A joining word at the end of a line belongs to a field that wraps.
  if (tokens[last + 1]?.kind === 'word' && isJoiningWord(tokens[last])) return true;
  switch (field) {
    case 'name':
      return words.some(
        (token) =>
          hasClass(token, 'honorific', 'documentName', 'nameLabel') || /[\d@]/.test(token.word),
      );
    case 'title':
      return hasClass(tokens[last], 'contract') && tokens[last - 1]?.word === ' - ';
    case 'organisation':
      return (
        hasClass(tokens[last + 1], 'legalForm') ||
        words.every(
          (token) => token.shape === 'number' || (first > 0 && hasClass(token, 'legalForm')),
        ) ||
        abbreviatesTitle(range)
      );
    default:
      return false;
  }
}

export function getPriorWeight({ ranges, isInherited }: Candidate, field: Field): number {
  const [start, end] = [ranges[0], ranges.at(-1)];
  if (!start || !end) return isInherited ? 1 : ABSENCE_WEIGHT;
  if (ranges.some((range) => isMalformed(range, field))) return MALFORMED_WEIGHT;
  const cutCount =
    Number(cutsClause(start, start.first, -1)) + Number(cutsClause(end, end.last, 1));
  return CUT_CLAUSE_WEIGHT ** cutCount;
}
