import type { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readAssetAsBase64(asset: Asset): Promise<string> {
  const { localUri, uri } = await asset.downloadAsync();
  return new File(localUri ?? uri).base64();
}
