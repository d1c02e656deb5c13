import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { advanceTime } from './openApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

/** Presses "Choose a file" and selects a file. Returns the picker's copy in the cache directory. */
export async function chooseFile(name: string, content: string | Uint8Array) {
  const file = new File(Paths.cache, name);
  file.write(content);
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ name, uri: file.uri }] });
  fireEvent.press(await screen.findByRole('button', { name: 'Choose a file' }));
  await advanceTime();
  return file;
}
