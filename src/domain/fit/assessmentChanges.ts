import type { Assessment, AssessmentRow } from '../../types/fit.types';
import type { Change } from '../../types/records.types';
import { now } from '../../utils/days';
import { sameJson } from '../../utils/sameJson';
import { deleteRecord, insertRecord } from '../records/changes';
import { collections } from '../records/collections';

function toStoredRows(rows: readonly AssessmentRow[]): AssessmentRow[] {
  return rows.map(({ requirement, coverage, evidenceIds, hint }) => ({
    requirement,
    coverage,
    evidenceIds,
    ...(hint && { hint }),
  }));
}

interface Outcome {
  id: string;
  applicationId: string;
  rows: readonly AssessmentRow[];
  stored: readonly Assessment[];
}

/** Replaces an application's stored assessment. Nothing is written while the result stands. */
export function buildAssessmentChanges({ id, applicationId, rows, stored }: Outcome): Change[] {
  const result = toStoredRows(rows);
  if (stored.length === 1 && sameJson(stored[0]?.rows, result)) return [];
  const collection = collections.assessments(applicationId);
  const removals = stored.map((earlier) => deleteRecord(collection, earlier));
  if (rows.length === 0) return removals;
  return [insertRecord(collection, { id, createdAt: now(), rows: result }), ...removals];
}
