import { APPLICATION_LIMITS, type Status } from '../../../../types/application.types';
import { rankOf } from '../../../applications/stages';
import type { CellDate } from '../dateColumns';
import type { StatusWord } from '../statusColumn';
import { isVagueStatus, recogniseStatus } from '../statusWords';
import type { ImportedApplication, Standing } from '../tracker';
import { takeDay, takeMilestones } from './milestones';
import type { RowCells } from './rowCells';

type Progress = Standing &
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
  };

type Milestones = Record<'applied' | 'interviewing' | 'offer' | 'rejected' | 'closed', CellDate[]>;

const LONGEST_STATUS = 100;

function furthest(stages: readonly (Status | undefined)[]): Status {
  return stages.reduce<Status>(
    (best, stage) => (stage && stage !== 'closed' && rankOf(stage) > rankOf(best) ? stage : best),
    'saved',
  );
}

function takeStatusWords(cells: RowCells, words: ReadonlyMap<string, StatusWord>): StatusWord[] {
  return cells.of('status').flatMap((cell) => {
    const word = words.get(cell.text);
    if (!word?.standing) {
      cells.remark(cell, 'isn’t a status that we know');
      return [];
    }
    if (cell.text.length <= LONGEST_STATUS) cells.place(cell);
    return word;
  });
}

/** Status words decide. Dates and ticks stand in where there are none, and can close a row. */
function standingOf(worded: readonly Standing[], reached: Milestones, before?: Status): Standing {
  const dated = (['applied', 'interviewing', 'offer'] as const).filter(
    (stage) => reached[stage].length > 0,
  );
  const stages = worded.map(({ status }) => status);
  const isRejected = reached.rejected.length > 0;
  if (!stages.includes('closed') && !isRejected && reached.closed.length === 0)
    return { status: furthest(stages.length > 0 ? stages : dated) };
  return {
    status: 'closed',
    outcome:
      worded.find(({ outcome }) => outcome)?.outcome ?? (isRejected ? 'rejected' : undefined),
    previousStatus:
      before ?? furthest([...stages, ...dated, ...worded.map((word) => word.previousStatus)]),
  };
}

function statusNoteOf(words: readonly StatusWord[]): string | undefined {
  const own = words.filter(({ text, isOurs }) => !isOurs && text.length <= LONGEST_STATUS);
  const note = `Imported as “${own.map(({ text }) => text).join(', ')}”.`;
  return own.length > 0 ? note.slice(0, APPLICATION_LIMITS.eventNote / 2) : undefined;
}

export function takeProgress(
  cells: RowCells,
  statusWords: ReadonlyMap<string, StatusWord>,
  today: string,
): Progress {
  const words = takeStatusWords(cells, statusWords);
  const reached: Milestones = {
    applied: takeMilestones(cells, 'appliedDate'),
    interviewing: takeMilestones(cells, 'interviewDate', APPLICATION_LIMITS.interviews),
    offer: takeMilestones(cells, 'offerDate'),
    rejected: takeMilestones(cells, 'rejectedDate'),
    closed: takeMilestones(cells, 'closedDate'),
  };
  const definite = words.filter(({ key }) => !isVagueStatus(key));
  const standing = standingOf(
    (definite.length > 0 ? definite : words).flatMap((word) => word.standing ?? []),
    reached,
    cells.take('previousStatus', (text) => furthest([recogniseStatus(text)?.status])),
  );

  const interviews = reached.interviewing.flatMap(({ day, time }, index) =>
    day ? { id: `interview-${index}`, date: day, time } : [],
  );
  const held = interviews.map(({ date }) => date).filter((day) => day <= today);
  const days: Record<Status, string | undefined> = {
    saved: takeDay(cells, 'addedDate'),
    applied: reached.applied[0]?.day,
    interviewing: takeDay(cells, 'interviewingDate') ?? held.sort()[0],
    offer: reached.offer[0]?.day,
    closed: reached.rejected[0]?.day ?? reached.closed[0]?.day,
  };
  const statedDate = takeDay(cells, 'statusDate') ?? days[standing.status];
  const statusDate = statedDate ?? Object.values(days).filter(Boolean).sort().at(-1);

  return {
    ...standing,
    statusDate,
    isDateBorrowed: statusDate !== statedDate && standing.status !== 'saved',
    statusNote: statusNoteOf(words),
    addedDate: days.saved,
    appliedDate: days.applied,
    interviewingDate: days.interviewing,
    offerDate: days.offer,
    interviews: interviews.length > 0 ? interviews : undefined,
  };
}
