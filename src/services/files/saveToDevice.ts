import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import { codeOf } from '../../utils/errors';
import type { OutgoingFile } from './exportFile.types';

const CANCELLED_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function findUnusedName(directory: Directory, name: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name.normalize()));
  let candidate = name;
  for (let copyNumber = 1; usedNames.has(candidate.normalize()); copyNumber += 1)
    candidate = name.replace(/(?=\.\w+$)/, ` (${copyNumber})`);
  return candidate;
}

/** Writes the file to a folder that the user picks. Resolves false if they cancel. */
export async function saveToDevice({ name, mimeType, content }: OutgoingFile): Promise<boolean> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    // Android numbers a duplicate name itself, and iOS throws.
    const fileName = Platform.OS === 'ios' ? findUnusedName(directory, name) : name;
    directory.createFile(fileName, mimeType).write(content);
    return true;
  } catch (error) {
    if (CANCELLED_CODES.includes(codeOf(error))) return false;
    throw error;
  }
}
