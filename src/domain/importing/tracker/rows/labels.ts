import { deduplicateLabels, parseTags } from '@/domain/applications/labels';
import { PRIORITIES, roleEntries, type Priority, type Role } from '@/types/application.types';
import { toPlainWords } from '../plainWords';
import { PRIORITY_NOUN, PRIORITY_WORDS } from '../vocabulary/cellWords';
import { oneLine, validated } from './cellValues';
import type { RowCells } from './rowCells';

/** The app's own tags may contain these. */
const OTHER_SEPARATORS = /[;|]|\s(?=#)/g;

function parsePriority(text: string): Priority | undefined {
  const words = toPlainWords(text).replace(PRIORITY_NOUN, '').trim();
  return PRIORITIES.find((priority) => PRIORITY_WORDS[priority].test(words));
}

function takeTags(cells: RowCells, isOwnCsv: boolean): Role['tags'] {
  let tags: Role['tags'];
  for (const cell of cells.of('tags')) {
    const added = parseTags(isOwnCsv ? cell.text : cell.text.replace(OTHER_SEPARATORS, ','));
    const combined = validated(roleEntries.tags, deduplicateLabels([...(tags ?? []), ...added]));
    if (combined) cells.place(cell);
    else cells.remark(cell, 'has too many tags, or one that is too long');
    tags = combined ?? tags;
  }
  return tags;
}

export function takeLabels(
  cells: RowCells,
  isOwnCsv: boolean,
): Pick<Role, 'source' | 'tags' | 'priority'> {
  return {
    source: cells.take('source', (text) => validated(roleEntries.source, oneLine(text))),
    tags: takeTags(cells, isOwnCsv),
    priority: cells.take('priority', parsePriority, 'isn’t High, Medium or Low'),
  };
}
