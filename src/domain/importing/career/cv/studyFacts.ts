import type { CvLine } from '../lines/cvLine';
import { INSTITUTION_LABELS, QUALIFICATION_LABELS, STUDY_FIELD_LABELS } from '../words/studyWords';
import { createMatcher } from '../words/wordTable';
import { namesGrade, namesQualification } from './degrees';
import { isAnnotation } from './entryLines';
import { findPeriod, isDateWord, type Period } from './periods';
import { isProse, splitPieces, splitClauses, trimMarks } from './pieces';
import { isPlace, splitPlace } from './places';
import { isLegalForm, namesSchool } from './vocabulary';

export type Slot = 'institution' | 'qualification' | 'field' | 'grade';

/** `name` is text that could be an institution or a qualification. `aside` is neither. */
export interface Fact {
  slot: Slot | 'name' | 'aside';
  text: string;
}

const LABELS: [Slot, (label: string) => boolean][] = [
  ['qualification', createMatcher(QUALIFICATION_LABELS)],
  ['institution', createMatcher(INSTITUTION_LABELS)],
  ['field', createMatcher(STUDY_FIELD_LABELS)],
];
const BEFORE_INSTITUTION =
  / (?:from|at|an der|am|bei|an|à l’|à l'|à|au|en la|en el|por la) ?(?:the )?(?=\p{Lu})/gu;
/** These words start a name, whereas "College" and "School" often end one. */
const INSTITUTION_START =
  / (?=Universi(?:ty of|t[äéa]|dad)|Hochschule |\S+(?:schule|gymnasium)\b|Lycée |[ÉE]cole |Instituto )/g;
const SCHOOL_LEVEL = /^(?:(?:high(?:er)?|senior|junior|secondary|primary|middle) )*\p{L}+$/iu;
const ACRONYM = /^\p{Lu}{3,8}$/u;
const AWARD_WORD = /\b(?:diploma|certificate|degree)\b(?! college)/i;
const MAX_LINE_LENGTH = 250;

function namesInstitution(text: string): boolean {
  return namesSchool(text) || text.split(' ').slice(1).some(isLegalForm);
}

function findSlot(text: string): Fact['slot'] {
  const words = text.split(' ');
  const [firstWord = '', lastWord = ''] = [words[0], words.at(-1)];
  // "High School" alone is a level of education as often as it is a place.
  if (SCHOOL_LEVEL.test(text) && !ACRONYM.test(text) && namesSchool(text)) return 'name';
  const isSchoolName =
    namesSchool(firstWord) || (namesSchool(lastWord) && !namesQualification(firstWord));
  const isQualification =
    AWARD_WORD.test(text) ||
    (!isSchoolName &&
      namesQualification(text) &&
      [words.slice(0, 4).join(' '), lastWord].some(namesQualification));
  if (isQualification && !namesSchool(lastWord)) return 'qualification';
  if (namesInstitution(text) && (isSchoolName || !isProse(text))) return 'institution';
  return namesGrade(text) ? 'grade' : 'name';
}

/** Splits before an institution that follows its qualification without punctuation. */
function splitBeforeInstitution(
  piece: string,
  leads: readonly string[],
): [string, string] | undefined {
  const splitAt = ({ index, 0: separator }: RegExpExecArray): [string, string] => [
    piece.slice(0, index),
    piece.slice(index + separator.length),
  ];
  const atFontChange = [...piece.matchAll(/ /g)]
    .map(splitAt)
    .filter(([before]) => leads.some((lead) => lead.endsWith(before)));
  const atWords = [...piece.matchAll(BEFORE_INSTITUTION), ...piece.matchAll(INSTITUTION_START)].map(
    splitAt,
  );
  return (
    // Europass sets the qualification in bold capitals.
    atFontChange.find(([before, after]) => /^\P{Ll}{9,}$/u.test(before) && /\p{Ll}/u.test(after)) ??
    [...atFontChange, ...atWords].find(
      ([before, after]) =>
        namesQualification(before) &&
        !namesSchool(before) &&
        namesInstitution(splitClauses(after)[0]?.text ?? ''),
    )
  );
}

/** Cuts "BSc, Physics, University of York, 2:1" where it turns from one fact to another. */
function splitFacts(piece: string, firstSlot?: Slot): Fact[] {
  const whole = namesQualification(piece) && !piece.includes(' ') ? piece : splitPlace(piece).name;
  const starts: { slot: Fact['slot']; start: number }[] = [];
  for (const { text, start } of splitClauses(whole)) {
    const last = starts.at(-1);
    const found = firstSlot && !last ? firstSlot : findSlot(text);
    const isInnerPlace = /\d{4}/.test(text) || (!whole.endsWith(text) && isPlace(text));
    const isAddress = last?.slot === 'institution' && found === 'name' && isInnerPlace;
    const isLabel = last && found === 'name' && whole.charAt(start + text.length) === ':';
    const slot = isAddress || isLabel ? 'aside' : found;
    const isBracketed = whole.charAt(start - 1) === '(' && slot !== 'grade' && !isLabel;
    const isShortName =
      last?.slot === 'qualification' && ACRONYM.test(text) && /\p{Ll}/u.test(whole);
    const isNewFact = slot !== last?.slot && !isBracketed && (slot !== 'name' || isShortName);
    if (!last || isNewFact) starts.push({ slot, start });
    // The brackets spell out an abbreviation.
    else if (last.slot === 'name' && slot === 'institution') last.slot = slot;
  }
  return starts.map(({ slot, start }, index) => {
    const text = trimMarks(whole.slice(start, starts[index + 1]?.start));
    return { slot, text: (slot === 'institution' && splitPlace(text).name) || text };
  });
}

function parsePiece(piece: string, leads: readonly string[]): Fact[] {
  const [, colonLabel] = /^([^:,(]{2,40}(?:\(s\)[^:]{0,12})?) ?:(?: |$)/.exec(piece) ?? [];
  const fontLabel = leads.find((lead) => piece.startsWith(lead) && lead !== lead.toUpperCase());
  const label = colonLabel ?? fontLabel ?? '';
  const value = trimMarks(piece.slice(label.length));
  const [slot] = LABELS.find(([, matches]) => matches(label)) ?? [];
  if (slot === 'qualification' && colonLabel) return splitFacts(value, slot);
  if (slot && (colonLabel ?? slot === 'field')) return value ? [{ slot, text: value }] : [];
  if (value && namesGrade(label))
    return [{ slot: 'grade', text: /gpa/i.test(label) ? piece : value }];
  if (isPlace(value) && colonLabel) return [];
  const [firstWord = ''] = piece.split(/[ :]/, 1);
  if (
    (colonLabel && !value) ||
    (leads.includes(firstWord) && /^(?:address|website|link)$/i.test(firstWord))
  )
    return [{ slot: 'aside', text: piece }];

  const isKnown = (text: string): boolean => findSlot(text) !== 'name';
  const opening = piece.split(' ', 3).join(' ');
  const isAside = colonLabel
    ? !isKnown(colonLabel.split(' ', 2).join(' '))
    : isProse(piece) && !isKnown(opening);
  if (
    isAside ||
    (/^\p{L}?\P{L}*$/u.test(piece) && !namesGrade(piece)) ||
    (isAnnotation(piece) && !isKnown(opening))
  )
    return [{ slot: 'aside', text: piece }];
  const [first = '', ...rest] = piece.split(/ [-–—] /);
  // A dash after a place ends the institution: "Otley College, Leeds, UK - Catering".
  return (rest.length === 1 && splitPlace(first).place ? [first, ...rest] : [piece]).flatMap(
    (part) => {
      const [qualification, institution] = splitBeforeInstitution(part, leads) ?? [];
      if (!qualification || !institution) return splitFacts(part);
      return [...splitFacts(qualification, 'qualification'), ...splitFacts(institution)];
    },
  );
}

/** Returns what one line of an education section states. */
export function parseStudyLine(line: CvLine): { facts: Fact[]; period?: Period } {
  if (line.text.length > MAX_LINE_LENGTH) return { facts: [{ slot: 'aside', text: line.text }] };
  const period = findPeriod(line.text, line.dateOrder);
  const text = period ? `${period.before}\t${period.after}` : line.text;
  const pieces = splitPieces(text.replace(/ ?:\t/g, ': ').replaceAll(' -> ', '\t'));
  const labelCount = pieces.filter((piece) => LABELS.some(([, matches]) => matches(piece))).length;
  // A table's column headings, or a line that only introduces the next.
  if (!period && (labelCount > 1 || line.text.endsWith(':')))
    return { facts: [{ slot: 'aside', text: pieces.join(', ') }] };
  const facts = pieces
    // Keeps the full stop of a short abbreviation, such as "B.Sc."
    .map((piece) => piece.replace(/(?<=\p{Ll}{3}|\))\.$/u, ''))
    .filter((piece) => !isDateWord(piece))
    .flatMap((piece) => parsePiece(piece, line.leads ?? []));
  const isInSentence = facts.length > 0 && facts[0]?.slot === 'aside' && period?.before;
  return { facts, period: isInSentence ? undefined : period };
}
