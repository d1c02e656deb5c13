import { isWebLink } from '@/utils/links';
import { REPEATABLE_FIELDS, type Field } from '../fields';
import { toPlainWords } from '../plainWords';
import { isTick } from '../rows/cellValues';
import { recogniseStatus } from '../statusWords';
import {
  DATE_HEADING_WORDS,
  OTHER_STATUS_HEADING,
  ROLE_HEADING_WORDS,
  STATUS_HEADING,
} from '../vocabulary/headingWords';
import { isFullDate, parseWrittenDate } from '../writtenDate';
import { getHeadingKey, matchHeading, type HeadingMatch } from './headings';
import { matchesMostCells, type SampledColumn } from './sampledColumn';
import { matchStageHeading } from './stageHeadings';

const LAST_RESORT = Number.MAX_SAFE_INTEGER;
const ROW_COUNTER = /^(?:|id|uuid|userid|no|nr|sno|srno|slno|index|number|unnamed0)$/;
const MAYBE_LINK = /link(?!edin)|url/;
const OTHER_LINK = /company|employer|logo|resume|cv|letter|contact|recruiter|interview|portfolio/;
/** `Job posting`, `Job listing` and `Source` often hold nothing but the posting's address. */
const FIELDS_MISTAKEN_FOR_LINKS = new Set<Field>(['postingText', 'title', 'source']);
const MAYBE_NAME = /^(?:name|application|nom|nombre)$/;
/** In LinkedIn's export these are the applicant's own details, not a contact's. */
const APPLICANTS_OWN = ['contactemail', 'contactphonenumber', 'resumename', 'questionandanswers'];

/** Row numbers, database ids and JSON, which mean nothing to a reader. */
function isInternalColumn({ heading, sample }: SampledColumn): boolean {
  // Without a heading, a long number may be a salary.
  const pattern = heading ? /^[\da-f.-]+$/ : /^\d{1,4}\.?$/;
  const isCounter =
    ROW_COUNTER.test(getHeadingKey(heading)) &&
    sample.every((cell) => pattern.test(cell) && !isFullDate(cell));
  return isCounter || matchesMostCells(sample, (cell) => /^\[?\{\s*"|^[\da-f-]{24,36}$/.test(cell));
}

/** A phone number such as `06 12 34 56 78` also parses as a date, so a separator is required. */
function isTickOrDate(cell: string): boolean {
  return (
    isTick(cell) ||
    (/[/a-z]|^\d{4}-|[.-]\d{4}$/i.test(cell) && parseWrittenDate(cell) !== undefined)
  );
}

function matchStageColumn(
  { heading, sample }: SampledColumn,
  allHeadings: readonly string[],
): Field | undefined {
  const field = matchStageHeading(heading, allHeadings);
  // Under `Coding challenge`, people also write the test's name or its result.
  const fitsField = (cell: string): boolean =>
    isTickOrDate(cell) || (field === 'interviewDate' && recogniseStatus(cell) !== undefined);
  return field && matchesMostCells(sample, fitsField) ? field : undefined;
}

/** An unlisted heading goes by one telling word, and by whether its cells are dates. */
function matchHeadingWords({ heading, sample }: SampledColumn): HeadingMatch | undefined {
  const words = toPlainWords(heading);
  const candidates = matchesMostCells(sample, isFullDate) ? DATE_HEADING_WORDS : ROLE_HEADING_WORDS;
  const field = candidates.find(([, pattern]) => pattern.test(words))?.[0];
  return field && { field, rank: LAST_RESORT };
}

function matchColumn(
  column: SampledColumn,
  allHeadings: readonly string[],
): HeadingMatch | undefined {
  const { heading, sample } = column;
  if (isInternalColumn(column)) return { field: 'skip', rank: 0 };
  const match = matchHeading(heading);
  const stageField = matchStageColumn(column, allHeadings);
  if (stageField && stageField !== match?.field) return { field: stageField, rank: LAST_RESORT };
  const isUndatedStatus = (cell: string): unknown => !isTickOrDate(cell) && recogniseStatus(cell);
  if (match?.field === 'appliedDate' && matchesMostCells(sample, isUndatedStatus))
    return { field: 'status', rank: 0 };
  if (match && !FIELDS_MISTAKEN_FOR_LINKS.has(match.field)) return match;

  const key = getHeadingKey(heading);
  const holdsLinks = MAYBE_LINK.test(key) || matchesMostCells(sample, isWebLink);
  if (holdsLinks && !OTHER_LINK.test(key)) return { field: 'url', rank: LAST_RESORT };
  const isStatusHeading = STATUS_HEADING.test(key) && !OTHER_STATUS_HEADING.test(key);
  // A column such as `Heard back?` mixes `Yes` and `No` with its statuses.
  const phrases = isStatusHeading ? sample.filter((cell) => !isTick(cell)) : [];
  if (matchesMostCells(phrases, recogniseStatus)) return { field: 'status', rank: LAST_RESORT };
  return match ?? matchHeadingWords(column);
}

/** What each column holds, going by its heading and, where that leaves doubt, by its cells. */
export function recogniseColumns(columns: readonly SampledColumn[]): Field[] {
  const headings = columns.map(({ heading }) => heading);
  const keys = headings.map(getHeadingKey);
  const isLinkedIn =
    keys.includes('applicationdate') &&
    APPLICANTS_OWN.slice(1).some((key) => keys.includes(key)) &&
    !keys.includes('status');
  const matches = columns.map((column) => matchColumn(column, headings));
  const holdsTicks = columns.map(({ sample }) => matchesMostCells(sample, isTick));

  const fields = matches.map((match, index): Field => {
    if (isLinkedIn && APPLICANTS_OWN.includes(keys[index] ?? '')) return 'skip';
    if (!match) return 'extra';
    // `Applied?` can accompany a date column, but `Date` beside `Date applied` means something else.
    const canShareField = (otherIndex: number): boolean =>
      match.field === 'appliedDate'
        ? holdsTicks[otherIndex] !== holdsTicks[index]
        : REPEATABLE_FIELDS.has(match.field);
    const isOutranked = matches.some(
      (other, otherIndex) =>
        other?.field === match.field &&
        !canShareField(otherIndex) &&
        (other.rank - match.rank || otherIndex - index) < 0,
    );
    return isOutranked ? 'extra' : match.field;
  });

  // Notion calls its first column "Name", whichever of the two it holds.
  const lacking = (['employer', 'title'] as const).find((field) => !fields.includes(field));
  const nameColumn = keys.findIndex((key) => MAYBE_NAME.test(key));
  const tracksProgress = fields.includes('status') || fields.includes('appliedDate');
  if (lacking && nameColumn >= 0 && tracksProgress) fields[nameColumn] = lacking;
  return fields;
}
