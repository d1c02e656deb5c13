import * as v from 'valibot';
import { buildVersionChanges, listExpiredVersions } from '../domain/cv/versions';
import { deleteRecord } from '../domain/records/changes';
import { collections } from '../domain/records/collections';
import { newId } from '../services/device/newId';
import type { Cv } from '../types/cv.types';
import { cvVersionSchema, type VersionReason, type VersionSummary } from '../types/cvVersion.types';
import type { Change } from '../types/records.types';
import { now } from '../utils/days';
import { getLoadedRecords, readRecord } from './records';
import { enqueueChanges } from './writes';

/** Several open screens can watch one history, and only one of them should delete a version. */
const idsBeingDeleted = new Set<string>();

/** The writes that keep `cv` as a version. It makes no request. A CV over its limits has none. */
export function getVersionChanges(cv: Cv, reason: VersionReason): Change[] {
  const summaries = getLoadedRecords(collections.versionSummaries(cv.id));
  const changes = buildVersionChanges(cv, { id: newId(), reason, createdAt: now() }, summaries);
  return changes.length > 0 && v.is(cvVersionSchema, cv) ? changes : [];
}

export function saveVersion(cv: Cv, reason: VersionReason): void {
  const changes = getVersionChanges(cv, reason);
  if (changes.length > 0) void enqueueChanges(changes);
}

async function deleteVersion(cvId: string, summary: VersionSummary): Promise<void> {
  idsBeingDeleted.add(summary.id);
  try {
    const version = await readRecord(collections.versions(cvId), summary.id);
    await enqueueChanges([
      ...(version ? [deleteRecord(collections.versions(cvId), version)] : []),
      deleteRecord(collections.versionSummaries(cvId), summary),
    ]);
  } finally {
    idsBeingDeleted.delete(summary.id);
  }
}

/** Never rejects: a version that cannot be read now is deleted by a later call. */
export async function deleteExpiredVersions(
  cvId: string,
  summaries: readonly VersionSummary[],
): Promise<void> {
  const expired = listExpiredVersions(summaries).filter(({ id }) => !idsBeingDeleted.has(id));
  await Promise.allSettled(expired.map((summary) => deleteVersion(cvId, summary)));
}
