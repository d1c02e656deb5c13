import { hasClass, isWord } from './tokens';
import type { Field, Token, TokenRange } from './types';

/** "The" and "La" can start a name, but not in lower case. */
function isJoiningWord(token: Token | undefined): boolean {
  return hasClass(token, 'function') && (token?.shape === 'lower' || token?.word === 'as');
}

/** True for the "RA" of "Resident Assistant (RA)". */
function abbreviatesTitle({ line: { tokens }, first, last }: TokenRange): boolean {
  if (first !== last || !hasClass(tokens[first - 2], 'job')) return false;
  const initials = tokens
    .slice(0, first)
    .flatMap((token) => (isWord(token) ? token.word.charAt(0) : []));
  return initials.join('').endsWith(tokens[first]?.word ?? '');
}

/** False if `range` cannot be `field` or a part of it, however the tagger scores its words. */
export function isWellFormed(range: TokenRange, field: Field): boolean {
  const {
    line: { tokens },
    first,
    last,
  } = range;
  const words = tokens.slice(first, last + 1).filter(isWord);
  // A joining word at the edge of a line belongs to a field that wraps.
  if (
    (first > 0 && isJoiningWord(words[0])) ||
    (tokens[last + 1]?.kind === 'word' && isJoiningWord(tokens[last]))
  )
    return false;
  switch (field) {
    case 'name':
      return !words.some(
        (word) =>
          hasClass(word, 'honorific', 'documentName', 'nameLabel') ||
          word.shape === 'number' ||
          (hasClass(word, 'degree') && word.shape === 'mixed'),
      );
    case 'title':
      return !(
        hasClass(tokens[last], 'contract') &&
        (first === last || tokens[last - 1]?.word === ' - ')
      );
    case 'organisation':
      return (
        !hasClass(tokens[last + 1], 'legalForm') &&
        !words.every(
          (word) => word.shape === 'number' || (first > 0 && hasClass(word, 'legalForm')),
        ) &&
        !abbreviatesTitle(range)
      );
    default:
      return true;
  }
}
