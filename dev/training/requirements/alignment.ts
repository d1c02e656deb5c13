import { ROLES, type Role } from '@/domain/postings/roles';
import type { Sentence } from '@/domain/postings/sentences';
import type { Passage } from './corpus';

export interface TrainingSentence extends Sentence {
  /** Each role that counts as right. */
  roles: readonly Role[];
}

function toLetters(text: string): string {
  return text.normalize('NFKC').replace(/\P{L}/gu, '');
}

/** Gives each sentence the roles of the passage in which its middle letter stands. */
export function alignSentences(
  sentences: readonly Sentence[],
  passages: readonly Passage[],
): TrainingSentence[] {
  const letters = passages.map(([text]) => toLetters(text));
  const allLetters = letters.join('');
  let [offset, passageIndex, passageEnd] = [0, -1, 0];
  return sentences.map((sentence) => {
    const sentenceLetters = toLetters(sentence.text);
    const start = allLetters.indexOf(sentenceLetters, offset);
    if (start < 0) return { ...sentence, roles: ROLES };
    offset = start + sentenceLetters.length;
    while (passageEnd < (start + offset) / 2) {
      passageIndex += 1;
      passageEnd += letters[passageIndex]?.length ?? Infinity;
    }
    const [, kinds = ROLES] = passages[passageIndex] ?? [];
    const roles = kinds.map((kind) => ROLES.find((role) => role === kind) ?? 'other');
    return { ...sentence, roles: [...new Set(roles)] };
  });
}
