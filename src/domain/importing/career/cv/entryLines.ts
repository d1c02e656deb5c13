import { isListLabel } from '../jobText';
import type { CvLine } from '../lines/cvLine';
import { findPeriod, isSplitPeriod, type FoundPeriod, type Period } from './periods';
import { isProse, piecesOf, trimMarks } from './pieces';
import { isPlace, splitPlace, splitUnpunctuatedPlace } from './places';
import { namesJob, namesOrganisation } from './vocabulary';

/** A line of a list of jobs, degrees or projects. */
export interface EntryLine extends CvLine {
  /** It names things, as the top of an entry does, and doesn't describe them. */
  isHeader: boolean;
  /** Only a header has these. */
  period?: Period;
  pieces: string[];
}

export const EMPLOYER_LABEL =
  /^(?:name of (?:the )?)?(?:company|employer|organi[sz]ation)(?: name)? ?: ?/i;
export const TITLE_LABEL =
  /^(?:job )?(?:title|position|role|designation|appointment|post)(?: last)?(?: held)? ?: ?/i;
const IDLE_LABEL =
  /^(?:(?:dates?|duration|period|years?|location|from|to)(?: ?: ?|$)|(?:company|employer|organi[sz]ation|position|role|designation|(?:job )?title)$)/i;
const ANNOTATION =
  /^(?:https?:|www\.|(?:tech\w*|tool\w*|stack|skills|environment|client|project)\b[\w ]{0,12}:)/i;
const TAG_LIST = /^(?:[a-z][\w.+#-]*, ){2,}[a-z][\w.+#-]*$/;
const LIST_INTRODUCTION = / \p{Ll}+:$/u;
const LONG_LIST = /^(?:[^,\t]{1,30}, ){3,}[^,\t]{1,30}$/;
const BEFORE_ANNOTATION =
  / \(?(?=https?:\/\/|www\.|client: )| [-–—] (?=(?:(?:full|part)[- ]time|seasonal|contract)(?:\t|$))/gi;
const LENGTH_OF_TIME =
  /(?<=^|[\t()·|] ?)(?:(?:\d\d?|less than a) (?:years?|yrs?|months?|mos?)\b[ ,]{0,2}){1,2}(?:\)|(?=\t|$))/gi;
const TERMS =
  /(?:^| \()(?:(?:full|part)[- ]time|permanent|contract|temporary|fixed[- ]term|seasonal|summer)\)?$/i;
const LONGEST_HEADER = 300;

/** True for a link, a list of keywords, or a labelled detail such as "Client: Contoso". */
export function isAnnotation(text: string): boolean {
  if (ANNOTATION.test(text) || TAG_LIST.test(text)) return true;
  return LONG_LIST.test(text) && !namesRole(text) && !splitPlace(text).place && !findPeriod(text);
}

/** True for text such as "2 years 10 months". */
export function isDuration(text: string): boolean {
  return text.replace(LENGTH_OF_TIME, '') === '';
}

function standsApart({ before, after }: FoundPeriod): boolean {
  return /(?:^|[\t|])[ (]{0,2}$/.test(before) && /^\)?(?:$|\s?[\t|:])/.test(after);
}

function isAtAnEdge({ before, after }: FoundPeriod): boolean {
  const endsClause = /^\)?\s?(?:$|[\t|:·•–—-])|^\),/.test(after);
  return /^\W?$/.test(before) || (endsClause && !/\b(at|in|of|on|for) $/.test(before));
}

function namesRole(text: string): boolean {
  return namesJob(text) || namesOrganisation(text);
}

export function classifyLine(line: CvLine): EntryLine {
  const body = { ...line, isHeader: false, pieces: [] };
  if (line.text.length > LONGEST_HEADER) return body;
  const text = line.text
    .replace(/\s?:\s/g, ': ')
    .replace(LENGTH_OF_TIME, '')
    .replace(BEFORE_ANNOTATION, '\t');
  if (isAnnotation(text) || isListLabel(text.replace(/:.*/, ''))) return body;

  const isLabelled = EMPLOYER_LABEL.test(text) || TITLE_LABEL.test(text);
  const match = findPeriod(text);
  const period = match && (isAtAnEdge(match) || (match.isRange && !isLabelled)) ? match : undefined;
  const pieces = piecesOf(period ? `${period.before}\t${period.after}` : text)
    .flatMap(splitUnpunctuatedPlace)
    .map((piece) => piece.replace(IDLE_LABEL, ''))
    .map((piece) => (namesJob(piece) ? piece : piece.replace(TERMS, '')))
    .filter(Boolean);
  const header = { ...line, isHeader: true, period, pieces };

  if (EMPLOYER_LABEL.test(text) || (period && standsApart(period))) return header;
  if (!period && LIST_INTRODUCTION.test(text) && !namesRole(text)) return body;
  if (pieces.some(isProse)) {
    const isDatedRole =
      period?.isRange && isAtAnEdge(period) && (pieces.some(namesRole) || !pieces.every(isProse));
    return isDatedRole && !line.bullet ? header : body;
  }
  if (!line.bullet || isLabelled || pieces.every(isPlace)) return header;
  return period?.isRange && pieces.some(namesRole) ? header : body;
}

/** Mends a range that was typed down a margin: "May 2019 -" on one line, and "Present" on the next. */
function joinSplitPeriods(lines: readonly CvLine[]): CvLine[] {
  const rows = lines.map((line) => ({ line, cells: line.text.split('\t') }));
  rows.forEach(({ cells }, index) => {
    const below = rows[index + 1]?.cells ?? [];
    for (const side of [0, -1]) {
      const [from = '', until = ''] = [cells.at(side), below.at(side)];
      if (!isSplitPeriod(from, until)) continue;
      cells.splice(side, 1, `${from} ${until}`);
      below.splice(side, 1);
    }
  });
  return rows.map(({ line, cells }) => ({ ...line, text: cells.join('\t') }));
}

/** "Analyst, Contoso (2019-2021): Ran the weekly reports" is a header and the line after it. */
function splitRunOn(line: CvLine): CvLine[] {
  const period = findPeriod(line.text.slice(0, LONGEST_HEADER));
  if (
    !period?.isRange ||
    (line.bullet && !namesRole(period.before)) ||
    piecesOf(period.before).some(isProse)
  )
    return [line];
  const cut = Math.min(line.text.length, LONGEST_HEADER) - period.after.length;
  const text = trimMarks(line.text.slice(cut));
  const opensWithName = namesRole(
    text
      .split(/[\t,|]| [-–—] | at /, 1)
      .join()
      .slice(0, 40),
  );
  if (!isProse(text.split('\t', 1).join()) || (opensWithName && !namesJob(period.before)))
    return [line];
  return [
    { ...line, text: line.text.slice(0, cut) },
    { text, bullet: false },
  ];
}

/** Joins a header that wraps inside its title: "Contoso - Sales" above "Associate". */
function joinWrappedTitles(lines: readonly CvLine[]): CvLine[] {
  const joinedLines: CvLine[] = [];
  for (const line of lines) {
    const previous = joinedLines.at(-1);
    const titleStart = / [-–—|] ([\p{L} ]{1,40})$/u.exec(previous?.text ?? '')?.[1];
    const isTitleEnd = !line.bullet && /^\p{L}+$/u.test(line.text) && namesJob(line.text);
    const isWrapped = titleStart && isTitleEnd && !isPlace(titleStart);
    if (isWrapped && line.look && previous?.look === line.look && !previous.bullet)
      joinedLines.splice(-1, 1, { ...previous, text: `${previous.text} ${line.text}` });
    else joinedLines.push(line);
  }
  return joinedLines;
}

/** Classifies a section's lines. Omits those without content, such as column headings. */
export function classifyLines(lines: readonly CvLine[]): EntryLine[] {
  return joinSplitPeriods(joinWrappedTitles(lines))
    .flatMap(splitRunOn)
    .map(classifyLine)
    .filter(
      ({ isHeader, period, pieces }) => !isHeader || period !== undefined || pieces.length > 0,
    );
}
