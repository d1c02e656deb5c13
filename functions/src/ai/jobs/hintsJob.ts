import { deleteRecord, insertRecord } from '@/domain/records/changes';
import { collections } from '@/domain/records/collections';
import type { JobRequest } from '@/types/ai.types';
import type { Change } from '@/types/records.types';
import type { AiHint } from '@/types/tailoring.types';
import type { UserRecords } from '../../userRecords';
import type { Job } from './job';
import { readRoleContext } from './roleContext';
import { writeHints } from './writeHints';

/** Replaces the application's hints, and deletes the run that wrote the earlier ones. */
async function readHintChanges(
  records: UserRecords,
  applicationId: string,
  hints: readonly AiHint[],
): Promise<Change[]> {
  const collection = collections.aiHints(applicationId);
  const [storedHints, runs] = await Promise.all([
    records.readCollection(collection),
    records.readCollection(collections.tailorRuns),
  ]);
  const outdatedHints = storedHints.filter(({ id }) => !hints.some((hint) => hint.id === id));
  const earlierRuns = runs.filter(
    (run) =>
      run.job === 'refineHints' && run.applicationId === applicationId && run.state !== 'pending',
  );
  return [
    ...earlierRuns.map((run) => deleteRecord(collections.tailorRuns, run)),
    ...outdatedHints.map((hint) => deleteRecord(collection, hint)),
    ...hints.map((hint) => insertRecord(collection, hint)),
  ];
}

/** Stores hints and nothing else: a row's label always comes from the keyword rule. */
export function createHintsJob({ runId, applicationId }: JobRequest<'refineHints'>): Job {
  return {
    run: { id: runId, job: 'refineHints', mode: 'assess' },
    // A second run would overwrite the hints that the first was charged for.
    lockKey: `refineHints/${applicationId}`,
    readApplicationId: async (records) =>
      (await records.readRecord(collections.applications, applicationId))?.id,

    async perform(records, askModel) {
      const { hints, leftOut } = await writeHints(
        askModel,
        await readRoleContext(records, applicationId),
      );
      if (hints.length === 0) return { leftOut, failure: 'unusable' };
      return {
        leftOut,
        readChanges: (transaction) => readHintChanges(transaction, applicationId, hints),
      };
    },
  };
}
