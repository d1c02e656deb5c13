import type { Application, Outcome, Status } from '../../types/application.types';
import { STATUSES } from '../../types/application.types';
import type { Change } from '../../types/records.types';
import type { SentCopy } from '../../types/snapshot.types';
import { now } from '../../utils/days';
import { insertRecord, updateRecord } from '../records/changes';
import { collections } from '../records/collections';
import { latestSent } from '../sent/latestSent';
import { rankOf, stageDatesAfter } from './stages';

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

type Standing = Pick<Application, 'status' | 'previousStatus'>;

/** `undefined` where the move is not allowed. */
export function moveKind(
  { status, previousStatus = 'saved' }: Standing,
  to: Status,
): MoveKind | undefined {
  if (to === 'closed') return status === 'closed' ? 'changeReason' : 'close';
  if (status === 'closed') return to === previousStatus ? 'reopen' : undefined;
  if (to === status) return undefined;
  return rankOf(to) > rankOf(status) ? 'forward' : 'backward';
}

export function movesFrom(application: Standing): { to: Status; kind: MoveKind }[] {
  return STATUSES.flatMap((to) => {
    const kind = moveKind(application, to);
    return kind ? [{ to, kind }] : [];
  });
}

/** Coming back to Applied sends nothing new, so it must not rewrite what was sent. */
export function isSending(application: Standing, to: Status): boolean {
  return application.status === 'saved' && moveKind(application, to) === 'forward';
}

function fieldsAfter(
  application: Application,
  { to, date, outcome }: StatusMove,
): Partial<Application> {
  switch (moveKind(application, to)) {
    case 'forward':
    case 'backward':
      return stageDatesAfter(application, to, date);
    case 'close':
      return { previousStatus: application.status, outcome };
    case 'changeReason':
      return { outcome };
    case 'reopen':
      return { previousStatus: undefined, outcome: undefined };
    case undefined:
      throw new RangeError(`No move leads from ${application.status} to ${to}.`);
  }
}

/** The new status and its timeline entry, which are saved together or not at all. */
export function statusMoveChanges(
  application: Application,
  move: StatusMove,
  eventId: string,
  sentCopies: readonly SentCopy[] = [],
): Change[] {
  const { to, date, note } = move;
  const sent = isSending(application, to) ? latestSent(sentCopies) : {};
  const moved = {
    ...fieldsAfter(application, move),
    ...sent,
    status: to,
    statusDate: date,
  };
  return [
    updateRecord(collections.applications, application, moved),
    insertRecord(collections.events(application.id), {
      id: eventId,
      from: application.status,
      to,
      date,
      at: now(),
      note,
      outcome: moved.outcome,
    }),
  ];
}
