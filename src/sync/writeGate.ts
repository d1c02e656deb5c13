import { loadDatabase } from '../services/firebase/loadDatabase';
import { isOffline } from '../store/connectionStore';
import { getUserId } from '../store/sessionStore';
import type { Change, SaveResult } from '../types/records.types';
import { unlessSilent } from './connection';
import { showConfirmed } from './records';

async function send(userId: string, changes: readonly Change[]): Promise<'saved' | 'refused'> {
  try {
    const database = await loadDatabase();
    await database.write(userId, changes);
  } catch {
    return 'refused';
  }
  if (getUserId() === userId) showConfirmed(changes);
  return 'saved';
}

/**
 * The one way to write. Firestore would queue an offline write and show it as made, so the gate
 * refuses at once while offline, and says `saved` only when the server has.
 */
export async function commit(changes: readonly Change[]): Promise<SaveResult> {
  const userId = getUserId();
  if (!userId) return { status: 'refused' };
  if (isOffline()) return { status: 'offline' };
  const outcome = send(userId, changes);
  const status = await unlessSilent(outcome);
  return status ? { status } : { status: 'unconfirmed', outcome };
}
