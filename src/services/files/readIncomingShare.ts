import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import type { PickedFile } from '../../domain/importing/files/pickedFile';
import type { IncomingShare } from '../../domain/sharing/incomingShare';
import { readTemporaryFiles } from './readTemporaryFiles';

// Android gives a shared CSV file the `shareType` of text, so only its value shows that it is a file.
const FILE_URI = /^(?:file|content):\/\//;

async function readSharedFiles(): Promise<PickedFile[]> {
  const payloads = await getResolvedSharedPayloadsAsync();
  return readTemporaryFiles(
    payloads.flatMap(({ value, contentUri, originalName }) =>
      FILE_URI.test(value) && contentUri
        ? { name: originalName ?? 'Shared file', uri: contentUri }
        : [],
    ),
  );
}

/** Takes the share that opened the app. It throws in Expo Go on iOS, which receives no shares. */
export async function readIncomingShare(): Promise<IncomingShare> {
  const values = getSharedPayloads().map(({ value }) => value);
  try {
    // Resolving requests every shared link, which must wait for the user's tap.
    if (values.some((value) => FILE_URI.test(value)))
      return { text: '', files: await readSharedFiles() };
    return { text: [...new Set(values)].join('\n'), files: [] };
  } finally {
    clearSharedPayloads();
  }
}
