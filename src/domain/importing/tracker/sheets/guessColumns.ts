// Guesses from their cells what columns hold, where their headings are absent or unknown.
import { OUTCOMES } from '@/types/application.types';
import type { Field } from '../fields';
import { toPlainWords } from '../plainWords';
import { isTick } from '../rows/cellValues';
import { getStatusCode, type StatusCode } from '../statuses/statusCodes';
import { readStatusPhrase, recogniseStatus } from '../statusWords';
import { DATE_HEADING_WORDS, OTHER_STATUS_HEADING } from '../vocabulary/headingWords';
import { EMPLOYER_WORDS, TITLE_WORDS } from '../vocabulary/nameWords';
import { isFullDate } from '../writtenDate';
import { getHeadingKey } from './headings';
import { getMatchRatio, matchesMostCells, type SampledColumn } from './sampledColumn';

/** Returns the columns among `candidates` that hold one field. */
type ColumnFinder = (candidates: SampledColumn[], hasKnownHeadings: boolean) => SampledColumn[];

const MAX_NAME_LENGTH = 80;
const MAX_STATUS_LENGTH = 40;
const MIN_TITLE_WORD_RATIO = 0.3;
const MIN_EMPLOYER_WORD_RATIO = 0.2;

/** False for addresses, file names, codes, amounts and the like. */
function isName(cell: string): boolean {
  if (cell.length > MAX_NAME_LENGTH || /[@_]|:\/\/|\.(?:pdf|docx?)$|^\S*\d\d\S*$/.test(cell))
    return false;
  return /\p{L}/u.test(cell) && !isTick(cell) && !readStatusPhrase(cell).isUnderstood;
}

function isNameWith(patterns: readonly RegExp[], cell: string): boolean {
  const words = toPlainWords(cell);
  return patterns.some((pattern) => pattern.test(words)) && isName(cell);
}

export function isJobTitle(cell: string): boolean {
  return isNameWith(TITLE_WORDS, cell);
}

function findBestColumn(
  candidates: readonly SampledColumn[],
  test: (cell: string) => boolean,
  minRatio: number,
): SampledColumn[] {
  const ratios = candidates.map(({ sample }) => getMatchRatio(sample, test));
  const best = candidates[ratios.indexOf(Math.max(minRatio, ...ratios))];
  return best ? [best] : [];
}

const findTitleColumn: ColumnFinder = (candidates) =>
  findBestColumn(candidates, isJobTitle, MIN_TITLE_WORD_RATIO);

/** Columns of `Onsite` or `Sent` also read as statuses, so a telling status must occur. */
const findStatusColumns: ColumnFinder = (candidates, hasKnownHeadings) => {
  const requiredCodes: StatusCode[] = hasKnownHeadings ? [...OUTCOMES] : [...OUTCOMES, 'applied'];
  return candidates.filter(({ heading, sample }) => {
    const codes = sample
      .filter(({ length }) => length <= MAX_STATUS_LENGTH)
      .flatMap((cell) => recogniseStatus(cell) ?? [])
      .map(getStatusCode);
    return (
      codes.length > sample.length / 2 &&
      codes.some((code) => requiredCodes.includes(code)) &&
      !OTHER_STATUS_HEADING.test(getHeadingKey(heading))
    );
  });
};

/** Among known headings, an unknown one over dates is some other date. */
const findAppliedDateColumn: ColumnFinder = (candidates, hasKnownHeadings) => {
  if (hasKnownHeadings) return [];
  return candidates
    .filter(({ sample }) => matchesMostCells(sample, isFullDate))
    .filter(
      ({ heading }) => !DATE_HEADING_WORDS.some(([, words]) => words.test(toPlainWords(heading))),
    )
    .slice(0, 1);
};

/** Without a telling word, it is the first column of names that is not a few repeated values. */
const findEmployerColumn: ColumnFinder = (candidates) => {
  const nameColumns = candidates.filter(({ sample }) =>
    matchesMostCells(sample, (cell) => isName(cell) && !isFullDate(cell)),
  );
  const isEmployer = (cell: string): boolean => isNameWith(EMPLOYER_WORDS, cell);
  return [
    ...findBestColumn(nameColumns, isEmployer, MIN_EMPLOYER_WORD_RATIO),
    ...nameColumns.filter(({ sample }) => new Set(sample).size > sample.length / 4),
  ].slice(0, 1);
};

/** Titles come first, because `Applied Scientist` and `Test Lead` also read as statuses. */
const COLUMN_FINDERS: [Field, ColumnFinder][] = [
  ['title', findTitleColumn],
  ['status', findStatusColumns],
  ['appliedDate', findAppliedDateColumn],
  ['employer', findEmployerColumn],
];

/** Returns the columns that seem to hold a field which `fields`, from their headings, lacks. */
export function guessColumns(
  columns: readonly SampledColumn[],
  fields: readonly Field[],
): Map<SampledColumn, Field> {
  const hasKnownHeadings = fields.includes('title') && fields.includes('employer');
  const guesses = new Map<SampledColumn, Field>();
  for (const [field, findColumns] of COLUMN_FINDERS) {
    // Any list has a column of names, so something else must show that this one is of jobs.
    const isJobList = guesses.size > 0 || COLUMN_FINDERS.some(([each]) => fields.includes(each));
    if (fields.includes(field) || (field === 'employer' && !isJobList)) continue;
    const candidates = columns.filter(
      (column, index) => fields[index] === 'extra' && !guesses.has(column),
    );
    for (const column of findColumns(candidates, hasKnownHeadings)) guesses.set(column, field);
  }
  return guesses;
}
