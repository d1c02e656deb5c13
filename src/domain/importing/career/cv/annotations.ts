import { DURATION_UNITS } from '../words/dateWords';
import { REMARK_OPENINGS } from '../words/labelWords';
import { EMPLOYER_PREPOSITIONS, EMPLOYMENT_TERMS, JOB_INTRODUCTIONS } from '../words/roleWords';
import { STUDY_LABELS } from '../words/studyWords';
import { createAlternation, createMatcher } from '../words/wordTable';
import { getFieldLabel, hasDetailLabel, isDateLabel } from './fieldLabels';
import { findPeriod } from './periods';
import { getLastClause, splitPieces } from './pieces';
import { splitPlace } from './places';
import { namesJob, namesRole } from './vocabulary';

const LINK_OR_SECTOR =
  /^(?:https?:|www\.|\[\w+\]$|business\W{1,3}(?:or )?sector|name of unit|\S{1,64}@\w+\.|(?:e-?mail|website|links?|phone|tel)(?:$|\s\S*[@.\d]))/i;
const PHONE = /^\(?\+?\d{2,3}[ ).-][\d ().-]{7,15}$/;
const TAG_LIST = /^(?:[a-z][\w.+#-]*, ){2,}[a-z][\w.+#-]*$/;
const LONG_LIST = /^(?:[^,\t]{1,30}, ){3,}[^,\t]{1,30}$/;
const TERM = createAlternation(EMPLOYMENT_TERMS);
const BEFORE_ANNOTATION = new RegExp(
  ` \\(?(?=https?://|www\\.|client: )| [-–—] (?=${TERM}(?:\\t|$))`,
  'gi',
);
const INLINE_LABEL = /(?:^|[.,;–-] )([^\s.,:][^\t.,:;–-]{2,25})(?:: |(?<=^[^\t,]+) [-–] )/g;
const REMARK = new RegExp(`(?:^| )(?=${createAlternation(REMARK_OPENINGS)} )`);
const DURATION = new RegExp(
  `(?<=^|[\\t()·|] ?|[,–-] )(?:(?:\\d+|less than a) ?${createAlternation(DURATION_UNITS)}\\b[ ,]*)+(?:\\)|(?=\\t|$))`,
  'gi',
);
const LEADING_PREPOSITION = new RegExp(
  `^(?:${createAlternation(EMPLOYER_PREPOSITIONS)}|an der |à |${createAlternation(JOB_INTRODUCTIONS)} )`,
  'i',
);
const TRAILING_TERM = new RegExp(`(?:^| \\()${TERM}\\)?$`, 'i');
const INTRODUCTION = new RegExp(`^${createAlternation(JOB_INTRODUCTIONS)}$`, 'i');

const isStudyLabel = createMatcher(STUDY_LABELS);

/** True for a link, a list of keywords, or a labelled detail such as "Client: Contoso". */
export function isAnnotation(text: string): boolean {
  if ([LINK_OR_SECTOR, PHONE, TAG_LIST].some((pattern) => pattern.test(text))) return true;
  if (hasDetailLabel(text) || text.search(REMARK) === 0) return true;
  return LONG_LIST.test(text) && !namesRole(text) && !splitPlace(text).place && !findPeriod(text);
}

/** True for text such as "2 years 10 months". */
export function isDuration(text: string): boolean {
  return /^[\dl]/.test(text) && text.replace(DURATION, '') === '';
}

function isLabel(text: string, hasColon: boolean): boolean {
  return (
    getFieldLabel(text) !== undefined ||
    isDateLabel(text) ||
    (hasColon && hasDetailLabel(`${text}:`))
  );
}

/** Removes durations from a header's `text`, and puts a tab before each annotation. */
export function separateAnnotations(text: string): string {
  return text
    .replace(/\s?:(?:-\s?|\s)/g, ': ')
    .replace(INLINE_LABEL, (match, label: string) =>
      isLabel(label, match.includes(':')) ? `\t${label}: ` : match,
    )
    .replace(DURATION, '\t')
    .replace(BEFORE_ANNOTATION, '\t')
    .replace(REMARK, '\t')
    .replace(/^\t/, '');
}

/** Removes "(Part-time)" after an employer. After a title, it is part of the title. */
function removeTrailingTerm(piece: string): string {
  const name = piece.replace(TRAILING_TERM, '');
  return name === piece || namesJob(getLastClause(name)) ? piece : name;
}

/** Returns the pieces of a header's `text`, without date labels and types of contract. */
export function splitHeaderPieces(text: string): string[] {
  return splitPieces(text)
    .map((piece) => removeTrailingTerm(piece.replace(LEADING_PREPOSITION, '')))
    .filter((piece) => piece && !isDateLabel(piece));
}

/** True for text that only introduces a field, such as "Employer" or "Worked as". */
export function isHeaderLabel(text: string): boolean {
  return isLabel(text, false) || isStudyLabel(text) || INTRODUCTION.test(text);
}
