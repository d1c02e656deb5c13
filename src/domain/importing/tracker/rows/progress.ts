import { APPLICATION_LIMITS, type Status } from '@/types/application.types';
import { quoteText } from '../quoteText';
import type { StatusWord } from '../statuses/statusColumn';
import { recogniseStatus } from '../statusWords';
import type { DefaultStatus, ImportedApplication, StatusFields } from '../tracker';
import { isNo } from './cellValues';
import { findDiaryDays, takeDay, takeMilestones, type Milestone } from './milestones';
import {
  describeStatusDoubt,
  findFurthestStage,
  resolveStatus,
  type Milestones,
} from './resolveStatus';
import type { RowCells } from './rowCells';
import { findStrayStatus } from './strayStatuses';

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
  hasStatusColumn: boolean;
  hasAppliedDateColumn: boolean;
  today: string;
}

const LONGEST_STATUS = 100;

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
  if (untickedCell) {
    cells.place(untickedCell);
    return [];
  }
  const milestones = takeMilestones(cells, 'appliedDate');
  // A mistyped or partial date, such as `2026-03`, still says that the user applied.
  const unreadDates = cells.of('appliedDate').filter(({ text }) => /\d\d/.test(text));
  return milestones.length > 0 ? milestones : unreadDates.map(({ heading }) => ({ heading }));
}

function getFirstDay(milestones: readonly Milestone[]): string | undefined {
  return milestones.find(({ day }) => day)?.day;
}

/** `Saved date` says that a row is only saved, while `Timestamp` and `Created` do not. */
function hasStatusCell(cells: RowCells): boolean {
  return (
    cells.of('status').length > 0 ||
    cells.of('appliedDate').some(({ text }) => isNo(text)) ||
    cells.of('addedDate').some(({ heading }) => /saved|found|discovered/i.test(heading))
  );
}

function formatStatusNote(words: readonly StatusWord[]): string | undefined {
  const own = words.filter(({ text, isOurs }) => !isOurs && text.length <= LONGEST_STATUS);
  const note = `Imported as “${own.map(({ text }) => text).join(', ')}”.`;
  return own.length > 0 ? note.slice(0, APPLICATION_LIMITS.eventNote / 2) : undefined;
}

export function takeProgress(
  cells: RowCells,
  { statusWords, defaultStatus, hasStatusColumn, hasAppliedDateColumn, today }: ProgressContext,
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
  const strayStatus = findStrayStatus(cells, words, hasStatusColumn);
  const isStatusMissing =
    !hasStatusCell(cells) && !strayStatus && Object.values(reached).flat().length === 0;
  const signals = { words, reached, strayStatus, hasAppliedDateColumn };
  const statusFields = isStatusMissing
    ? { status: defaultStatus }
    : resolveStatus(signals, previousStatus);
  const doubt = describeStatusDoubt(statusFields.status, signals);
  if (doubt) cells.doubts.push(doubt);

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
  for (const [status, day] of findDiaryDays(cells, statusFields.status, today))
    days[status] ??= day;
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
