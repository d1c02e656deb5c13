import { isListLabel } from '../jobText';
import type { CvLine } from '../lines/cvLine';
import { DURATION_UNITS } from '../words/dateWords';
import { REDUNDANT_LABELS } from '../words/labelWords';
import { EMPLOYMENT_TERMS } from '../words/roleWords';
import { createAlternation } from '../words/wordTable';
import { getFieldLabel } from './fieldLabels';
import { findPeriod, isSplitPeriod, type FoundPeriod, type Period } from './periods';
import { countLowercaseWords, isProse, splitClauses, splitPieces, trimMarks } from './pieces';
import { isPlace, splitPlace } from './places';
import { isJobTitle, namesJob, namesOrganisation } from './vocabulary';

/** A line of a list of jobs, degrees or projects. */
export interface EntryLine extends CvLine {
  /** It names things, as the top of an entry does, and doesn't describe them. */
  isHeader: boolean;
  /** It is larger or bolder than the running text of its section. */
  isEmphasised?: boolean;
  /** Only a header has these. */
  period?: Period;
  pieces: string[];
}

const IDLE_LABEL = new RegExp(`^${createAlternation(REDUNDANT_LABELS)}(?: ?: ?|$)`, 'i');
const LEADING_AT = /^(?:at|bei|chez|à) (?=\p{Lu})/iu;
const ANNOTATION =
  /^(?:https?:|www\.|business\W{1,3}(?:or )?sector|name of unit|\S{1,64}@\w+\.|(?:e-?mail|website|links?|phone|tel)(?::|$|\s\S*[@.\d])|(?:tech\w*|tool\w*|stack|skills|environment|client|project|report\w* to|reason for|salary|hours)\b[\w ]{0,12}:)/i;
const REFEREE_OR_PHONE =
  /^(?:(?:supervisor|advis[eo]r|principal investigator)(?: name)?[:-] (?!.*\b(?:19|20)\d\d\b)|\(?\+?\d{2,3}[ ).-][\d ().-]{7,15}$)/i;
const TAG_LIST = /^(?:[a-z][\w.+#-]*, ){2,}[a-z][\w.+#-]*$/;
const LIST_INTRODUCTION = / \p{Ll}+:$/u;
const LONG_LIST = /^(?:[^,\t]{1,30}, ){3,}[^,\t]{1,30}$/;
const BEFORE_ANNOTATION =
  / \(?(?=https?:\/\/|www\.|client: )| [-–—] (?=(?:(?:full|part)[- ]time|seasonal|contract)(?:\t|$))/gi;
const LENGTH_OF_TIME = new RegExp(
  `(?<=^|[\\t()·|] ?)(?:(?:\\d\\d?|less than a) ?${createAlternation(DURATION_UNITS)}\\b[ ,]{0,2}){1,2}(?:\\)|(?=\\t|$))`,
  'gi',
);
const TRAILING_TERM = new RegExp(`(?:^| \\()${createAlternation(EMPLOYMENT_TERMS)}\\)?$`, 'i');
const EMPLOYMENT_TERM = new RegExp(
  `^(?:${createAlternation(EMPLOYMENT_TERMS)}$|[\\d.+]+ (?:hour|hr|day|week|month|year|mois|mes|an)e?s?\\b(?! \\p{L}{5}))`,
  'iu',
);
const LONGEST_HEADER = 300;
const MAX_EMPHASISED_LENGTH = 140;
/** In points. */
const MIN_SIZE_DIFFERENCE = 0.75;

/** True for a link, a list of keywords, or a labelled detail such as "Client: Contoso". */
export function isAnnotation(text: string): boolean {
  if ([ANNOTATION, REFEREE_OR_PHONE, TAG_LIST].some((pattern) => pattern.test(text))) return true;
  return LONG_LIST.test(text) && !namesRole(text) && !splitPlace(text).place && !findPeriod(text);
}

/** True for text such as "2 years 10 months". */
export function isDuration(text: string): boolean {
  return text.replace(LENGTH_OF_TIME, '') === '';
}

/** True for text such as "Part-time" or "6 months", which is neither a title nor an employer. */
export function isEmploymentTerm(text: string): boolean {
  return EMPLOYMENT_TERM.test(text);
}

/** Removes "(Part-time)" after an employer. After a title, it is part of the title. */
function removeTrailingTerm(piece: string): string {
  const name = piece.replace(TRAILING_TERM, '');
  return name === piece || namesJob(splitClauses(name).at(-1)?.text ?? '') ? piece : name;
}

function isDelimited({ before, after }: FoundPeriod): boolean {
  return /(?:^|[\t|])[ (]{0,2}$/.test(before) && /^\)?(?:$|\s?[\t|:])/.test(after);
}

function isAtAnEdge({ before, after }: FoundPeriod): boolean {
  const endsClause = /^\)?\s?(?:$|[\t|:·•–—-])|^\),/.test(after);
  return /^\W?$/.test(before) || (endsClause && !/\b(at|in|of|on|for) $/.test(before));
}

function namesRole(text: string): boolean {
  return namesJob(text) || namesOrganisation(text);
}

export function classifyLine(line: CvLine & Pick<EntryLine, 'isEmphasised'>): EntryLine {
  const body = { ...line, isHeader: false, pieces: [] };
  if (line.text.length > LONGEST_HEADER) return body;
  const text = line.text
    .replace(/\s?:\s/g, ': ')
    .replace(LENGTH_OF_TIME, '')
    .replace(BEFORE_ANNOTATION, '\t');
  if (isAnnotation(text) || isListLabel(text.replace(/:.*/, ''))) return body;

  const label = getFieldLabel(text.split(/[:\t]/, 1).join());
  const match = findPeriod(text, line.dateOrder);
  const period = match && (isAtAnEdge(match) || (match.isRange && !label)) ? match : undefined;
  const pieces = splitPieces(period ? `${period.before}\t${period.after}` : text)
    .map((piece) => piece.replace(IDLE_LABEL, '').replace(LEADING_AT, ''))
    .map(removeTrailingTerm)
    .filter(Boolean);
  const header = { ...line, isHeader: true, period, pieces };

  if (label === 'employer' || line.isEmphasised || (period && isDelimited(period))) return header;
  if (!period && LIST_INTRODUCTION.test(text) && !namesRole(text)) return body;
  if (pieces.some(isProse)) {
    const isDatedRole =
      period?.isRange && isAtAnEdge(period) && (pieces.some(namesRole) || !pieces.every(isProse));
    return isDatedRole && !line.bullet ? header : body;
  }
  if (!line.bullet || label || pieces.every(isPlace)) return header;
  return period?.isRange && pieces.some(namesRole) ? header : body;
}

/** Mends a range that was typed down a margin: "May 2019 -" on one line, and "Present" on the next. */
export function joinSplitPeriods(lines: readonly CvLine[]): CvLine[] {
  const rows = lines.map((line) => ({ line, cells: line.text.split('\t') }));
  rows.forEach(({ cells }, index) => {
    const below = rows[index + 1]?.cells ?? [];
    for (const side of [0, -1]) {
      const [from = '', until = ''] = [cells.at(side), below.at(side)];
      if (!isSplitPeriod(from, until)) continue;
      cells.splice(side, 1, `${from} ${until}`);
      below.splice(side, 1);
    }
  });
  return rows.map(({ line, cells }) => ({ ...line, text: cells.join('\t') }));
}

/** Splits "Analyst, Contoso (2019-2021): Ran the weekly reports" into a header and a description. */
function splitRunOn(line: CvLine): CvLine[] {
  const [, title = '', description = ''] = /^([^:\d]{4,40}?) ?: (.{60,})$/.exec(line.text) ?? [];
  if (
    !line.bullet &&
    isJobTitle(title) &&
    !findPeriod(description)?.isRange &&
    !isAnnotation(`${title}: `)
  )
    return [
      { ...line, text: title },
      { text: description, bullet: true },
    ];
  const period = findPeriod(line.text.slice(0, LONGEST_HEADER));
  if (
    !period?.isRange ||
    (line.bullet && !namesRole(period.before)) ||
    splitPieces(period.before).some(isProse)
  )
    return [line];
  const periodEnd = Math.min(line.text.length, LONGEST_HEADER) - period.after.length;
  const remainder = trimMarks(line.text.slice(periodEnd));
  const [firstClause = ''] = remainder.split(/[\t,|]| [-–—] | at /, 1);
  const startsWithName = namesRole(firstClause.slice(0, 40)) && !namesJob(period.before);
  if (!isProse(remainder.split('\t', 1).join()) || startsWithName) return [line];
  // A name after the dates belongs to the header if a change of font ends it.
  const headerEnd =
    line.leads?.findLast(
      (lead) =>
        lead.length > periodEnd &&
        line.text.startsWith(lead) &&
        countLowercaseWords(lead.slice(periodEnd)) === 0,
    )?.length ?? periodEnd;
  return [
    { ...line, text: line.text.slice(0, headerEnd) },
    { text: trimMarks(line.text.slice(headerEnd)), bullet: false },
  ];
}

/** Returns a line in the style that most of the text of `lines` has. */
function findRunningText(lines: readonly CvLine[]): CvLine | undefined {
  const lengths = new Map<string | undefined, number>();
  for (const { look, text } of lines) lengths.set(look, (lengths.get(look) ?? 0) + text.length);
  const maxLength = Math.max(...lengths.values());
  return lines.find(({ look }) => lengths.get(look) === maxLength);
}

function isEmphasised(line: CvLine, runningText: CvLine | undefined): boolean {
  const { text, size = 0, isBold, leads = [] } = line;
  const isLarger = size > (runningText?.size ?? Infinity) + MIN_SIZE_DIFFERENCE;
  if (!isLarger && !(isBold && !runningText?.isBold)) return false;
  // The style is that of the first words, which may only lead into a sentence.
  const isRunIn = leads.length > 0 && (line.bullet || isProse(text) || text.includes(':'));
  return text.length <= MAX_EMPHASISED_LENGTH && !isRunIn && !/\p{Ll}{4}[.:]$/u.test(text);
}

/** Classifies a section's lines. Omits those without content, such as column headings. */
export function classifyLines(lines: readonly CvLine[], hasBulletedHeaders = false): EntryLine[] {
  const runningText = findRunningText(lines);
  return joinSplitPeriods(lines)
    .flatMap(splitRunOn)
    .map((line) => {
      const bullet = line.bullet && !hasBulletedHeaders;
      const classified = classifyLine({
        ...line,
        bullet,
        isEmphasised: isEmphasised(line, runningText),
      });
      return { ...classified, bullet: line.bullet };
    })
    .filter(
      ({ isHeader, period, pieces }) =>
        !isHeader || period !== undefined || !pieces.every(getFieldLabel),
    );
}
