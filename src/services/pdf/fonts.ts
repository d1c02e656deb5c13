import { Asset } from 'expo-asset';
import interItalic from '~/assets/fonts/Inter-Italic.ttf';
import interRegular from '~/assets/fonts/Inter-Regular.ttf';
import interSemiBold from '~/assets/fonts/Inter-SemiBold.ttf';
import interSemiBoldItalic from '~/assets/fonts/Inter-SemiBoldItalic.ttf';
import sansItalic from '~/assets/fonts/MeritfolioSans-Italic.ttf';
import sansRegular from '~/assets/fonts/MeritfolioSans-Regular.ttf';
import sansSemiBold from '~/assets/fonts/MeritfolioSans-SemiBold.ttf';
import sansSemiBoldItalic from '~/assets/fonts/MeritfolioSans-SemiBoldItalic.ttf';
import serifItalic from '~/assets/fonts/MeritfolioSerif-Italic.ttf';
import serifRegular from '~/assets/fonts/MeritfolioSerif-Regular.ttf';
import serifSemiBold from '~/assets/fonts/MeritfolioSerif-SemiBold.ttf';
import serifSemiBoldItalic from '~/assets/fonts/MeritfolioSerif-SemiBoldItalic.ttf';
import { getUsedFonts } from '../../domain/documents/textStyles';
import type { FontFile, FontName, Layout } from '../../types/layout.types';
import { rejectAfterTimeout } from '../../utils/timeout';
import { readAssetAsBase64 } from './assetAsBase64';

const ASSETS: Record<FontName, number | string> = {
  'Inter-Italic': interItalic,
  'Inter-Regular': interRegular,
  'Inter-SemiBold': interSemiBold,
  'Inter-SemiBoldItalic': interSemiBoldItalic,
  'MeritfolioSans-Italic': sansItalic,
  'MeritfolioSans-Regular': sansRegular,
  'MeritfolioSans-SemiBold': sansSemiBold,
  'MeritfolioSans-SemiBoldItalic': sansSemiBoldItalic,
  'MeritfolioSerif-Italic': serifItalic,
  'MeritfolioSerif-Regular': serifRegular,
  'MeritfolioSerif-SemiBold': serifSemiBold,
  'MeritfolioSerif-SemiBoldItalic': serifSemiBoldItalic,
};

const FONT_TIMEOUT_MS = 12_000;

/** Holds promises, so that the preview and the export bar share one request per font. */
const fontCache = new Map<FontName, Promise<string>>();

async function loadFont(name: FontName): Promise<FontFile> {
  const request =
    fontCache.get(name) ??
    rejectAfterTimeout(FONT_TIMEOUT_MS, (signal) =>
      readAssetAsBase64(Asset.fromModule(ASSETS[name]), signal),
    );
  fontCache.set(name, request);
  try {
    return { name, base64: await request };
  } catch (error) {
    if (fontCache.get(name) === request) fontCache.delete(name);
    throw error;
  }
}

/** Loads the fonts that `layout` prints with. */
export function loadFonts(layout: Layout): Promise<FontFile[]> {
  return Promise.all(getUsedFonts(layout).map(loadFont));
}
