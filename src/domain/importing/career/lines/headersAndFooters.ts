import { groupItems } from '@/utils/arrays';
import type { Row } from './pdfRows';

const PAGE = '(?:page|seite|p[aá]gina)';
const OF = '(?:/|of|v[ao]n|sur|d[ei])';
const PAGE_NUMBER = new RegExp(
  `^(?:[-–] ?)?(?:${PAGE} ?)?\\d{1,2}(?: ?${OF} ?\\d{1,2})?(?: ?[-–])?$`,
  'i',
);
/** Word computes the numbers, so its files may lack them. */
const RUNNING_HEADER = new RegExp(`\\t${PAGE}[\\d\\s]{1,5}${OF}[\\d\\s]{0,4}$`, 'i');
const ROWS_AT_AN_EDGE = 2;
const MAX_HEADER_ROW_COUNT = 6;
/** In points, between baselines. */
const MIN_MARGIN = 18;

export function isPageNumber(text: string): boolean {
  return PAGE_NUMBER.test(text.trim());
}

/** True for a line such as "Ada Byron<tab>Page 2 of 3". */
export function isRunningHeader(text: string): boolean {
  return RUNNING_HEADER.test(text);
}

function getRowKey(row: Row): string {
  const words = row.map(({ text }) => text.replace(/\b\d\d?\b/g, '')).join();
  return `${Math.round(row[0]?.baseline ?? 0)} ${words}`;
}

/** Drops page numbers, and headers and footers that repeat, save the header of the first page. */
export function removeHeadersAndFooters(pages: readonly Row[][]): Row[][] {
  const keyGroups = groupItems(
    pages.flatMap((rows) =>
      rows.filter(
        (_row, index) => index < MAX_HEADER_ROW_COUNT || index >= rows.length - ROWS_AT_AN_EDGE,
      ),
    ),
    getRowKey,
  );
  const isRepeated = (row: Row): boolean => (keyGroups.get(getRowKey(row))?.length ?? 0) > 1;
  return pages.map((rows, page) => {
    const headerRowCount = rows.findIndex((row) => !isRepeated(row));
    return rows.filter((row, index) => {
      if (headerRowCount > ROWS_AT_AN_EDGE && index < headerRowCount) return page === 0;
      if (index >= ROWS_AT_AN_EDGE && index < rows.length - ROWS_AT_AN_EDGE) return true;
      const isLast = index === rows.length - 1;
      const numbers = row.filter(({ text }) => isPageNumber(text));
      if (numbers.length === row.length || (isLast && numbers.length > 0)) return false;
      if (page > 0 && isRunningHeader(row.map(({ text }) => text).join('\t'))) return false;
      if (!isRepeated(row) || (page === 0 && index < ROWS_AT_AN_EDGE)) return true;
      // A job title can recur at the top of two pages, but no margin sets it apart.
      const body =
        index < ROWS_AT_AN_EDGE
          ? rows.find((other) => !isRepeated(other))
          : rows.findLast((other) => !isRepeated(other));
      return Math.abs((body?.[0]?.baseline ?? 0) - (row[0]?.baseline ?? 0)) < MIN_MARGIN;
    });
  });
}
