import { getDocumentAsync } from 'expo-document-picker';
import { checkFileSize } from '../../domain/importing/files/limits';
import type { PickedFile } from '../../domain/importing/files/pickedFile';

/** Checks the size limit before any file is read into memory. */
export async function readBrowserFiles(files: readonly File[]): Promise<PickedFile[]> {
  for (const file of files) checkFileSize(file.name, file.size);
  return Promise.all(
    files.map(async (file) => ({
      name: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}

/** Resolves with an empty array when the user cancels. */
export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  const files = (assets ?? []).flatMap(({ uri, file }) => {
    URL.revokeObjectURL(uri);
    return file ?? [];
  });
  return readBrowserFiles(files);
}
