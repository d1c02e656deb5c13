import { getDocumentAsync } from 'expo-document-picker';
import { checkFileSize } from '../../domain/importing/files/limits';
import type { PickedFile } from '../../domain/importing/files/pickedFile';

/** Empty when the user cancels. */
export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  const files = (assets ?? []).flatMap(({ uri, file }) => {
    URL.revokeObjectURL(uri);
    return file ?? [];
  });
  for (const file of files) checkFileSize(file.name, file.size);
  return Promise.all(
    files.map(async (file) => ({
      name: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}
