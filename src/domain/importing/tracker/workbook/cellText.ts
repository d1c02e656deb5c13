import { walkPart, type Attributes, type WorkbookParts } from './workbookParts';

/** Converts a `c` element's stored value to the text that the importer reads. */
export type CellFormatter = (value: string, cell: Attributes) => string;

/** The built-in date and time formats of ECMA-376, section 18.8.30, East Asian ones included. */
const DATE_FORMAT_ID_RANGES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
] as const;
const FORMAT_LITERAL = /"[^"]*"|\[[^\]]*\]|[\\_*].|general|standard/gi;
const EPOCH_1900 = Date.UTC(1899, 11, 30);
const EPOCH_1904 = Date.UTC(1904, 0, 1);
const SECONDS_PER_DAY = 86_400;

function readSharedStrings(parts: WorkbookParts): string[] {
  const strings: string[] = [];
  let runs = '';
  walkPart(parts.get('xl/sharedStrings.xml'), {
    onClose: (tag, text) => {
      if (tag === 't') runs += text;
      if (tag !== 'si') return;
      strings.push(runs);
      runs = '';
    },
  });
  return strings;
}

function isDateFormat(id: number, code: string | undefined): boolean {
  if (code !== undefined) return /[dmyh]/i.test(code.replace(FORMAT_LITERAL, ''));
  return DATE_FORMAT_ID_RANGES.some(([first, last]) => id >= first && id <= last);
}

/** Returns, for each style index, whether the style shows a number as a date. */
function readDateStyles(parts: WorkbookParts): boolean[] {
  const codes = new Map<string | undefined, string | undefined>();
  const styles: boolean[] = [];
  let isInCellStyles = false;
  walkPart(parts.get('xl/styles.xml'), {
    onOpen: (tag, { numFmtId, formatCode }) => {
      if (tag === 'numFmt') codes.set(numFmtId, formatCode);
      if (tag === 'cellXfs') isInCellStyles = true;
      if (tag === 'xf' && isInCellStyles)
        styles.push(isDateFormat(Number(numFmtId), codes.get(numFmtId)));
    },
  });
  return styles;
}

/** A workbook's dates have no time zone, so they are computed in UTC and never converted. */
function formatSerialDate(serial: string, epoch: number): string {
  const moment = new Date(epoch + Math.round(Number(serial) * SECONDS_PER_DAY) * 1000);
  if (Number.isNaN(moment.getTime())) return serial;
  return moment.toISOString().slice(0, 16).replace('T00:00', '').replace('T', ' ');
}

export function createCellFormatter(parts: WorkbookParts, uses1904Dates: boolean): CellFormatter {
  const sharedStrings = readSharedStrings(parts);
  const dateStyles = readDateStyles(parts);
  const epoch = uses1904Dates ? EPOCH_1904 : EPOCH_1900;
  return (value, { t: type = 'n', s: styleIndex = '0' }) => {
    if (!value || type === 'e') return '';
    if (type === 's') return sharedStrings[Number(value)] ?? '';
    if (type === 'b') return value === '1' ? 'Yes' : 'No';
    if (type !== 'n' || Number.isNaN(Number(value))) return value;
    return dateStyles[Number(styleIndex)] ? formatSerialDate(value, epoch) : String(Number(value));
  };
}
