import { decodeJson } from './decodeText';
import { fileTypeOf } from './fileType';
import type { PickedFile } from './pickedFile';

/** Returns each file's parsed JSON, or undefined for a file of another type. */
export function decodeJsonFiles(files: readonly PickedFile[]): unknown[] {
  return files.map((file) => (fileTypeOf(file) === 'json' ? decodeJson(file) : undefined));
}
