import type { Word } from './reading/sentences';
import { coversPhrase, getLetters, getRequiredWords } from './reading/terms';
import type { Terms } from './reading/terms';
import { initialsOf } from './reading/words';

/** An inverted index of the user's sentences and record names, so that no check scans them all. */
export interface PassageIndex {
  /** Returns the passages indexed under `key`, which is a stem for callers outside this module. */
  findPassages: (key: string) => readonly Terms[];
  hasStem: (stem: string) => boolean;
  /** Whether a single passage covers `phrase`. */
  hasPhrase: (phrase: readonly Word[]) => boolean;
}

const ABBREVIATION_LENGTHS = [2, 3, 4, 5, 6];

/** Returns each substring of `initials` that could be an abbreviation. */
function listSubstrings(initials: string): string[] {
  return ABBREVIATION_LENGTHS.filter((length) => length <= initials.length).flatMap((length) =>
    Array.from({ length: initials.length - length + 1 }, (_, start) =>
      initials.slice(start, start + length),
    ),
  );
}

function listKeys({ stems, abbreviations, initials }: Terms): string[] {
  return [
    ...stems,
    ...abbreviations.map((letters) => `abbreviation:${letters}`),
    ...initials.flatMap(listSubstrings).map((letters) => `initials:${letters}`),
  ];
}

/** Indexes `passages`. Lookups also return the passages of `parent`. */
export function createPassageIndex(
  passages: readonly Terms[],
  parent?: PassageIndex,
): PassageIndex {
  const passagesByKey = new Map<string, Terms[]>();
  for (const passage of passages) {
    for (const key of listKeys(passage)) {
      const indexed = passagesByKey.get(key);
      if (!indexed) passagesByKey.set(key, [passage]);
      else if (indexed.at(-1) !== passage) indexed.push(passage);
    }
  }

  const findPassages = (key: string): Terms[] =>
    (passagesByKey.get(key) ?? []).concat(parent?.findPassages(key) ?? []);

  const findByWord = (word: Word): Terms[] =>
    findPassages(word.stem).concat(
      word.isAbbreviation ? findPassages(`initials:${getLetters(word)}`) : [],
    );

  // A covering passage contains the rarest word of `phrase`, or an abbreviation of part of it.
  const hasPhrase = (phrase: readonly Word[]): boolean => {
    const [rarestWordMatches] = getRequiredWords(phrase)
      .map(findByWord)
      .sort((a, b) => a.length - b.length);
    if (!rarestWordMatches) return true;
    const isCovering = (passage: Terms): boolean => coversPhrase(passage, phrase);
    return (
      rarestWordMatches.some(isCovering) ||
      [...new Set(listSubstrings(initialsOf(phrase)))].some((letters) =>
        findPassages(`abbreviation:${letters}`).some(isCovering),
      )
    );
  };

  const hasStem = (stem: string): boolean =>
    passagesByKey.has(stem) || Boolean(parent?.hasStem(stem));
  return { findPassages, hasPhrase, hasStem };
}
