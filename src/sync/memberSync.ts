// The part of the session that needs the engine or the server, which the first load lacks.
import * as v from 'valibot';
import { collections, getCollectionKey } from '../domain/records/collections';
import { callServer } from '../services/firebase/callServer';
import { createDatabase } from '../services/firebase/database';
import { useRecordsStore } from '../store/recordsStore';
import { accountStatusSchema, type AccountStatus } from '../types/account.types';
import { startEngine, stopEngine } from './currentEngine';

let unsubscribers: (() => void)[] = [];

async function hasAccount(userId: string): Promise<boolean> {
  const address = { path: collections.account(userId).path, id: userId };
  return (await createDatabase(userId).readDocument(address)) !== undefined;
}

async function readAccountStatus(userId: string): Promise<AccountStatus> {
  return v.parse(accountStatusSchema, await callServer('getAccountStatus', { userId }));
}

async function requestAccountDeletion(): Promise<void> {
  await callServer('deleteAccount', {});
}

async function startSync(userId: string, onDeletionDetected: () => void): Promise<void> {
  const { subscriptions } = await startEngine(userId);
  const account = collections.account(userId);

  // The first listener loads the full Firestore SDK, which would compete with the list's download.
  const stopWatchingList = useRecordsStore.subscribe((statesByKey) => {
    const state = statesByKey[getCollectionKey(collections.applications)];
    if (!state?.records && !state?.hasFailed) return;
    stopWatchingList();
    subscriptions.subscribe(account);
  });
  const stopWatchingAccount = useRecordsStore.subscribe((statesByKey) => {
    const state = statesByKey[getCollectionKey(account)];
    // Only the server, never the cache, can say that the account is gone.
    if (state?.isLive && state.records?.length === 0 && !state.problems?.[userId])
      onDeletionDetected();
  });
  unsubscribers = [stopWatchingList, stopWatchingAccount];
  subscriptions.subscribe(collections.applications);
}

/** Resolves once nothing more will be written to the device. */
function stopSync(): Promise<void> {
  for (const unsubscribe of unsubscribers) unsubscribe();
  return stopEngine();
}

export const memberSync = {
  hasAccount,
  readAccountStatus,
  requestAccountDeletion,
  startSync,
  stopSync,
};

export type MemberSync = typeof memberSync;
