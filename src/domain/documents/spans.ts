import type { DesignSpec, FontFace, Span } from '../../types/layout.types';
import { isWebLink } from '../../utils/links';
import { splitAtFormats, type FormatRange, type FormattedSegment } from '../formats/formatRanges';
import { normalizeCharacters, toPrintableText, splitAtLinks } from './printable';

/** HTML would collapse a second ordinary space. */
const INLINE_SEPARATOR = ' \u00A0|\u00A0 ';

/** Separates items that share a line. */
export function createSeparatorSpan(design: DesignSpec): Span {
  return { text: INLINE_SEPARATOR, style: design.separator ?? design.detail };
}

function getFace({ isBold, isItalic }: FormattedSegment): FontFace | undefined {
  if (isBold) return isItalic ? 'SemiBoldItalic' : 'SemiBold';
  return isItalic ? 'Italic' : undefined;
}

function buildSegmentSpans(design: DesignSpec, text: string, segment: FormattedSegment): Span[] {
  const face = getFace(segment);
  const { url } = segment;
  const spans = url && isWebLink(url) ? [{ text, link: url }] : splitAtLinks(text);
  return spans.map((span) =>
    face || span.link
      ? { ...span, style: { ...(face && { face }), ...(span.link && design.link) } }
      : span,
  );
}

/** Splits `typed` at the edges of `ranges`. The spans' text is that of `printable(typed)`. */
export function buildSpans(
  design: DesignSpec,
  typed: string,
  ranges: readonly FormatRange[] = [],
): Span[] {
  const spans: Span[] = [];
  for (const segment of splitAtFormats(typed.length, ranges)) {
    let text = normalizeCharacters(typed.slice(segment.start, segment.end));
    if (spans.at(-1)?.text.endsWith(' ') ?? true) text = text.trimStart();
    if (toPrintableText(typed.slice(segment.end)) === '') text = text.trimEnd();
    if (text !== '') spans.push(...buildSegmentSpans(design, text, segment));
  }
  return spans;
}
