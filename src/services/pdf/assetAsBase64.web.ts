import type { ReadAssetAsBase64 } from './assetAsBase64.types';

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('FileReader failed', { cause: reader.error }));
    reader.readAsDataURL(blob);
  });
}

export const readAssetAsBase64: ReadAssetAsBase64 = async ({ uri }, signal) => {
  const response = await fetch(uri, { signal });
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  const dataUrl = await readDataUrl(await response.blob());
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
};
