import { findLeads, type CvLine } from '../lines/cvLine';
import {
  INSTITUTION_LABELS,
  INSTITUTION_OPENINGS,
  INSTITUTION_PREPOSITIONS,
  QUALIFICATION_LABELS,
  STUDY_FIELD_LABELS,
} from '../words/studyWords';
import { createAlternation, createMatcher, getFirstWord, getLastWord } from '../words/wordTable';
import { isAnnotation, separateAnnotations, splitHeaderPieces } from './annotations';
import { namesGrade, namesQualification, namesSubject } from './degrees';
import { isPlaceLabel } from './fieldLabels';
import { findPeriod, isDateWord, type Period } from './periods';
import { getLastClause, isProse, splitClauses, trimMarks } from './pieces';
import { isPlace, splitPlace } from './places';
import { findSlot, namesInstitution, splitFacts, type Fact, type Slot } from './studyFacts';
import { namesJob, namesSchool } from './vocabulary';

type Split = [before: string, after: string];

const LABELS: [Slot, (label: string) => boolean][] = [
  ['qualification', createMatcher(QUALIFICATION_LABELS)],
  ['institution', createMatcher(INSTITUTION_LABELS)],
  ['field', createMatcher(STUDY_FIELD_LABELS)],
];
const BEFORE_INSTITUTION = new RegExp(
  ` ${createAlternation(INSTITUTION_PREPOSITIONS)}(?=["“„«]?(?:[A-ZÉ]|lycée|école|universit))`,
  'g',
);
const INSTITUTION_START = new RegExp(`^${createAlternation(INSTITUTION_OPENINGS)}`, 'i');
/** An arrow, or a full stop that ends no abbreviation. */
const FACT_END = / -> |(?<=[a-z]{4}[aeiorwy])\. |(?<=[a-z]{2})(?<!Dipl)\. (?=[A-Z]\.?[A-Z]|\w+:)/g;
const MAX_LINE_LENGTH = 250;

/** Splits before an institution that follows its qualification without punctuation. */
function splitBeforeInstitution(piece: string, leads: readonly string[]): Split | undefined {
  const splitAt = (pattern: RegExp): Split[] =>
    [...piece.matchAll(pattern)].map(({ index, 0: separator }) => [
      piece.slice(0, index),
      piece.slice(index + separator.length),
    ]);
  const atFontChange = splitAt(/ /g).filter(([before]) =>
    leads.some((lead) => lead.endsWith(before)),
  );
  // Europass sets the qualification in bold capitals.
  const afterCapitals = atFontChange.find(
    ([before, after]) => /^[^a-z]{9,}$/.test(before) && /[a-z]/.test(after),
  );
  if (afterCapitals && !namesSchool(getFirstWord(piece))) return afterCapitals;
  if (!namesInstitution(piece)) return undefined;

  const atSpaces = splitAt(/(?<![,:–-]) (?![a-z])/g).filter(([before]) =>
    [namesQualification, namesJob].some((test) => test(getLastClause(before))),
  );
  const followsSubject = ([before, after]: Split): boolean =>
    (namesSubject(getLastWord(before)) || namesJob(getLastWord(before))) &&
    !namesSchool(`${before} ${getFirstWord(after)}`) &&
    /^[A-Z]/.test(after);
  return [
    ...atFontChange.filter(([before]) => namesQualification(before)),
    ...splitAt(BEFORE_INSTITUTION).reverse(),
    ...atSpaces.filter(([, after]) => INSTITUTION_START.test(after)),
    ...atSpaces.filter(followsSubject).reverse(),
  ].find(
    ([before, after]) =>
      splitClauses(before).every(({ text }) => findSlot(text) !== 'institution') &&
      namesInstitution(splitClauses(after)[0]?.text ?? ''),
  );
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
  if (colonLabel && (isPlaceLabel(label) || isPlace(value)) && !namesSchool(label)) return [];
  if (colonLabel && !isAnnotation(piece) && namesSchool(getFirstWord(value)))
    return [{ slot: 'qualification', text: label }, ...splitFacts(value)];
  const [firstWord = ''] = piece.split(/[ :]/, 1);
  if (leads.includes(firstWord) && /^(?:address|website|link|thesis)$/i.test(firstWord))
    return [{ slot: 'aside', text: piece }];

  const isKnown = (text: string): boolean => findSlot(text) !== 'name';
  const opening = piece.split(' ', 3).join(' ');
  const isAside = colonLabel
    ? !isKnown(colonLabel.split(' ', 2).join(' ')) && findSlot(colonLabel) !== 'institution'
    : isProse(piece) && !isKnown(opening) && !isKnown(getLastClause(piece));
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
  if (line.text.length > MAX_LINE_LENGTH || /^\([a-z]\D*\)$/.test(line.text))
    return { facts: [{ slot: 'aside', text: line.text }] };
  const period = findPeriod(line.text, line.dateOrder);
  const text = period ? `${period.before}\t${period.after}` : line.text;
  const pieces = splitHeaderPieces(separateAnnotations(text).replace(FACT_END, '\t'));
  const labelCount = pieces
    .flatMap((piece) => piece.split('/'))
    .filter((piece) => LABELS.some(([, matches]) => matches(piece))).length;
  // A table's column headings, or a line that only introduces the next.
  if (!period && (labelCount > 1 || line.text.endsWith(':')))
    return { facts: [{ slot: 'aside', text: pieces.join(', ') }] };
  const facts = pieces
    // Keeps the full stop of a short abbreviation, such as "B.Sc."
    .map((piece) => piece.replace(/(?<=\p{Ll}{3}|\))\.$/u, ''))
    .filter((piece) => !isDateWord(piece))
    .flatMap((piece) => parsePiece(piece, findLeads(line)));
  const isInSentence =
    facts.length > 0 && facts[0]?.slot === 'aside' && /[^\t]$/.test(period?.before ?? '');
  return { facts, period: isInSentence ? undefined : period };
}
