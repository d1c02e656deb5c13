import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '../../domain/importing/files/pickedFile';
import { readTemporaryFiles } from './readTemporaryFiles';

/**
 * Empty when the user cancels. Every type is offered, because Android's providers label CSV and
 * JSON files in many ways and would grey them out.
 */
export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return readTemporaryFiles(assets ?? []);
}
