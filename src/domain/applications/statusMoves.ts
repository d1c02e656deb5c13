import type { Application, Outcome, Status } from '../../types/application.types';
import { STATUSES } from '../../types/application.types';
import type { Change } from '../../types/records.types';
import { now } from '../../utils/days';
import { insertRecord, updateRecord } from '../records/changes';
import { collections } from '../records/collections';
import { clearAssumedCopies } from '../sent/markSent';
import { getStatusRank, getStageDatesAfter, type StageDates } from './stages';

export interface StatusMove {
  to: Status;
  date: string;
  note?: string;
  outcome?: Outcome;
}

export type MoveKind = 'forward' | 'backward' | 'close' | 'reopen' | 'changeReason';

/** A status change that awaits the user's confirmation. */
export interface MoveRequest {
  applicationId: string;
  to: Status;
  kind: MoveKind;
  /** Set where the control that was pressed names the outcome. */
  outcome?: Outcome;
}

type StatusFields = Pick<Application, 'status' | 'previousStatus'>;

/** `undefined` where the move is not allowed. */
export function getMoveKind(
  { status, previousStatus = 'saved' }: StatusFields,
  to: Status,
): MoveKind | undefined {
  if (to === 'closed') return status === 'closed' ? 'changeReason' : 'close';
  if (status === 'closed') return to === previousStatus ? 'reopen' : undefined;
  if (to === status) return undefined;
  return getStatusRank(to) > getStatusRank(status) ? 'forward' : 'backward';
}

export function listMoves(application: StatusFields): { to: Status; kind: MoveKind }[] {
  return STATUSES.flatMap((to) => {
    const kind = getMoveKind(application, to);
    return kind ? [{ to, kind }] : [];
  });
}

/** Coming back to Applied sends nothing new, so it must not rewrite what was sent. */
export function isSending(application: StatusFields, to: Status): boolean {
  return application.status === 'saved' && getMoveKind(application, to) === 'forward';
}

/** The fields of an application that its timeline determines. */
export type Progress = StageDates &
  Pick<Application, 'status' | 'statusDate' | 'previousStatus' | 'outcome'>;

function getMoveFields(progress: Progress, { to, date, outcome }: StatusMove): Progress {
  const fields = { status: to, statusDate: date };
  const isClosed = progress.status === 'closed';
  if (to === 'closed') {
    return {
      ...fields,
      outcome,
      previousStatus: isClosed ? progress.previousStatus : progress.status,
    };
  }
  if (isClosed) return { ...fields, outcome: undefined, previousStatus: undefined };
  return { ...fields, ...getStageDatesAfter(progress, to, date) };
}

export function applyMove(progress: Progress, move: StatusMove): Progress {
  return { ...progress, ...getMoveFields(progress, move) };
}

/** The new status and its timeline entry, which are saved together or not at all. */
export function buildMoveChanges(
  application: Application,
  move: StatusMove,
  eventId: string,
): Change[] {
  const { to, date, note } = move;
  const from = application.status;
  if (!getMoveKind(application, to))
    throw new Error(`No move leads from status ${from} to status ${to}.`);
  const fields = getMoveFields(application, move);
  const sentFields = isSending(application, to) && clearAssumedCopies(application);
  return [
    updateRecord(collections.applications, application, { ...fields, ...sentFields }),
    insertRecord(collections.events(application.id), {
      id: eventId,
      from,
      to,
      date,
      at: now(),
      note,
      outcome: fields.outcome,
    }),
  ];
}

/** Like `buildMoveChanges`, but on applying the write queue also marks the latest copies as sent. */
export function buildQueuedMoveChanges(
  application: Application,
  move: StatusMove,
  eventId: string,
): Change[] {
  return buildMoveChanges(application, move, eventId).map((change) =>
    change.path === collections.applications.path && isSending(application, move.to)
      ? { ...change, expansion: 'assumeSentCopies' }
      : change,
  );
}
