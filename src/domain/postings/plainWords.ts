import { fold } from '../../utils/text';

/** Text as the vocabulary is written: folded, with only spaces between its words. */
export function toPlainWords(text: string): string {
  return fold(text)
    .replace(/[’‘`´]/g, "'")
    .replace(/[^\p{L}\p{N}']+/gu, ' ')
    .trim();
}
