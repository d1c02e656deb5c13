import { deduplicateItems } from '../../utils/arrays';
import { filledLines, fold } from '../../utils/text';

// A separator inside brackets belongs to the name, as in "Office (Word, Excel)".
const NAME = /(?:\([^()]*\)|[^,;|\t•·▪●◦，、；])+/g;
// The only colon in a line with several names ends a label, as in "Languages: English, Polish".
const LINE_LABEL = /^[^,;:()]{1,30}:\s+(?=[^:]*[,;|][^:]*$)/;
const LIST_MARK = /^(?:[-–—*✓✔➢\uf0b7]\s*|\d{1,2}[.)]\s+|(?:and|&)\s+)/;

/** Two skills or tools with the same key are the same one. */
export function getNameKey(name: string): string {
  return fold(name).replace(/[\s-]+/g, '');
}

/** The names that are not among `storedNames`, each once, in their first spelling. */
export function filterNewNames(
  names: readonly string[],
  storedNames: readonly string[] = [],
): string[] {
  return deduplicateItems(names, getNameKey, storedNames.map(getNameKey));
}

/** The distinct names in a list typed with commas, semicolons, bullets or a name to a line. */
export function splitNames(list: string): string[] {
  const names = filledLines(list)
    .flatMap((line) => line.replace(LINE_LABEL, '').match(NAME) ?? [])
    .map((name) => name.trim().replace(LIST_MARK, '').replace(/\s+/g, ' '))
    .map((name) => name.replace(/([^.]{2})\.$/, '$1'))
    .filter((name) => /[\p{L}\p{N}]/u.test(name));
  return filterNewNames(names);
}
