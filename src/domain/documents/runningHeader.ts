import type { Language } from '../../types/documentSettings.types';
import type { Block, Column, RunningHeader } from '../../types/layout.types';
import { breakLines } from './breakLines';
import { LANGUAGE_TABLE } from './languages';
import { joinSpanText } from './printable';
import { PAGE_COUNT_FIELD, PAGE_NUMBER_FIELD } from './textStyles';

const PAGE_LABEL_WIDTH = 120;

/** Truncates `author` to the part of one line that the page label leaves free. */
export function createRunningHeader(
  column: Column,
  author: string,
  language: Language,
): RunningHeader {
  const [firstLine = [], secondLine] = breakLines(
    { ...column, width: column.width - PAGE_LABEL_WIDTH },
    { role: 'pageHeader', spans: [{ text: author }] },
  );
  return {
    name: secondLine ? `${joinSpanText(firstLine).trim()}…` : author,
    pageLabel: LANGUAGE_TABLE[language].formatPageNumber(PAGE_NUMBER_FIELD, PAGE_COUNT_FIELD),
  };
}

export function buildHeaderBlock(
  { name, pageLabel }: RunningHeader,
  pageNumber: number,
  pageCount: number,
): Block {
  return {
    role: 'pageHeader',
    spans: [{ text: name }],
    dates: pageLabel
      .replace(PAGE_NUMBER_FIELD, String(pageNumber))
      .replace(PAGE_COUNT_FIELD, String(pageCount)),
  };
}
