import type { Sentence } from '../compareSentence';
import { hasKey, hasTag } from '../phrases';
import { isInRanges } from '../ranges';
import { isQualification, lookUpSources, type Source } from '../sources';
import type { Word } from '../words';

const INTEGER = /^\d+$/;

function listNumbersAfter({ stem }: Word, sources: Source[]): string[] {
  return sources
    .flatMap(({ words }) => words)
    .filter((word) => word.previous?.stem === stem && hasKey(word, INTEGER))
    .map(({ key }) => key);
}

/** Finds "Level 4" where the record says "Level 2". */
export function findChangedLevels({ words, dates, sources, careerByStem }: Sentence): Word[][] {
  return words
    .filter((word) => hasTag(word, ['credential', 'cue']))
    .map((word) => {
      const level = word.next;
      if (!level || !hasKey(level, INTEGER) || isInRanges(level, dates)) return [];
      const mentions = [...sources, ...lookUpSources([word], careerByStem)];
      const hasRecordedLevel = listNumbersAfter(word, mentions.filter(isQualification)).length > 0;
      const isStated = listNumbersAfter(word, mentions).includes(level.key);
      return hasRecordedLevel && !isStated ? [word, level] : [];
    });
}
