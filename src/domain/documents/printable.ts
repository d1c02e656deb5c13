import type { Span } from '../../types/layout.types';
import { completeLink, isWebLink } from '../../utils/links';

const RTL = '\\u0590-\\u08FF\\uFB1D-\\uFDFF\\uFE70-\\uFEFC';
const RTL_LETTER = new RegExp(`[${RTL}]`);
// From one such letter to the last before a letter of another direction.
const RTL_RUN = new RegExp(`([${RTL}](?:[${RTL}\\P{L}]*[${RTL}])?)`, 'u');

// XML forbids most of these, and the rest split a word for a parser without showing it.
const UNSEEN = /[\p{Cc}\p{Cs}\u00AD\u200B\u2060\uFEFF\uFFFC\uFFFE\uFFFF]/gu;
// A phone number copied from a contacts app comes wrapped in these.
const DIRECTION_MARKS = /[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

export function hasRightToLeft(text: string): boolean {
  return RTL_LETTER.test(text);
}

/** Replaces the characters of `typed` that would print or parse wrongly. It does not trim. */
export function normalizeCharacters(typed: string): string {
  const text = typed
    .replace(/[\u2007\u202F]/g, '\u00A0')
    .replace(/[^\S \u00A0\uFEFF]|\u0085/g, ' ')
    .replace(UNSEEN, '')
    .replace(/[\u2010\u2011]/g, '-')
    .replace(/[\u0132\u0133\u2126\uFB00-\uFB06]/g, (joined) => joined.normalize('NFKC'));
  return (hasRightToLeft(text) ? text : text.replace(DIRECTION_MARKS, ''))
    .replace(/ {2,}/g, ' ')
    .normalize('NFC');
}

/** One line of typed or pasted text, as a reader sees it and as a parser should find it. */
export function toPrintableText(typed: string): string {
  return normalizeCharacters(typed).trim();
}

/** By most of its words, so an Arabic sentence may open with "SQL". A tie goes to the first. */
export function readsRightToLeft(text: string): boolean {
  if (!hasRightToLeft(text)) return false;
  const directions = (text.match(/[\p{L}\p{M}]+/gu) ?? []).map(hasRightToLeft);
  const lead = directions.filter(Boolean).length * 2 - directions.length;
  return lead === 0 ? directions[0] === true : lead > 0;
}

export function splitByDirection(text: string): string[] {
  return text.split(RTL_RUN).filter(Boolean);
}

export function joinSpanText(spans: readonly Span[]): string {
  return spans.map((span) => span.text).join('');
}

/** Makes links of the web addresses in running text, leaving out the punctuation after them. */
export function splitAtLinks(text: string): Span[] {
  return text
    .split(/\b((?:https?:\/\/|www\.)(?:[^\s()<>"]|\(\w*\))*(?:[\p{L}\p{N}/=_-]|\(\w*\)))/u)
    .map((part, index) => {
      const link = index % 2 === 1 ? completeLink(part) : '';
      return isWebLink(link) ? { text: part, link } : { text: part };
    })
    .filter((span) => span.text !== '');
}
