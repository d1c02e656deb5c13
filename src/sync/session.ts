import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import {
  ACCOUNT_DELETED,
  NO_ACCOUNT,
  NO_CONNECTION,
  SIGN_OUT_CAUSES,
  type SignInProblem,
} from '../domain/auth/signInProblems';
import { eraseCachedFiles } from '../services/files/exportFile';
import { endSignIn, watchSignIn } from '../services/firebase/identity';
import { prefetchFirestoreRequests } from '../services/firebase/prefetchFirestoreRequests';
import {
  findStoredUserIds,
  getKeyPrefix,
  getUserPrefix,
  readRow,
  removeRows,
  writeRow,
} from '../services/storage/deviceRows';
import { clearFeedback } from '../store/feedbackStore';
import { getUserId, setSession, useSessionStore } from '../store/sessionStore';
import type { MemberSync } from './memberSync';
import { loadPreferences } from './preferences';

/** Who was last signed in. Firebase asks the network before it says, and the cache need not wait. */
const MEMBER_KEY = 'meritfolio:member';
const LOAD_RETRY_DELAY_MS = 2000;

/** Set by `startSession`. It also loads the signed-in screens. */
let loadMemberSync: () => Promise<MemberSync>;
let memberSync: MemberSync | undefined;
/** The user whose account this device has asked the server to delete. */
let deletingUserId: string | undefined;

/** Downloads, in parallel, the code that the first list needs. A failed download is repeated on use. */
export function prefetchMemberCode(): void {
  void Promise.allSettled([loadMemberSync(), prefetchFirestoreRequests()]);
}

/** A download that fails must not end the sign-in, so it is repeated until it succeeds. */
async function loadMemberSyncWithRetry(userId: string): Promise<MemberSync> {
  for (;;) {
    try {
      return await loadMemberSync();
    } catch {
      setSession({ phase: 'member', userId, hasLoadFailed: true });
      await new Promise((resolve) => setTimeout(resolve, LOAD_RETRY_DELAY_MS));
    }
  }
}

async function openSession(userId: string): Promise<void> {
  const handleAccountDeleted = (): void =>
    void signOut(userId === deletingUserId ? ACCOUNT_DELETED : SIGN_OUT_CAUSES.deleted);
  memberSync = await loadMemberSyncWithRetry(userId);
  await Promise.all([
    memberSync.startSync(userId, handleAccountDeleted),
    writeRow(AsyncStorage, MEMBER_KEY, userId),
  ]);
  // A new sign-in has no cache, so the list's request starts before rendering occupies the thread.
  if (useSessionStore.getState().phase === 'verifying')
    await new Promise((resolve) => setTimeout(resolve));
  setSession({ phase: 'member', userId });
}

/** Drafts and waiting writes stay: a sign-in that merely expired must not cost the user their text. */
async function closeSession(problem?: SignInProblem): Promise<void> {
  const userId = getUserId();
  clearFeedback();
  setSession({ phase: 'visitor', problem });
  if (!userId) return;
  await memberSync?.stopSync();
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
  await (await loadMemberSync()).requestAccountDeletion();
  if (getUserId() === deletingUserId) await signOut(ACCOUNT_DELETED);
}

/**
 * Auth ends a sign-in without giving the cause, so the server is asked. The text of an account that
 * is disabled or deleted is erased.
 */
async function checkSignedOutAccount(userId: string): Promise<SignInProblem> {
  const status = await loadMemberSync()
    .then(({ readAccountStatus }) => readAccountStatus(userId))
    .catch(() => undefined);
  if (!status) return SIGN_OUT_CAUSES.unknown;
  if (status !== 'active') await removeRows(AsyncStorage, getUserPrefix(userId));
  return SIGN_OUT_CAUSES[status];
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
  const problem = await loadMemberSync()
    .then(({ hasAccount }) => hasAccount(userId))
    .then(
      (hasAccount) => (hasAccount ? undefined : NO_ACCOUNT),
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

export async function startSession(loadMemberApp: () => Promise<MemberSync>): Promise<void> {
  loadMemberSync = loadMemberApp;
  const [lastUserId] = await Promise.all([
    readRow(AsyncStorage, MEMBER_KEY, v.string()),
    loadPreferences(),
  ]);
  if (lastUserId) await openSession(lastUserId);
  watchSignIn((signedInUserId) => void handleAuthChange(signedInUserId));

  const storedUserIds = await findStoredUserIds(AsyncStorage).catch(() => []);
  for (const userId of storedUserIds) if (userId !== lastUserId) void checkSignedOutAccount(userId);
}
