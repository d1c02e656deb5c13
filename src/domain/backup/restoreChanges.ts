import type { Cv } from '../../types/cv.types';
import type { Evidence } from '../../types/evidence.types';
import type { Change, CollectionDefinition, Identified } from '../../types/records.types';
import { insertRecord, replaceRecord, updateRecord } from '../records/changes';
import { collections, MAIN } from '../records/collections';
import type { AccountRecords, Backup } from './backup';
import { findDuplicateEvidence, collectIds, getItemKey, type BackupPart } from './backupItems';

/** The fields of any record that can name an evidence item. */
const REFERENCE_FIELD = /^key$|Ids?$/;

function replaceReferences<Value>(value: Value, newIds: ReadonlyMap<unknown, string>): Value {
  if (newIds.size === 0) return value;
  const replaceId = (id: unknown): unknown => newIds.get(id) ?? id;
  return JSON.parse(JSON.stringify(value), (name, part: unknown) => {
    if (!REFERENCE_FIELD.test(name)) return part;
    return Array.isArray(part) ? part.map(replaceId) : replaceId(part);
  }) as Value;
}

/**
 * Deleting a job or a CV clears the links to it. Returns the updates that set them again, each with
 * the path and id of the link's target.
 */
function listRelinkChanges(backup: Backup, stored: AccountRecords): [string, Change][] {
  const storedEvidence = new Map(stored.evidence.map((item) => [item.id, item]));
  const storedApplications = new Map(stored.applications.map((each) => [each.id, each]));
  const relinks: [string, Change][] = [];
  for (const item of backup.evidence) {
    const current = storedEvidence.get(item.id);
    const experienceId = item.kind === 'achievement' && item.experienceId;
    if (!experienceId || current?.kind !== 'achievement' || current.experienceId) continue;
    relinks.push([
      `${collections.evidence.path}/${experienceId}`,
      updateRecord(collections.evidence, current, { experienceId }),
    ]);
  }
  for (const { id, cvId } of backup.applications) {
    const current = storedApplications.get(id);
    if (!cvId || !current || current.cvId) continue;
    relinks.push([
      `${collections.cvs.path}/${cvId}`,
      updateRecord(collections.applications, current, { cvId }),
    ]);
  }
  return relinks;
}

/** The ticked records that are not stored already. */
export function selectRestoredRecords(
  backup: Backup,
  stored: AccountRecords,
  tickedKeys: ReadonlySet<string>,
): Backup {
  const selectRecords = <Item extends Identified>(
    part: Exclude<BackupPart, 'profile'>,
    records: readonly Item[],
  ): Item[] => {
    const storedIds = collectIds(stored[part]);
    return records.filter(
      (record) => tickedKeys.has(getItemKey(part, record)) && !storedIds.has(record.id),
    );
  };
  const evidence = selectRecords('evidence', backup.evidence);
  const evidenceIds = collectIds([...stored.evidence, ...evidence]);
  // What rested on an item that stays out follows the same item as the user entered it again.
  const originalIds = new Map(
    [...findDuplicateEvidence(backup, stored)].filter(([id]) => !evidenceIds.has(id)),
  );
  const unlinkFromMissingJob = (item: Evidence): Evidence =>
    item.kind === 'achievement' && !evidenceIds.has(item.experienceId ?? '')
      ? { ...item, experienceId: undefined }
      : item;

  const dependents = new Map(replaceReferences([...backup.dependents], originalIds));
  for (const [targetKey, change] of listRelinkChanges(backup, stored))
    dependents.set(targetKey, [...(dependents.get(targetKey) ?? []), change]);

  return {
    profile:
      backup.profile && tickedKeys.has(getItemKey('profile', backup.profile))
        ? backup.profile
        : undefined,
    evidence: replaceReferences(evidence, originalIds).map(unlinkFromMissingJob),
    applications: selectRecords('applications', backup.applications),
    cvs: replaceReferences(selectRecords('cvs', backup.cvs), originalIds),
    dependents,
  };
}

/** The stored tailored CVs that lost their link when a restored application was deleted. */
export function listCvIdsToRelink(restored: Backup, stored: AccountRecords): string[] {
  const linkedIds = new Set(restored.applications.map(({ cvId }) => cvId));
  return stored.cvs
    .filter(
      ({ id, kind, applicationId }) => kind === 'tailored' && !applicationId && linkedIds.has(id),
    )
    .map(({ id }) => id);
}

function buildProfileChanges({ profile }: Backup, stored: AccountRecords): Change[][] {
  if (!profile) return [];
  const record = { ...profile, id: MAIN };
  return [
    [
      stored.profile
        ? replaceRecord(collections.profile, stored.profile, record)
        : insertRecord(collections.profile, record),
    ],
  ];
}

/**
 * The writes that bring back `restored`, in groups that are each saved whole. A link is kept only
 * if both of its ends will be stored.
 */
export function buildRestoreChanges(
  restored: Backup,
  stored: AccountRecords,
  cvsToRelink: readonly Cv[],
): Change[][] {
  const cvIds = collectIds([...stored.cvs, ...restored.cvs]);
  const applicationIds = collectIds([...stored.applications, ...restored.applications]);
  const unlinkedCvs = new Map(cvsToRelink.map((cv) => [cv.id, cv]));

  const insertWithDependents = <Item extends Identified>(
    collection: CollectionDefinition<Item>,
    record: Item,
  ): Change[] => [
    insertRecord(collection, record),
    ...(restored.dependents.get(`${collection.path}/${record.id}`) ?? []),
  ];

  const cvGroups = restored.cvs.map((cv) =>
    insertWithDependents(
      collections.cvs,
      applicationIds.has(cv.applicationId ?? '') ? cv : { ...cv, applicationId: undefined },
    ),
  );

  const applicationGroups = restored.applications.map((application) => {
    const { id, cvId = '' } = application;
    const changes = insertWithDependents(
      collections.applications,
      cvIds.has(cvId) ? application : { ...application, cvId: undefined },
    );
    const cv = unlinkedCvs.get(cvId);
    unlinkedCvs.delete(cvId);
    return cv ? [...changes, updateRecord(collections.cvs, cv, { applicationId: id })] : changes;
  });

  return [
    ...buildProfileChanges(restored, stored),
    ...restored.evidence.map((item) => insertWithDependents(collections.evidence, item)),
    ...cvGroups,
    ...applicationGroups,
  ];
}
