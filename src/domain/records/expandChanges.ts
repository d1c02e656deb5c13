// Completes the changes that depend on records which the device may not hold.
import type { Application } from '../../types/application.types';
import type { CvSummary } from '../../types/cv.types';
import type {
  Change,
  CollectionDefinition,
  Expansion,
  Identified,
} from '../../types/records.types';
import type { TailorRun } from '../../types/tailoring.types';
import { assumeLatestCopies } from '../sent/markSent';
import { buildRunDeletion, selectApplicationRuns } from '../tailoring/runRemoval';
import { deleteRecord, replaceRecord, updateRecord } from './changes';
import { collections, getCollectionKey, listDependentCollections } from './collections';

/** Resolves with what the server has confirmed. */
export type RecordReader = <Item extends Identified>(
  collection: CollectionDefinition<Item>,
) => Promise<Item[]>;

type Expander = (change: Change, readRecords: RecordReader) => Promise<Change[]>;

async function readDependentDeletions(
  owner: CollectionDefinition,
  id: string,
  readRecords: RecordReader,
): Promise<Change[]> {
  const deletions = listDependentCollections(owner, id).map(async (dependent) =>
    (await readRecords(dependent)).map((record) => deleteRecord(dependent, record)),
  );
  return (await Promise.all(deletions)).flat();
}

async function readRunDeletions(runs: TailorRun[], readRecords: RecordReader): Promise<Change[]> {
  const deletions = runs.map(async (run) =>
    buildRunDeletion(run, await readRecords(collections.suggestions(run.id))),
  );
  return (await Promise.all(deletions)).flat();
}

/** Its CVs stay, unlinked. */
const deleteApplication: Expander = async (change, readRecords) => {
  const [dependentDeletions, summaries, runs] = await Promise.all([
    readDependentDeletions(collections.applications, change.id, readRecords),
    readRecords(collections.cvSummaries),
    readRecords(collections.tailorRuns),
  ]);
  const linkedCvs = await Promise.all(
    summaries
      .filter(({ applicationId }) => applicationId === change.id)
      .map(({ id }) => readRecords({ ...collections.cvs, onlyId: id })),
  );
  return [
    change,
    ...dependentDeletions,
    ...(await readRunDeletions(selectApplicationRuns(runs, change.id), readRecords)),
    ...linkedCvs
      .flat()
      .map((cv) => updateRecord(collections.cvs, cv, { applicationId: undefined })),
  ];
};

/** The base may be the CV's summary. If the CV has changed since, that base has the delete refused. */
const deleteCv: Expander = async (change, readRecords) => {
  const [[cv], dependentDeletions, runs] = await Promise.all([
    readRecords({ ...collections.cvs, onlyId: change.id }),
    readDependentDeletions(collections.cvs, change.id, readRecords),
    readRecords(collections.tailorRuns),
  ]);
  const isUnchanged = cv?.updatedAt === (change.base as CvSummary).updatedAt;
  return [
    isUnchanged ? deleteRecord(collections.cvs, cv) : change,
    ...dependentDeletions,
    ...(await readRunDeletions(
      runs.filter(({ cvId }) => cvId === change.id),
      readRecords,
    )),
  ];
};

const assumeSentCopies: Expander = async ({ id, base, record }, readRecords) => {
  const [application, moved] = [base, record] as [Application, Application];
  const sentFields = assumeLatestCopies(application, await readRecords(collections.sent(id)));
  return [replaceRecord(collections.applications, application, { ...moved, ...sentFields })];
};

const EXPANDERS: Record<Expansion, Expander> = { deleteApplication, deleteCv, assumeSentCopies };

export function needsExpansion(changes: readonly Change[]): boolean {
  return changes.some(({ expansion }) => expansion);
}

/** Reads each collection once, however many of `changes` need it. */
export async function expandChanges(
  changes: readonly Change[],
  readRecords: RecordReader,
): Promise<Change[]> {
  const reads = new Map<string, Promise<Identified[]>>();
  const readCachedRecords = <Item extends Identified>(
    collection: CollectionDefinition<Item>,
  ): Promise<Item[]> => {
    const key = getCollectionKey(collection);
    if (!reads.has(key)) reads.set(key, readRecords(collection));
    return reads.get(key) as Promise<Item[]>;
  };
  const expanded = changes.map(async ({ expansion, ...change }) =>
    expansion ? EXPANDERS[expansion](change, readCachedRecords) : [change],
  );
  return (await Promise.all(expanded)).flat();
}
