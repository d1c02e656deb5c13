import type { TailorInput } from '../../functions/src/ai/model/aiModel';
import { listKeywords, type Word } from '../../src/domain/fit/keywords';
import { getPhraseText } from '../../src/domain/fit/phrases';
import { isSpecificWord } from '../../src/domain/fit/generalWords';
import { extractTerms } from '../../src/domain/fit/terms';

/** A capital at the start of a requirement does not mark a name. */
function isProperName({ text, start }: Word): boolean {
  return start > 0 && /^\p{Lu}/u.test(text);
}

/** Returns the first proper name in the requirements that neither the evidence nor the CV has. */
export function findUnsupportedSkill({
  role,
  evidence,
  sections,
}: TailorInput): string | undefined {
  const ownTexts = [...evidence, ...sections].flatMap((item): unknown[] => Object.values(item));
  const ownKeywords = new Set(listKeywords(ownTexts.join('\n')));
  const isUnsupportedName = (word: Word): boolean =>
    isProperName(word) && isSpecificWord(word) && !ownKeywords.has(word.key);

  for (const requirement of role.requirements) {
    const term = extractTerms(requirement).find((words) => words.every(isUnsupportedName));
    if (term) return getPhraseText(requirement, term);
  }
  return undefined;
}
