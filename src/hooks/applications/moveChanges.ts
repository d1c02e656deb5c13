import {
  buildQueuedMoveChanges,
  moveKind,
  type StatusMove,
} from '../../domain/applications/statusMoves';
import { buildReasonChanges } from '../../domain/applications/timelineEdits';
import { collections } from '../../domain/records/collections';
import { newId } from '../../services/device/newId';
import { readCollection } from '../../sync/records';
import type { Application } from '../../types/application.types';
import type { Change } from '../../types/records.types';

/** Makes a request only to correct the closing entry of a timeline that is not on screen. */
export async function prepareMoveChanges(
  application: Application,
  move: StatusMove,
): Promise<Change[]> {
  if (moveKind(application, move.to) === 'changeReason' && move.outcome === application.outcome) {
    const events = await readCollection(collections.events(application.id));
    return buildReasonChanges(application, events, move, newId());
  }
  return buildQueuedMoveChanges(application, move, newId());
}
