import { Asset } from 'expo-asset';
import interRegular from '../../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../../assets/fonts/Inter-SemiBold.ttf';
import sansRegular from '../../../assets/fonts/MeritfolioSans-Regular.ttf';
import sansSemiBold from '../../../assets/fonts/MeritfolioSans-SemiBold.ttf';
import serifItalic from '../../../assets/fonts/MeritfolioSerif-Italic.ttf';
import serifRegular from '../../../assets/fonts/MeritfolioSerif-Regular.ttf';
import serifSemiBold from '../../../assets/fonts/MeritfolioSerif-SemiBold.ttf';
import type { DesignSpec, FontFile, FontName } from '../../types/layout.types';
import { assetAsBase64 } from './assetAsBase64';

const ASSETS: Record<FontName, number | string> = {
  'Inter-Regular': interRegular,
  'Inter-SemiBold': interSemiBold,
  'MeritfolioSans-Regular': sansRegular,
  'MeritfolioSans-SemiBold': sansSemiBold,
  'MeritfolioSerif-Italic': serifItalic,
  'MeritfolioSerif-Regular': serifRegular,
  'MeritfolioSerif-SemiBold': serifSemiBold,
};

const loaded = new Map<FontName, string>();

async function loadFont(name: FontName): Promise<FontFile> {
  const base64 = loaded.get(name) ?? (await assetAsBase64(Asset.fromModule(ASSETS[name])));
  loaded.set(name, base64);
  return { name, base64 };
}

export function loadFonts(fonts: DesignSpec['fonts']): Promise<FontFile[]> {
  return Promise.all(Object.values(fonts).map(loadFont));
}
