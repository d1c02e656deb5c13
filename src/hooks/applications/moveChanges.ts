import {
  isSending,
  statusMoveChanges,
  type StatusMove,
} from '../../domain/applications/statusMoves';
import { collections } from '../../domain/records/collections';
import { newId } from '../../services/device/newId';
import { readCollection } from '../../sync/records';
import type { Application } from '../../types/application.types';
import type { Change } from '../../types/records.types';

/** Reads the sent copies only if `move` needs them, so that opening the list loads none. */
export async function prepareMoveChanges(
  application: Application,
  move: StatusMove,
): Promise<Change[]> {
  const copies = isSending(application, move.to)
    ? await readCollection(collections.sent(application.id))
    : [];
  return statusMoveChanges(application, move, newId(), copies);
}
