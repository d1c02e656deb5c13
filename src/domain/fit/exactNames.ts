import { needsCapitals, parseWords, type Word } from './keywords';
import { wordSet } from './stopWords';

/** One way to write a skill's or tool's name. */
export interface Spelling {
  keys: string[];
  /** Tells a name of one word from the ordinary word that shares its key. */
  accepts?: (word: Word) => boolean;
}

const BRACKETS = /[([（]([^()[\]（）]*)[)\]）]/g;
const NUMERONYM = /^[A-Z]\d{1,2}[a-z]?$/;
const LANGUAGE_LEVEL = /^[A-C][12]$/;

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

/** Checks whether a bracketed word abbreviates `name`: true for UX and K8s, false in "Payroll (UK)". */
function isAcronym({ text, key }: Word, name: string): boolean {
  const lowercaseName = name.trim().toLowerCase();
  const hasSameInitial = lowercaseName.startsWith(key.charAt(0));
  if (NUMERONYM.test(text)) return hasSameInitial && !LANGUAGE_LEVEL.test(text);

  const uppercaseCount = text.match(/\p{Lu}/gu)?.length ?? 0;
  const lowercaseCount = text.match(/\p{Ll}/gu)?.length ?? 0;
  if (uppercaseCount < 2 || uppercaseCount > 7 || lowercaseCount > uppercaseCount) return false;
  return key.length > 2 || (hasSameInitial && lowercaseName.includes(key.charAt(1), 1));
}

/** The name without its brackets, and any acronym that stands in them. */
export function spellingsOf(name: string): Spelling[] {
  const outside = name.replace(BRACKETS, ' ');
  const spellings = [spellingOf(parseWords(outside.trim() || name))];
  for (const [, inside = ''] of name.matchAll(BRACKETS)) {
    const [word, ...others] = parseWords(inside);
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
