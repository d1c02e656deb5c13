import { needsCapitals, wordsOf, type Word } from './keywords';
import { wordSet } from './stopWords';

/** One way to write a skill's or tool's name. */
export interface Spelling {
  keys: string[];
  /** Tells a name of one word from the ordinary word that shares its key. */
  accepts?: (word: Word) => boolean;
}

const BRACKETS = /[([（]([^()[\]（）]*)[)\]）]/g;

// A team player need not know Teams.
const PRODUCTS_IN_S = wordSet('teams windows rails sheets slides pages numbers forms');

const isInCapitals = ({ text }: Word): boolean => text === text.toUpperCase();

function spellingOf(words: Word[]): Spelling {
  const keys = words.map(({ key }) => key);
  const [only] = words;
  if (!only || words.length > 1) return { keys };
  if (needsCapitals(only.key)) return { keys, accepts: (word) => word.isKeyword };
  if (PRODUCTS_IN_S.has(only.text.toLowerCase())) {
    return { keys, accepts: (word) => /\ws$/i.test(word.text) };
  }
  return { keys };
}

/** Two letters must come from the name: UX stands for its skill, and the UK of "Payroll (UK)" does not. */
function isAcronym({ text, key }: Word, name: string): boolean {
  const capitals = text.match(/\p{Lu}/gu)?.length ?? 0;
  const smallLetters = text.match(/\p{Ll}/gu)?.length ?? 0;
  if (capitals < 2 || capitals > 7 || smallLetters > capitals) return false;
  const lowered = name.trim().toLowerCase();
  return (
    key.length > 2 || (lowered.startsWith(key.charAt(0)) && lowered.includes(key.charAt(1), 1))
  );
}

/** The name without its brackets, and any acronym that stands in them. */
export function spellingsOf(name: string): Spelling[] {
  const outside = name.replace(BRACKETS, ' ');
  const spellings = [spellingOf(wordsOf(outside.trim() || name))];
  for (const [, inside = ''] of name.matchAll(BRACKETS)) {
    const [word, ...others] = wordsOf(inside);
    if (word && others.length === 0 && isAcronym(word, outside)) {
      spellings.push({ keys: [word.key], accepts: (use) => use.isKeyword || isInCapitals(use) });
    }
  }
  return spellings;
}

export function standsAt({ keys, accepts }: Spelling, words: readonly Word[], at: number): boolean {
  return keys.every((key, offset) => {
    const word = words[at + offset];
    return word?.key === key && (accepts?.(word) ?? true);
  });
}
