import { setStringAsync } from 'expo-clipboard';
import { notify } from './feedback';

/** Puts `text` on the clipboard and tells the user. Resolves false if the system refused. */
export async function copyText(text: string): Promise<boolean> {
  const isCopied = await setStringAsync(text).catch(() => false);
  notify(isCopied ? 'Copied.' : 'It could not be copied. Select the text and copy it yourself.');
  return isCopied;
}
