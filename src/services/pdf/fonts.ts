import { Asset } from 'expo-asset';
import interRegular from '../../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../../assets/fonts/Inter-SemiBold.ttf';
import sansRegular from '../../../assets/fonts/MeritfolioSans-Regular.ttf';
import sansSemiBold from '../../../assets/fonts/MeritfolioSans-SemiBold.ttf';
import serifItalic from '../../../assets/fonts/MeritfolioSerif-Italic.ttf';
import serifRegular from '../../../assets/fonts/MeritfolioSerif-Regular.ttf';
import serifSemiBold from '../../../assets/fonts/MeritfolioSerif-SemiBold.ttf';
import type { DesignSpec, FontFile, FontName } from '../../types/layout.types';
import { readAssetAsBase64 } from './assetAsBase64';

const ASSETS: Record<FontName, number | string> = {
  'Inter-Regular': interRegular,
  'Inter-SemiBold': interSemiBold,
  'MeritfolioSans-Regular': sansRegular,
  'MeritfolioSans-SemiBold': sansSemiBold,
  'MeritfolioSerif-Italic': serifItalic,
  'MeritfolioSerif-Regular': serifRegular,
  'MeritfolioSerif-SemiBold': serifSemiBold,
};

/** Holds promises, so that the preview and the export bar share one request per font. */
const fontCache = new Map<FontName, Promise<string>>();

async function loadFont(name: FontName): Promise<FontFile> {
  const request = fontCache.get(name) ?? readAssetAsBase64(Asset.fromModule(ASSETS[name]));
  fontCache.set(name, request);
  try {
    return { name, base64: await request };
  } catch (error) {
    fontCache.delete(name);
    throw error;
  }
}

export function loadFonts(fonts: DesignSpec['fonts']): Promise<FontFile[]> {
  return Promise.all(Object.values(fonts).map(loadFont));
}
