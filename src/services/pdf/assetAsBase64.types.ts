import type { Asset } from 'expo-asset';

/** `signal` aborts the website's request. A phone reads the asset from its own bundle. */
export type ReadAssetAsBase64 = (asset: Asset, signal: AbortSignal) => Promise<string>;
