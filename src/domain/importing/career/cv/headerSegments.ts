import { isFunctionWord } from '../words/functionWords';
import type { EntryLine } from './entryLines';
import { getFieldLabel, type RoleField } from './fieldLabels';
import { findTownOffset, PLACE_SCORES, scorePlace } from './places';
import { isLegalForm, namesJob, namesOrganisation, scoreTitle } from './vocabulary';

/** What separates a segment from the previous one. `space` is a join without punctuation. */
export type Separator =
  | 'line'
  | 'gap'
  | 'at'
  | 'as'
  | 'dash'
  | 'comma'
  | 'bracket'
  | 'slash'
  | 'locative'
  | 'preposition'
  | 'space';

interface TextRange {
  separator: Separator;
  hasFontChange?: boolean;
  start: number;
  end: number;
}

/** A range of `piece` that is never split further. Titles and employers are runs of segments. */
export interface Segment extends TextRange {
  text: string;
  piece: string;
  line: EntryLine;
  lineIndex: number;
  titleScore: number;
  /** One of `PLACE_SCORES`. */
  placeScore: number;
  /** The field that a preceding label, such as "Employer:", assigns to this segment. */
  label?: RoleField;
}

const SEPARATOR_PATTERNS: [Separator, RegExp][] = [
  [
    'at',
    /,? (?:[-–—] )?(?:(?<![Ss]tay |STAY )(?:[Aa]t|AT) |(?:[Bb]ei|BEI)(?:[mM]| der| DER)? |[Cc]hez |CHEZ |au sein d(?:e |u |['’])|@ ?)/,
  ],
  ['as', /,? as (?:an? )?/],
  ['dash', /,? [-–—]{1,2} ?| ?[–—] ?|(?<=\S)- (?!und |oder |& )|[:;] |(?<=\p{Ll}{5})\. /u],
  ['comma', / ?,(?!\d) ?/],
  ['bracket', / ?(?=\()|(?<=\)) /],
  ['slash', / \/ ?|\/ /],
  ['locative', / (?:[ia]m|in der|an der|à|au|en|para|EN|À) (?:la |l['’]|el )?(?=\p{Lu})/u],
  ['preposition', / (?:for|with|in) (?:the )?(?=\p{Lu})/u],
  ['space', /[ /-]/],
];
/** Has one capture group for each entry of `SEPARATOR_PATTERNS`. Never matches inside brackets. */
const SEPARATOR = new RegExp(
  `(?:${SEPARATOR_PATTERNS.map(([, { source }]) => `(${source})`).join('|')})(?![^()]{0,80}\\))`,
  'gu',
);
const TRAILING_MARKS = /[\s,:;–—-]{1,4}$/;
/** A campus is part of the name, as in "University of Texas at Austin". */
const UNIVERSITY_AT_END = /university of [a-z ]{1,20}$/i;
const NAME_CONTINUATION = /^(?:&|i+|\d+)$/i;
const MAX_RANGES_PER_PIECE = 12;
const MAX_PLACE_WORD_COUNT = 5;

/** True if the last word of `before` can end a title or an employer and `after` can start one. */
function canSplitAtSpace(before: string, after: string): boolean {
  const lastWord = before.split(' ').at(-1) ?? '';
  const [nextWord = ''] = after.split(' ', 1);
  if (NAME_CONTINUATION.test(nextWord) || (isFunctionWord(nextWord) && nextWord !== 'The'))
    return false;
  // The town in "Universität Bonn" is part of the name.
  const endsEmployer = isLegalForm(lastWord) || (namesOrganisation(lastWord) && namesJob(after));
  return endsEmployer || namesJob(lastWord);
}

function splitAtSeparators(piece: string, leads: readonly string[] = []): TextRange[] {
  let range: TextRange = { separator: 'gap', start: 0, end: piece.length };
  const ranges = [range];
  for (const match of piece.matchAll(SEPARATOR)) {
    const start = match.index + match[0].length;
    const [before, after] = [piece.slice(0, match.index), piece.slice(start)];
    const [separator = 'space'] =
      SEPARATOR_PATTERNS.find((_pattern, index) => match[index + 1] !== undefined) ?? [];
    const hasFontChange = leads.some((lead) => lead.replace(TRAILING_MARKS, '').endsWith(before));
    if (match.index <= range.start || isLegalForm(after.split(/[ ,]/, 1).join())) continue;
    if (separator === 'at' && UNIVERSITY_AT_END.test(before)) continue;
    if (separator === 'space' && !hasFontChange && !canSplitAtSpace(before, after)) continue;
    range.end = match.index;
    range = { separator, hasFontChange, start, end: piece.length };
    ranges.push(range);
    if (ranges.length === MAX_RANGES_PER_PIECE) break;
  }
  return ranges;
}

/** Splits "Contoso Otley, NY" before the town: pasted text loses the gap between them. */
function splitBeforeTowns(piece: string, ranges: readonly TextRange[]): TextRange[] {
  return ranges.flatMap((range, index): TextRange[] => {
    const next = ranges[index + 1];
    const region = next?.separator === 'comma' ? piece.slice(next.start, next.end) : '';
    const townStart = range.start + findTownOffset(piece.slice(range.start, range.end), region);
    if (townStart === range.start) return [range];
    return [
      { ...range, end: townStart - 1 },
      { separator: 'space', start: townStart, end: range.end },
    ];
  });
}

function segmentPiece(piece: string, line: EntryLine, lineIndex: number): Segment[] {
  return splitBeforeTowns(piece, splitAtSeparators(piece, line.leads)).map((range) => {
    const text = piece.slice(range.start, range.end);
    const placeScore = scorePlace(text, piece.slice(0, range.start), piece.slice(range.end));
    return { ...range, text, piece, line, lineIndex, placeScore, titleScore: scoreTitle(text) };
  });
}

/** Splits a header line at every position where a title, an employer or a place can begin. */
export function segmentLine(line: EntryLine, lineIndex: number): Segment[] {
  const segments = line.pieces.flatMap((piece) => segmentPiece(piece, line, lineIndex));
  const labels = segments.map(({ text, piece, end }) =>
    text === piece || piece.charAt(end) === ':' ? getFieldLabel(text) : undefined,
  );
  return segments.flatMap((segment, index) => {
    if (labels[index]) return [];
    const separator = index === 0 ? 'line' : segment.separator;
    return { ...segment, separator, label: labels[index - 1] };
  });
}

/** Returns the source text that consecutive `segments` cover, with the punctuation between them. */
export function joinSegments(segments: readonly Segment[]): string {
  return segments
    .map(({ piece, start, end }, index) => {
      const previous = segments[index - 1];
      if (!previous) return piece.slice(start, end);
      return start === 0 ? ` ${piece.slice(0, end)}` : piece.slice(previous.end, end);
    })
    .join('');
}

export function isLikelyPlace(segment: Segment | undefined): boolean {
  return segment !== undefined && segment.placeScore >= PLACE_SCORES.likely;
}

/** True for a header line that holds only a location. */
export function isPlaceLine(line: EntryLine): boolean {
  if (!line.isHeader) return false;
  const segments = segmentLine(line, 0);
  // No list knows every town, but an address ends in a country or a city.
  const isAddress =
    segments.at(-1)?.placeScore === PLACE_SCORES.certain &&
    segments.every(
      ({ separator, text }) =>
        ['line', 'comma'].includes(separator) &&
        !namesJob(text) &&
        text.split(' ').length <= MAX_PLACE_WORD_COUNT,
    );
  return isAddress || segments.every(isLikelyPlace);
}
