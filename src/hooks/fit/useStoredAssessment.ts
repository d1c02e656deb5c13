import { useEffect, useRef } from 'react';
import { buildAssessmentChanges } from '../../domain/fit/assessmentChanges';
import { collections } from '../../domain/records/collections';
import { newId } from '../../services/device/newId';
import type { AssessmentRow } from '../../types/fit.types';
import { useRecords } from '../useRecords';
import { useSave } from '../useSave';

/** Stores each new result of the keyword rule as the application's assessment. */
export function useStoredAssessment(applicationId: string, rows: readonly AssessmentRow[]): void {
  const stored = useRecords(collections.assessments(applicationId)).value;
  const { save, blocked } = useSave();

  // Once for each result, so that two devices that disagree never answer each other for ever.
  const offered = useRef<readonly AssessmentRow[]>(undefined);
  useEffect(() => {
    if (!stored || blocked || offered.current === rows) return;
    offered.current = rows;
    const changes = buildAssessmentChanges({ id: newId(), applicationId, rows, stored });
    if (changes.length > 0) void save(changes, { isOptimistic: true });
  }, [applicationId, rows, stored, blocked, save]);
}
