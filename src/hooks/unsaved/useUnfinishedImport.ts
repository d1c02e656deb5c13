import { useUnsavedStore } from '../../store/unsavedStore';
import { dismissUnfinishedImport } from '../../sync/writes';

/** Returns undefined unless an import was under way when the app last closed. */
export function useUnfinishedImport(): { dismissImport: () => void } | undefined {
  const hasUnfinishedImport = useUnsavedStore((state) => state.hasUnfinishedImport);
  return hasUnfinishedImport ? { dismissImport: dismissUnfinishedImport } : undefined;
}
