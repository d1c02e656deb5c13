import { GENERAL_WORDS } from '../fit/generalWords';
import { keywordsOf } from '../fit/keywords';
import { readCredentials } from './reading/credentialMentions';
import { findNamesByUse, readNames } from './reading/nameUse';
import type { NameUse } from './reading/nameUse';
import { readSentences, wordsIn } from './reading/sentences';
import type { Sentence, Word } from './reading/sentences';
import { buildTerms } from './reading/terms';
import type { Terms } from './reading/terms';
import { isProperName, stemsOf } from './reading/words';
import { isIn } from './vocabulary/isIn';
import { BACKGROUND_WORDS } from './vocabulary/organisations';

export interface Posting {
  title: string;
  employer: string;
  requirements?: readonly string[];
  text?: string;
}

export interface PostingTerms {
  employer: Terms;
  /** Names that the requirements use as organisations: `a firm such as Contoso`. */
  organisations: Terms[];
  credentials: Terms[];
  all: Terms;
  /** Stems of the keywords in the requirements. */
  skillStems: ReadonlySet<string>;
  /** The subset of `skillStems` that names a skill without an adjacent keyword. */
  standaloneSkillStems: ReadonlySet<string>;
}

function isKeyword(word: Word): boolean {
  return keywordsOf(word.text).some((key) => !GENERAL_WORDS.has(key));
}

/**
 * In `Agency background (Contoso, Fabrikam)`, every name that is not used as a tool is a company.
 */
function findOrganisations({ words }: Sentence): Terms[] {
  const isAboutEmployers = words.some((word) => isIn(BACKGROUND_WORDS, word));
  const ambiguousUses: NameUse[] = isAboutEmployers ? ['partner', 'unclear'] : [];
  return findNamesByUse(readNames(words), 'employer', 'organisation', 'firm', ...ambiguousUses);
}

export function readPosting({ title, employer, requirements = [], text }: Posting): PostingTerms {
  const sentences = requirements.flatMap(readSentences);
  const words = sentences.flatMap((sentence) => sentence.words);
  const keywordFlags = words.map(isKeyword);
  const joinsPreviousKeyword = (index: number): boolean =>
    Boolean(keywordFlags[index - 1] && keywordFlags[index]) &&
    /^[ -]$/.test(words[index]?.gap ?? '');
  const standaloneKeywords = words.filter((word, index) => {
    const isInCompound = joinsPreviousKeyword(index) || joinsPreviousKeyword(index + 1);
    return keywordFlags[index] && (isProperName(word) || !isInCompound);
  });
  return {
    employer: buildTerms(wordsIn(employer)),
    organisations: sentences.flatMap(findOrganisations),
    credentials: sentences
      .flatMap((sentence) => readCredentials(sentence.words))
      .map((mention) => buildTerms(mention.words)),
    all: { ...buildTerms([...words, ...wordsIn(title, text)]), initials: [], abbreviations: [] },
    skillStems: new Set(stemsOf(words.filter((_, index) => keywordFlags[index]))),
    standaloneSkillStems: new Set(stemsOf(standaloneKeywords)),
  };
}
