import type { Change, Identified } from '../../types/records.types';
import type { TailorRun } from '../../types/tailoring.types';
import { remove } from '../records/changes';
import { shelves } from '../records/shelves';

/** A pending run belongs to the server, which removes it on finding that its CV has gone. */
export function runRemovalChanges(run: TailorRun, suggestions: readonly Identified[]): Change[] {
  if (run.state === 'pending') return [];
  return [
    ...suggestions.map(({ id }) => remove(shelves.suggestions(run.id), id)),
    remove(shelves.tailorRuns, run.id),
  ];
}
