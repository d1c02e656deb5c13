import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileDestination, OutgoingFile } from './exportFile.types';
import { saveToDevice } from './saveToDevice';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'outbox');
}

/** `Paths.join` leaves square brackets unescaped, and Android's `java.net.URI` rejects them. */
function getExportUri(fileName: string): string {
  return Paths.join(getExportDirectory(), fileName).replace(/[[\]]/g, encodeURIComponent);
}

/** Opens the share sheet. Neither iOS nor Android tells us what the user then chose. */
async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const file = new File(getExportUri(name));
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Resolves false if the user is known to have cancelled. */
export async function exportFile(
  file: OutgoingFile,
  destination: FileDestination,
): Promise<boolean> {
  if (destination === 'device') return saveToDevice(file);
  await shareFile(file);
  return true;
}

/** The receiving app may read a file long after the sheet closes, so files stay until sign-out. */
export function eraseCachedFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
