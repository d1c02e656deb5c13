import { today } from '@/utils/days';
import { hasContent } from '../lines/cvLine';
import { haveOverlap } from '../structure/combineChoices';
import { getConfidence, type ParsedEntry } from '../structure/selectFields';
import { namesQualification } from './degrees';
import { describeAmbiguousDate, DOUBTS } from './doubts';
import { findEntryDates } from './entryDates';
import { getFieldText, listUnusedPieces } from './entryText';
import { isJobTopic } from './headings';
import { hasDateWord, isOnlyPeriod } from './periods';
import { isDepartment, namesJob, namesOrganisation } from './vocabulary';

const MIN_CONFIDENCE = 0.9;
/** From this probability, another reading is worth a question. */
const MIN_RIVAL_PROBABILITY = 0.25;

/** True if the description has a line that may start a job, or is dated as a job's header is. */
function mayContainJob(entry: ParsedEntry): boolean {
  const { dateLines } = findEntryDates(entry);
  return entry.lines.slice(1).some((line) => {
    const { period, bullet, text, roleProbabilities } = line;
    if (roleProbabilities.jobStart > MIN_RIVAL_PROBABILITY) return true;
    if (!period?.isRange || dateLines.includes(line)) return false;
    return ![period.before, period.after].every(hasContent) || (!bullet && namesJob(text));
  });
}

function mayBeSwapped({ fields: { title }, alternatives }: ParsedEntry): boolean {
  return (alternatives.organisation ?? []).some(
    (choice) => title && haveOverlap(choice, title) && choice.probability > MIN_RIVAL_PROBABILITY,
  );
}

function findModelDoubt(entry: ParsedEntry): string | undefined {
  const { jobStart = 0, jobHeader = 0 } = entry.lines[0]?.roleProbabilities ?? {};
  if (jobStart * getConfidence(entry, 'title', 'organisation') >= MIN_CONFIDENCE) return undefined;
  if (jobStart + jobHeader < MIN_CONFIDENCE) return DOUBTS.kind;
  const { isInherited, probability = 0 } = entry.fields.organisation ?? {};
  if (isInherited && probability < MIN_CONFIDENCE) return DOUBTS.inheritedEmployer;
  return mayBeSwapped(entry) ? DOUBTS.swapped : DOUBTS.fields;
}

/** True if the line below an unknown employer is only another unknown name. */
function hasUnusedName({ lines, fields }: ParsedEntry): boolean {
  const line = fields.organisation?.ranges[0]?.line;
  const lineBelow = lines.find(({ index }) => index - 1 === line?.index);
  if (!line?.period || !lineBelow || namesOrganisation(line.text)) return false;
  return lineBelow.tokens.every(({ classes }) => classes.join() === 'uncommon');
}

/** The network can be sure of a reading that nothing in the CV proves. */
function findWordingDoubt(entry: ParsedEntry, hasKnownTitles: boolean): string | undefined {
  const {
    fields,
    lines: [line],
  } = entry;
  const [title = '', employer = ''] = [fields.title, fields.organisation].map(getFieldText);
  if (!isJobTopic(line?.topic) || (namesQualification(title) && !namesJob(title)))
    return DOUBTS.kind;
  // A promotion and a job that omits its employer differ only in their styles.
  if (fields.organisation?.isInherited && line?.look === undefined) return DOUBTS.inheritedEmployer;
  if (!title || !employer) return undefined;
  if (!hasKnownTitles && !namesOrganisation(employer) && !line?.provenField) return DOUBTS.swapped;
  const isInBullet = fields.organisation?.ranges[0]?.line.bullet === true && !line?.bullet;
  const isUnlikeEmployer =
    isDepartment(employer) || / \d/.test(employer) || (namesJob(employer) && !line?.provenField);
  return isInBullet || isUnlikeEmployer || hasUnusedName(entry) ? DOUBTS.fields : undefined;
}

function findDateDoubt(entry: ParsedEntry): string | undefined {
  const { period, dateLines } = findEntryDates(entry);
  const headerLines = entry.lines.filter(
    (line) => line.role !== 'jobText' || dateLines.includes(line),
  );
  const hasUnreadDate = headerLines.some((line) =>
    listUnusedPieces(entry, line, dateLines.includes(line)).some(hasDateWord),
  );
  // A start and an end are normally written alike, so a month was not read.
  const hasLostMonth = period?.end !== undefined && period.start?.length !== period.end.length;
  const isDoubtful = hasUnreadDate || hasLostMonth || (period?.start ?? '') > today();
  return describeAmbiguousDate(dateLines) ?? (isDoubtful ? DOUBTS.dates : undefined);
}

/** Returns, for each of a list's `entries`, the questions to put to the user. */
export function findJobDoubts(entries: readonly ParsedEntry[]): string[][] {
  const hasKnownTitles = entries.some(({ fields }) => namesJob(getFieldText(fields.title)));
  // Dates that belong to no job show that dates and jobs are misaligned.
  const hasStrayDates = entries.some(({ lines }) => lines.every(({ text }) => isOnlyPeriod(text)));
  return entries.map((entry) =>
    [
      findWordingDoubt(entry, hasKnownTitles) ?? findModelDoubt(entry) ?? [],
      findDateDoubt(entry) ?? (hasStrayDates ? DOUBTS.dates : []),
      mayContainJob(entry) ? DOUBTS.mergedJob : [],
    ].flat(),
  );
}
