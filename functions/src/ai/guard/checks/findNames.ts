import { groupConsecutiveItems } from '@/utils/arrays';
import { ARTICLE } from '../vocabulary/grammar';
import { EMPLOYER_LEAD_IN, LEGAL_FORM } from '../vocabulary/records';
import { findRuns, isCapitalised, isEnglishWord, splitWords, type Word } from '../words';
import type { ComparedWord, Comparison } from './check';

/** A run of capitalised words, with its surroundings. */
export interface Name {
  words: ComparedWord[];
  /** The folded words before it, less articles. */
  leadIn: string;
  precedingText: string;
  followingText: string;
  followsJobTitle: boolean;
  precedesJobTitle: boolean;
  /** It describes a noun, as in "with Instagram growth". */
  isModifier: boolean;
}

const GERMAN_NOUN_ENDING = /(?:ung|heit|keit|schaft|ion|tat|bedarf|en|ern|eln)$/;
const VERB = /(?:ed|ing|lt)$|^(?:cut|drove|grew|made|oversaw|ran|sold|took|won|wrote)$/;
const NAME_PARTICLE = /^(?:La|Le|Las|Les|Los|El|De)$/;
/** A name in lower case is recognised only directly after these words. */
const LOWER_CASE_LEAD_IN = /\b(?:ex-|at |joined |worked for )$/i;

export function isProperName(word: Word, { language }: Comparison): boolean {
  const isCommonNoun =
    isEnglishWord(word) || (language === 'de' && GERMAN_NOUN_ENDING.test(word.key));
  return !isCommonNoun && !word.isAcronym;
}

export function getLeadIn<Item extends Word>(words: readonly Item[], offset: number): Item[] {
  return words.filter(({ start, key }) => start < offset && !ARTICLE.test(key));
}

export function joinKeys(words: readonly Word[]): string {
  return words.map(({ key }) => key).join(' ');
}

export function findNames(comparison: Comparison): Name[] {
  const { text, words, career } = comparison;
  const jobTitles = new Set(
    career.map(({ item }) => (item?.kind === 'experience' ? item.title : '')),
  );
  const titleWords = splitWords([...jobTitles].join(' ')).filter(({ isContent }) => isContent);
  const toolNames = career.flatMap(({ item }) => (item?.kind === 'tool' ? item.name : []));
  const isTitleWord = (word: Word | undefined): boolean =>
    titleWords.some(({ key }) => key === word?.key);
  const isNameWord = (word: ComparedWord): boolean =>
    (word.isContent || (word.start > 0 && NAME_PARTICLE.test(word.text))) &&
    !EMPLOYER_LEAD_IN.test(word.key) &&
    !isTitleWord(word) &&
    !(word.start === 0 && !word.isName && VERB.test(word.key)) &&
    (isCapitalised(word) ||
      (LOWER_CASE_LEAD_IN.test(text.slice(0, word.start)) && isProperName(word, comparison)));

  const isEmployerPossessive = (word: ComparedWord): boolean =>
    /['’]s$/.test(word.text) &&
    career.some(
      ({ item }) =>
        item?.kind === 'experience' && item.employer.split(/,? /).includes(word.text.slice(0, -2)),
    );

  // German capitalises the noun after a name too, so a legal form or a possessive ends the run.
  const runs = findRuns(words, isNameWord).flatMap((run) =>
    groupConsecutiveItems(
      run,
      (_, previous) =>
        isEmployerPossessive(previous) || (previous !== run[0] && LEGAL_FORM.test(previous.key)),
    ),
  );
  return runs.map((run) => {
    const [start = 0, end = 0] = [run[0]?.start, run.at(-1)?.end];
    const leadIn = getLeadIn(words, start);
    const nextWord = words.find((word) => word.start >= end);
    return {
      words: run,
      leadIn: joinKeys(leadIn),
      precedingText: text.slice(0, start),
      followingText: text.slice(end),
      followsJobTitle: isTitleWord(leadIn.findLast(({ isContent }) => isContent)),
      precedesJobTitle:
        isTitleWord(nextWord) && !toolNames.some((tool) => text.startsWith(tool, end + 1)),
      isModifier: nextWord?.isContent === true && /^[ -]$/.test(nextWord.separator),
    };
  });
}
