import { getCollectionAt } from '../../domain/records/collections';
import { readLaterWritingDeletions } from '../../domain/records/laterWriting';
import { getRequiredParents, planWrite } from '../../domain/records/planWrite';
import { parseDocument } from '../../domain/records/storedFormat';
import type { DocumentWrite, ErrorLogger } from '../../types/database.types';
import type { PendingWrite, WriteOutcome } from '../../types/writes.types';
import { codeOf } from '../../utils/errors';
import { sameJson } from '../../utils/sameJson';
import { isRejection } from './connectionMonitor';
import type { LocalStore } from './localStore';
import type { RemoteStore } from './remoteStore';

interface Context {
  local: LocalStore;
  remote: RemoteStore;
  logError: ErrorLogger;
}

/** Reads what `write` depends on from the server. */
async function refreshRecords({ local, remote }: Context, write: PendingWrite): Promise<void> {
  await Promise.all(
    [...write.changes, ...getRequiredParents(write)].map(({ path, id }) => {
      const collection = { ...getCollectionAt(path), onlyId: id };
      return local.replaceRecords(collection, () => remote.readCollection(collection));
    }),
  );
}

/** Resolves true, with its records read, if the server has applied `write`. */
async function confirmByReceipt(context: Context, write: PendingWrite): Promise<boolean> {
  const isApplied = (await context.remote.readReceipt(write.id)) !== undefined;
  if (isApplied) await refreshRecords(context, write);
  return isApplied;
}

function storeConfirmed(local: LocalStore, writes: readonly DocumentWrite[]): void {
  for (const path of new Set(writes.map((write) => write.path))) {
    const collection = getCollectionAt(path);
    // A listener may have reported the same revision already, and only its copy has the server's time.
    const documents = writes.filter(
      (write) => write.path === path && write.fields.revision !== local.findStored(write)?.revision,
    );
    local.mergeRecords(
      path,
      documents.map((document) => parseDocument(collection, document)),
    );
  }
}

async function commitOnCurrentRecords(
  context: Context,
  write: PendingWrite,
): Promise<WriteOutcome> {
  const { local, remote } = context;
  let plan = planWrite(write, local.findStored);
  for (;;) {
    let rejection: unknown;
    if (!plan.refusal) {
      try {
        await remote.commitOnce(write.id, plan.writes, getRequiredParents(write)[0]);
        storeConfirmed(local, plan.writes);
        return { status: 'saved' };
      } catch (error) {
        if (!isRejection(error)) throw error;
        rejection = error;
      }
    }
    // A refusal or a denial is final only if the server's own records give the same plan.
    await refreshRecords(context, write);
    // Read last: otherwise the records could hold this very write, and look like another device's.
    if (await confirmByReceipt(context, write)) return { status: 'saved' };
    const previousPlan = plan;
    plan = planWrite(write, local.findStored);
    if (plan.refusal) return { status: 'refused', refusal: plan.refusal };
    if (sameJson(plan, previousPlan)) throw rejection;
  }
}

/** A delete takes what was written during its wait only if the user says so. */
async function commitUnlessChangedSince(
  context: Context,
  write: PendingWrite,
): Promise<WriteOutcome> {
  const laterDeletions = await readLaterWritingDeletions(write.changes, (collection) =>
    context.remote.readDocuments(collection),
  );
  if (laterDeletions.length > 0 && !write.isForced) {
    if (await confirmByReceipt(context, write)) return { status: 'saved' };
    return { status: 'refused', refusal: { reason: 'changedSince' } };
  }
  const missingDeletions = laterDeletions.filter(
    ({ path, id }) => !write.changes.some((change) => change.path === path && change.id === id),
  );
  return commitOnCurrentRecords(context, {
    ...write,
    changes: [...write.changes, ...missingDeletions],
  });
}

/** Applies `write` at most once. Rejects if the outcome is unknown; it is then safe to call again. */
export async function sendWrite(
  context: Context,
  write: PendingWrite,
  isRetry: boolean,
): Promise<WriteOutcome> {
  try {
    // A failed request may have been applied, and its receipt is far smaller than a second upload.
    if (isRetry && (await confirmByReceipt(context, write))) return { status: 'saved' };
    return await commitUnlessChangedSince(context, write);
  } catch (error) {
    if (!isRejection(error)) throw error;
    context.logError(`The server rejected the write ${write.id}.`, error);
    const reason = codeOf(error) === 'permission-denied' ? 'denied' : 'error';
    return { status: 'refused', refusal: { reason } };
  }
}
