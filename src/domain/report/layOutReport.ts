import type { DocumentSettings, Language } from '../../types/documentSettings.types';
import type { Block, Column, Layout } from '../../types/layout.types';
import { formatDocumentDay } from '../documents/documentDates';
import { attachDates } from '../documents/entryBlocks';
import { LANGUAGE_TABLE } from '../documents/languages';
import { layOutBlocks } from '../documents/layOutBlocks';
import { buildLetterheadBlocks } from '../documents/letterheadBlocks';
import { printable } from '../documents/printable';
import { REPORT_WORDING } from './reportWording';
import type { ReportRow, SearchReport } from './searchReport';

const LABELLED_COLUMNS = ['source', 'contact', 'result'] as const;

function buildRowBlocks(column: Column, row: ReportRow, language: Language): Block[] {
  const { columns: labels } = REPORT_WORDING[language];
  const titleBlocks: Block[] = [
    { role: 'title', spans: [{ text: printable(row.employer) }] },
    { role: 'subtitle', spans: [{ text: printable(row.role) }] },
  ];
  const detailBlocks = LABELLED_COLUMNS.filter((name) => row[name]).map((name): Block => ({
    role: 'text',
    before: 0,
    spans: [
      { text: `${labels[name]}${LANGUAGE_TABLE[language].colon} `, style: column.design.detail },
      { text: printable(row[name]) },
    ],
  }));
  const blocks = [
    ...attachDates(column, titleBlocks, formatDocumentDay(row.date, language)),
    ...detailBlocks,
  ];
  return blocks.map((block, index) => ({ ...block, keepWithNext: index < blocks.length - 1 }));
}

/** `settings` gives the paper size. */
export function layOutReport(
  { language, period, rows }: SearchReport,
  authorName: string,
  settings: DocumentSettings,
): Layout {
  const { title, total } = REPORT_WORDING[language];
  const periodText = [period.from, period.to]
    .map((day) => formatDocumentDay(day, language))
    .join(' – ');
  const totalText = `${total}${LANGUAGE_TABLE[language].colon} ${rows.length}`;
  return layOutBlocks({
    title,
    author: authorName,
    settings: { ...settings, design: 'modern', language },
    buildBlocks: (column) => [
      ...buildLetterheadBlocks(column, {
        name: title,
        headline: authorName,
        extraLine: periodText,
        links: [],
      }),
      { role: 'heading', spans: [{ text: totalText }], keepWithNext: true },
      ...rows.flatMap((row) => buildRowBlocks(column, row, language)),
    ],
  });
}
