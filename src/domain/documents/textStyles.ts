// The lazily loaded writers import this module, so it must not import the font widths.
import type {
  BlockStyle,
  DesignSpec,
  FontName,
  Layout,
  Role,
  Rule,
  Span,
  TextStyle,
} from '../../types/layout.types';

export const BULLET = { mark: '•', inset: 2, hang: 12 };

/** A band reaches into the margins by `outset`, so that its text lines up with the rest. */
export const BAND = { outset: 5, edgeWidth: 1.5 };

/** `offset` is the distance below the baseline. */
export const UNDERLINE = { offset: 2, thickness: 0.5 };

export const PAGE_NUMBER_FIELD = '{page}';
export const PAGE_COUNT_FIELD = '{pages}';

/** Office printers leave about this much of each edge blank. */
const UNPRINTABLE_MARGIN = 22;
const MAX_HEADER_RISE = 18;

/** Returns how far a running header reaches into the top margin. */
export function getHeaderRise({ margin }: DesignSpec): number {
  return Math.min(margin.y - UNPRINTABLE_MARGIN, MAX_HEADER_RISE);
}

/** Returns the distance from the top of a line to an inline rule at the middle of its lowercase letters. */
export function getInlineRuleOffset(rule: Rule, { size, leading }: BlockStyle): number {
  return (leading - rule.thickness) / 2 + size * 0.09;
}

export function getSpanStyle(design: DesignSpec, role: Role, span: Span): TextStyle {
  const { face, color } = design.styles[role];
  return { face, color, ...span.style };
}

export function getFontName(design: DesignSpec, { face }: TextStyle): FontName {
  return `${design.fontFamily}-${face}`;
}

/** Returns the fonts that `layout` prints with, so that no other has to be loaded. */
export function getUsedFonts({ design, pages }: Layout): FontName[] {
  const spanFonts = pages
    .flat()
    .flatMap(({ block }) =>
      block.spans.map((span) => getFontName(design, getSpanStyle(design, block.role, span))),
    );
  // Dates and bullet marks are not spans.
  return [...new Set([getFontName(design, design.detail), ...spanFonts])].sort();
}
