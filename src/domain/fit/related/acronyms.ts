import type { Term } from '../keywords';

// Two letters match by accident too often. The vocabulary holds those that are worth knowing.
const MIN_ACRONYM_LENGTH = 3;
const MAX_ACRONYM_LENGTH = 5;
const ACRONYM = new RegExp(`^[A-Z]{${MIN_ACRONYM_LENGTH},${MAX_ACRONYM_LENGTH}}(?=s?$)`);

/** Returns `VFD` for the word "VFDs", and undefined for a word that is not in capitals. */
export function parseAcronym({ text }: Term): string | undefined {
  return ACRONYM.exec(text)?.[0];
}

/** Returns each run of keywords that could be a long form, with its initials in capitals. */
export function listInitialisms<Word extends Term>(
  allWords: readonly Word[],
): { initials: string; words: Word[] }[] {
  const words = allWords.filter(({ key }) => key !== 'of' && key !== 'and');
  return words.flatMap((_, start) => {
    const initialisms = [];
    let initials = '';
    for (const word of words.slice(start, start + MAX_ACRONYM_LENGTH)) {
      if (!word.isKeyword) break;
      initials += word.key.charAt(0).toUpperCase();
      if (initials.length < MIN_ACRONYM_LENGTH) continue;
      initialisms.push({ initials, words: words.slice(start, start + initials.length) });
    }
    return initialisms;
  });
}
