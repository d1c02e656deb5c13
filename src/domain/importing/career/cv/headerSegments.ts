import { memoizeByIdentity } from '@/utils/memoize';
import { findLeads, findStyle } from '../lines/cvLine';
import { isFunctionWord } from '../words/functionWords';
import { EMPLOYER_PREPOSITIONS, LOCATIVE_PREPOSITIONS } from '../words/roleWords';
import { createAlternation, getLastWord } from '../words/wordTable';
import { isAnnotation } from './annotations';
import type { EntryLine } from './entryLines';
import { getFieldLabel, type RoleField } from './fieldLabels';
import { getLastClause, splitClauses } from './pieces';
import { findTownOffset, PLACE_SCORES, scorePlace } from './places';
import {
  endsInLegalForm,
  isJobTitle,
  isLegalForm,
  namesJob,
  namesOrganisation,
  scoreTitle,
} from './vocabulary';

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
  /** Its index among the segments of `piece`. */
  index: number;
  line: EntryLine;
  lineIndex: number;
  look?: string;
  titleScore: number;
  /** True if `piece` is a link or a labelled detail. */
  isInAnnotation: boolean;
  /** One of `PLACE_SCORES`. */
  placeScore: number;
  /** The field that a preceding label, such as "Employer:", assigns to this segment. */
  label?: RoleField;
}

const SEPARATOR_PATTERNS: [Separator, RegExp][] = [
  ['at', new RegExp(`,? (?:[-–—] )?(?:${createAlternation(EMPLOYER_PREPOSITIONS)}|@ ?)`)],
  ['as', /,? (?:[Aa]s (?:an? )?|als |como |en tant que )/],
  [
    'dash',
    /,? [-–—]{1,2} ?| ?[–—] ?|(?<=\S)- (?!und |oder |u\. |& )|[:;] |(?<=\p{Ll}{5}|\p{Lu}{5}|\))\. /u,
  ],
  ['locative', new RegExp(`,? ${createAlternation(LOCATIVE_PREPOSITIONS)}`)],
  ['comma', / ?,(?!\d) ?/],
  ['bracket', / ?(?=\()|(?<=\)) /],
  ['slash', / \/ ?|\/ /],
  ['preposition', / (?:for|with|in) (?:the )?(?=\p{Lu})/u],
  ['space', /[ /]|(?<!\b[Cc][Oo])-/],
];
/** Has one capture group for each entry of `SEPARATOR_PATTERNS`. Never matches inside brackets. */
const SEPARATOR = new RegExp(
  `(?:${SEPARATOR_PATTERNS.map(([, { source }]) => `(${source})`).join('|')})(?![^()]{0,80}\\))`,
  'gu',
);
const TRAILING_MARKS = /[\s,:;–—-]{1,4}$/;
/** A campus is part of the name, as in "University of Texas at Austin". */
const UNIVERSITY_AT_END = /university of [a-z ]{1,20}$/i;
const NAME_CONTINUATION = /^(?:&|i+|\d+|[js]r\.?)$/i;
const MAX_RANGES_PER_PIECE = 12;

/** True if the last word of `before` can end a title or an employer and `after` can start one. */
function canSplitAtSpace(before: string, after: string): boolean {
  const lastWord = getLastWord(before);
  const [nextWord = ''] = after.split(' ', 1);
  if (NAME_CONTINUATION.test(nextWord) || isFunctionWord(nextWord)) return false;
  // The town in "Universität Bonn" is part of the name.
  const endsEmployer = isLegalForm(lastWord) || (namesOrganisation(lastWord) && namesJob(after));
  return (
    endsEmployer ||
    (namesJob(lastWord) && !isJobTitle(splitClauses(after)[0]?.text ?? '') && !namesJob(nextWord))
  );
}

/** True for "Contoso" and "hôtel du Parc", but not for "hôtel". */
function startsWithName(text: string): boolean {
  const [, noun] = /^([^ ,]+ )??(?:[^ ,]+ ){0,2}?["“«]?\p{Lu}/u.exec(text) ?? [undefined, ''];
  return noun === undefined || (namesOrganisation(noun) && !/^\S+ (?:à|en) /.test(text));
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
    if (separator === 'locative' && match[0].startsWith(' ') && !startsWithName(after)) continue;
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

/** True for one unknown word that ends a line after a date or a name. */
function mayBeTown({ pieces, text }: EntryLine, index: number): boolean {
  const [previous, piece = ''] = [pieces[index - 1], pieces[index]];
  if (index < pieces.length - 1 || piece.includes(' ') || scoreTitle(piece) !== 0) return false;
  return previous ? !isJobTitle(getLastClause(previous)) : /\d ?[,|·] \S+$/.test(text);
}

function segmentPiece(piece: string, line: EntryLine, lineIndex: number): Segment[] {
  const ranges: TextRange[] = line.field
    ? [{ separator: 'gap', start: 0, end: piece.length }]
    : splitBeforeTowns(piece, splitAtSeparators(piece, findLeads(line)));
  const isInAnnotation = isAnnotation(piece);
  return ranges.map((range, index) => {
    const text = piece.slice(range.start, range.end);
    const placeScore = scorePlace(text, piece.slice(0, range.start), piece.slice(range.end));
    const { look } = findStyle(line, text);
    return {
      ...range,
      text,
      piece,
      index,
      line,
      lineIndex,
      look,
      isInAnnotation,
      placeScore,
      titleScore: scoreTitle(text),
    };
  });
}

/** Splits a header line at every position where a title, an employer or a place can begin. */
export function segmentLine(line: EntryLine, lineIndex: number): Segment[] {
  const segments = line.pieces.flatMap((piece, index, pieces) => {
    const [, prefix = piece, value = ''] = /^([^:]+): (.+)$/.exec(piece) ?? [];
    const text = getFieldLabel(prefix) ? value : piece;
    const label = line.field ?? getFieldLabel(prefix) ?? getFieldLabel(pieces[index - 1] ?? '');
    const minPlaceScore =
      label === 'place'
        ? PLACE_SCORES.certain
        : Number(!label && mayBeTown(line, index)) * PLACE_SCORES.possible;
    return (text ? segmentPiece(text, line, lineIndex) : []).map((segment) => ({
      ...segment,
      label: segment.start === 0 && label !== 'place' ? label : undefined,
      placeScore: Math.max(segment.placeScore, minPlaceScore),
    }));
  });
  return segments.map((segment, index) =>
    index === 0 ? { ...segment, separator: 'line' } : segment,
  );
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
export const isPlaceLine = memoizeByIdentity((line: EntryLine): boolean => {
  if (!line.isHeader) return false;
  const segments = segmentLine(line, 0);
  // No list knows every town, but an address ends in a country or a city.
  const isAddress =
    segments.at(-1)?.placeScore === PLACE_SCORES.certain &&
    segments.every(
      ({ separator, text }) =>
        ['line', 'comma'].includes(separator) && !namesJob(text) && !endsInLegalForm(text),
    );
  return isAddress || segments.every(isLikelyPlace);
});
