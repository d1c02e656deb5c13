import { isListLabel } from '../jobText';
import { findLeads, type CvLine } from '../lines/cvLine';
import { isAnnotation, separateAnnotations, splitHeaderPieces } from './annotations';
import { getFieldLabel } from './fieldLabels';
import { findPeriod, type FoundPeriod, type Period } from './periods';
import { countLowercaseWords, isProse, trimMarks } from './pieces';
import { namesRole } from './vocabulary';

/** A line of a list of projects or awards. */
export interface EntryLine extends CvLine {
  /** It names things, as the top of an entry does, and doesn't describe them. */
  isHeader: boolean;
  /** It is larger or bolder than the running text of its section. */
  isEmphasised?: boolean;
  /** Only a header has these. */
  period?: Period;
  pieces: string[];
}

const LIST_INTRODUCTION = / \p{Ll}+:$/u;
const LONGEST_HEADER = 300;
/** Headers can be most of a short section, but running text is rarely bold. */
const BOLD_TEXT_DISCOUNT = 3;
/** In points. */
const MIN_SIZE_DIFFERENCE = 0.75;

function isDelimited({ before, after }: FoundPeriod): boolean {
  return /(?:^|[\t|])[ (]{0,2}$/.test(before) && /^\)?(?:$|\s?[\t|:])/.test(after);
}

function isAtAnEdge({ before, after }: FoundPeriod): boolean {
  const endsClause = /^\s?[)\]]?\.?\s?(?:$|[\t|:;·•–—(-])|^\),/.test(after);
  return /^\W{0,2}$/.test(before) || (endsClause && !/\b(at|in|of|on|for) $/.test(before));
}

export function classifyLine(line: CvLine & Pick<EntryLine, 'isEmphasised'>): EntryLine {
  const body = { ...line, isHeader: false, period: undefined, pieces: [] };
  if (line.text.length > LONGEST_HEADER) return body;
  const text = separateAnnotations(line.text);
  const match = findPeriod(text, line.dateOrder);
  const label = getFieldLabel(text.split(/[:\t]/, 1).join());
  if ((isAnnotation(text) || isListLabel(text)) && !(match && isDelimited(match))) return body;

  const period = match && (isAtAnEdge(match) || match.isRange) ? match : undefined;
  const pieces = splitHeaderPieces(period ? `${period.before}\t${period.after}` : text);
  const header = { ...line, isHeader: true, period, pieces };

  if (label !== undefined || line.isEmphasised || (period && isDelimited(period))) return header;
  if (!period && LIST_INTRODUCTION.test(text) && !namesRole(text)) return body;
  if (pieces.some(isProse)) {
    const isDatedRole =
      period?.isRange && isAtAnEdge(period) && (pieces.some(namesRole) || !pieces.every(isProse));
    return isDatedRole && !line.bullet ? header : body;
  }
  return !line.bullet || (period?.isRange && pieces.some(namesRole)) ? header : body;
}

/** Splits "Analyst, Contoso (2019-2021): Ran the weekly reports" into a header and a description. */
function splitRunOn(line: CvLine): CvLine[] {
  const period = findPeriod(line.text.slice(0, LONGEST_HEADER));
  if (!period?.isRange || (line.bullet && !namesRole(period.before)) || isProse(period.before))
    return [line];
  const periodEnd = Math.min(line.text.length, LONGEST_HEADER) - period.after.length;
  const remainder = trimMarks(line.text.slice(periodEnd));
  const [firstClause = ''] = remainder.split(/[\t,|]| [-–—] | at /, 1);
  const startsWithName = namesRole(firstClause.slice(0, 40));
  const isLong = line.text.length > LONGEST_HEADER;
  if (!isProse(remainder.split('\t', 1).join()) || (startsWithName && !isLong)) return [line];
  return [
    { ...line, text: line.text.slice(0, periodEnd) },
    { text: trimMarks(line.text.slice(periodEnd)), bullet: false },
  ];
}

/** Returns a line in the style that most of the text of `lines` has. */
function findRunningText(lines: readonly CvLine[]): CvLine | undefined {
  const lengths = new Map<string | undefined, number>();
  for (const { look, text, isBold } of lines)
    lengths.set(look, (lengths.get(look) ?? 0) + text.length / (isBold ? BOLD_TEXT_DISCOUNT : 1));
  const maxLength = Math.max(...lengths.values());
  return lines.find(({ look }) => lengths.get(look) === maxLength);
}

function isEmphasised(line: CvLine, runningText: CvLine | undefined): boolean {
  const { text, size = 0, isBold } = line;
  const isLarger = size > (runningText?.size ?? Infinity) + MIN_SIZE_DIFFERENCE;
  if (!isLarger && !(isBold && !runningText?.isBold)) return false;
  // The style is that of the first words, which may only lead into a sentence.
  const isSentence = line.bullet ? countLowercaseWords(text) > 1 : isProse(text);
  if (findLeads(line).length > 0) return !isSentence && !text.includes(':');
  return !(isSentence && /[.;:]$/.test(text));
}

/** Classifies a section's lines. Omits those without content, such as column headings. */
export function classifyEntryLines(
  lines: readonly CvLine[],
  hasBulletedHeaders = false,
): EntryLine[] {
  const runningText = findRunningText(lines);
  return lines
    .flatMap(splitRunOn)
    .map((line) => {
      const bullet = line.bullet && !hasBulletedHeaders;
      const classified = classifyLine({
        ...line,
        bullet,
        isEmphasised: isEmphasised(line, runningText),
      });
      return { ...classified, bullet: line.bullet };
    })
    .filter(
      ({ isHeader, period, pieces }) =>
        !isHeader || period !== undefined || !pieces.every(getFieldLabel),
    );
}
