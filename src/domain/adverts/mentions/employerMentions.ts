// Finds every proper name in an advert, and groups the names that stand for one organisation.
import { groupItems } from '@/utils/arrays';
import { memoizeByIdentity, memoizeByText } from '@/utils/memoize';
import { isPlace } from '../../importing/career/cv/places';
import { isLegalForm, namesOrganisation, namesRole } from '../../importing/career/cv/vocabulary';
import { isFunctionWord } from '../../importing/career/words/functionWords';
import { toPlainWords } from '../../postings/plainWords';
import { getComparisonKey } from '../candidates';
import { GENERIC_NAME, NAME_CONNECTOR, NON_NAME_WORD } from '../vocabulary/employers';
import { createMention, type Mention } from './cues';
import { findTitleNoun } from './titleNouns';
import type { Sentence, Token } from './tokens';

const MAX_NAME_TOKEN_COUNT = 10;
const NAME_PREFIX = /^(?:The|THE|LA|LES?|L['’])$/;

/** `The Acme Co.` and `Acme` have the same key. */
export const getNameKey = memoizeByText((name) => {
  const words = name.replace(/^(?:The |L['’]|(?:Le )?Groupe |Grupo )/i, '').split(/,? /);
  const isSignificant = (word: string, index: number): boolean =>
    index === 0 || (word !== 'and' && !isLegalForm(word));
  return getComparisonKey(words.filter(isSignificant).join(''));
});

const canBeInName = memoizeByText((word) => !isFunctionWord(word) && !NON_NAME_WORD.test(word));

function isNameWord(token: Token | undefined): boolean {
  return token !== undefined && token.hasCapital && token.isWord && canBeInName(token.folded);
}

function isCapitalizedLegalForm(token: Token | undefined): boolean {
  return token !== undefined && token.hasCapital && isLegalForm(token.text);
}

/** A name in lower case shows by its legal form, by `At acme,`, or by being a sentence's first word and subject. */
function startsLowercaseName(tokens: readonly Token[], index: number): boolean {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (index > 0 && !next?.hasCapital && next?.text !== ',') return false;
  const hasNamePosition =
    /^(?:GmbH|AG|Ltd\.?|Inc\.?|LLC)$/.test(next?.text ?? '') ||
    (/^(?:At|Chez)$/.test(tokens[index - 1]?.text ?? '') && next?.text === ',') ||
    (index === 0 &&
      (/^(?:ist?|Group|bietet)$/.test(next?.text ?? '') || tokens[2]?.text === 'GmbH'));
  return hasNamePosition && token !== undefined && isNameWord({ ...token, hasCapital: true });
}

/** True between the parts of `Night Baker Acme`, `Acme Trust Night Ward` and `Acme Foods and the City`. */
function isNameBoundary(tokens: readonly Token[], index: number): boolean {
  const [previous = '', text = '', next] = tokens
    .slice(index - 1, index + 2)
    .map((token) => token.text);
  if (text === 'and') return next === 'the' || isLegalForm(previous);
  const endsPhrase = previous === 'Trust' || findTitleNoun(previous) === previous;
  return endsPhrase && isNameWord(tokens[index]) && !namesRole(text);
}

/** A heading may run into its paragraph: `About Acme Acme is`. `Good Bread Good Cake` is one name. */
function repeatsName(tokens: readonly Token[], start: number, index: number): boolean {
  const matches = (offset: number): boolean =>
    tokens[index + offset]?.folded === tokens[start + offset]?.folded;
  return matches(0) && (index === start + 1 || matches(1) || !isNameWord(tokens[index + 1]));
}

function findNameEnd(tokens: readonly Token[], start: number): number {
  let end = start + 1;
  for (let index = end; index < start + MAX_NAME_TOKEN_COUNT; index += 1) {
    const token = tokens[index];
    if (token?.text === ',' && index === end && isCapitalizedLegalForm(tokens[index + 1]))
      return /^(?:inc|l|s\.)/.test(tokens[index + 1]?.folded ?? '') ? index + 2 : end;
    if (!token || (index === end && repeatsName(tokens, start, index))) break;
    if (index > start + 1 && isNameBoundary(tokens, index)) break;
    if (isNameWord(token) || token.text === 'plc') end = index + 1;
    else if (!NAME_CONNECTOR.test(token.folded)) break;
  }
  return end;
}

export const findNameMentions = memoizeByIdentity((sentence: Sentence): Mention[] => {
  const { tokens } = sentence;
  const mentions: Mention[] = [];
  let end = 0;
  tokens.forEach((token, index) => {
    if (index < end || !(isNameWord(token) || startsLowercaseName(tokens, index))) return;
    end = findNameEnd(tokens, index);
    const start = NAME_PREFIX.test(tokens[index - 1]?.text ?? '') ? index - 1 : index;
    mentions.push(createMention(sentence, start, end));
  });
  return mentions.filter(({ text }) => !GENERIC_NAME.test(toPlainWords(text)));
});

/** Returns a name's initials, without and with those of its connectors. */
function listAcronyms({ tokens }: Mention): string[] {
  const words = tokens.filter(({ isWord, text }) => isWord && text !== 'The');
  return [words.filter(({ hasCapital }) => hasCapital), words].map((parts) =>
    parts.map(({ folded }) => folded[0]).join(''),
  );
}

/**
 * Groups each name with its short forms: `Bridgewater Care Trust`, `Bridgewater` and `BCT`.
 * `commonWords` are the folded words that the advert also writes in lower case.
 */
export function groupNameMentions(
  mentions: readonly Mention[],
  commonWords: ReadonlySet<string>,
): Mention[][] {
  const mentionsByKey = groupItems(mentions, ({ text }) => getNameKey(text));
  const findShortKey = (mention: Mention): string => {
    if (mention.tokens.length === 1) return getNameKey(mention.text);
    const words = mention.text.replace(/^The /, '').split(/(?:['’]s)? /);
    const acronym = listAcronyms(mention).find(
      (key) => mentionsByKey.has(key) && (key.length > 2 || namesOrganisation(mention.text)),
    );
    if (acronym) return acronym;
    const shortName = words
      .slice(1)
      .map((_, index) => words.slice(0, index + 1).join(' '))
      .find(
        (prefix) =>
          mentionsByKey.has(getNameKey(prefix)) &&
          !commonWords.has(getNameKey(prefix)) &&
          !isPlace(prefix) &&
          (prefix.includes(' ') || !namesOrganisation(prefix)),
      );
    return getNameKey(shortName ?? mention.text);
  };
  return [...groupItems(mentions, findShortKey).values()];
}
