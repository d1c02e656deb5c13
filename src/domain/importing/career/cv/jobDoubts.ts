import { today } from '@/utils/days';
import { hasContent } from '../lines/cvLine';
import { isEmploymentTerm } from './annotations';
import { describeAmbiguousDate, DOUBTS } from './doubts';
import type { FieldCandidate } from './fieldCandidates';
import { isLikelyPlace, type Segment } from './headerSegments';
import type { JobEntry } from './jobEntries';
import { findPeriod, hasDateWord } from './periods';
import { countLowercaseWords } from './pieces';
import { PLACE_SCORES } from './places';
import {
  isDepartment,
  isJobTitle,
  namesJob,
  namesOrganisation,
  namesSchool,
  scoreTitle,
} from './vocabulary';

/** Another reading that scores within `close` of the selected one is a real alternative. */
const MARGINS = { close: 1, safe: 3 };
const MIN_EMPLOYER_SCORE = 2.5;
const MAX_WORDS_PER_FIELD = 7;

/** Returns a positive score if the words of `entry` show which field is the title. */
function scoreOrder({ role: { title, employer } }: JobEntry): number {
  return title && employer ? scoreTitle(title.text) - scoreTitle(employer.text) : 0;
}

function getLayout({ role: { title, employer, anchorIndex } }: JobEntry): string {
  return [title?.first, employer?.first]
    .map((first) => first && [first.lineIndex - anchorIndex, first.separator].join())
    .join();
}

/** True if nothing but a guess at a space separates `field` from the text before it. */
function isCutAtSpace({ first }: FieldCandidate): boolean {
  return ['space', 'locative'].includes(first.separator) && !first.hasFontChange;
}

/** True if the line below the header is set like a field above it, and may complete or replace it. */
function hasRivalLine({ role: { title, employer }, body: [line] }: JobEntry): boolean {
  if (!line?.isHeader || line.bullet) return false;
  if (line.mayBeWrapped) return [title, employer].some((field) => field?.last.look === line.look);
  if (!employer || countLowercaseWords(line.text) > 0) return false;
  // An unknown name that shares only the dates' line is a town as often as an employer.
  const { period, pieces } = employer.first.line;
  if (period && pieces.length === 1 && !namesOrganisation(employer.text)) return true;
  return line.look === employer.first.look && namesOrganisation(line.text);
}

/** True for "Northwind - Buyer": the words before the dash may be the employer. */
function startsWithOtherName({ text }: FieldCandidate): boolean {
  const [prefix = '', rest = ''] = text.split(/ [-–—] |\) /);
  return namesJob(rest) && scoreTitle(prefix) <= 0 && !isEmploymentTerm(prefix);
}

function mayBeUnlistedTown({ separator, text }: Segment): boolean {
  return ['comma', 'bracket'].includes(separator) && /[a-z]/.test(text) && !namesOrganisation(text);
}

/** True if one strong sign, or two weak ones, suggest that a field of `entry` is misread. */
function hasSignsOfMisreading(entry: JobEntry, entries: readonly JobEntry[]): boolean {
  const { title, employer, margin = Infinity } = entry.role;
  if (!title || !employer) return false;
  const unread = entry.unusedSegments.filter(
    ({ text, isInAnnotation, placeScore }) =>
      placeScore < PLACE_SCORES.likely && !isInAnnotation && !isEmploymentTerm(text),
  );
  const isUnknownEmployer = !namesOrganisation(employer.text);
  const strongSigns = [
    margin < MARGINS.close,
    [title, employer].some(isCutAtSpace),
    hasRivalLine(entry),
    !employer.first.line.isHeader || isLikelyPlace(employer.first),
    /\b\d/.test(employer.text),
    employer.segments.slice(1).some(mayBeUnlistedTown),
    startsWithOtherName(title),
    isDepartment(employer.text),
    namesJob(employer.text) && !title.text.includes(' '),
    isUnknownEmployer && (isJobTitle(employer.text) || countLowercaseWords(employer.text) > 1),
    unread.some(
      ({ start, separator, placeScore }) =>
        start > 0 && separator !== 'bracket' && placeScore === 0,
    ),
  ];
  const weakSigns = [
    margin < MARGINS.safe,
    unread.length > 0,
    employer.score < MIN_EMPLOYER_SCORE,
    !entry.period?.isRange,
    !namesJob(title.text),
    [title, employer].some(({ text }) => text.split(' ').length > MAX_WORDS_PER_FIELD),
    // Faults come from the layout, so they cluster in one section.
    entries.some(({ role }) => !(role.employer ?? role.sharedEmployer)),
    isUnknownEmployer && employer.first.line.isPlain,
    isUnknownEmployer && (/,| [-–—@] | at /.test(title.text) || namesOrganisation(title.text)),
    entries.length > 1 &&
      entries.every((other) => other === entry || getLayout(other) !== getLayout(entry)),
  ];
  return strongSigns.includes(true) || weakSigns.filter(Boolean).length > 1;
}

/** True if the description has a line that is dated or emphasised as a job's header is. */
function mayContainJob({ body }: JobEntry): boolean {
  return body.some(({ text, bullet, isEmphasised }, index) => {
    const period = findPeriod(text);
    if (period?.isRange && ![period.before, period.after].every(hasContent)) return true;
    return (
      !bullet &&
      namesJob(text) &&
      (period?.isRange === true || (isEmphasised && body[index - 1]?.bullet))
    );
  });
}

function findFieldDoubt(entry: JobEntry, entries: readonly JobEntry[]): string | undefined {
  const { title, employer, sharedEmployer, margin = Infinity } = entry.role;
  if (title?.first.line.field) return undefined;
  if (title && sharedEmployer) {
    // A promotion and a job that omits its employer differ only if employers have their own style.
    const { look, isEmphasised } = sharedEmployer.first.line;
    const isStyled = isEmphasised && look !== title.first.line.look;
    return isStyled && margin >= MARGINS.close && !startsWithOtherName(title)
      ? undefined
      : DOUBTS.inheritedEmployer;
  }
  if (!title || !employer) return undefined;
  const isOrderProven =
    [title, employer].some(({ first }) => first.label) ||
    employer.first.separator === 'at' ||
    entries.some((other) => getLayout(other) === getLayout(entry) && scoreOrder(other) > 2);
  if (!isOrderProven || scoreOrder(entry) < 0) return DOUBTS.swapped;
  return hasSignsOfMisreading(entry, entries) ? DOUBTS.fields : undefined;
}

function findDateDoubts(entry: JobEntry, entries: readonly JobEntry[]): string[] {
  const { period, header } = entry;
  const ambiguity = describeAmbiguousDate(header);
  if (ambiguity) return [ambiguity];
  const hasUnreadDate = header.some(({ pieces }) => pieces.some(hasDateWord));
  // A start and an end are normally written alike, so a month was not read.
  const hasLostMonth = period?.end !== undefined && period.start?.length !== period.end.length;
  // Dates that belong to no job show that dates and jobs are misaligned.
  const hasStrayDates = entries.some(({ role }) => !role.title && !role.employer);
  return hasUnreadDate || hasLostMonth || hasStrayDates || (period?.start ?? '') > today()
    ? [DOUBTS.dates]
    : [];
}

/** Returns the questions to put to the user about `entry`, one of the `entries` of a section. */
export function findJobDoubts(entry: JobEntry, entries: readonly JobEntry[]): string[] {
  const title = entry.role.title?.text ?? '';
  const mayBeStudy =
    !isJobTitle(title) && (namesSchool(entry.role.employer?.text ?? '') || !entry.period?.isRange);
  const fieldDoubt = title && mayBeStudy ? DOUBTS.kind : findFieldDoubt(entry, entries);
  return [
    fieldDoubt ?? [],
    findDateDoubts(entry, entries),
    mayContainJob(entry) ? DOUBTS.mergedJob : [],
  ].flat();
}
