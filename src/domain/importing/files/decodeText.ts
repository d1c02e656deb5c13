import { ImportError } from './importError';
import type { PickedFile } from './pickedFile';

function notUtf8(name: string): ImportError {
  return new ImportError(
    `“${name}” isn’t UTF-8 text, so its letters would come in garbled. ` +
      'Save it again with the UTF-8 encoding (in Excel, as “CSV UTF-8” or .xlsx).',
  );
}

export function decodeText({ name, bytes }: PickedFile): string {
  // A zero byte is valid UTF-8, but only UTF-16 and binary files hold one.
  if (bytes.includes(0)) throw notUtf8(name);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw notUtf8(name);
  }
}

export function decodeJson(file: PickedFile): unknown {
  const text = decodeText(file);
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError(
      `“${file.name}” isn’t valid JSON: it is cut short, or has a comment, a stray comma or another ` +
        'typing slip. Mend it or export it again.',
    );
  }
}
