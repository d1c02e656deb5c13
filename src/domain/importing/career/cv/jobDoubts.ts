import { today } from '@/utils/days';
import { namesQualification } from './degrees';
import { describeAmbiguousDate, DOUBTS } from './doubts';
import type { FieldCandidate } from './fieldCandidates';
import type { JobEntry } from './jobEntries';
import { findPeriod, hasDateWord } from './periods';
import { countLowercaseWords } from './pieces';
import { isJobTitle, namesOrganisation, namesSchool, scoreTitle } from './vocabulary';

/** Another reading that scores within this of the selected one is a real alternative. */
const MIN_MARGIN = 1.5;
const MAX_UNKNOWN_TITLE_LENGTH = 45;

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

/** True if the line below the header, set like the employer, is only an organisation's name. */
function hasRivalEmployer({ role: { employer }, body: [line] }: JobEntry): boolean {
  if (!line?.isHeader || line.bullet || line.look !== employer?.first.line.look) return false;
  return namesOrganisation(line.text) && countLowercaseWords(line.text) === 0;
}

/** True if the description has a line that starts or ends with a period, as a job's header does. */
function mayContainJob({ body }: JobEntry): boolean {
  return body.some(({ text }) => {
    const period = findPeriod(text);
    return period?.isRange && [period.before, period.after].some((side) => !/\p{L}/u.test(side));
  });
}

function findFieldDoubt(entry: JobEntry, entries: readonly JobEntry[]): string | undefined {
  const { title, employer, sharedEmployer, margin = Infinity } = entry.role;
  if (title && sharedEmployer) {
    // A promotion and a job that omits its employer differ only if employers have their own style.
    const { look, isEmphasised } = sharedEmployer.first.line;
    const isStyled = isEmphasised && look !== title.first.line.look;
    return isStyled && margin >= MIN_MARGIN ? undefined : DOUBTS.inheritedEmployer;
  }
  if (!title || !employer || (title.first.label && employer.first.label)) return undefined;
  const isOrderProven =
    employer.first.separator === 'at' ||
    entries.some((other) => getLayout(other) === getLayout(entry) && scoreOrder(other) > 2);
  if (!isOrderProven || scoreOrder(entry) < 0) return DOUBTS.swapped;
  const isOddEmployer =
    !namesOrganisation(employer.text) &&
    (isJobTitle(employer.text) || countLowercaseWords(employer.text) > 1);
  const hasInnerName =
    title.segments.slice(1).some(({ separator }) => separator === 'locative') &&
    !namesOrganisation(employer.text);
  const isOddTitle =
    hasInnerName || (!isJobTitle(title.text) && title.text.length > MAX_UNKNOWN_TITLE_LENGTH);
  const isUnsure =
    margin < MIN_MARGIN ||
    (employer.first.line.bullet && !employer.first.line.isHeader) ||
    hasRivalEmployer(entry) ||
    isOddTitle ||
    isOddEmployer ||
    [title, employer].some(isCutAtSpace);
  return isUnsure ? DOUBTS.fields : undefined;
}

function findDateDoubts({ period, header }: JobEntry): string[] {
  const ambiguity = describeAmbiguousDate(header);
  if (ambiguity) return [ambiguity];
  const hasUnreadDate = header.some(({ pieces }) => pieces.some(hasDateWord));
  return hasUnreadDate || (period?.start ?? '') > today() ? [DOUBTS.dates] : [];
}

/** Returns the questions to put to the user about `entry`, one of the `entries` of a section. */
export function findJobDoubts(entry: JobEntry, entries: readonly JobEntry[]): string[] {
  const title = entry.role.title?.text ?? '';
  const mayBeStudy =
    !isJobTitle(title) &&
    ((namesQualification(title) && namesSchool(entry.role.employer?.text ?? '')) ||
      !entry.period?.isRange);
  const fieldDoubt = title && mayBeStudy ? DOUBTS.kind : findFieldDoubt(entry, entries);
  return [
    fieldDoubt ?? [],
    findDateDoubts(entry),
    mayContainJob(entry) ? DOUBTS.mergedJob : [],
  ].flat();
}
