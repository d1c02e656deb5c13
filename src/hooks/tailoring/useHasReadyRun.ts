import { collections } from '../../domain/records/collections';
import { useRecords } from '../useRecords';

/** Whether the CV may have undecided suggestions. It reads neither the CV nor the suggestions. */
export function useHasReadyRun(cvId: string): boolean {
  return (
    useRecords(collections.tailorRuns).value?.some(
      (run) => run.cvId === cvId && run.state === 'ready',
    ) ?? false
  );
}
