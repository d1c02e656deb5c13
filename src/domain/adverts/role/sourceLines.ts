import { splitAdvertLines } from '../text/labels';
import type { SourceLine } from './role.types';

/** Only a job board has menu items for employers. Its own name is not the employer's. */
export const JOB_BOARD_LINK =
  /^\s*(?:(?:for |f[uü]r |espace |acceso )?(?:employers|recruiters|arbeitgeber|recruteurs?|empresas)|(?:post|advertise) (?:a |your )?jobs?|company (?:reviews|profiles|a-z)|(?:\w+ )?companies)\b.{0,12}\s*$/i;
export const COPYRIGHT_NOTICE = /©|^copyright|all rights reserved/i;

/** The first lines and a page's metadata are candidates whatever the tagger makes of them. */
export const TOP_LINE_COUNT = 3;
const MIN_PARAGRAPH_LENGTH = 160;
const MAX_SENTENCE_LENGTH = 1500;
const SENTENCE_BREAK = / ?(?=[A-ZÀ-Þ¿¡])(?<=[a-zß-ÿ)]{4}[.!?] ?)/;
const SHORT_SENTENCE = / [a-z]+\b.* [a-z].*[.!?]$/;
/** The middle of a long advert lists duties and requirements, and tagging it takes too long. */
const HEAD_LENGTH = 4500;
const TAIL_LENGTH = 1500;

export function isText({ source }: SourceLine): boolean {
  return source === 'line' || source === 'paragraph';
}

function splitLine(text: string): SourceLine[] {
  const isShort = text.length < MIN_PARAGRAPH_LENGTH;
  if (isShort && COPYRIGHT_NOTICE.test(text)) return [{ text, source: 'copyright' }];
  if (isShort && !SHORT_SENTENCE.test(text)) return [{ text, source: 'line' }];
  return text
    .split(SENTENCE_BREAK)
    .map((sentence) => ({ text: sentence.slice(0, MAX_SENTENCE_LENGTH), source: 'paragraph' }));
}

/** Returns the short lines and the sentences at the start and the end of an advert's text. */
export function selectSourceLines(advertText: string): SourceLine[] {
  const sourceLines = splitAdvertLines(advertText).flatMap(splitLine);
  const totalLength = sourceLines.reduce((sum, { text }) => sum + text.length, 0);
  let offset = 0;
  return sourceLines.filter(({ text }) => {
    offset += text.length;
    return offset <= HEAD_LENGTH || offset > totalLength - TAIL_LENGTH;
  });
}
