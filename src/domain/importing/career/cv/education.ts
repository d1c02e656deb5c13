import type { Career, Finding } from '../career';
import { sentenceOf, type CvLine } from '../lines/cvLine';
import { namesGrade, namesQualification, splitField } from './degrees';
import { entryLine } from './entryLines';
import type { Period } from './periods';
import { clausesOf, trimMarks } from './pieces';
import { splitPlace } from './places';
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
  /^[\w ]{0,20}\b(?:course\w*|modules|thesis|dissertation|minors?|honou?rs|awards|activities|advis[eo]r|supervisor)\s?:/i;

function slotOf(text: string): Slot | undefined {
  if (namesQualification(text)) return 'qualification';
  if (namesSchool(text)) return 'institution';
  return namesGrade(text) ? 'grade' : undefined;
}

/** Cuts "BSc, Physics, University of York, 2:1" where it turns from one fact to another. */
function factsIn(piece: string): Fact[] {
  const whole = namesQualification(piece) && !piece.includes(' ') ? piece : splitPlace(piece).name;
  const starts: { slot?: Slot; start: number }[] = [];
  for (const { text, start } of clausesOf(whole)) {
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
  const last = clausesOf(institution).at(-1);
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

/** Degrees often have no dates, so a new one begins wherever a fact is given a second time. */
export function readEducation(lines: readonly CvLine[]): Partial<Career> {
  const studies: Study[] = [];
  const unplaced: string[] = [];
  let followsUnknown = false;
  for (const line of lines) {
    const { pieces, period } = entryLine({ ...line, bullet: false });
    const facts = pieces.flatMap(factsIn);
    const isKnown = facts.some(({ slot }) => slot);
    const saysNothing = pieces.length === 0 && !period;
    if (saysNothing || ASIDE.test(line.text) || (line.bullet && !isKnown && facts.length > 0)) {
      unplaced.push(sentenceOf(line));
      continue;
    }
    const last = studies.at(-1);
    const repeats =
      (period && last?.period) ??
      facts.some(({ slot }) => slot && slot !== 'grade' && last?.[slot]);
    const study: Study = last && !repeats ? last : { unknown: [], opensWith: facts[0]?.slot };
    if (study !== last) {
      if (last && followsUnknown && isFull(last)) study.unknown = last.unknown.splice(-1);
      studies.push(study);
    }
    study.period ??= period;
    for (const { slot, text } of facts) {
      if (!slot) study.unknown.push(text);
      else if (study[slot]) unplaced.push(text);
      else study[slot] = text;
    }
    followsUnknown = !isKnown && !period;
  }
  const findings = studies.map((study, index) => findingOf(study, studies[index - 1]));
  return { findings, unplaced: [...unplaced, ...studies.flatMap(({ unknown }) => unknown)] };
}
