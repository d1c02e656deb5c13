import type { Block, DesignSpec, FontName, Layout, Span } from '../../types/layout.types';
import fontWidths from './fontWidths.json';
import { hasRightToLeft } from './printable';
import { getFontName, getSpanStyle } from './textStyles';

const tables = new Map<FontName, Map<string, number>>();

/** Each character that the font has, with its width in ems. */
function getFontWidths(font: FontName): Map<string, number> {
  const table =
    tables.get(font) ??
    new Map(
      Object.entries(fontWidths[font]).flatMap(([thousandths, characters]) =>
        [...characters].map((character) => [character, Number(thousandths) / 1000] as const),
      ),
    );
  tables.set(font, table);
  return table;
}

// The device picks the font for a character that ours lack. These guesses err on the wide side,
// so that a page is left a little short rather than overfilled.
function guessWidth(character: string): number {
  if (/[\p{Mn}\p{Cf}]/u.test(character)) return 0;
  if (hasRightToLeft(character)) return 0.56;
  return /[ -\u0AFF\u0E00-\u0EFF]/.test(character) ? 0.68 : 1.04;
}

function getSpanWidths(design: DesignSpec, { role }: Block, span: Span): Map<string, number> {
  return getFontWidths(getFontName(design, getSpanStyle(design, role, span)));
}

/** Gives each character of a block with its width in points. Kerning is left out. */
export function measureEach(
  design: DesignSpec,
  block: Block,
  visit: (character: string, width: number) => void,
): void {
  const { size } = design.styles[block.role];
  for (const span of block.spans) {
    const widths = getSpanWidths(design, block, span);
    for (const character of span.text) {
      visit(character, (widths.get(character) ?? guessWidth(character)) * size);
    }
  }
}

export function measureWidth(design: DesignSpec, block: Block): number {
  let total = 0;
  measureEach(design, block, (_, width) => (total += width));
  return total;
}

/** The characters that the design's own fonts cannot draw, each once. */
export function findMissingCharacters({
  design,
  blocks,
}: Pick<Layout, 'design' | 'blocks'>): string[] {
  const missing = blocks.flatMap((block) =>
    block.spans.flatMap((span) => {
      const widths = getSpanWidths(design, block, span);
      return span.text.match(/[^ -~]/gu)?.filter((character) => !widths.has(character)) ?? [];
    }),
  );
  return [...new Set(missing)];
}
