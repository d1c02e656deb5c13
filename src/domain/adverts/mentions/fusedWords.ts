// Copying from a web page can lose the space around bold text, and the break after a heading.
import { groupItems } from '@/utils/arrays';
import { findTitleNoun } from './titleNouns';

/** `for aSenior Baker`. */
const FUSED_ARTICLE = /\b(an?|the|at|as|for|our|join|[Uu]n[ea]?|chez|als)(?=[A-ZÉ][a-zé]{2})/g;
/** `Bakerto join`. */
const FUSED_FUNCTION_WORD = /\b([A-Z][a-z]{3,20})(?=(?:to|is|who|with|will|for|and|at) )/g;
/** `TechnicianLeeds`. A shorter noun is more often part of a name, as in `HeadStart`. */
const FUSED_LONG_WORD = /\b([A-Z][a-z]{6,20})(?=[A-Z])/g;
/** `Hollin LoafWe are`. */
const FUSED_OPENER =
  /([a-z])(?=(?:Th(?:e|is|ey)|We|Our|Wh(?:at|o|y)|Your?|A[st]|About|Job|Location)\b)/g;
/** `Our StoryHollin is`, `DescriptioniBake is`. */
const FUSED_HEADING = /\b(?:Description|Company|Story|Us)(?=[a-z]?[A-Z])/;
/** `About HollinHollin is`. */
const REPEATED_NAME = /(About ([A-Z].{2,30}?))(?=\2)/;

const SPLIT_WORD = /\b(\w+)\n(\w+)/g;
const CAMEL_CASE_WORD = /\b[A-Z]?[a-z]+[A-Z]\w+/g;

/** Restores the lost spaces of `line`, and splits it at its lost breaks. */
export function separateFusedWords(line: string): string[] {
  const spaced = line.replace(FUSED_FUNCTION_WORD, (word) =>
    findTitleNoun(word) ? `${word} ` : word,
  );
  // The other patterns all need this, which is much cheaper to search for.
  if (!/[a-z][A-ZÉ]/.test(spaced)) return [spaced];
  return spaced
    .replace(FUSED_ARTICLE, '$1 ')
    .replace(FUSED_LONG_WORD, (word) => (findTitleNoun(word) ? `${word}\n` : word))
    .replace(FUSED_OPENER, '$1\n')
    .replace(FUSED_HEADING, '$&\n')
    .replace(REPEATED_NAME, '$1\n')
    .split('\n');
}

/** `readLines` takes the capital in `easyBake` for a lost break. A name shows by being repeated. */
export function joinSplitNames(lines: readonly string[], text: string): string[] {
  const words = groupItems(text.match(CAMEL_CASE_WORD) ?? [], String);
  const joinName = (split: string, prefix: string, suffix: string): string => {
    const count = words.get(prefix + suffix)?.length ?? 0;
    // In `skillsGood`, the suffix also starts other lines.
    return count > 1 && text.split(suffix).length - 1 === count ? prefix + suffix : split;
  };
  return lines.join('\n').replace(SPLIT_WORD, joinName).split('\n');
}
