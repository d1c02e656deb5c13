import { getFirstWord, getLastWord } from '../words/wordTable';
import { namesGrade, namesQualification, namesSubject } from './degrees';
import { isProse, splitClauses, trimMarks } from './pieces';
import { findTownOffset, hasCampuses, isPlace, splitPlace } from './places';
import { isDepartment, isLegalForm, namesSchool } from './vocabulary';

export type Slot = 'institution' | 'qualification' | 'field' | 'grade';

/** `name` is text that could be an institution or a qualification. `aside` is neither. */
export interface Fact {
  slot: Slot | 'name' | 'aside';
  text: string;
  /** True if the layout shows that `text` holds no address. */
  isExact?: boolean;
}

const TRAILING_TOWN = /(?<= .+|schule)(?<!University) (?:à|in) \p{Lu}\S+$| (?:in|from|\d{5})$/u;
const SCHOOL_LEVEL = /^(?:(?:high(?:er)?|senior|junior|secondary|primary|middle) )*[a-zà-ÿ]+$/i;
const ACRONYM = /^\p{Lu}{3,8}$/u;
const AWARD_WORD = /\b(?:diploma|certificate|degree)\b(?! college)/i;

export function namesInstitution(text: string): boolean {
  return namesSchool(text) || text.split(' ').slice(1).some(isLegalForm);
}

export function findSlot(text: string): Fact['slot'] {
  const [firstWord, lastWord] = [getFirstWord(text), getLastWord(text)];
  // "High School" alone is a level of education as often as it is a place.
  if (SCHOOL_LEVEL.test(text) && !ACRONYM.test(text) && namesSchool(text)) return 'name';
  const isSchoolName =
    namesSchool(firstWord) || (namesSchool(lastWord) && !namesQualification(firstWord));
  const isQualification =
    AWARD_WORD.test(text) ||
    (!isSchoolName &&
      namesQualification(text) &&
      [text.split(' ', 4).join(' '), lastWord].some(namesQualification));
  const endsInSchool = namesSchool(lastWord) && !/ (?:diploma|degree) of /i.test(text);
  if (isQualification && !endsInSchool) return 'qualification';
  if (namesInstitution(text) && (isSchoolName || !isProse(text))) return 'institution';
  return namesGrade(text) ? 'grade' : 'name';
}

/** True if `clause`, which has no word for a school, is still part of the institution `name`. */
function continuesInstitution(name: string, clause: string, rest: string): boolean {
  if (name.endsWith('(')) return /^[A-Z]\S*[A-Z]\S*$/.test(clause) && !isPlace(clause);
  if (hasCampuses(trimMarks(name))) return clause === rest && !namesSubject(clause);
  // As in "College of Arts, Science and Commerce".
  return / (?:of|für|de) [^,]+, $/.test(name) && /^[^()–-]+ (?:and|&|und|et|y) /.test(rest);
}

/** Returns the slot of the fact that `clause` starts, or undefined if it continues `fact`. */
function findNextSlot(fact: Fact, clause: string, rest: string): Fact['slot'] | undefined {
  const slot = findSlot(clause);
  const isBracketed = /\([^)]*$/.test(fact.text);
  if (slot === 'grade') return fact.slot === slot ? undefined : slot;
  if (fact.slot === 'institution' && isBracketed && clause.split(' ').length > 3) return 'aside';
  if (fact.slot === 'institution' && slot === 'name') {
    if (continuesInstitution(fact.text, clause, rest)) return undefined;
    const isSubject = /[-–—] $/.test(fact.text) || isDepartment(clause);
    return isSubject && !isPlace(clause) ? 'name' : 'aside';
  }
  const isShortName = fact.slot === 'qualification' && ACRONYM.test(clause);
  return slot !== fact.slot && !isBracketed && (slot !== 'name' || isShortName) ? slot : undefined;
}

function removePlace(text: string): string {
  const { name, place = '' } = splitPlace(text);
  return name.slice(0, findTownOffset(name, place) || undefined).trim();
}

/** Cuts "BSc, Physics, University of York, 2:1" where it turns from one fact to another. */
export function splitFacts(piece: string, firstSlot?: Slot): Fact[] {
  const whole = namesQualification(piece) && !piece.includes(' ') ? piece : removePlace(piece);
  const starts: { slot: Fact['slot']; start: number }[] = [];
  for (const { text, start } of splitClauses(whole)) {
    const last = starts.at(-1);
    const before = whole.slice(last?.start, start);
    const slot = last
      ? findNextSlot({ slot: last.slot, text: before }, text, whole.slice(start))
      : (firstSlot ?? findSlot(text));
    if (slot) starts.push({ slot, start });
  }
  return starts.map(({ slot, start }, index) => ({
    slot,
    text: trimMarks(whole.slice(start, starts[index + 1]?.start)),
  }));
}

/** Returns the name of the institution that `text` starts with, without its address. */
export function trimInstitution(text: string): string {
  const name = splitFacts(text, 'institution')[0]?.text ?? text;
  return name.replace(TRAILING_TOWN, '').replace(/^["“„«] ?(.+?) ?["”“»]$/, '$1');
}
