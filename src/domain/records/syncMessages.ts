// Everything that the app says about saving.
import type { Refusal, SaveResult } from '../../types/writes.types';
import { countOf } from '../../utils/text';

export interface SyncStatus {
  isOffline: boolean;
  waitingCount: number;
  refusedCount: number;
  isStorageFull: boolean;
  hasUnfinishedImport: boolean;
  /** Records that the offline cache had no room for. */
  omittedCount: number;
  unreadableCount: number;
  /** An unreadable record is in a newer format. */
  needsUpdate: boolean;
}

const REFUSAL_MESSAGES = {
  conflict: 'Not saved, because the same part was changed on another device.',
  deleted: 'Not saved, because this was deleted on another device.',
  parentDeleted: 'Not saved, because what it belongs to was deleted.',
  changedSince: 'Not deleted, because it was changed on another device.',
  unreadable:
    'Not saved, because this version of the app can’t read what is stored. Update the app.',
  denied: 'That could not be saved, and nothing was changed. Please try again.',
  error: 'Something went wrong, and nothing was changed. Please try again.',
};

export function describeRefusal(refusal: Refusal): string {
  return refusal.reason === 'invalid' ? refusal.message : REFUSAL_MESSAGES[refusal.reason];
}

export function describeWaiting(isMemoryOnly: boolean): string {
  return isMemoryOnly
    ? 'Not saved yet, and this device has no room to keep it. Leave the app open until the connection returns.'
    : 'Not saved yet. It is kept on this device, and goes through when the connection returns.';
}

/** Undefined for a save that the server has confirmed. */
export function describeSaveResult(result: SaveResult): string | undefined {
  switch (result.status) {
    case 'saved':
      return undefined;
    case 'offline':
      return 'You are offline, so nothing was changed.';
    case 'refused':
      return describeRefusal(result.refusal);
    case 'waiting':
      return describeWaiting(result.isMemoryOnly);
  }
}

/** The banner's sentences, apart from its offline heading. */
export function listStatusMessages(status: SyncStatus): string[] {
  const { isOffline, waitingCount, refusedCount, omittedCount, unreadableCount } = status;
  const unreadableCause = status.needsUpdate ? 'without updating the app' : 'because of damage';
  return [
    refusedCount > 0 && `${countOf(refusedCount, 'change')} could not be saved.`,
    waitingCount > 0 && `${countOf(waitingCount, 'change is', 'changes are')} waiting to be saved.`,
    status.hasUnfinishedImport && 'An import has not finished.',
    status.isStorageFull &&
      'This device has no room for unsaved text. Leave the app open until it is saved.',
    isOffline &&
      omittedCount > 0 &&
      `${countOf(omittedCount, 'older record')} did not fit on this device.`,
    unreadableCount > 0 &&
      `${countOf(unreadableCount, 'record')} can’t be shown ${unreadableCause}. Nothing was deleted.`,
  ].filter((message) => message !== false);
}
