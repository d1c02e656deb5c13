import type { CvSection } from '../../types/cv.types';
import type { Block, Column } from '../../types/layout.types';
import type { Line } from '../../types/line.types';
import { formatMonthRange } from '../../utils/months';
import { bodyLines } from '../cv/body';
import { getTextRows } from '../lines/lineText';
import { INLINE_SEPARATOR } from './designs';
import { widthOf } from './measure';
import { printable, withLinks } from './printable';

type Entry = NonNullable<CvSection['entry']>;

/** Wide enough, too, for the slightly different letters of the Word file. */
const GAP_BEFORE_DATES = 24;
const BLANK_LINE_SPACE = 8;

export function bodyBlocks(body: string): Block[] {
  return bodyLines(body)
    .map(({ bullet, text }): Block => ({ role: 'text', bullet, spans: withLinks(printable(text)) }))
    .filter((block) => block.spans.length > 0);
}

/** A blank line becomes space before the next block. */
function buildLineBlocks(lines: readonly Line[]): Block[] {
  return getTextRows(lines)
    .map(({ bullet, text }, index, rows): Block => ({
      role: 'text',
      bullet,
      spans: withLinks(printable(text)),
      ...(rows[index - 1]?.text === '' && { before: BLANK_LINE_SPACE }),
    }))
    .filter((block) => block.spans.length > 0);
}

function hasRoomFor(dates: string, { design, width }: Column, block: Block): boolean {
  const spans = [...block.spans, { text: dates, ink: design.detail }];
  return widthOf(design, { ...block, spans }) + GAP_BEFORE_DATES <= width;
}

/** Attaches the dates to the first block that fits on one line with them. */
function buildEntryBlocks(column: Column, entry: Entry): Block[] {
  const { runsIn, detail } = column.design;
  const dates = formatMonthRange(entry.startDate, entry.endDate, entry.current);
  const organisation = [entry.organisation, entry.location ?? '']
    .map(printable)
    .filter(Boolean)
    .join(', ');
  const [title, subtitle] = [printable(entry.title), organisation].filter(Boolean);

  const blocks: Block[] = title ? [{ role: 'title', spans: [{ text: title }] }] : [];
  if (title && subtitle) {
    const combinedBlock: Block = {
      role: 'title',
      spans: [{ text: title }, { text: INLINE_SEPARATOR + subtitle, ink: detail }],
    };
    if (runsIn && hasRoomFor(dates, column, combinedBlock)) return [{ ...combinedBlock, dates }];
    blocks.push({ role: 'subtitle', spans: [{ text: subtitle }] });
  }
  if (!dates) return blocks;

  const datedBlock = blocks.find((block) => hasRoomFor(dates, column, block));
  return datedBlock
    ? blocks.map((block) => (block === datedBlock ? { ...block, dates } : block))
    : [...blocks, { role: 'subtitle', spans: [{ text: dates, ink: detail }] }];
}

function sectionBlocks(column: Column, { entry, lines }: CvSection): Block[] {
  const facts = entry ? buildEntryBlocks(column, entry) : [];
  return [...facts, ...buildLineBlocks(lines)].map((block, index, { length }) =>
    index < Math.min(facts.length, length - 1) ? { ...block, keepWithNext: true } : block,
  );
}

/** An empty section prints nothing, and neighbours with the same heading print under one. */
export function cvBlocks(column: Column, sections: readonly CvSection[]): Block[] {
  const { headingRule: rule, headingBand: band, afterHeading, styles } = column.design;
  let openHeading = '';

  return sections.flatMap((section): Block[] => {
    const [first, ...rest] = sectionBlocks(column, section);
    if (!first) return [];
    const text = printable(section.heading);
    const continues = text === '' || text === openHeading;
    if (continues) return [{ ...first, before: styles.title.before }, ...rest];
    openHeading = text;
    return [
      { role: 'heading', spans: [{ text }], keepWithNext: true, rule, band },
      { ...first, before: afterHeading },
      ...rest,
    ];
  });
}
