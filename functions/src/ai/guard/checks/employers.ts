import type { Sentence } from '../compareSentence';
import { hasEmploymentCue } from '../inventions/names';
import { findRuns, hasKey, hasTag } from '../phrases';
import { classifyWord } from '../tagging/tagWords';
import { isEnglishWord, isNew, type Word } from '../words';

function isUnknownWord(word: Word, { language }: Sentence): boolean {
  if (language === 'en' && isEnglishWord(word)) return false;
  return ['', 'organisation'].includes(classifyWord(word));
}

function isUnknownEmployer(name: Word[], sentence: Sentence): boolean {
  const [first] = name;
  if (!first || !isNew(first) || sentence.careerByStem.has(first.stem)) return false;
  if (hasTag(first, ['prospect', 'place', 'tool']) || classifyWord(first).includes('field'))
    return false;
  // "Cut reporting time with Litware" may name a tool.
  if (hasKey(first.previous?.previous, /^(?:service|time)$/)) return false;
  // "Worked for NGOs" and "worked for edtech startups" name nobody, unlike "ex-litware analyst".
  const isModifier = name.at(-1)?.next?.isContent && first.previous?.key !== 'ex';
  if (first.isAcronym || (sentence.language === 'en' && isModifier)) return false;
  return first.tag !== 'title' || isUnknownWord(first, sentence);
}

/** After a phrase of employment, a word that no dictionary has is a name, even in lower case. */
export function findUnknownEmployers(sentence: Sentence): Word[][] {
  const isName = (word: Word): boolean =>
    word.isName || (isNew(word) && isUnknownWord(word, sentence));
  return findRuns(sentence.words, isName).map((run) => {
    const start = run.findIndex((word) => hasEmploymentCue([word], sentence));
    const name = start < 0 ? [] : run.slice(start);
    return isUnknownEmployer(name, sentence) ? name : [];
  });
}
