// Finds every phrase that could be a job title: a title's noun, with the words that modify it.
import { memoizeByIdentity } from '@/utils/memoize';
import { isPlace } from '../../importing/career/cv/places';
import { isDepartment, namesOrganisation } from '../../importing/career/cv/vocabulary';
import { isFunctionWord } from '../../importing/career/words/functionWords';
import { GENDER_MARKER, statesEmploymentTerms } from '../text/phrases';
import {
  AGENT_NOUN,
  GENERAL_TITLE,
  NON_TITLE_WORD,
  SEEKING_PHRASE,
  TITLE_CONNECTOR,
  TITLE_END,
} from '../vocabulary/titles';
import { createMention, type Mention } from './cues';
import { findTitleNoun } from './titleNouns';
import type { Grammar, Prose, Sentence, Token } from './tokens';

const MAX_MODIFIER_COUNT = 7;
const MAX_SPECIALTY_WORD_COUNT = 4;
const MAX_LOWERCASE_MODIFIER_COUNT = 2;

function joinTokens(tokens: readonly Token[]): string {
  return tokens.map(({ folded }) => folded).join(' ');
}

function isModifier(token: Token | undefined): token is Token {
  return (
    token !== undefined &&
    token.isWord &&
    !/^\d+$|'$/.test(token.folded) &&
    !isFunctionWord(token.folded) &&
    !NON_TITLE_WORD.test(token.folded)
  );
}

function isCapitalizedModifier(token: Token | undefined): boolean {
  return isModifier(token) && token.hasCapital;
}

function findTitleStart(tokens: readonly Token[], nounIndex: number, minIndex: number): number {
  const lowercaseLimit = tokens[nounIndex]?.hasCapital ? 0 : MAX_LOWERCASE_MODIFIER_COUNT;
  let start = nounIndex;
  while (start > Math.max(nounIndex - MAX_MODIFIER_COUNT, minIndex)) {
    const previous = tokens[start - 1];
    const isLinked = /^(?:and|&|\/)$/.test(previous?.folded ?? '') && start < nounIndex;
    if (isLinked && isCapitalizedModifier(tokens[start - 2])) start -= 2;
    else if (previous?.folded === 'full' && tokens[start]?.folded !== 'time') start -= 1;
    else if (
      isModifier(previous) &&
      (previous.hasCapital || nounIndex - start < lowercaseLimit || isDepartment(previous.text))
    )
      start -= 1;
    else break;
  }
  return start;
}

/** Continues over `Engineer II`, `Nurse Practitioner` and `Head of Night Baking`. */
function findEnglishTitleEnd(tokens: readonly Token[], nounIndex: number): number {
  let end = nounIndex + 1;
  let isComplement = false;
  for (let index = end; index <= nounIndex + MAX_MODIFIER_COUNT; index += 1) {
    const token = tokens[index];
    if (!token) break;
    const isNoun = token.isWord && findTitleNoun(token.text) !== '';
    if (/^(?:I{1,3}|IV)$/.test(token.text)) return index + 1;
    if (token.folded === 'of') isComplement = true;
    else if (isNoun && token.hasCapital === tokens[nounIndex]?.hasCapital) end = index + 1;
    else if (isCapitalizedModifier(token)) end = isComplement ? index + 1 : end;
    else if (!/^[&/]$/.test(token.text) && !(isComplement && token.folded === 'and')) break;
  }
  return end;
}

/** Continues over `Director, Night Baking` and `RN - Day Surgery`, where the noun alone says little. */
function findSpecialtyEnd({ text, tokens }: Sentence, end: number): number {
  if (!/^[,–-]$/.test(tokens[end]?.text ?? '')) return end;
  let index = end + 1;
  while (index <= end + MAX_SPECIALTY_WORD_COUNT && isCapitalizedModifier(tokens[index]))
    index += 1;
  const words = tokens.slice(end + 1, index);
  const specialty = text.slice(words[0]?.start, tokens[index]?.start).trim();
  const isSpecialty =
    words.length > 0 &&
    !words.some((word) => findTitleNoun(word.text)) &&
    ![isPlace, namesOrganisation, statesEmploymentTerms].some((matches) => matches(specialty));
  return isSpecialty ? index : end;
}

/** Continues over `Chef de projet SAP` and `Responsable administratif et financier`. */
function findRomanceTitleEnd(tokens: readonly Token[], nounIndex: number): number {
  let end = nounIndex + 1;
  for (let index = end; index <= nounIndex + MAX_MODIFIER_COUNT; index += 1) {
    const token = tokens[index];
    if (token && TITLE_CONNECTOR.test(token.folded)) continue;
    // In `le technicien assure la maintenance`, the article shows that `assure` is a verb.
    const precedesArticle = /^(?:l[ae']|l[aeo]s|une?|el)$/.test(tokens[index + 1]?.folded ?? '');
    if (!isModifier(token) || TITLE_END.test(token.folded)) break;
    if (precedesArticle && !token.hasCapital) break;
    end = index + 1;
  }
  return end;
}

/** Continues over `Sachbearbeiter Einkauf`. */
function findGermanTitleEnd(tokens: readonly Token[], nounIndex: number): number {
  const following = tokens.slice(nounIndex + 1, nounIndex + MAX_MODIFIER_COUNT);
  const length = following.findIndex((token) => !isCapitalizedModifier(token));
  return nounIndex + 1 + (length === -1 ? following.length : length);
}

const END_FINDERS = {
  english: findEnglishTitleEnd,
  german: findGermanTitleEnd,
  romance: findRomanceTitleEnd,
};

/** A gender marker ends a title in any language. */
function findTitleEnd(tokens: readonly Token[], nounIndex: number, grammar: Grammar): number {
  const following = tokens.slice(nounIndex + 1, nounIndex + 2 + MAX_MODIFIER_COUNT);
  const boundaryIndex = following.findIndex(
    ({ text }) => GENDER_MARKER.test(text) || /^(?:[,:]|als|un\W.*|une?|eine?n?)$/.test(text),
  );
  return GENDER_MARKER.test(following[boundaryIndex]?.text ?? '')
    ? nounIndex + boundaryIndex + 2
    : END_FINDERS[grammar](tokens, nounIndex);
}

function findSentenceMentions(sentence: Sentence, grammar: Grammar): Mention[] {
  const { tokens } = sentence;
  // Elsewhere, a title in lower case is nearly always somebody else's.
  const allowsLowercase = SEEKING_PHRASE.test(joinTokens(tokens));
  const isNoun = (
    { text, folded, start, isWord, hasCapital }: Token,
    next: Token | undefined,
  ): boolean =>
    isWord &&
    (hasCapital || allowsLowercase) &&
    (findTitleNoun(text) !== '' ||
      GENDER_MARKER.test(next?.text ?? '') ||
      (grammar === 'english' &&
        hasCapital &&
        start > 0 &&
        !next?.hasCapital &&
        AGENT_NOUN.test(folded)));

  const mentions: Mention[] = [];
  let end = 0;
  tokens.forEach((token, index) => {
    if (index < end || !isNoun(token, tokens[index + 1])) return;
    const start = findTitleStart(tokens, index, end);
    end = findTitleEnd(tokens, index, grammar);
    if (GENERAL_TITLE.test(joinTokens(tokens.slice(start, end))))
      end = findSpecialtyEnd(sentence, end);
    mentions.push(createMention(sentence, start, end));
  });
  return mentions;
}

const MENTION_FINDERS = {
  english: memoizeByIdentity((sentence: Sentence) => findSentenceMentions(sentence, 'english')),
  german: memoizeByIdentity((sentence: Sentence) => findSentenceMentions(sentence, 'german')),
  romance: memoizeByIdentity((sentence: Sentence) => findSentenceMentions(sentence, 'romance')),
};

export function findTitleMentions({ sentences, grammar }: Prose): Mention[] {
  return sentences.flatMap(MENTION_FINDERS[grammar]);
}
