import type { Language } from '../../types/documentSettings.types';
import type { Block, DesignSpec, Span } from '../../types/layout.types';
import type { Line } from '../../types/line.types';
import { getFormatRanges } from '../formats/formatRanges';
import { getTextRows, type TextRow } from '../lines/lineText';
import { LANGUAGE_TABLE } from './languages';
import { toPrintableText } from './printable';
import { buildSpans } from './spans';

export function buildLabelSpans(design: DesignSpec, label: string, language: Language): Span[] {
  return [
    { text: toPrintableText(label) + LANGUAGE_TABLE[language].colon, style: design.label },
    { text: ' ' },
  ];
}

function buildRowSpans(design: DesignSpec, { lines }: TextRow, language: Language): Span[] {
  const group = lines[0]?.kind === 'name' ? lines[0].group?.trim() : undefined;
  return [
    ...(group ? buildLabelSpans(design, group, language) : []),
    ...lines.flatMap((line, index) => [
      ...(index > 0 ? [{ text: ', ' }] : []),
      ...buildSpans(design, line.text, getFormatRanges(line)),
    ]),
  ];
}

/** Builds a block for each printed row of `lines`, in groups that blank lines separate. */
export function buildParagraphGroups(
  design: DesignSpec,
  lines: readonly Line[],
  language: Language,
): Block[][] {
  const groups: Block[][] = [[]];
  for (const row of getTextRows(lines)) {
    const spans = buildRowSpans(design, row, language);
    if (spans.length === 0) groups.push([]);
    else groups.at(-1)?.push({ role: 'text', bullet: row.bullet, spans });
  }
  return groups.filter((blocks) => blocks.length > 0);
}

/** Returns `blocks` with `changes` made to the first. */
export function updateFirstBlock(blocks: readonly Block[], changes: Partial<Block>): Block[] {
  return blocks.map((block, index) => (index === 0 ? { ...block, ...changes } : block));
}
