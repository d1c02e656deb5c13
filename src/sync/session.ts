import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import {
  ACCOUNT_DELETED,
  NO_ACCOUNT,
  NO_CONNECTION,
  SIGN_OUT_CAUSES,
  type SignInProblem,
} from '../domain/auth/signInProblems';
import { collections, getCollectionKey } from '../domain/records/collections';
import { eraseCachedFiles } from '../services/files/exportFile';
import { callServer } from '../services/firebase/callServer';
import { createDatabase } from '../services/firebase/database';
import { endSignIn, watchSignIn } from '../services/firebase/identity';
import {
  findStoredUserIds,
  getKeyPrefix,
  getUserPrefix,
  readRow,
  removeRows,
  writeRow,
} from '../services/storage/deviceRows';
import { clearFeedback } from '../store/feedbackStore';
import { useRecordsStore } from '../store/recordsStore';
import { getUserId, setSession, useSessionStore } from '../store/sessionStore';
import { accountStatusSchema } from '../types/account.types';
import { startEngine, stopEngine } from './currentEngine';
import { loadPreferences } from './preferences';

/** Who was last signed in. Firebase asks the network before it says, and the cache need not wait. */
const MEMBER_KEY = 'meritfolio:member';

let stopWatchingAccount: (() => void) | undefined;
/** The user whose account this device has asked the server to delete. */
let deletingUserId: string | undefined;

async function openSession(userId: string): Promise<void> {
  const [engine] = await Promise.all([
    startEngine(userId),
    writeRow(AsyncStorage, MEMBER_KEY, userId),
  ]);
  setSession({ phase: 'member', userId });
  const account = collections.account(userId);
  engine.subscriptions.subscribe(collections.applications);
  engine.subscriptions.subscribe(account);
  stopWatchingAccount = useRecordsStore.subscribe(({ [getCollectionKey(account)]: state }) => {
    // Only the server, never the cache, can say that the account is gone.
    if (state?.isLive && state.records?.length === 0 && !state.problems?.[userId]) {
      void signOut(userId === deletingUserId ? ACCOUNT_DELETED : SIGN_OUT_CAUSES.deleted);
    }
  });
}

/** Drafts and waiting writes stay: a sign-in that merely expired must not cost the user their text. */
async function closeSession(problem?: SignInProblem): Promise<void> {
  const userId = getUserId();
  stopWatchingAccount?.();
  clearFeedback();
  setSession({ phase: 'visitor', problem });
  if (!userId) return;
  await stopEngine();
  await Promise.allSettled([
    writeRow(AsyncStorage, MEMBER_KEY, undefined),
    removeRows(AsyncStorage, getKeyPrefix(userId, 'cache')),
    Promise.resolve().then(eraseCachedFiles),
  ]);
}

/** Signs out and erases all that the device holds of the user. */
export async function signOut(problem?: SignInProblem): Promise<void> {
  const userId = getUserId();
  await Promise.allSettled([
    closeSession(problem).then(() =>
      userId ? removeRows(AsyncStorage, getUserPrefix(userId)) : undefined,
    ),
    endSignIn(),
  ]);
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

/**
 * Auth ends a sign-in without giving the cause, so the server is asked. The text of an account that
 * is disabled or deleted is erased.
 */
async function checkSignedOutAccount(userId: string): Promise<SignInProblem> {
  const response = await callServer('getAccountStatus', { userId }).catch(() => undefined);
  if (!v.is(accountStatusSchema, response)) return SIGN_OUT_CAUSES.unknown;
  if (response !== 'active') await removeRows(AsyncStorage, getUserPrefix(userId));
  return SIGN_OUT_CAUSES[response];
}

async function handleRemoteSignOut(userId: string): Promise<void> {
  // A sign-out in another tab of this browser has erased the user's rows already.
  const wasErased = !(await findStoredUserIds(AsyncStorage)).includes(userId);
  await closeSession(SIGN_OUT_CAUSES.unknown);
  const cause = await checkSignedOutAccount(userId);
  if (useSessionStore.getState().problem !== SIGN_OUT_CAUSES.unknown) return;
  setSession({
    phase: 'visitor',
    problem: wasErased && cause === SIGN_OUT_CAUSES.active ? SIGN_OUT_CAUSES.otherTab : cause,
  });
}

// Anyone with the API key can make a sign-in. Only the server makes an account record.
async function verifyAccount(userId: string): Promise<void> {
  setSession({ phase: 'verifying' });
  const problem = await createDatabase(userId)
    .readDocument({ path: collections.account(userId).path, id: userId })
    .then(
      (account) => (account ? undefined : NO_ACCOUNT),
      () => NO_CONNECTION,
    );
  await (problem ? signOut(problem) : openSession(userId));
}

async function handleAuthChange(signedInUserId: string | undefined): Promise<void> {
  const { phase, userId } = useSessionStore.getState();
  if (signedInUserId ? signedInUserId === userId : phase === 'visitor') return;
  if (!signedInUserId) return userId ? handleRemoteSignOut(userId) : closeSession();
  if (userId) await closeSession();
  await verifyAccount(signedInUserId);
}

export async function startSession(): Promise<void> {
  const [lastUserId] = await Promise.all([
    readRow(AsyncStorage, MEMBER_KEY, v.string()),
    loadPreferences(),
  ]);
  if (lastUserId) await openSession(lastUserId);
  watchSignIn((signedInUserId) => void handleAuthChange(signedInUserId));

  const storedUserIds = await findStoredUserIds(AsyncStorage).catch(() => []);
  for (const userId of storedUserIds) if (userId !== lastUserId) void checkSignedOutAccount(userId);
}
