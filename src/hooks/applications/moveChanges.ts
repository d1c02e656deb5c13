import {
  isSending,
  moveKind,
  buildMoveChanges,
  type StatusMove,
} from '../../domain/applications/statusMoves';
import { buildReasonChanges } from '../../domain/applications/timelineEdits';
import { collections } from '../../domain/records/collections';
import { newId } from '../../services/device/newId';
import { readCollection } from '../../sync/records';
import type { Application } from '../../types/application.types';
import type { Change } from '../../types/records.types';

/** Reads the events or the sent copies only if `move` needs them, so that opening the list loads none. */
export async function prepareMoveChanges(
  application: Application,
  move: StatusMove,
): Promise<Change[]> {
  if (moveKind(application, move.to) === 'changeReason') {
    const events = await readCollection(collections.events(application.id));
    return buildReasonChanges(application, events, move, newId());
  }
  const copies = isSending(application, move.to)
    ? await readCollection(collections.sent(application.id))
    : [];
  return buildMoveChanges(application, move, newId(), copies);
}
