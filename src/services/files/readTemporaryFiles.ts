import { File } from 'expo-file-system';
import { checkFileSize } from '../../domain/importing/files/limits';
import type { PickedFile } from '../../domain/importing/files/pickedFile';

/** Reads the app's copies of picked or shared files, and deletes them. */
export async function readTemporaryFiles(
  files: readonly { name: string; uri: string }[],
): Promise<PickedFile[]> {
  const copies = files.map(({ name, uri }) => ({ name, copy: new File(uri) }));
  try {
    for (const { name, copy } of copies) checkFileSize(name, copy.size);
    return await Promise.all(
      copies.map(async ({ name, copy }) => ({ name, bytes: await copy.bytes() })),
    );
  } finally {
    // A copy can hold private data that is never read, such as LinkedIn messages.
    for (const { copy } of copies) if (copy.exists) copy.delete();
  }
}
