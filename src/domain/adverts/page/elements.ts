import { DomUtils, type parseDocument } from 'htmlparser2';
import { extractHtmlText, looksLikeHtml } from '../../importing/files/htmlText';

export type HtmlDocument = ReturnType<typeof parseDocument>;
export type HtmlElement = ReturnType<typeof DomUtils.findAll>[number];

export function collapseSpaces(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

export function getElementText(element: HtmlElement): string {
  return collapseSpaces(DomUtils.innerText(element));
}

/** Converts HTML to lines. A line break in the source counts only if no tag breaks a line. */
export function convertHtmlToText(html: string): string {
  return extractHtmlText(/<(?:p|br|li|div)\b/i.test(html) ? collapseSpaces(html) : html);
}

/** Converts a value from structured data, where sites often escape their HTML a second time. */
export function convertEscapedHtmlToText(html: string): string {
  const text = convertHtmlToText(html);
  return looksLikeHtml(text) ? convertHtmlToText(text) : text;
}
