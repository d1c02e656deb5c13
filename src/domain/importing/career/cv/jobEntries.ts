import { EMPLOYER_LABEL, classifyLine, type EntryLine } from './entryLines';
import type { Period } from './periods';
import { isPlace } from './places';
import { readRole, titleFirstScore } from './roles';
import { namesBoth } from './splitRole';
import { hasLegalForm, isDepartment, titleScore } from './vocabulary';

export interface JobEntry {
  period?: Period;
  header: EntryLine[];
  body: EntryLine[];
}

/** Lines `from` up to `to`. */
interface Span {
  from: number;
  to: number;
}

const MOST_LINES_A_SIDE = 3;
/** Both names say what they are, as in "Analyst, Contoso Ltd". */
const UNMISTAKABLE = 7;

function canJoinHeader(line: EntryLine | undefined): line is EntryLine {
  return line !== undefined && line.isHeader && !line.period;
}

function isComplete(header: readonly EntryLine[]): boolean {
  const names = header
    .flatMap(({ pieces }) => pieces)
    .filter((piece) => !isPlace(piece) && !isDepartment(piece));
  if (names.length >= 3 || names.some(namesBoth)) return true;
  if (names.length === 2 && names.some((name) => titleScore(name) > 0)) return true;
  return Math.abs(titleFirstScore(readRole(header))) >= UNMISTAKABLE;
}

/** Where the first job opens with a bullet, a bulleted name just above a date opens each job. */
function withBulletedHeaders(lines: readonly EntryLine[]): readonly EntryLine[] {
  const [first] = lines;
  if (!first?.bullet) return lines;
  return lines.map((line, index) => {
    const [next, later] = lines.slice(index + 1, index + 3);
    const isAboveDate = next?.isHeader && !next.bullet && (next.period ?? later?.period);
    return line.bullet && isAboveDate
      ? { ...classifyLine({ ...line, bullet: false }), bullet: true }
      : line;
  });
}

function linesAbove(lines: readonly EntryLine[], index: number, floor: number): number {
  let count = 0;
  while (
    count < MOST_LINES_A_SIDE &&
    index - count > floor &&
    canJoinHeader(lines[index - count - 1])
  )
    count += 1;
  return count;
}

function addsTo(header: readonly EntryLine[], line: EntryLine, usualLength: number): boolean {
  const names = header.flatMap(({ pieces }) => pieces);
  if (line.pieces.every(isPlace) || EMPLOYER_LABEL.test(line.text)) return true;
  if (line.pieces.some(hasLegalForm) && !names.some(hasLegalForm)) return true;
  const isAsUsual = header.length >= usualLength && Math.abs(titleFirstScore(readRole(header))) > 2;
  return !isAsUsual && !isComplete(header);
}

/** Each date gathers the names around it. The first job shows how many stand above their date. */
function datedSpans(lines: readonly EntryLine[]): Span[] {
  const dated = lines.flatMap((line, index) => (line.period ? index : []));
  const usuallyAbove = linesAbove(lines, dated[0] ?? 0, 0);
  const spans: Span[] = [];
  dated.forEach((index, turn) => {
    const above = linesAbove(lines, index, spans.at(-1)?.to ?? 0);
    const span = { from: index - Math.min(above, usuallyAbove), to: index + 1 };
    const header = (): EntryLine[] => lines.slice(span.from, span.to);
    const usualLength = spans[0] ? spans[0].to - spans[0].from : Infinity;
    const nextJobFrom = (dated[turn + 1] ?? Infinity) - (above < usuallyAbove ? 0 : usuallyAbove);
    for (const line of lines.slice(span.to, span.to + MOST_LINES_A_SIDE)) {
      const opensNextJob = span.to >= nextJobFrom && !line.pieces.every(isPlace);
      if (!canJoinHeader(line) || opensNextJob || !addsTo(header(), line, usualLength)) break;
      span.to += 1;
    }
    while (span.from > index - above && readRole(header()).names.length < 2) span.from -= 1;
    spans.push(span);
  });
  return spans;
}

/** Jobs with no dates: names that include a title, at the top or above bullets of their own. */
function undatedSpans(lines: readonly EntryLine[], gap: Span): Span[] {
  const spans: Span[] = [];
  for (let to = gap.from + 1; to <= gap.to; to += 1) {
    if (to < gap.to && canJoinHeader(lines[to])) continue;
    const from = to - linesAbove(lines, to, gap.from);
    const { names } = readRole(lines.slice(from, to));
    const followsHeader = from === gap.from && from > 0;
    const isRole = names.length === 2 && names.some((name) => titleScore(name) > 2);
    if (isRole && !followsHeader) spans.push({ from, to });
  }
  return spans;
}

/** The jobs in a section, and the lines above the first. */
export function jobEntries(section: readonly EntryLine[]): {
  opening: EntryLine[];
  jobs: JobEntry[];
} {
  const lines = withBulletedHeaders(section);
  const dated = datedSpans(lines);
  const spans = [...dated, undefined].flatMap((span, index) => [
    ...undatedSpans(lines, { from: dated[index - 1]?.to ?? 0, to: span?.from ?? lines.length }),
    ...(span ? [span] : []),
  ]);
  const jobs = spans.map(({ from, to }, index): JobEntry => {
    const header = lines.slice(from, to);
    const period = header.find((line) => line.period)?.period;
    return { period, header, body: lines.slice(to, spans[index + 1]?.from) };
  });
  return { opening: lines.slice(0, spans[0]?.from), jobs };
}
