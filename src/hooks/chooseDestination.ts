import { Platform } from 'react-native';
import type { FileDestination } from '../services/files/exportFile.types';
import { choose } from './feedback';

/** Asks a phone's user where a download goes. Resolves with `undefined` if they cancel. */
export async function chooseDestination(): Promise<FileDestination | undefined> {
  if (Platform.OS === 'web') return 'device';
  return choose({
    title: 'Where should the file go?',
    message: 'Keep it in a folder on this phone, or send it to another app.',
    choices: [
      { answer: 'share', label: 'Share' },
      { answer: 'device', label: 'Save to device' },
    ],
  });
}
