import { File } from 'expo-file-system';
import type { ReadAssetAsBase64 } from './assetAsBase64.types';

export const readAssetAsBase64: ReadAssetAsBase64 = async (asset) => {
  const { localUri, uri } = await asset.downloadAsync();
  return new File(localUri ?? uri).base64();
};
