import {
  describeBulkProgress,
  type BulkProgress,
  type BulkWrite,
} from '../../domain/applications/bulkActions';
import { packBatches } from '../../domain/records/batches';
import { collections } from '../../domain/records/collections';
import { getUserId } from '../../store/sessionStore';
import { enqueueChanges, pauseListeners } from '../../sync/writes';
import type { Change } from '../../types/records.types';
import { notify } from '../feedback';
import { createUndoAction } from '../undo';
import { CONFIRMATION_TIMEOUT_MS } from '../useSave';

/**
 * Queues every batch at once, so that the action also finishes after a restart. Reports what is done
 * if the server is slow to confirm, and again at the end.
 */
export async function queueBulkWrite({ changeGroups, describeResult }: BulkWrite): Promise<void> {
  const userId = getUserId();
  const batches = packBatches(changeGroups);
  const undoActions = new Map(batches.map((batch) => [batch, createUndoAction(batch)]));
  const progress: BulkProgress = {
    savedCount: 0,
    refusedCount: 0,
    waitingCount: changeGroups.length,
    isMemoryOnly: false,
  };
  let isUndone = false;

  const undoBatches = (): void => {
    isUndone = true;
    undoActions.forEach((action) => action.onPress());
  };

  const reportProgress = (): void => {
    if (isUndone || getUserId() !== userId) return;
    const undoAction = undoActions.size > 0 ? { label: 'Undo', onPress: undoBatches } : undefined;
    notify(describeBulkProgress(progress, describeResult), undoAction);
  };

  const saveBatch = async (batch: Change[]): Promise<void> => {
    const applicationCount = batch.filter(
      ({ path }) => path === collections.applications.path,
    ).length;
    const result = await enqueueChanges(batch);
    if (result.status === 'waiting' && result.isMemoryOnly) progress.isMemoryOnly = true;
    const { status } = result.status === 'waiting' ? await result.outcome : result;
    progress.waitingCount -= applicationCount;
    if (status === 'saved') {
      progress.savedCount += applicationCount;
    } else {
      progress.refusedCount += applicationCount;
      undoActions.delete(batch);
    }
  };

  const resumeListeners = pauseListeners(batches.length > 1 ? batches.flat() : []);
  const timer = setTimeout(reportProgress, CONFIRMATION_TIMEOUT_MS);
  await Promise.all(batches.map(saveBatch));
  clearTimeout(timer);
  resumeListeners();
  reportProgress();
}
