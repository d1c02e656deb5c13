import { groupConsecutiveItems } from '@/utils/arrays';
import { getLineText, type CvLine } from '../lines/cvLine';
import { joinWrapped } from '../lines/wrapping';
import { joinSplitPeriods } from './entryLines';
import type { Period } from './periods';
import { parseStudyLine } from './studyLines';
import type { Fact } from './studyFacts';

export interface PlacedFact extends Fact {
  line: CvLine;
}

/** The lines of one entry of an education section. */
export interface Study {
  facts: PlacedFact[];
  lines: CvLine[];
  period?: Period;
}

const FACULTY = /\b(?:college|school|faculty|department) of\b/i;
/** LinkedIn writes "BSc, Physics · (2014 - 2017)" below a larger line with only the institution. */
const LINKEDIN_DEGREE = /· \([^()]*\d{4}\)$/;

export function findFact(study: Study, slot: Fact['slot']): PlacedFact | undefined {
  return study.facts.find((fact) => fact.slot === slot);
}

export function isMain({ slot }: Fact): boolean {
  return slot === 'institution' || slot === 'qualification';
}

export function isName(fact: Fact): boolean {
  return isMain(fact) || fact.slot === 'name';
}

export function isSetAlike(line: CvLine | undefined, other: CvLine | undefined): boolean {
  return line?.look === other?.look && line?.bullet === other?.bullet;
}

/** Entries often have no dates, so one starts where a field or the first line's style recurs. */
function startsEntry(study: Study, next: Study): boolean {
  const [line] = next.lines;
  if (!line || (next.period && study.period)) return true;
  const isLikeFirstLine = isSetAlike(line, study.lines[0]);
  const repeatsField = next.facts.filter(isMain).some(({ slot }) => {
    const earlier = findFact(study, slot);
    return earlier && (isLikeFirstLine || isSetAlike(line, earlier.line));
  });
  const nameCount = study.facts.filter(isName).length;
  const isStyledAsNewEntry =
    isLikeFirstLine && line.look !== undefined && study.period !== undefined;
  const isFacultyOfUniversity = nameCount <= 1 && FACULTY.test(next.facts[0]?.text ?? '');
  if (repeatsField) return isStyledAsNewEntry || !isFacultyOfUniversity;
  const startsWithDate = /^\S*\d/.test(study.lines[0]?.text ?? '');
  const styleRecurs =
    isLikeFirstLine &&
    !isSetAlike(line, study.lines.at(-1)) &&
    (next.period !== undefined || !startsWithDate);
  return styleRecurs && nameCount > (study.period ? 0 : 1) && next.facts.some(isName);
}

/** Returns the index of the first line of `study` that belongs to the entry that `next` starts. */
function findSplitIndex({ lines }: Study, next: Study): number {
  const dateIndex = lines.findIndex(({ text }) => /\d{4}/.test(text));
  // A date has as many header lines above it as the previous date.
  const index = Math.max(dateIndex + 1, lines.length - dateIndex);
  const repeatsLayout = !next.facts.some(isName) || isSetAlike(lines[index], lines[0]);
  return next.period && repeatsLayout ? index : lines.length;
}

/** A bullet such as "College Algebra" is a detail, unless the entries themselves are bulleted. */
function isDetail(study: Study, next: Study): boolean {
  const [line] = next.lines;
  const header = study.facts.find(isName)?.line;
  if (!line?.bullet || !header || header.bullet || !next.facts.some(isName)) return false;
  return !next.facts.some((fact) => isMain(fact) && !findFact(study, fact.slot));
}

/** True if `line` is the wrapped end of a name in a narrow column, and no fact of its own. */
function continuesName(line: CvLine, previous: CvLine): boolean {
  if (!line.mayBeWrapped || line.text.includes('\t')) return false;
  const [last, next] = [parseStudyLine(previous).facts.at(-1), parseStudyLine(line).facts[0]];
  if (!last || !next || !previous.text.endsWith(last.text)) return false;
  if (next.slot !== 'institution') return next.slot === 'name';
  return last.slot === 'name'
    ? last.text === previous.text
    : last.slot === next.slot && !!line.isBold;
}

function joinWrappedNames(lines: readonly CvLine[]): CvLine[] {
  return groupConsecutiveItems(lines, (line, previous) => !continuesName(line, previous)).map(
    (group) =>
      group.reduce((joined, line) => ({ ...joined, text: joinWrapped(joined.text, line.text) })),
  );
}

export function groupStudies(lines: readonly CvLine[]): Study[] {
  const studies: Study[] = [];
  const degreeSize = lines.find(({ text }) => LINKEDIN_DEGREE.test(text))?.size ?? Infinity;
  for (const line of joinWrappedNames(joinSplitPeriods(lines))) {
    const wholeLine: Fact = { slot: 'institution', text: line.text, isExact: true };
    const { facts, period } =
      (line.size ?? 0) > degreeSize ? { facts: [wholeLine] } : parseStudyLine(line);
    const next: Study = { facts: facts.map((fact) => ({ ...fact, line })), lines: [line], period };
    const study = studies.at(-1);
    if (!study) studies.push(next);
    else if (isDetail(study, next)) {
      study.facts.push({ slot: 'aside', text: getLineText(line), line });
      study.lines.push(line);
    } else if (startsEntry(study, next)) {
      const movedLines = study.lines.splice(findSplitIndex(study, next));
      const movedFacts = study.facts.filter((fact) => movedLines.includes(fact.line));
      study.facts = study.facts.filter((fact) => !movedFacts.includes(fact));
      studies.push({ facts: [...movedFacts, ...next.facts], lines: [...movedLines, line], period });
    } else {
      study.facts.push(...next.facts);
      study.lines.push(line);
      study.period ??= period;
    }
  }
  return studies;
}
