import {
  BAND,
  BULLET,
  getFontName,
  getInlineRuleOffset,
  getSpanStyle,
  UNDERLINE,
} from '../../domain/documents/textStyles';
import type { BlockFragment, Layout, Role, Span } from '../../types/layout.types';

export interface PdfContext {
  pdf: PDFKit.PDFDocument;
  layout: Layout;
  /** The distance from the middle of a line down to its baseline, in ems. */
  baselineShift: number;
}

// With no feature named, text is shaped word by word, and two spaces never meet.
const PAIRED_SPACES: PDFKit.Mixins.TextOptions = { features: ['liga'] };

/** Selects the font of `span`, and returns the span's width. */
function measureSpan(
  { pdf, layout: { design } }: PdfContext,
  role: Role,
  span: Span,
  options?: PDFKit.Mixins.TextOptions,
): number {
  return pdf
    .font(getFontName(design, getSpanStyle(design, role, span)), design.styles[role].size)
    .widthOfString(span.text, options);
}

function measureLine(context: PdfContext, role: Role, spans: readonly Span[]): number {
  return spans.reduce((width, span, index) => {
    const text = index === spans.length - 1 ? span.text.trimEnd() : span.text;
    return width + measureSpan(context, role, { ...span, text });
  }, 0);
}

/** Draws one line whose box has its top left corner at `left`, `top`. */
function drawLine(
  context: PdfContext,
  role: Role,
  spans: readonly Span[],
  [left, top]: [number, number],
  options?: PDFKit.Mixins.TextOptions,
): void {
  const { pdf, layout, baselineShift } = context;
  const { size, leading } = layout.design.styles[role];
  const baseline = top + leading / 2 + baselineShift * size;
  let x = left;
  for (const span of spans) {
    const { color, underlineColor } = getSpanStyle(layout.design, role, span);
    const width = measureSpan(context, role, span, options);
    pdf
      .fillColor(color)
      .text(span.text, x, baseline, { ...options, lineBreak: false, baseline: 'alphabetic' });
    if (underlineColor) {
      const underlineWidth = span === spans.at(-1) ? measureLine(context, role, [span]) : width;
      pdf
        .rect(x, baseline + UNDERLINE.offset, underlineWidth, UNDERLINE.thickness)
        .fill(underlineColor);
    }
    if (span.link) pdf.link(x, top, width, leading, span.link);
    x += width;
  }
}

/** Draws the band behind `fragment`, or the rule beside or below it. */
export function drawDecoration(context: PdfContext, fragment: BlockFragment): void {
  const { pdf, layout } = context;
  const { margin, styles } = layout.design;
  const { role, band, rule } = fragment.block;
  const width = layout.paper.width - 2 * margin.x;
  const top = margin.y + fragment.top;
  const height = fragment.lines.length * styles[role].leading;

  if (band) {
    pdf.rect(margin.x - BAND.outset, top, width + 2 * BAND.outset, height).fill(band.color);
    pdf.rect(margin.x - BAND.outset, top, BAND.edgeWidth, height).fill(band.edgeColor);
  }
  if (rule?.isInline) {
    const indent =
      Math.max(...fragment.lines.map((spans) => measureLine(context, role, spans))) + rule.gap;
    const y = top + getInlineRuleOffset(rule, styles[role]);
    if (indent < width)
      pdf.rect(margin.x + indent, y, width - indent, rule.thickness).fill(rule.color);
  } else if (rule) {
    pdf.rect(margin.x, top + height + rule.gap, width, rule.thickness).fill(rule.color);
  }
}

/** Draws in reading order, which is the order in which a parser finds the text. */
export function drawText(context: PdfContext, fragment: BlockFragment): void {
  const { design, paper } = context.layout;
  const { role, bullet } = fragment.block;
  const { leading, centred } = design.styles[role];
  const top = design.margin.y + fragment.top;

  if (bullet && !fragment.continued) {
    const mark = { text: BULLET.mark, style: { color: design.styles.heading.color } };
    drawLine(context, role, [mark], [design.margin.x + BULLET.inset, top]);
  }
  fragment.lines.forEach((spans, index) => {
    const left = centred
      ? (paper.width - measureLine(context, role, spans)) / 2
      : design.margin.x + (bullet ? BULLET.hang : 0);
    drawLine(context, role, spans, [left, top + index * leading]);
  });
  if (fragment.dates) {
    const dates = { text: fragment.dates, style: design.detail };
    const left = paper.width - design.margin.x - measureSpan(context, role, dates, PAIRED_SPACES);
    drawLine(context, role, [dates], [left, top], PAIRED_SPACES);
  }
}
