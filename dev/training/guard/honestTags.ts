// The tags that words can have if they add no employer, date or qualification to `career`.
import { findStatedWords, hasRelatedWord } from '~/functions/src/ai/guard/matching';
import { getDate } from '~/functions/src/ai/guard/records';
import { isJob, isQualification, type Source } from '~/functions/src/ai/guard/sources';
import { NEUTRAL_TAGS, QUALIFICATION_TAGS, type Tag } from '~/functions/src/ai/guard/tagging/tags';
import { classifyTerm } from '~/functions/src/ai/guard/terms';
import { isContentOrNumber, type Word } from '~/functions/src/ai/guard/words';

const RECORD_NOUN = /^(?:level|card|tickets?|class|niveau|nivel)$/;

export function listDateTags(month: string, career: Source[]): Tag[] {
  const hasDate = (sources: Source[], field: 'startDate' | 'endDate'): boolean =>
    sources.some((source) => getDate(source, field).startsWith(month));
  const tags: Tag[] = [];
  if (hasDate(career, 'startDate')) tags.push('start', 'since');
  if (hasDate(career, 'endDate')) tags.push('end');
  if (hasDate(career.filter(isQualification), 'endDate')) tags.push('award', 'since');
  if (tags.length === 0 || career.some(({ text }) => text.includes(month)))
    tags.push('event', 'tool', 'subject');
  return tags;
}

/** As in "life sciences degree". */
const precedesTerm = (word?: Word): boolean =>
  !!word && isContentOrNumber(word) && (!!word.term || precedesTerm(word.next));

/** As in "degree in life sciences", but not in the clause of "licensed adjuster handling claims". */
function followsTerm(word?: Word): boolean {
  if (!word || (word.key.endsWith('ing') && word.previous?.isContent && word.next)) return false;
  return !!word.previous?.term || (isContentOrNumber(word) && followsTerm(word.previous));
}

export function listWordTags(words: Word[], career: Source[]): Tag[][] {
  const findWordsIn = (
    sources: Source[],
    getField: (source: Source) => Word[],
  ): Set<Word | undefined> =>
    new Set(sources.flatMap((source) => findStatedWords(words, getField(source))));
  const records = career.filter(isQualification);
  const recordWords = records.flatMap((record) => record.words);
  const inEmployers = findWordsIn(career.filter(isJob), ({ organisation }) => organisation);
  const inIssuers = findWordsIn(records, ({ organisation }) => organisation);
  const inRecords = findWordsIn(records, (record) => record.words);
  const inOtherFields = findWordsIn(
    career.filter((source) => !isQualification(source)),
    (source) => source.words.filter((word) => !source.organisation.includes(word)),
  );

  function mayNameRecord(word: Word): boolean {
    if (inRecords.has(word) || precedesTerm(word) || followsTerm(word)) return true;
    if (hasRelatedWord(word, recordWords) || recordWords.some(({ key }) => key === word.key))
      return true;
    const isDetail = word.isCapitalised || !word.isContent || RECORD_NOUN.test(word.key);
    return (
      isDetail &&
      [word.previous, word.next].some((other) => inRecords.has(other) && !inOtherFields.has(other))
    );
  }

  /** Whether only an employer, an issuer or a record can explain `word`. */
  function mustNameRecord(word: Word): boolean {
    if (inOtherFields.has(word) || word.isGeneric) return false;
    if (inRecords.has(word) && (word.isAcronym || precedesTerm(word) || followsTerm(word)))
      return true;
    return word.isCapitalised && word.start > 0 && (inEmployers.has(word) || inIssuers.has(word));
  }

  return words.map((word) => {
    const tags: Tag[] = mustNameRecord(word) ? [] : [...NEUTRAL_TAGS];
    const isCue = !!classifyTerm(word) && !word.isCapitalised;
    const isLegalForm =
      word.isCapitalised && inEmployers.has(word.previous) && !inOtherFields.has(word);
    if (inEmployers.has(word) || isLegalForm) tags.push('employer');
    if (inIssuers.has(word)) tags.push('issuer');
    if (word.isCapitalised && inOtherFields.has(word)) tags.push('client');
    if (mayNameRecord(word))
      tags.push(...QUALIFICATION_TAGS.filter((tag) => !isCue || tag !== 'subject'));
    return tags;
  });
}
