import Papa from 'papaparse';
import { decodeText } from './decodeText';
import { createDamagedFileError } from './importError';
import { IMPORT_LIMITS, tooManyRows } from './limits';
import type { PickedFile } from './pickedFile';

export interface SheetRow {
  /** As a spreadsheet program shows it: from 1, counting empty rows. */
  number: number;
  cells: string[];
  /** Its quotation marks don't pair up, so it was cut at every delimiter. */
  hasStrayQuote?: boolean;
}

const DELIMITERS = [',', ';', '\t', '|'];
const QUOTED_CELL = /(^|[,;\t|])"[^"]*(?:""[^"]*)*"(?=$|[,;\t|])/gm;
const SAMPLE_ROWS = 20;
const SAMPLE_LENGTH = 200_000;
/** Room for a header and the titles above it. */
const HEADING_ROWS = 20;
const ROWS_IN_A_SPREADSHEET = 2 ** 20;
const MOST_STRAY_QUOTES = 200;

/** The size of the table that a delimiter makes. Papa's own guess is misled by a title row. */
function tableSize(sample: string, delimiter: string): number {
  const widths = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: 'greedy' })
    .data.slice(0, SAMPLE_ROWS)
    .map((cells) => cells.length);
  const sizes = widths.map(
    (width) => (width - 1) * (widths.filter((other) => other === width).length - 0.99) ** 2,
  );
  return Math.max(0, ...sizes);
}

function detectDelimiter(text: string): string {
  // Delimiters and line breaks inside quoted cells are content, and must not be counted.
  const sample = text.slice(0, SAMPLE_LENGTH).replace(QUOTED_CELL, '$1cell');
  const sizes = DELIMITERS.map((delimiter) => tableSize(sample, delimiter));
  return DELIMITERS[sizes.indexOf(Math.max(...sizes))] ?? ',';
}

/** The rows of a CSV or TSV file that hold something. Line breaks in cells become `\n`. */
export function readCsv(file: PickedFile): SheetRow[] {
  const text = decodeText(file).replace(/\r+\n?/g, '\n');
  const declared = /^"?sep=(.)"?\n/i.exec(text);
  let unread = text.slice(declared?.[0].length ?? 0);
  const delimiter = declared?.[1] ?? detectDelimiter(unread);
  const rows: SheetRow[] = [];
  let number = 0;

  function add(row: Omit<SheetRow, 'number'>): void {
    number += 1;
    if (row.cells.some((cell) => cell.trim())) rows.push({ number, ...row });
    if (rows.length > IMPORT_LIMITS.rows + HEADING_ROWS || number > ROWS_IN_A_SPREADSHEET + 1)
      throw tooManyRows(file.name);
  }

  // A stray quotation mark would swallow the rows after it, so reading restarts on the next line.
  for (let restarts = 0; unread; restarts += 1) {
    if (restarts > MOST_STRAY_QUOTES) throw createDamagedFileError(file.name);
    const part = unread;
    let rowStart = 0;
    unread = '';
    Papa.parse<string[]>(part, {
      delimiter,
      newline: '\n',
      fastMode: false,
      step: ({ data, errors, meta }, parser) => {
        if (errors.length === 0) {
          rowStart = meta.cursor;
          return add({ cells: data });
        }
        const [line = ''] = part.slice(rowStart).split('\n', 1);
        add({ cells: line.split(delimiter), hasStrayQuote: true });
        unread = part.slice(rowStart + line.length + 1);
        parser.abort();
      },
    });
  }
  return rows;
}
