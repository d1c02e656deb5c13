import type { DocumentSettings, Language } from '../../types/documentSettings.types';
import type { Block, Column, Layout, Span } from '../../types/layout.types';
import { formatDocumentDay } from '../documents/documentDates';
import { attachDates } from '../documents/entryBlocks';
import { LANGUAGE_TABLE } from '../documents/languages';
import { layOutBlocks } from '../documents/layOutBlocks';
import { buildLetterheadBlocks } from '../documents/letterheadBlocks';
import { toPrintableText } from '../documents/printable';
import { createSeparatorSpan } from '../documents/spans';
import { REPORT_WORDING } from './reportWording';
import type { ReportRow, SearchReport } from './searchReport';

function buildDetailSpans({ design }: Column, row: ReportRow, language: Language): Span[] {
  const { colon } = LANGUAGE_TABLE[language];
  const filledColumns = (['result', 'source', 'contact'] as const).filter((name) => row[name]);
  return filledColumns.flatMap((name, index) => [
    ...(index > 0 ? [createSeparatorSpan(design)] : []),
    { text: `${REPORT_WORDING[language].columns[name]}${colon} `, style: design.detail },
    { text: toPrintableText(row[name]) },
  ]);
}

function buildRowBlocks(column: Column, row: ReportRow, language: Language): Block[] {
  const titleBlocks: Block[] = [
    { role: 'title', spans: [{ text: toPrintableText(row.employer) }] },
    { role: 'subtitle', spans: [{ text: toPrintableText(row.role) }] },
  ];
  const datedBlocks = attachDates(column, titleBlocks, formatDocumentDay(row.date, language));
  return [
    ...datedBlocks.map((block) => ({ ...block, keepWithNext: true })),
    { role: 'text', before: 0, spans: buildDetailSpans(column, row, language) },
  ];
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
