import type { CvEntry } from '../../types/cv.types';
import type { Language } from '../../types/documentSettings.types';
import type { Block, Column, DesignSpec, Span } from '../../types/layout.types';
import { formatDocumentPeriod } from './documentDates';
import { measureWidth } from './measure';
import { toPrintableText } from './printable';
import { createSeparatorSpan } from './spans';

/** Wide enough, too, for the slightly different letters of the Word file. */
const GAP_BEFORE_DATES = 24;

function fitsWithDates({ design, width }: Column, block: Block, dates: string): boolean {
  const spans = [...block.spans, { text: dates, style: design.detail }];
  return measureWidth(design, { ...block, spans }) + GAP_BEFORE_DATES <= width;
}

/** Attaches `dates` to the first of `blocks` that fits on one line with them. */
export function attachDates(column: Column, blocks: Block[], dates: string): Block[] {
  if (!dates) return blocks;
  const datedBlock = blocks.find((block) => fitsWithDates(column, block, dates));
  return datedBlock
    ? blocks.map((block) => (block === datedBlock ? { ...block, dates } : block))
    : [...blocks, { role: 'subtitle', spans: [{ text: dates, style: column.design.detail }] }];
}

/** Builds "name, location", with `locationStyle` on the second part. */
function buildLocatedSpans(
  name: string,
  location: string | undefined,
  locationStyle: Span['style'],
): Span[] {
  const [first, second] = [name, location ?? ''].map(toPrintableText).filter(Boolean);
  if (!first) return [];
  return second
    ? [{ text: first }, { text: `, ${second}`, style: locationStyle }]
    : [{ text: first }];
}

/** Builds the title, organisation, location and dates of a job or a degree. */
export function buildEntryBlocks(column: Column, entry: CvEntry, language: Language): Block[] {
  const { design } = column;
  const dates = formatDocumentPeriod(entry, language);
  const title = toPrintableText(entry.title);
  const organisationSpans = buildLocatedSpans(entry.organisation, entry.location, {
    color: design.detail.color,
  });
  if (!title || organisationSpans.length === 0) {
    const spans = title ? [{ text: title }] : organisationSpans;
    return attachDates(column, spans.length > 0 ? [{ role: 'title', spans }] : [], dates);
  }

  const { face, color } = design.styles.subtitle;
  const runInBlock: Block = {
    role: 'title',
    spans: [
      { text: title },
      createSeparatorSpan(design),
      ...organisationSpans.map((span) => ({ ...span, style: { face, color, ...span.style } })),
    ],
  };
  if (design.runsIn && fitsWithDates(column, runInBlock, dates)) return [{ ...runInBlock, dates }];
  const blocks: Block[] = [
    { role: 'title', spans: [{ text: title }] },
    { role: 'subtitle', spans: organisationSpans },
  ];
  return attachDates(column, blocks, dates);
}

/** Builds the line above several roles at one employer. */
export function buildEmployerBlock(
  design: DesignSpec,
  organisation: string,
  location: string | undefined,
): Block {
  const style = { color: design.styles.subtitle.color };
  const spans = buildLocatedSpans(organisation, location, design.detail);
  return { role: 'title', spans: spans.map((span) => ({ style, ...span })) };
}

/** Builds the title, location and dates of a role that stands under its employer's name. */
export function buildPositionBlocks(column: Column, entry: CvEntry, language: Language): Block[] {
  const spans = buildLocatedSpans(entry.title, entry.location, column.design.detail);
  return attachDates(column, [{ role: 'position', spans }], formatDocumentPeriod(entry, language));
}
