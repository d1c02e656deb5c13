import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { checkFileSize } from '../../domain/importing/files/limits';
import type { PickedFile } from '../../domain/importing/files/pickedFile';

/**
 * Empty when the user cancels. Every type is offered, because Android's providers label CSV and
 * JSON files in many ways and would grey them out.
 */
export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  const copies = (assets ?? []).map(({ name, uri }) => ({ name, copy: new File(uri) }));
  try {
    for (const { name, copy } of copies) checkFileSize(name, copy.size);
    return await Promise.all(
      copies.map(async ({ name, copy }) => ({ name, bytes: await copy.bytes() })),
    );
  } finally {
    // The picker's copy can hold private things that we never read, such as LinkedIn messages.
    for (const { copy } of copies) if (copy.exists) copy.delete();
  }
}
