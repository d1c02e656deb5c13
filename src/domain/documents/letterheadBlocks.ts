import type { Block, Column, Span } from '../../types/layout.types';
import type { Letterhead } from '../../types/snapshot.types';
import { isWebLink } from '../../utils/links';
import { measureWidth } from './measure';
import { toPrintableText, joinSpanText } from './printable';
import { buildSpans, createSeparatorSpan } from './spans';

function buildMailLink(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}

/** No link where words or a second number leave the digits in doubt. */
function buildPhoneLink(phone: string): string | undefined {
  // The "(0)" of "+44 (0)20" is not dialled.
  const digits = phone.replace(/^(\+\d+) ?\(0\)/, '$1').replace(/[\s().-]/g, '');
  return /^\+?\d{5,15}$/.test(digits) ? `tel:${digits}` : undefined;
}

function buildContactSpan(
  typed: string | undefined,
  linkOf?: (text: string) => string | undefined,
): Span[] {
  const text = toPrintableText(typed ?? '');
  return text ? [{ text, link: linkOf?.(text) }] : [];
}

function buildWebSpan(typed: string): Span {
  const link = toPrintableText(typed);
  return { text: link.replace(/^https?:\/\/|\/$/g, ''), link: isWebLink(link) ? link : undefined };
}

/** Fills lines with whole details, so that no number is split and no line ends on a separator. */
function buildContactLines({ design, width }: Column, details: readonly Span[]): Block[] {
  const lines: Block[] = [];
  for (const detail of details) {
    const line = lines.at(-1);
    const spans = [...(line?.spans ?? []), createSeparatorSpan(design), detail];
    if (line && measureWidth(design, { ...line, spans }) <= width) line.spans = spans;
    else lines.push({ role: 'contact', spans: [detail] });
  }
  return lines;
}

function buildContactBlocks(
  column: Column,
  { location, phone, email, links }: Letterhead,
): Block[] {
  // A phone number is a link too, but readers do not expect it to look like one.
  const addLinkStyle = (span: Span): Span =>
    span.link ? { ...span, style: column.design.link } : span;
  const direct = [
    ...buildContactSpan(location),
    ...buildContactSpan(phone, buildPhoneLink),
    ...buildContactSpan(email, buildMailLink).map(addLinkStyle),
  ];
  const web = links.map(buildWebSpan).map(addLinkStyle);
  const together = buildContactLines(column, [...direct, ...web]);
  return together.length > 1
    ? [direct, web].flatMap((group) => buildContactLines(column, group))
    : together;
}

export function buildLetterheadBlocks(column: Column, letterhead: Letterhead): Block[] {
  const blocks: Block[] = [
    { role: 'name', spans: [{ text: toPrintableText(letterhead.name) }] },
    { role: 'headline', spans: [{ text: toPrintableText(letterhead.headline ?? '') }] },
    ...buildContactBlocks(column, letterhead),
    { role: 'contact', spans: buildSpans(column.design, letterhead.extraLine ?? '') },
  ];
  return blocks
    .filter((block) => joinSpanText(block.spans) !== '')
    .map((block, index, { length }) =>
      index === length - 1 ? { ...block, rule: column.design.letterheadRule } : block,
    );
}
