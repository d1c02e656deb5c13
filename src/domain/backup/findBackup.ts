import { ImportError } from '../importing/files/importError';
import { isBackup } from './backup';
import { readBackup, type BackupReading } from './readBackup';

/** Reads our own JSON download, if it is among the results of `decodeJsonFiles`. */
export function findBackup(decodedFiles: readonly unknown[]): BackupReading | undefined {
  const json = decodedFiles.find(isBackup);
  if (!json) return undefined;
  if (decodedFiles.length > 1)
    throw new ImportError(
      'Choose a Meritfolio download by itself, and the other files afterwards.',
    );
  return readBackup(json);
}
