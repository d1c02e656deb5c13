import { isInAspiration, isProspectiveEmployer } from '../reading/aspirations';
import { readCredentials } from '../reading/credentialMentions';
import { readDegrees } from '../reading/degreeMentions';
import {
  includeFirstWord,
  isGenericWord,
  isProcessName,
  readLowerCaseNames,
} from '../reading/nameRuns';
import { getNameUse, isDesignated, readNames } from '../reading/nameUse';
import type { Name, NameUse } from '../reading/nameUse';
import { computeStem } from '../reading/sentences';
import type { Sentence, Word } from '../reading/sentences';
import { anyCovers, coversPhrase } from '../reading/terms';
import {
  hasCapital,
  initialsOf,
  isContent,
  isEnglishText,
  isHyphenated,
  isCommonWord,
  isPeopleNoun,
  isProperName,
  phraseFrom,
  runsOn,
  spanOf,
} from '../reading/words';
import { isNationality, LANGUAGE_NAMES, REGION_NAMES } from '../vocabulary/geography';
import { isIn } from '../vocabulary/isIn';
import { IDIOM_NOUNS, PRODUCT_MAKERS } from '../vocabulary/organisations';
import { isRoleNoun } from '../vocabulary/roles';
import type { FindingSpan, Knowledge } from './check';
import { isCourseName } from './courseNames';
import { isNewOrganisation, stripJobTitle } from './organisations';

interface SentenceContext {
  words: readonly Word[];
  isEnglish: boolean;
  /** In Title Case, a capital does not mark a name. */
  isTitleCase: boolean;
  known: Knowledge;
}

/** The kind of finding that a name causes; `undefined` if the name is acceptable. */
type Classification = FindingSpan['kind'] | undefined;

/** A singular common noun needs an article, so `worked at olive garden` contains a name. */
function isBareSingularNoun(words: readonly Word[], index: number): boolean {
  if (!/^(?:worked|employed|interned|hired)$/.test(words[index - 2]?.key ?? '')) return false;
  const phrase = phraseFrom(words, index, (word) => word.gap === ' ' && isContent(word));
  const isCommonUse = (word: Word): boolean => word.key.endsWith('s') || isIn(IDIOM_NOUNS, word);
  return (
    phrase.length <= 2 && !phrase.some(isCommonUse) && !isHyphenated(words[index + phrase.length])
  );
}

function classifyLowerCaseName(name: Name, context: SentenceContext): Classification {
  const { words, known } = context;
  const [word] = name.words;
  if (!word || !context.isEnglish || isGenericWord(word)) return undefined;
  const isNew = !known.hasStem(word.stem);
  if (name.use === 'employer') {
    const hasNameSyntax =
      words[name.first - 1]?.key === 'ex' || isBareSingularNoun(words, name.first);
    const isName = isProperName(word) || (isNew && hasNameSyntax);
    return isName && !anyCovers(known.employers, [word]) ? 'employer' : undefined;
  }
  if (!isNew) return undefined;
  if (name.use === 'organisation') return isProperName(word) ? 'employer' : undefined;
  // Before a noun, an unlisted word is usually jargon: `neuro physiotherapist`.
  const next = words[name.first + 1];
  const isModifier = runsOn(next) && isContent(next);
  const isCompany =
    name.use === 'firm' ||
    (name.use === 'partner' && !isModifier && !coversPhrase(known.posting.all, [word]));
  return isCompany && !isCommonWord(word) ? 'employer' : undefined;
}

/**
 * Matches `name` with or without spaces, a vendor prefix or a suffix: `Microsoft Excel`,
 * `Postgres`.
 */
function isKnownName(name: readonly Word[], known: Knowledge): boolean {
  const [first, ...product] = name;
  if (!first || known.hasPhrase(name)) return true;
  if (known.hasStem(computeStem(name.map(({ key }) => key).join('')))) return true;
  if (product.length > 0) return isIn(PRODUCT_MAKERS, first) && known.hasPhrase(product);
  const variants = [first.key.replace(/js$/, ''), `${first.key}js`, `${first.key}ql`];
  return variants.map(computeStem).some(known.hasStem);
}

/**
 * Matches two letters before a noun (`AD accounts`) and an extended known abbreviation
 * (`NMC PIN`).
 */
function isJargon(name: Name, { words, known }: SentenceContext): boolean {
  const next = words[name.first + name.words.length];
  if (name.words.every(({ key }) => key.length <= 2)) return runsOn(next) && isContent(next);
  return name.words.some((word) => word.isAbbreviation && known.hasStem(word.stem));
}

/** Whether `name`, which has no explicit employer cue, is a company. */
function isLikelyCompany(name: Name, isProper: boolean): boolean {
  if (name.use === 'tool' || name.use === 'modifier') return false;
  if (isProper) return true;
  // `for Blue Harbour` is a company; `with Kitchen Staff` and `Night Porter` are people.
  const headNoun = name.words.at(-1);
  if (isPeopleNoun(headNoun) || isRoleNoun(headNoun?.key ?? '')) return false;
  if (name.use !== 'unclear') return true;
  // List items are often capitalised, so only a name in running text counts.
  return name.first === 0 || runsOn(name.words[0]);
}

function classifyOtherName(name: Name, context: SentenceContext): Classification {
  const { known, words } = context;
  const fullName = includeFirstWord(words, name);
  if (isKnownName(name.words, known) || known.hasPhrase(fullName)) return undefined;
  if (isCourseName(words, name, known)) return 'qualification';
  const unknownWords = name.words.filter(
    (word) => !isGenericWord(word) && !isNationality(word.key) && !known.hasPhrase([word]),
  );
  if (unknownWords.length === 0) return undefined;
  if (unknownWords.every((word) => isIn(LANGUAGE_NAMES, word))) return 'skill';
  const isPostingCompany =
    name.use !== 'tool' && anyCovers(known.posting.organisations, unknownWords);
  if (isPostingCompany || coversPhrase(known.posting.employer, unknownWords)) return 'employer';

  const isProper = unknownWords.some(isProperName);
  if (!isProper && (context.isTitleCase || isProcessName(name.words))) return undefined;
  const isFromPosting = name.use !== 'firm' && coversPhrase(known.posting.all, unknownWords);
  if (isFromPosting) return isInAspiration(words, name.first) ? undefined : 'skill';
  const mayBeCompany = known.listType !== 'skills' && !isJargon(name, context);
  if (mayBeCompany && isLikelyCompany(name, isProper)) return 'employer';
  // One capitalised common word may be a product (`Sketch`); several are a phrase in Title Case.
  return isProper || fullName.length === 1 ? 'skill' : undefined;
}

/** Without a dictionary for the language, only position distinguishes a name from a common word. */
function classifyNonEnglishName(name: Name, context: SentenceContext): Classification {
  const { known, words } = context;
  const isGerman =
    known.hasStem('und') || words.some(({ key }) => /^(?:und|mit|fur|bei)$/.test(key));
  // German capitalises every noun: `bei Contoso` is an employer, and `bei Projekten` is not.
  const isGermanEmployer =
    words[name.first - 1]?.key === 'bei' && !/(?:en|ern|ung)$/.test(name.words[0]?.key ?? '');
  const isName = isDesignated(name.words) || (isGerman ? isGermanEmployer : name.first > 0);
  return isName ? classifyOtherName(name, context) : undefined;
}

/** Whether `name` abbreviates the words before it, which are checked instead: `Tax Credit (TC)`. */
function isParenthesisedAbbreviation(
  { words: [word, ...rest], first }: Name,
  words: readonly Word[],
): boolean {
  if (!word?.isAbbreviation || rest.length > 0 || !word.gap.endsWith('(')) return false;
  const letters = word.text.replace(/s$|\./g, '').toLowerCase();
  return initialsOf(words.slice(0, first)).endsWith(letters);
}

function classifyName(name: Name, context: SentenceContext): Classification {
  const { words, known } = context;
  const isTarget = coversPhrase(known.posting.employer, stripJobTitle(name.words));
  if (isTarget && isProspectiveEmployer(words, name.first)) return undefined;
  if (!hasCapital(name.words[0])) return classifyLowerCaseName(name, context);
  const isRegion = REGION_NAMES.has(name.words.map(({ key }) => key).join(' '));
  if (isRegion && name.use !== 'employer' && name.use !== 'organisation') return undefined;
  if (isParenthesisedAbbreviation(name, words)) return undefined;
  if (!context.isEnglish) return classifyNonEnglishName(name, context);
  if (name.use !== 'employer' && name.use !== 'organisation')
    return classifyOtherName(name, context);
  if (name.use === 'organisation' && isProcessName(name.words)) return undefined;
  const use = known.listType === 'qualifications' ? 'organisation' : name.use;
  return isNewOrganisation(name.words, use, known) ? 'employer' : undefined;
}

function getKnownUse(name: readonly Word[], known: Knowledge): NameUse | undefined {
  if (!known.hasPhrase(name)) return undefined;
  if (anyCovers(known.tools, name)) return 'tool';
  return anyCovers(known.employers, name) && !anyCovers(known.titles, name) ? 'firm' : undefined;
}

function isTitleCaseText(words: readonly Word[]): boolean {
  const content = words.filter(isContent);
  return (
    content.every(hasCapital) &&
    content.slice(1).filter((word) => !runsOn(word)).length * 5 < content.length
  );
}

/** Finds names that the evidence lacks, or that it has only as something other than an employer. */
export function checkNames({ words }: Sentence, known: Knowledge): FindingSpan[] {
  const context = {
    words,
    known,
    isEnglish: known.isEnglishCareer && isEnglishText(words),
    isTitleCase: isTitleCaseText(words),
  };
  const qualificationSpans = [
    ...readDegrees(words),
    ...readCredentials(words).map((claim) => spanOf(claim.words)),
  ];
  const isInQualification = (word: Word): boolean =>
    qualificationSpans.some(({ start, end }) => word.start >= start && word.end <= end);
  const names = [
    ...readNames(words, (name) => getKnownUse(name, known)),
    ...readLowerCaseNames(words).map((run) => ({ ...run, use: getNameUse(words, run) })),
  ];
  return names.flatMap((name) => {
    const kind = name.words.every(isInQualification) ? undefined : classifyName(name, context);
    return kind ? [{ kind, ...spanOf(name.words) }] : [];
  });
}
