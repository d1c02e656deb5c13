import type { Career, Finding } from '../career';
import { sentenceOf, type CvLine } from '../lines/cvLine';
import { namesGrade, namesQualification, splitField } from './degrees';
import { classifyLine } from './entryLines';
import type { Period } from './periods';
import { splitClauses, isProse, trimMarks } from './pieces';
import { isPlace, splitPlace } from './places';
import { namesSchool } from './vocabulary';

type Slot = 'institution' | 'qualification' | 'grade';

interface Fact {
  slot?: Slot;
  text: string;
}

interface Study extends Partial<Record<Slot, string>> {
  period?: Period;
  /** Names that don't say what they are. */
  unknown: string[];
  opensWith?: Slot;
}

const ASIDE =
  /^[\w/ ]{0,20}\b(?:course\w*|modules|thesis|dissertation|minors?|honou?rs|awards|activities|advis[eo]r|supervisor)\s?:/i;

const FIELD_LABEL = /^(?:qualification|degree|institution|school|university)s?\s?:\s/i;
/** Excludes the full stop of a short abbreviation, such as "B.Sc." */
const FULL_STOP_BEFORE_TAB = /(?<=\p{Ll}{4})\.(?=\t)/gu;
const MAX_STUDY_LINE_LENGTH = 200;

function slotOf(text: string): Slot | undefined {
  if (namesQualification(text)) return 'qualification';
  if (namesSchool(text)) return 'institution';
  return namesGrade(text) ? 'grade' : undefined;
}

/** Cuts "BSc, Physics, University of York, 2:1" where it turns from one fact to another. */
function factsIn(piece: string): Fact[] {
  const whole = namesQualification(piece) && !piece.includes(' ') ? piece : splitPlace(piece).name;
  const starts: { slot?: Slot; start: number }[] = [];
  for (const { text, start } of splitClauses(whole)) {
    const slot = slotOf(text);
    const last = starts.at(-1);
    if (!last || (slot && slot !== last.slot)) starts.push({ slot, start });
  }
  return starts.map(({ slot, start }, index) => {
    const text = trimMarks(whole.slice(start, starts[index + 1]?.start));
    return { slot, text: slot === 'institution' ? splitPlace(text).name : text };
  });
}

function isFull(study: Study): boolean {
  return Number(!study.institution) + Number(!study.qualification) < study.unknown.length;
}

/** Beside a bare "PhD", what follows the institution's name is the field. */
function fieldAfterName({ institution = '', qualification = '' }: Study): [string, string?] {
  const last = splitClauses(institution).at(-1);
  if (
    !last?.start ||
    namesSchool(last.text) ||
    !/^\S+$/.test(qualification) ||
    institution.endsWith(')')
  )
    return [institution];
  return [trimMarks(institution.slice(0, last.start)), last.text];
}

function findingOf(study: Study, above: Study | undefined): Finding {
  study.institution ??= study.unknown.shift();
  study.qualification ??= study.unknown.shift();
  if (!study.institution && above?.opensWith === 'institution') {
    study.institution = above.institution;
    study.opensWith = 'institution';
  }
  const [institution, fieldAfter] = fieldAfterName(study);
  const { qualification, field } = splitField(study.qualification ?? '');
  const { period, grade } = study;
  return {
    kind: 'education',
    institution,
    qualification,
    field: field ?? fieldAfter,
    // A lone date is when it was awarded, and says nothing of when it began.
    startDate: (period?.isRange && period.start) || '',
    endDate: period?.end,
    grade: grade?.replace(/^grade: /i, ''),
  };
}

/** Also accepts a qualification written in sentence case, which `classifyLine` takes for prose. */
function parseStudyLine(line: CvLine): { facts: Fact[]; period?: Period } {
  const text = line.text.replace(FIELD_LABEL, '').replace(FULL_STOP_BEFORE_TAB, '');
  const { isHeader, pieces, period } = classifyLine({ ...line, text, bullet: false });
  if (isHeader)
    return {
      facts: pieces.flatMap(splitAfterPlace).flatMap(splitBeforeInstitution).flatMap(factsIn),
      period,
    };
  if (line.bullet || text.length > MAX_STUDY_LINE_LENGTH || /\d{4}/.test(text))
    return { facts: [] };

  const phrase = text.replace(/\.$/, '');
  const [firstWord = ''] = phrase.split(' ', 1);
  const hasProse = splitClauses(phrase).some((clause) => isProse(clause.text));
  return { facts: namesQualification(firstWord) && !hasProse ? factsIn(phrase) : [] };
}

/** Splits "Otley College, Leeds, UK - Catering" at the dash that follows the place. */
function splitAfterPlace(piece: string): string[] {
  const [first = '', ...rest] = piece.split(/ [-–—] /);
  return rest.length === 1 && splitPlace(first).place ? [first, ...rest] : [piece];
}

/** Splits "BSc from the University of York" at the preposition. */
function splitBeforeInstitution(piece: string): string[] {
  const [, degree = '', institution = ''] = /^(.+?) (?:from|at) (?:the )?(.+)$/.exec(piece) ?? [];
  const isSplit =
    namesQualification(degree) && !/universi/i.test(degree) && namesSchool(institution);
  return isSplit ? [degree, institution] : [piece];
}

/** True for "School of Business" below a university whose qualification has not been read yet. */
function isFaculty({ slot, text }: Fact, study: Study | undefined): boolean {
  if (slot !== 'institution' || !study?.institution || study.qualification) return false;
  return /\b(?:college|school|faculty|department) of\b/i.test(text);
}

/** Entries often have no dates, so a new entry starts wherever a field occurs a second time. */
export function readEducation(lines: readonly CvLine[]): Partial<Career> {
  const studies: Study[] = [];
  const unplaced: string[] = [];
  let followsUnknown = false;
  for (const line of lines) {
    const previous = studies.at(-1);
    const { facts: allFacts, period } = parseStudyLine(line);
    const faculties = period ? [] : allFacts.filter((fact) => isFaculty(fact, previous));
    const facts = allFacts.filter((fact) => !faculties.includes(fact));
    const hasKnownFact = facts.some(({ slot }) => slot);
    const repeatsField =
      (period && previous?.period) ??
      facts.some(({ slot }) => slot && slot !== 'grade' && previous?.[slot]);

    // A bullet such as "College Algebra" is a detail, unless the entries themselves are bulleted.
    const canStartEntry =
      lines[0]?.bullet || period || facts.some(({ slot }) => slot === 'qualification');
    const isDetailBullet =
      line.bullet && facts.length > 0 && (!hasKnownFact || (repeatsField && !canStartEntry));
    if ((facts.length === 0 && !period) || ASIDE.test(line.text) || isDetailBullet) {
      if (!isPlace(line.text.slice(0, MAX_STUDY_LINE_LENGTH))) unplaced.push(sentenceOf(line));
      continue;
    }

    const study: Study =
      previous && !repeatsField ? previous : { unknown: [], opensWith: facts[0]?.slot };
    if (study !== previous) {
      if (previous && followsUnknown && isFull(previous))
        study.unknown = previous.unknown.splice(-1);
      studies.push(study);
    }
    study.period ??= period;
    unplaced.push(...faculties.map(({ text }) => text));
    for (const { slot, text } of facts) {
      if (!slot) study.unknown.push(text);
      else if (study[slot]) unplaced.push(text);
      else study[slot] = text;
    }
    followsUnknown = !hasKnownFact && !period;
  }
  const findings = studies.map((study, index) => findingOf(study, studies[index - 1]));
  return { findings, unplaced: [...unplaced, ...studies.flatMap(({ unknown }) => unknown)] };
}
