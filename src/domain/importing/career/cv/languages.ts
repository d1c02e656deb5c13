import { EVIDENCE_LIMITS } from '@/types/evidence.types';
import type { Career } from '../career';
import { formatSourceLines, getLineText, hasContent, type CvLine } from '../lines/cvLine';
import { parseLevel } from '../skillLevels';
import { createLanguage } from '../createLanguage';
import { GRID_HEADINGS, LANGUAGE_NAMES } from '../words/languageWords';
import { createMatcher } from '../words/wordTable';
import { trimMarks } from './pieces';

interface Mention {
  name: string;
  notes: string[];
  /** The level in the label of its line, as in "Mother tongue(s): Slovak". */
  labelLevel?: string;
  sourceLines?: string[];
}

const ITEM = /(?:\([^()]{0,80}\)|[^,;|\t•·])+/g;
const LABELLED_LIST = /^([^:\t]+?(?=[:\t])|[^:\t]+\(s\)$)[:\t]?(.*)/;
const CONJUNCTION = / (?:and|und|et|y|&|\/) /i;
const CEFR_LEVEL = /\b[ABC][12]\b/g;
const MAX_NAME_WORD_COUNT = 3;
const MAX_LINE_LENGTH = 400;

const isGridHeading = createMatcher(GRID_HEADINGS);
const isLanguageName = createMatcher(LANGUAGE_NAMES);

/** Splits "German (fluent)". A name that the table lacks counts if a level follows it. */
function parseMention(item: string): Mention | undefined {
  const [words = ''] = /^[\p{L} ]+/u.exec(item) ?? [];
  const prefixes = words
    .trim()
    .split(' ', MAX_NAME_WORD_COUNT)
    .map((_word, index, all) => all.slice(0, index + 1).join(' '));
  const [firstWord = ''] = prefixes;
  const hasLevel = parseLevel(
    trimMarks(item.slice(firstWord.length).replace(/(?<=\p{L}) \(.*/u, '')),
  );
  const name =
    prefixes.findLast(isLanguageName) ??
    (hasLevel && ![firstWord, item].some(parseLevel) && !isGridHeading(firstWord) && firstWord);
  return name ? { name, notes: [item.slice(name.length)] } : undefined;
}

function splitItems(text: string): string[] {
  return (text.match(ITEM) ?? []).flatMap((item) => {
    const parts = item.trim().split(CONJUNCTION);
    return parts.every(parseMention) ? parts : item.trim();
  });
}

/** A grid with a level for each of listening, reading and writing becomes their range. */
function formatProficiency({ notes, labelLevel = '' }: Mention): string {
  const gridLevels = notes.join(' ').match(CEFR_LEVEL) ?? [];
  if (gridLevels.length > 2) {
    const sorted = [...gridLevels].sort();
    return [...new Set([sorted[0], sorted.at(-1)])].join('–');
  }
  const levels = notes
    .map((text) => trimMarks(text.replace(/\.$/, '').replace(/^ ?\((.*)\)$/, '$1')))
    .filter((text) => /\p{L}/u.test(text));
  const candidates = [[...new Set(levels)].join(', '), levels[0] ?? labelLevel];
  return candidates.find((text) => text && text.length <= EVIDENCE_LIMITS.name) ?? '';
}

export function hasLanguageName(text: string): boolean {
  return (text.slice(0, MAX_LINE_LENGTH).match(/\p{L}+/gu) ?? []).some(isLanguageName);
}

/** True for "German", "German: B2" and "Mother tongue: German", but not for "German law". */
export function isLanguageLine({ text }: CvLine): boolean {
  const items = text
    .slice(0, MAX_LINE_LENGTH)
    .split(/[\t:,()]| [-–] /)
    .filter(hasContent);
  return (
    items.some(isLanguageName) && items.every((item) => isLanguageName(item) || parseLevel(item))
  );
}

/** Reads spoken languages. Any other text belongs to the language before it, as its level. */
export function readLanguages(lines: readonly CvLine[]): Partial<Career> {
  const mentions: Mention[] = [];
  const unplaced: string[] = [];
  let labelLevel: string | undefined;
  for (const line of lines) {
    const text = line.text.slice(0, MAX_LINE_LENGTH);
    const [, label = '', list = text] = parseMention(text) ? [] : (LABELLED_LIST.exec(text) ?? []);
    if (label) labelLevel = [label.replaceAll('(s)', '').trim()].find(parseLevel);
    // Europass explains its levels below the grid.
    if (label && !hasLanguageName(list) && list.includes(':')) continue;
    const mentionCount = mentions.length;
    const items = splitItems(list);
    for (const item of items) {
      // One word in a list of languages is a language too, but not in "German: B2, TestDaF".
      const isListed =
        /^\p{Lu}\p{L}+$/u.test(item) &&
        !parseLevel(item) &&
        list.includes(',') &&
        !list.includes(':') &&
        hasLanguageName(list);
      const mention = parseMention(item) ?? (isListed ? { name: item, notes: [] } : undefined);
      const isNote =
        mentions.length > mentionCount || parseLevel(item) || item.split(/[ ()]/).some(parseLevel);
      if (mention)
        mentions.push({ ...mention, labelLevel, sourceLines: formatSourceLines([line]) });
      else if (isNote) mentions.at(-1)?.notes.push(item);
      else if (!isGridHeading(item)) unplaced.push(getLineText(line));
    }
  }
  const findings = mentions.map((mention) => ({
    ...createLanguage(mention.name, formatProficiency(mention)),
    sourceLines: mention.sourceLines,
  }));
  return { findings, unplaced };
}

/** True for "Polish: native" and for "Native language", which are made of a heading's words. */
export function isLanguageOrLevel(text: string): boolean {
  return isLanguageName(text.split(/[\t:]/, 1).join()) || parseLevel(text) !== undefined;
}
