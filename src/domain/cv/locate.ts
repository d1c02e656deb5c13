import type { CvSection, CvSource } from '../../types/cv.types';
import { keywordsOf } from '../fit/keywords';
import { isNameList, readLine, type BodyLine } from './body';
import { findPhrase } from './phrases';

/** A stretch of a section's body. */
export interface Span {
  start: number;
  text: string;
}

type Line = Span & BodyLine;

/** A reworded line is still taken for an item while it has this share of the item's keywords. */
const LEAST_LIKENESS = 0.5;

const BEFORE_ITEM = /(?:^|[\n,;:|•·]|(?:^|\n)[-*]|\band)$/;
const AFTER_ITEM = /^(?:$|[\n,;|•·(]|\.(?:\s|$)|and\b)/;

function linesOf(body: string): Line[] {
  return [...body.matchAll(/.+/g)].map(({ 0: whole, index }) => {
    const line = readLine(whole);
    return { ...line, start: index + whole.lastIndexOf(line.text) };
  });
}

/** A name as a whole item of a list: "SQL" is not found in "SQL Server". */
function findListed(body: string, name: string): Span | undefined {
  for (let at = findPhrase(body, name); at >= 0; at = findPhrase(body, name, at + 1)) {
    const end = at + name.length;
    const before = body.slice(Math.max(at - 8, 0), at).replace(/ {1,3}$/, '');
    const after = body.slice(end, end + 8).replace(/^ {1,3}/, '');
    if (BEFORE_ITEM.test(before) && AFTER_ITEM.test(after)) return { start: at, text: name };
  }
  return undefined;
}

function findWholeLines(body: string, text: string): Span | undefined {
  if (!text.includes('\n') && !readLine(text).bullet)
    return linesOf(body).find((line) => line.text === text);
  const start = findPhrase(body, text);
  return start < 0 ? undefined : { start, text };
}

/** Where a section has these very words, as an item or a line of their own. */
export function findVerbatim({ kind, body }: CvSection, text: string): Span | undefined {
  if (text === '' || !body.includes(text)) return undefined;
  return isNameList(kind) ? findListed(body, text) : findWholeLines(body, text);
}

function likeness(original: string, line: string): number {
  const keywords = keywordsOf(original);
  const present = new Set(keywordsOf(line));
  return keywords.filter((keyword) => present.has(keyword)).length / (keywords.length || 1);
}

/** The line most like the source, leaving out those that are more like another of the section's. */
function findReworded({ body, sources }: CvSection, source: CvSource): Span | undefined {
  const rivals = sources.filter(({ evidenceId }) => evidenceId !== source.evidenceId);
  return linesOf(body)
    .map((line) => ({ line, share: likeness(source.text, line.text) }))
    .filter(({ share }) => share >= LEAST_LIKENESS)
    .sort((first, second) => second.share - first.share)
    .find(({ line, share }) =>
      rivals.every(({ text }) => text !== line.text && likeness(text, line.text) <= share),
    )?.line;
}

function openingParagraphs(body: string): Span {
  const lines = body.split('\n');
  const firstBullet = lines.findIndex((line) => readLine(line).bullet);
  const opening = firstBullet < 0 ? lines : lines.slice(0, firstBullet);
  return { start: 0, text: opening.join('\n').trimEnd() };
}

/** Where a source's words stand today, however they were reworded. Nowhere, once deleted. */
export function locateSource(section: CvSection, source: CvSource): Span | undefined {
  const verbatim = findVerbatim(section, source.text);
  if (verbatim || isNameList(section.kind)) return verbatim;
  if (!source.entry && section.kind !== 'summary') return findReworded(section, source);
  if (source.text === '') return { start: 0, text: '' };
  const opening = openingParagraphs(section.body);
  return opening.text === '' ? undefined : opening;
}

export function stillStands(section: CvSection, source: CvSource): boolean {
  return source.entry !== undefined || locateSource(section, source) !== undefined;
}
