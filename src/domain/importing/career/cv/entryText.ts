import type { CvLine } from '../lines/cvLine';
import { joinWrapped } from '../lines/wrapping';
import { restoreWholeLines } from '../structure/prepareLines';
import type { ParsedEntry } from '../structure/selectFields';
import type { Candidate, ClassifiedLine, TokenRange } from '../structure/types';
import { isFunctionWord } from '../words/functionWords';
import { splitWords } from '../words/wordTable';
import { isHeaderLabel, separateAnnotations, splitHeaderPieces } from './annotations';
import { findEntryDates } from './entryDates';
import { isDateWord } from './periods';
import { isProse, trimMarks } from './pieces';

const MAX_ABBREVIATION_LENGTH = 3;

/** Returns the characters of `range`, with the full stop, bracket or quote that completes them. */
function findBounds({
  line: { text, tokens },
  first,
  last,
}: TokenRange): [start: number, end: number] {
  let [start = 0, end = 0] = [tokens[first]?.start, tokens[last]?.end];
  const { word = '', shape, classes = [] } = tokens[last] ?? {};
  const isAbbreviation =
    classes.includes('legalForm') ||
    (/\.[a-z]{1,4}$/.test(word) && shape !== 'address') ||
    (shape === 'capital' && word.length <= MAX_ABBREVIATION_LENGTH);
  if (isAbbreviation && text[end] === '.') end += 1;
  const inner = text.slice(start, end);
  const extendEnd = (pattern: RegExp): number =>
    (end += pattern.exec(text.slice(end, end + 3))?.[0].length ?? 0);
  extendEnd(/^ ?%|^[!°*]/);
  if (inner.split(/["“”„«»]/).length % 2 === 0) {
    extendEnd(/^ ?["“”»]/);
    if (/["“„«]/.test(text.charAt(start - 1))) start -= 1;
  }
  if (/\([^)]*$/.test(inner)) extendEnd(/^[ .]?\)/);
  if (/^[^(]*\)/.test(inner) && text[start - 1] === '(') start -= 1;
  return [start, end];
}

/** Returns the text of `candidate` as the CV spells it. */
export function getFieldText(candidate: Candidate | undefined): string {
  const parts = (candidate?.ranges ?? []).map((range, index, ranges) => {
    const [start, end] = findBounds(range);
    const { text } = range.line;
    const joiner = index < ranges.length - 1 ? /^ ?[-–,&/)]?/.exec(text.slice(end))?.[0] : '';
    return `${text.slice(start, end)}${joiner}`.replaceAll('\t', ' ').trim();
  });
  return parts.length > 0 ? trimMarks(parts.reduce(joinWrapped)) : '';
}

function listFieldRanges({ fields }: ParsedEntry): TokenRange[] {
  return Object.values(fields).flatMap(({ ranges }) => ranges);
}

function hasOwnContent(piece: string): boolean {
  if (/\d/.test(piece)) return true;
  const isJoiner = splitWords(piece).every((word) => word.length === 1 || isFunctionWord(word));
  return !(isJoiner || isHeaderLabel(piece) || isDateWord(piece));
}

/** Returns the pieces of `line` that are no field of `entry`, no label and, if `isDated`, no date. */
export function listUnusedPieces(
  entry: ParsedEntry,
  line: ClassifiedLine,
  isDated: boolean,
): string[] {
  const used = [
    ...listFieldRanges(entry).flatMap((range) => (range.line === line ? [findBounds(range)] : [])),
    ...line.tokens.flatMap(({ kind, start, end }) =>
      isDated && kind === 'date' ? [[start, end]] : [],
    ),
  ];
  const rest = used.reduce(
    (text, [start = 0, end = 0]) =>
      text.slice(0, start) + '\t'.repeat(end - start) + text.slice(end),
    line.text,
  );
  return rest
    .split('\t')
    .flatMap((cell) =>
      isProse(cell) ? trimMarks(cell) : splitHeaderPieces(separateAnnotations(cell)),
    )
    .filter(hasOwnContent);
}

/** Returns the text of `entry` that no field holds: pieces beside its fields, and whole lines. */
export function splitUnusedText(entry: ParsedEntry): { details: string[]; bodyLines: CvLine[] } {
  const { dateLines } = findEntryDates(entry);
  const usedIndexes = new Set(
    [...listFieldRanges(entry).map(({ line }) => line), ...dateLines].map(({ index }) => index),
  );
  const isUsed = ({ index, wholeLine }: ClassifiedLine): boolean =>
    usedIndexes.has(index) || (wholeLine !== undefined && usedIndexes.has(index + 1));
  const pieces = entry.lines
    .filter(isUsed)
    .flatMap((line) => listUnusedPieces(entry, line, dateLines.includes(line)));
  const wholeLines = restoreWholeLines(entry.lines.filter((line) => !isUsed(line)));
  return {
    details: pieces.filter((piece) => !isProse(piece)),
    bodyLines: [
      ...pieces.filter(isProse).map((text) => ({ text, bullet: false })),
      ...wholeLines.filter(({ text }) => !isHeaderLabel(trimMarks(text))),
    ],
  };
}
