import { decodeJson } from '../importing/files/decodeText';
import { fileTypeOf } from '../importing/files/fileType';
import { ImportError } from '../importing/files/importError';
import type { PickedFile } from '../importing/files/pickedFile';
import { isBackup } from './backup';
import { readBackup, type BackupReading } from './readBackup';

/** Our own JSON download, if that is what the user chose. */
export function backupIn(files: readonly PickedFile[]): BackupReading | undefined {
  const json = files
    .filter((file) => fileTypeOf(file) === 'json')
    .map(decodeJson)
    .find(isBackup);
  if (!json) return undefined;
  if (files.length > 1)
    throw new ImportError(
      'Choose a Meritfolio download by itself, and the other files afterwards.',
    );
  return readBackup(json);
}
