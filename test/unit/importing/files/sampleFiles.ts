import { strToU8, zipSync } from 'fflate';

export const textFile = (name: string, text: string) => ({ name, bytes: strToU8(text) });

/** Each character of `content` is one byte. */
export const binaryFile = (name: string, content: string) => ({
  name,
  bytes: strToU8(content, true),
});

export const zipFile = (name: string, members: Record<string, string>) => ({
  name,
  bytes: zipSync(
    Object.fromEntries(Object.entries(members).map(([path, text]) => [path, strToU8(text)])),
  ),
});
