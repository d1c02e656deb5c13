import { getStringAsync } from 'expo-clipboard';
import { Keyboard } from 'react-native';
import { notify } from '../feedback';
import type { AdvertReader } from './useAdvertReader';

export async function pasteAdvert(reader: AdvertReader): Promise<void> {
  // When the user denies access, iOS returns an empty string and a browser throws.
  const text = await getStringAsync().catch(() => '');
  if (!text.trim())
    return notify('Nothing was pasted. Copy the posting, then paste it into the box.');
  Keyboard.dismiss();
  reader.pasteIfEmpty(text);
}
