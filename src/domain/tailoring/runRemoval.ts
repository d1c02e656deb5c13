import type { Change, Identified } from '../../types/records.types';
import type { TailorRun } from '../../types/tailoring.types';
import { remove } from '../records/changes';
import { collections } from '../records/collections';

/** A pending run belongs to the server, which removes it on finding that its CV has gone. */
export function runRemovalChanges(run: TailorRun, suggestions: readonly Identified[]): Change[] {
  if (run.state === 'pending') return [];
  return [
    ...suggestions.map(({ id }) => remove(collections.suggestions(run.id), id)),
    remove(collections.tailorRuns, run.id),
  ];
}
