import * as v from 'valibot';
import {
  ACCOUNT_DELETED,
  NO_ACCOUNT,
  NO_CONNECTION,
  type SignInProblem,
} from '../domain/auth/signInProblems';
import { getCollectionKey, collections } from '../domain/records/collections';
import { eraseCachedFiles } from '../services/files/exportFile';
import { callServer } from '../services/firebase/callServer';
import { endSignIn, watchSignIn } from '../services/firebase/identity';
import { loadDatabase } from '../services/firebase/loadDatabase';
import { readRow, writeRow } from '../services/storage/deviceRows';
import { eraseMirror } from '../services/storage/mirror';
import { useRecordsStore } from '../store/recordsStore';
import { getUserId, setSession, useSessionStore } from '../store/sessionStore';
import { watchConnection } from './connection';
import { eraseDrafts, loadDrafts } from './drafts';
import { loadPreferences } from './preferences';
import { closeCollections, watchCollection } from './records';

/** Who was last let in. Firebase asks the network before it says, and the mirror need not wait. */
const MEMBER_KEY = 'meritfolio:member';

let stopWatching: (() => void)[] = [];
/** The user whose account this device has asked the server to delete. */
let deletingUserId: string | undefined;

async function enter(userId: string): Promise<void> {
  await Promise.all([loadDrafts(userId), writeRow(MEMBER_KEY, userId)]);
  setSession({ phase: 'member', userId });
  const account = collections.account(userId);
  stopWatching = [
    watchConnection(),
    watchCollection(account),
    watchCollection(collections.applications),
    useRecordsStore.subscribe(({ [getCollectionKey(account)]: state }) => {
      // Only the server, never the cache, can say that the account is gone.
      if (state?.live && state.records?.length === 0)
        void signOut(userId === deletingUserId ? ACCOUNT_DELETED : NO_ACCOUNT);
    }),
  ];
}

/** Drafts stay: a sign-in that merely expired must not cost the user their text. */
async function leave(problem?: SignInProblem): Promise<void> {
  const userId = getUserId();
  for (const stop of stopWatching.splice(0)) stop();
  setSession({ phase: 'visitor', problem });
  if (!userId) return;
  closeCollections();
  await Promise.allSettled([
    writeRow(MEMBER_KEY, undefined),
    eraseMirror(userId),
    Promise.resolve().then(eraseCachedFiles),
    loadDatabase().then((database) => database.close()),
  ]);
}

/** Signs out and erases all that the device holds of the user. */
export async function signOut(problem?: SignInProblem): Promise<void> {
  const userId = getUserId();
  await Promise.allSettled([leave(problem), endSignIn(), userId && eraseDrafts(userId)]);
}

/**
 * Requires a recent reauthentication. The server deletes the account record first, so the account
 * listener usually signs out before the response arrives, and also when the response is lost.
 */
export async function deleteAccount(): Promise<void> {
  deletingUserId = getUserId();
  await callServer('deleteAccount', {});
  if (getUserId() === deletingUserId) await signOut(ACCOUNT_DELETED);
}

// Anyone with the API key can make a sign-in. Only the server makes an account record.
async function admit(userId: string): Promise<void> {
  setSession({ phase: 'verifying' });
  const accounts = await loadDatabase()
    .then((database) => database.read(userId, collections.account(userId)))
    .catch(() => undefined);
  if (accounts?.length) await enter(userId);
  else await signOut(accounts ? NO_ACCOUNT : NO_CONNECTION);
}

async function follow(signedIn: string | undefined): Promise<void> {
  const { phase, userId } = useSessionStore.getState();
  if (signedIn ? signedIn === userId : phase === 'visitor') return;
  if (userId || !signedIn) await leave();
  if (signedIn) await admit(signedIn);
}

export async function startSession(): Promise<void> {
  const [remembered] = await Promise.all([readRow(MEMBER_KEY, v.string()), loadPreferences()]);
  if (remembered) await enter(remembered);
  watchSignIn((signedIn) => void follow(signedIn));
}
