import type { Line } from '../../types/line.types';
import { readLine } from '../cv/body';
import { assignStableIds, type LineFields } from './lineIds';

/** One printed paragraph or bullet. A row of names holds several lines. */
export interface TextRow {
  bullet: boolean;
  /** Empty for a blank line. A row of names starts with its group's label. */
  text: string;
  lines: Line[];
}

export const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

const NAME_SEPARATOR = ', ';
/** A comma inside brackets belongs to the name, as in "Office (Word, Excel)". */
export const NAME_BOUNDARY = /, (?<!\([^)]*)/;
const LABELLED_ROW = /^([^,;:()]{1,60}): (\S[^:]*)$/;

export function getVisibleLines(lines: readonly Line[]): Line[] {
  return lines.filter(({ hidden }) => !hidden);
}

/** The visible lines that are not blank. */
export function getPrintedLines(lines: readonly Line[]): Line[] {
  return getVisibleLines(lines).filter(({ text }) => text.trim() !== '');
}

/** The rows that `lines` print as. Blank rows are single, and stand only between other rows. */
export function getTextRows(lines: readonly Line[]): TextRow[] {
  const rows: TextRow[] = [];
  const nameRowsByGroup = new Map<string, TextRow>();
  for (const line of getVisibleLines(lines)) {
    const text = line.text.trim();
    if (text === '' && (line.kind || !rows.at(-1)?.text)) continue;
    if (line.kind !== 'name') {
      nameRowsByGroup.clear();
      rows.push({ bullet: line.kind === 'bullet', text, lines: [line] });
      continue;
    }
    const group = line.group?.trim() ?? '';
    const row = nameRowsByGroup.get(group);
    if (row) {
      row.text += NAME_SEPARATOR + text;
      row.lines.push(line);
    } else {
      const newRow = { bullet: false, text: group ? `${group}: ${text}` : text, lines: [line] };
      nameRowsByGroup.set(group, newRow);
      rows.push(newRow);
    }
  }
  return rows.at(-1)?.text === '' ? rows.slice(0, -1) : rows;
}

/** The visible text of `lines`, with `• ` before each bullet: the `body` of the specification. */
export function getBody(lines: readonly Line[]): string {
  return getTextRows(lines)
    .map(({ bullet, text }) => (bullet ? `• ${text}` : text))
    .join('\n');
}

/** Reads one line of typed or pasted text. A leading bullet mark sets its kind. */
function parseLine(typedLine: string): LineFields {
  const { bullet, text } = readLine(typedLine);
  return bullet ? { kind: 'bullet', text } : { text };
}

/** Splits a row such as `Front end: React, Vue` into names. */
function parseNames(row: string): LineFields[] {
  const [, group, names = row] = LABELLED_ROW.exec(row) ?? [];
  return names.split(NAME_BOUNDARY).map((text) => ({ kind: 'name', text, group }));
}

/** A second row with the same label stays a paragraph, because its names would join the first. */
function splitNameRows(rows: readonly LineFields[]): LineFields[] {
  const usedGroups = new Set<string | undefined>();
  return rows.flatMap((row) => {
    const names = row.kind || row.text === '' ? [] : parseNames(row.text);
    const [firstName] = names;
    if (firstName && !usedGroups.has(firstName.group)) {
      usedGroups.add(firstName.group);
      return names;
    }
    usedGroups.clear();
    return row;
  });
}

/** The inverse of `getBody`. The lines have no sources, and their ids are derived from `scope`. */
export function parseBody(scope: string, body: string, isNameList = false): Line[] {
  const rows = body === '' ? [] : body.split(LINE_BREAK).map(parseLine);
  return assignStableIds(scope, isNameList ? splitNameRows(rows) : rows);
}
