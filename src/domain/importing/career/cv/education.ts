import type { Career, Finding } from '../career';
import { formatSourceLines, getLineText, type CvLine } from '../lines/cvLine';
import { splitField } from './degrees';
import { describeAmbiguousDate, DOUBTS } from './doubts';
import { joinSplitPeriods } from './entryLines';
import type { Period } from './periods';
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

const SLOTS: Slot[] = ['institution', 'qualification', 'field', 'grade'];
const MAX_CANDIDATE_COUNT = 4;
const FACULTY = /\b(?:college|school|faculty|department) of\b/i;
const ACRONYM = /^\p{Lu}{3}/u;

function findFact(study: Study, slot: Fact['slot']): PlacedFact | undefined {
  return study.facts.find((fact) => fact.slot === slot);
}

function isMain({ slot }: Fact): boolean {
  return slot === 'institution' || slot === 'qualification';
}

function isName(fact: Fact): boolean {
  return isMain(fact) || fact.slot === 'name';
}

function isSetAlike(line: CvLine | undefined, other: CvLine | undefined): boolean {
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
  const styleRecurs = isLikeFirstLine && !isSetAlike(line, study.lines.at(-1));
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
  if (next.period && !study.period) return false;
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

/** Returns two keys for `fact` as a `slot`: its style and column, and its index among the names. */
function getLayoutKeys(study: Study, fact: PlacedFact, slot = fact.slot): string[] {
  const names = study.facts.filter(isName);
  const column = names.filter(({ line }) => line === fact.line).indexOf(fact);
  return [`${slot},${fact.line.look},${column}`, `${slot},${names.indexOf(fact)}`];
}

/** Fills the empty slots of `study` with its unidentified names. Returns true for a weak guess. */
function assignNames(study: Study, knownLayouts: ReadonlySet<string>): boolean {
  const names = study.facts.filter(({ slot }) => slot === 'name').slice(0, MAX_CANDIDATE_COUNT);
  const hasKnownName = study.facts.some(isMain);
  if (!study.period && !hasKnownName && !(names.length > 1 && study.lines[0]?.isBold)) return false;
  const scores = names.map((name) => {
    // A matching style outweighs a matching index.
    const scoreAs = (slot: Slot): number => {
      const [style, index] = getLayoutKeys(study, name, slot).map((key) => knownLayouts.has(key));
      return 2 * Number(style) + Number(index);
    };
    return scoreAs('institution') - scoreAs('qualification') + Number(ACRONYM.test(name.text));
  });
  const maxScore = Math.max(...scores);
  const guess = findFact(study, 'institution') ? undefined : names[scores.indexOf(maxScore)];
  if (guess && (maxScore >= 0 || hasKnownName || names.length > 1)) guess.slot = 'institution';
  const qualification = findFact(study, 'qualification') ?? findFact(study, 'name');
  if (qualification) qualification.slot = 'qualification';
  return guess !== undefined && (maxScore <= 0 || !hasKnownName);
}

function createFinding(study: Study, institution = ''): Finding {
  const qualification = findFact(study, 'qualification')?.text ?? '';
  const [name = '', suffix = ''] = institution.split(/ [-–—] (.+)/);
  // Beside a bare "PhD", a dash after the institution introduces the field.
  const endsInField = !qualification.includes(' ') && !namesSchool(suffix);
  const degree = splitField(qualification);
  const fields = [degree.field, findFact(study, 'field')?.text, endsInField && suffix];
  return {
    kind: 'education',
    institution: endsInField ? name : institution,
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
  const knownLayouts = new Set(
    studies.flatMap((study) =>
      study.facts.filter(isMain).flatMap((fact) => getLayoutKeys(study, fact)),
    ),
  );
  const findings: Finding[] = [];
  const unplaced: string[] = [];
  // An institution on a line of its own heads the qualifications below it.
  let sharedInstitution: PlacedFact | undefined;
  for (const study of studies) {
    const isGuessed = assignNames(study, knownLayouts);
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
