import { memoizeByText } from '../../utils/memoize';
import { fold } from '../../utils/text';

/** Enough for the lines of a long posting, which is read again after each pause in typing. */
export const CACHE_SIZE = 2000;

/** Text as the vocabulary is written: folded, with only spaces between its words. */
export const toPlainWords = memoizeByText(
  (text) =>
    // Apostrophes go first, which leaves most English text on the fast path of `fold`.
    fold(text.replace(/[’‘`´]/g, "'"))
      .match(/[\p{L}\p{N}']+/gu)
      ?.join(' ') ?? '',
  CACHE_SIZE,
);
