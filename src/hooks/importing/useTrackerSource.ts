import { findBackup } from '../../domain/backup/findBackup';
import type { BackupReading } from '../../domain/backup/readBackup';
import type { OpenTracker } from '../../domain/importing/tracker/openTracker';
import { useIncomingShare } from '../sharing/useIncomingShare';
import { useImportSource, type ImportSource } from './useImportSource';

type TrackerSource =
  { kind: 'tracker'; tracker: OpenTracker } | { kind: 'backup'; reading: BackupReading };

/** Reads the chosen files as the app's own JSON download if they are one, and otherwise as a tracker. */
export function useTrackerSource(): ImportSource<TrackerSource> {
  const source = useImportSource<TrackerSource>((files, readers) => {
    const reading = findBackup(readers.decodeJsonFiles(files));
    if (reading) return { kind: 'backup', reading };
    return { kind: 'tracker', tracker: readers.openTracker(files) };
  });
  useIncomingShare('/import/applications', {
    hasUnsavedWork: () => source.found !== undefined,
    onShare: ({ files }) => source.parseFiles(Promise.resolve(files)),
  });
  return source;
}
