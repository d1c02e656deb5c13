import type { FormAnswer } from '../../types/formAnswer.types';
import { countOf, formatCount, listWords } from '../../utils/text';
import { getBody } from '../lines/lineText';

interface AnswerLength {
  /** Such as `120 of 250 words`. */
  label: string;
  /** The share of the limit that is used. Above 1 if the answer is too long. */
  fraction?: number;
  /** Such as `130 left` or `5 over the limit`. */
  balance?: string;
}

/** Measures the text as it is copied. Characters are UTF-16 code units, as a web form counts them. */
export function measureAnswer({ lines, limit }: Pick<FormAnswer, 'lines' | 'limit'>): AnswerLength {
  const text = getBody(lines);
  const counts = { words: listWords(text).length, characters: text.length };
  if (!limit) {
    return {
      label: `${countOf(counts.words, 'word')} · ${countOf(counts.characters, 'character')}`,
    };
  }
  const count = counts[limit.unit];
  const difference = formatCount(Math.abs(limit.count - count));
  const unit = limit.unit === 'words' ? 'word' : 'character';
  return {
    label: `${formatCount(count)} of ${countOf(limit.count, unit)}`,
    fraction: count / limit.count,
    balance: count > limit.count ? `${difference} over the limit` : `${difference} left`,
  };
}
