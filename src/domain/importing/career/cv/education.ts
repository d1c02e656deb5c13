import type { Career, Finding } from '../career';
import { formatSourceLines, getLineText, type CvLine } from '../lines/cvLine';
import { splitField } from './degrees';
import { describeAmbiguousDate, DOUBTS } from './doubts';
import { joinSplitPeriods } from './entryLines';
import type { Period } from './periods';
import { splitClauses, trimMarks } from './pieces';
import { parseStudyLine, type Fact, type Slot } from './studyFacts';
import { namesSchool } from './vocabulary';

interface PlacedFact extends Fact {
  line: CvLine;
}

interface Study {
  facts: PlacedFact[];
  lines: CvLine[];
  period?: Period;
}

const MAIN_SLOTS = ['institution', 'qualification'] as const;
const SLOTS: Slot[] = [...MAIN_SLOTS, 'field', 'grade'];

function findFact(study: Study, slot: Fact['slot']): PlacedFact | undefined {
  return study.facts.find((fact) => fact.slot === slot);
}

function isMain({ slot }: Fact): boolean {
  return slot === 'institution' || slot === 'qualification';
}

function isName(fact: Fact): boolean {
  return isMain(fact) || fact.slot === 'name';
}

function isSetAlike(line: CvLine, other: CvLine | undefined): boolean {
  return line.look === other?.look && line.bullet === other?.bullet;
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
  const isFacultyOfUniversity = nameCount <= 1 && isFaculty(next.facts[0]) && !isStyledAsNewEntry;
  if (repeatsField) return !isFacultyOfUniversity;
  const followsText = study.facts.at(-1)?.slot === 'aside' && next.period !== undefined;
  const styleRecurs = isLikeFirstLine && (followsText || !isSetAlike(line, study.lines.at(-1)));
  return styleRecurs && nameCount > 1 && next.facts.some(isName);
}

function isFaculty(fact: Fact | undefined): boolean {
  return /\b(?:college|school|faculty|department) of\b/i.test(fact?.text ?? '');
}

/** Returns the last line of `study` if it holds a spare name, which then heads the next entry. */
function takeSpareName(study: Study): Study {
  const line = study.lines.at(-1);
  const lastFacts = study.facts.filter((fact) => fact.line === line);
  const isSpare = study.facts.filter(isName).length > 2 && lastFacts[0]?.slot === 'name';
  if (!line || !isSpare || !isSetAlike(line, study.lines[0]) || /\d{4}/.test(line.text))
    return { facts: [], lines: [] };
  return { facts: study.facts.splice(-lastFacts.length), lines: study.lines.splice(-1) };
}

/** A bullet such as "College Algebra" is a detail, unless the entries themselves are bulleted. */
function isDetail(study: Study, next: Study): boolean {
  const [line] = next.lines;
  if (!line?.bullet || study.lines[0]?.bullet || !next.facts.some(isName)) return false;
  if (
    next.period &&
    (!study.period || (next.period.isRange && next.facts.slice(0, 1).some(isMain)))
  )
    return false;
  const isListedQualification =
    next.facts[0]?.slot === 'qualification' && findFact(study, 'qualification')?.line.bullet;
  return (
    !isListedQualification &&
    !next.facts.some((fact) => isMain(fact) && !findFact(study, fact.slot))
  );
}

function groupStudies(lines: readonly CvLine[]): Study[] {
  const studies: Study[] = [];
  for (const line of lines) {
    const { facts, period } = parseStudyLine(line);
    const next: Study = { facts: facts.map((fact) => ({ ...fact, line })), lines: [line], period };
    const study = studies.at(-1);
    if (!study) studies.push(next);
    else if (isDetail(study, next)) {
      study.facts.push({ slot: 'aside', text: getLineText(line), line });
      study.lines.push(line);
    } else if (startsEntry(study, next)) {
      const spare = takeSpareName(study);
      studies.push({
        facts: [...spare.facts, ...next.facts],
        lines: [...spare.lines, line],
        period,
      });
    } else {
      study.facts.push(...next.facts);
      study.lines.push(line);
      study.period ??= period;
    }
  }
  return studies;
}

/** Returns the order of the two main slots in an entry whose words show both. */
function findSlotOrder(studies: readonly Study[]): readonly Slot[] {
  const [firstSlot] = studies.flatMap(({ facts }) => {
    const [first, second] = facts.filter(isName);
    if (!first || !second || first.slot === second.slot) return [];
    return first.slot === 'qualification' || second.slot === 'institution' ? 1 : 0;
  });
  return firstSlot ? [...MAIN_SLOTS].reverse() : MAIN_SLOTS;
}

/** Beside a bare "PhD", what follows the institution's name is the field. */
function splitFieldAfterName(institution: string, qualification: string): [string, string?] {
  const last = splitClauses(institution).at(-1);
  if (
    !last?.start ||
    namesSchool(last.text) ||
    /\s/.test(qualification) ||
    institution.endsWith(')')
  )
    return [institution];
  if (!qualification && !/[-–—] $/.test(institution.slice(0, last.start))) return [institution];
  return [trimMarks(institution.slice(0, last.start)), last.text];
}

/** Gives the unidentified names of `study` its empty slots. Returns true if that was a guess. */
function assignNames(study: Study, slotOrder: readonly Slot[]): boolean {
  const names = study.facts.filter(({ slot }) => slot === 'name');
  const emptySlots = slotOrder.filter((slot) => !findFact(study, slot));
  const isEntry = study.period !== undefined || study.facts.some(isMain) || study.lines[0]?.isBold;
  if (!isEntry) return false;
  names.forEach((fact, index) => {
    fact.slot = emptySlots[index] ?? fact.slot;
  });
  return emptySlots.includes('institution') && names.length > 1;
}

function createFinding(study: Study, institution = ''): Finding {
  const qualification = findFact(study, 'qualification')?.text ?? '';
  const [name, fieldAfterName] = splitFieldAfterName(institution, qualification);
  const degree = splitField(qualification);
  const fields = [degree.field, findFact(study, 'field')?.text, fieldAfterName];
  return {
    kind: 'education',
    institution: name,
    qualification: degree.qualification,
    field: [...new Set(fields)].filter(Boolean).join(', ') || undefined,
    // A lone date is when it was awarded, and says nothing of when it began.
    startDate: study.period?.isRange ? study.period.start : undefined,
    endDate: study.period?.end,
    grade: findFact(study, 'grade')?.text,
    sourceLines: formatSourceLines(study.lines),
  };
}

export function readEducation(lines: readonly CvLine[]): Partial<Career> {
  const studies = groupStudies(joinSplitPeriods(lines));
  const slotOrder = findSlotOrder(studies);
  const findings: Finding[] = [];
  const unplaced: string[] = [];
  // An institution on a line of its own heads the qualifications below it.
  let sharedInstitution: PlacedFact | undefined;
  for (const study of studies) {
    const isGuessed = assignNames(study, slotOrder);
    const usedFacts = SLOTS.map((slot) => findFact(study, slot));
    const [institution, qualification] = usedFacts;
    const isEntry = institution !== undefined || qualification !== undefined;
    unplaced.push(
      ...study.facts.flatMap((fact) => (isEntry && usedFacts.includes(fact) ? [] : fact.text)),
    );
    if (!isEntry) continue;

    const doubts = [
      isGuessed ? DOUBTS.institution : [],
      describeAmbiguousDate(study.lines) ?? [],
    ].flat();
    findings.push({ ...createFinding(study, (institution ?? sharedInstitution)?.text), doubts });
    if (institution) {
      const isHeading = study.facts[0] === institution && qualification?.line !== institution.line;
      sharedInstitution = isHeading ? institution : undefined;
    }
  }
  return { findings, unplaced };
}
