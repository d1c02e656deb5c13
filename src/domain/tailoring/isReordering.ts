import type { SectionKind } from '../../types/cv.types';
import { bodyLines, isNameList } from '../cv/body';

function getSortedItems(kind: SectionKind, body: string): string[] {
  const lines = bodyLines(body).map(({ text }) => text);
  const items = isNameList(kind) ? lines.flatMap((line) => line.split(/\s*,\s*/)) : lines;
  return items.sort();
}

/** Whether `suggested` has exactly the lines of `original` or, in a name list, its names. */
export function isReordering(kind: SectionKind, original: string, suggested: string): boolean {
  return getSortedItems(kind, original).join('\n') === getSortedItems(kind, suggested).join('\n');
}
