import type { Change } from '../../types/records.types';
import type { Suggestion, TailorRun } from '../../types/tailoring.types';
import { deleteRecord } from '../records/changes';
import { collections } from '../records/collections';

/** A pending run belongs to the server, which removes it on finding that its CV has gone. */
export function runRemovalChanges(run: TailorRun, suggestions: readonly Suggestion[]): Change[] {
  if (run.state === 'pending') return [];
  return [
    ...suggestions.map((suggestion) => deleteRecord(collections.suggestions(run.id), suggestion)),
    deleteRecord(collections.tailorRuns, run),
  ];
}
