import type { Change } from '../../types/records.types';
import type { Suggestion } from '../../types/suggestion.types';
import type { TailorRun } from '../../types/tailoring.types';
import { deleteRecord } from '../records/changes';
import { collections } from '../records/collections';

/** A pending run belongs to the server, which removes it on finding that its CV has gone. */
export function buildRunDeletion(run: TailorRun, suggestions: readonly Suggestion[]): Change[] {
  if (run.state === 'pending') return [];
  return [
    ...suggestions.map((suggestion) => deleteRecord(collections.suggestions(run.id), suggestion)),
    deleteRecord(collections.tailorRuns, run),
  ];
}

/** The runs that are deleted with an application. Completed tailor runs stay with their CV. */
export function selectApplicationRuns(
  runs: readonly TailorRun[],
  applicationId: string,
): TailorRun[] {
  return runs.filter(
    (run) =>
      run.applicationId === applicationId && (run.job !== 'tailor' || run.state === 'failed'),
  );
}
