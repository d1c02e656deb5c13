import type { Career, Finding } from '../career';
import { formatSourceLines, type CvLine } from '../lines/cvLine';
import { namesSubject, splitField } from './degrees';
import { describeAmbiguousDate, DOUBTS } from './doubts';
import {
  findFact,
  groupStudies,
  isMain,
  isName,
  isSetAlike,
  type PlacedFact,
  type Study,
} from './studies';
import { trimInstitution, type Fact, type Slot } from './studyFacts';
import { namesJob } from './vocabulary';

const SLOTS: Slot[] = ['institution', 'qualification', 'field', 'grade'];
const MAX_CANDIDATE_COUNT = 4;
const TRAILING_NAME = /^(.+ .+)(?:,| [-–—]| from| at| bei| chez) ([^(),]+)$/;
const ACRONYM = /^\p{Lu}{3}/u;

/** Returns two keys for `fact` as a `slot`: its style and column, and its index among the names. */
function getLayoutKeys(study: Study, fact: PlacedFact, slot = fact.slot): string[] {
  const names = study.facts.filter(isName);
  const column = names.filter(({ line }) => line === fact.line).indexOf(fact);
  return [`${slot},${fact.line.look},${column}`, `${slot},${names.indexOf(fact)}`];
}

/** An entry without a known word needs the style of the `knownStudies`, and a date or two names. */
function isPlausibleEntry(
  { facts, lines, period }: Study,
  knownStudies: readonly Study[],
): boolean {
  if (facts.some(isMain)) return true;
  const [first, second] = lines;
  const isLikeOthers = knownStudies.some((other) => isSetAlike(other.lines[0], first));
  if (knownStudies.length > 0 && !isLikeOthers) return false;
  if (facts.filter(isName).length > 1) return period !== undefined || !isSetAlike(first, second);
  const othersHaveOneName = knownStudies.every((other) => other.facts.filter(isName).length === 1);
  return period !== undefined && othersHaveOneName;
}

/** Splits a lone name, such as "Diploma in Catering, Brindlewick", before its last clause. */
function splitLoneName(study: Study): void {
  const [name, otherName] = study.facts.filter(isName);
  if (!name || otherName || name.slot === 'institution') return;
  const [, qualification, institution] = TRAILING_NAME.exec(name.text) ?? [];
  if (!qualification || !institution) return;
  Object.assign(name, { slot: 'qualification', text: qualification });
  study.facts.push({ ...name, slot: 'name', text: institution });
}

/** Fills the empty slots of `study` with its unidentified names. Returns true for a weak guess. */
function assignNames(study: Study, knownLayouts: ReadonlySet<string>): boolean {
  const names = study.facts.filter(({ slot }) => slot === 'name').slice(0, MAX_CANDIDATE_COUNT);
  const hasKnownName = study.facts.some(isMain);
  const scores = names.map((name) => {
    // A matching style outweighs a matching index.
    const scoreAs = (slot: Slot): number => {
      const [style, index] = getLayoutKeys(study, name, slot).map((key) => knownLayouts.has(key));
      return 2 * Number(style) + Number(index);
    };
    const isCourse = namesSubject(name.text) || namesJob(name.text);
    return (
      scoreAs('institution') -
      scoreAs('qualification') +
      (isCourse ? -1 : Number(ACRONYM.test(name.text)))
    );
  });
  const maxScore = Math.max(...scores);
  const guess = findFact(study, 'institution') ? undefined : names[scores.indexOf(maxScore)];
  if (guess && (maxScore >= 0 || hasKnownName)) guess.slot = 'institution';
  const qualification = findFact(study, 'qualification') ?? findFact(study, 'name');
  if (qualification) qualification.slot = 'qualification';
  // Another name beside a bare "PhD" is its field.
  const field = findFact(study, 'field') ?? findFact(study, 'name');
  if (field && !qualification?.text.includes(' ')) field.slot = 'field';
  return guess !== undefined && (maxScore <= 0 || !hasKnownName);
}

function createFinding(study: Study, institution?: Fact): Finding {
  const qualification = findFact(study, 'qualification')?.text ?? '';
  const degree = splitField(qualification);
  const fields = [degree.field, findFact(study, 'field')?.text];
  return {
    kind: 'education',
    institution: institution?.isExact ? institution.text : trimInstitution(institution?.text ?? ''),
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
  const studies = groupStudies(lines);
  const knownStudies = studies.filter(({ facts }) => facts.some(isMain));
  const knownLayouts = new Set(
    knownStudies.flatMap((study) =>
      study.facts.filter(isMain).flatMap((fact) => getLayoutKeys(study, fact)),
    ),
  );
  const findings: Finding[] = [];
  const unplaced: string[] = [];
  // An institution on a line of its own heads the qualifications below it.
  let sharedInstitution: PlacedFact | undefined;
  for (const study of studies) {
    if (!sharedInstitution) splitLoneName(study);
    const isListedBelow = study.lines[0]?.bullet && sharedInstitution?.line.bullet === false;
    const isGuessed =
      !isListedBelow && isPlausibleEntry(study, knownStudies) && assignNames(study, knownLayouts);
    const usedFacts = SLOTS.map((slot) => findFact(study, slot));
    const [institution, qualification] = usedFacts;
    // Without an institution or a date, a certificate in a list is a course or a remark.
    const isListItem = !sharedInstitution && !study.period && studies.length > 1;
    const isEntry = institution !== undefined || (qualification !== undefined && !isListItem);
    unplaced.push(
      ...study.facts.flatMap((fact) => (isEntry && usedFacts.includes(fact) ? [] : fact.text)),
    );
    if (!isEntry) continue;

    const doubts = [
      isGuessed ? DOUBTS.institution : [],
      describeAmbiguousDate(study.lines) ?? [],
    ].flat();
    findings.push({ ...createFinding(study, institution ?? sharedInstitution), doubts });
    if (institution) {
      const isHeading = study.facts[0] === institution && qualification?.line !== institution.line;
      sharedInstitution = isHeading ? institution : undefined;
    }
  }
  return { findings, unplaced };
}
