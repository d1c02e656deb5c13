import { APPLICATION_LIMITS, type Status } from '@/types/application.types';
import { getFurthestStage, getStatusRank } from '@/domain/applications/stages';
import { STATUS_LABELS } from '@/domain/applications/statuses';
import { quoteText } from '../quoteText';
import { getStageWords } from '../sheets/stageHeadings';
import type { StatusWord } from '../statuses/statusColumn';
import { recogniseStatus } from '../statusWords';
import type { DefaultStatus, ImportedApplication, StatusFields } from '../tracker';
import { isNo } from './cellValues';
import { takeDay, takeMilestones, type Milestone } from './milestones';
import type { RowCells } from './rowCells';

type Progress = StatusFields &
  Pick<
    ImportedApplication,
    | 'statusDate'
    | 'statusNote'
    | 'addedDate'
    | 'appliedDate'
    | 'interviewingDate'
    | 'offerDate'
    | 'interviews'
  > & {
    /** The row does not say when it reached its status, so the status has the row's last date. */
    isDateBorrowed: boolean;
    /** No cell indicates a status, so the row has `defaultStatus`. */
    isStatusMissing: boolean;
  };

export interface ProgressContext {
  /** By the text of the cell. */
  statusWords: ReadonlyMap<string, StatusWord>;
  defaultStatus: DefaultStatus;
  hasAppliedDateColumn: boolean;
  today: string;
}

type Milestones = Record<'applied' | 'interviewing' | 'offer' | 'rejected' | 'closed', Milestone[]>;

const LONGEST_STATUS = 100;

function findFurthestStage(stages: readonly (Status | undefined)[]): Status {
  return stages.reduce<Status>(
    (best, stage) =>
      stage && stage !== 'closed' && getStatusRank(stage) > getStatusRank(best) ? stage : best,
    'saved',
  );
}

function takeStatusWords(cells: RowCells, words: ReadonlyMap<string, StatusWord>): StatusWord[] {
  return cells.of('status').flatMap((cell) => {
    const word = words.get(cell.text);
    if (!word?.statusFields) {
      cells.doubts.push(`${quoteText(cell.text)} isn’t a status that we know.`);
      return [];
    }
    if (word.isDoubtful) cells.doubts.push(`Its status is a guess from ${quoteText(cell.text)}.`);
    if (cell.text.length <= LONGEST_STATUS) cells.place(cell);
    return word;
  });
}

/** An unticked `Applied?` overrides a date beside it, which then goes into a note. */
function takeAppliedMilestones(cells: RowCells): Milestone[] {
  const untickedCell = cells.of('appliedDate').find(({ text }) => isNo(text));
  if (!untickedCell) return takeMilestones(cells, 'appliedDate');
  cells.place(untickedCell);
  return [];
}

function getFirstDay(milestones: readonly Milestone[]): string | undefined {
  return milestones.find(({ day }) => day)?.day;
}

/** `Saved date` says that a row is only saved, while `Timestamp` and `Created` do not. */
function hasStatusCell(cells: RowCells): boolean {
  return (
    cells.of('status').length > 0 ||
    cells.of('appliedDate').length > 0 ||
    cells.of('addedDate').some(({ heading }) => /saved|found|discovered/i.test(heading))
  );
}

/**
 * A definite status word sets the stage. Dates and ticks set it where the words are absent or
 * vague, and can close a row whatever its words are.
 */
function resolveStatus(
  words: readonly StatusWord[],
  reached: Milestones,
  statedPreviousStatus?: Status,
): StatusFields {
  const definiteWords = words.filter(({ isVague }) => !isVague);
  const isDefinite = definiteWords.length > 0;
  const wordStatuses = (isDefinite ? definiteWords : words).flatMap(
    (word) => word.statusFields ?? [],
  );
  const wordStages = wordStatuses.map(({ status }) => status);
  const milestoneStages = (['applied', 'interviewing', 'offer'] as const).filter(
    (stage) => reached[stage].length > 0,
  );
  const isRejected = reached.rejected.length > 0;
  if (!wordStages.includes('closed') && !isRejected && reached.closed.length === 0) {
    // A vague word that the user has matched to Saved is not overridden by the row's date.
    const ignoresMilestones = isDefinite || wordStages.includes('saved');
    return {
      status: findFurthestStage(
        ignoresMilestones ? wordStages : [...wordStages, ...milestoneStages],
      ),
    };
  }

  const closings = reached.closed.flatMap(
    ({ heading }) => recogniseStatus(getStageWords(heading)) ?? [],
  );
  const outcome = [...wordStatuses, ...closings].find(
    (statusFields) => statusFields.outcome,
  )?.outcome;
  const previousStages = wordStatuses.map(({ previousStatus }) => previousStatus);
  const closed: StatusFields = {
    status: 'closed',
    outcome: outcome ?? (isRejected ? 'rejected' : undefined),
    previousStatus: findFurthestStage([...wordStages, ...milestoneStages, ...previousStages]),
  };
  return { ...closed, previousStatus: statedPreviousStatus ?? getFurthestStage(closed) };
}

/** Describes an offer, or a ticked interview, that is beyond `status`. */
function describeStageConflict(status: Status, reached: Milestones): string | undefined {
  const tickedInterviews = reached.interviewing.filter(({ day }) => !day);
  const [milestone] = [
    ...(getStatusRank(status) < getStatusRank('offer') ? reached.offer : []),
    ...(getStatusRank(status) < getStatusRank('interviewing') ? tickedInterviews : []),
  ];
  return (
    milestone &&
    `Its status is ${STATUS_LABELS[status]}, but ${quoteText(milestone.heading)} says that it went further.`
  );
}

function formatStatusNote(words: readonly StatusWord[]): string | undefined {
  const own = words.filter(({ text, isOurs }) => !isOurs && text.length <= LONGEST_STATUS);
  const note = `Imported as “${own.map(({ text }) => text).join(', ')}”.`;
  return own.length > 0 ? note.slice(0, APPLICATION_LIMITS.eventNote / 2) : undefined;
}

export function takeProgress(
  cells: RowCells,
  { statusWords, defaultStatus, hasAppliedDateColumn, today }: ProgressContext,
): Progress {
  const words = takeStatusWords(cells, statusWords);
  const reached: Milestones = {
    applied: takeAppliedMilestones(cells),
    interviewing: takeMilestones(cells, 'interviewDate', APPLICATION_LIMITS.interviews),
    offer: takeMilestones(cells, 'offerDate'),
    rejected: takeMilestones(cells, 'rejectedDate'),
    closed: takeMilestones(cells, 'closedDate'),
  };
  const previousStatus = cells.take('previousStatus', (text) =>
    findFurthestStage([recogniseStatus(text)?.status]),
  );
  const isStatusMissing = !hasStatusCell(cells) && Object.values(reached).flat().length === 0;
  const statusFields = isStatusMissing
    ? { status: defaultStatus }
    : resolveStatus(words, reached, previousStatus);
  const conflict = describeStageConflict(statusFields.status, reached);
  if (conflict) cells.doubts.push(conflict);
  // `Pending` beside an empty date of applying may mean that applying is what is pending.
  const isOnlyVague =
    words.length > 0 && words.every(({ isVague, isAnswered }) => isVague && !isAnswered);
  if (
    isOnlyVague &&
    hasAppliedDateColumn &&
    statusFields.status === 'applied' &&
    reached.applied.length === 0
  )
    cells.doubts.push('It has no date of applying. Have you applied?');

  const interviews = reached.interviewing.flatMap(({ day, time }, index) =>
    day ? { id: `interview-${index}`, date: day, time } : [],
  );
  const held = interviews.map(({ date }) => date).filter((day) => day <= today);
  const days: Record<Status, string | undefined> = {
    saved: takeDay(cells, 'addedDate'),
    applied: getFirstDay(reached.applied),
    interviewing: takeDay(cells, 'interviewingDate') ?? held.sort()[0],
    offer: getFirstDay(reached.offer),
    closed: getFirstDay([...reached.rejected, ...reached.closed]),
  };
  // An Applied row's status date is its date of applying, unless it has a timeline of its own.
  const isDatedByApplying =
    statusFields.status === 'applied' && days.applied && cells.of('timeline').length === 0;
  const statedDate =
    (isDatedByApplying ? undefined : takeDay(cells, 'statusDate')) ??
    days[statusFields.status] ??
    takeDay(cells, 'updatedDate');
  const statusDate = statedDate ?? Object.values(days).filter(Boolean).sort().at(-1);

  return {
    ...statusFields,
    statusDate,
    isDateBorrowed: statusDate !== statedDate && statusFields.status !== 'saved',
    isStatusMissing,
    statusNote: formatStatusNote(words),
    addedDate: days.saved,
    appliedDate: days.applied,
    interviewingDate: days.interviewing,
    offerDate: days.offer,
    interviews: interviews.length > 0 ? interviews : undefined,
  };
}
