import NotoSansArabic from '@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf';
import NotoSansDevanagari from '@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf';
import NotoSansSC from '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf';
import { BUNDLED_FONT_ASSETS } from '@/services/bundledFonts';
import type { FontLoader } from '@/services/fontLoader';
import { loadAssetBytes } from '../shared/loadAssetBytes';

// CanvasKit has no system fonts, so the last three stand in for a phone's.
const FONT_ASSETS = {
  ...BUNDLED_FONT_ASSETS,
  NotoSansArabic,
  NotoSansDevanagari,
  NotoSansSC,
};

export const browserFontLoader: FontLoader = {
  loadFontFiles: () =>
    Promise.all(
      Object.entries(FONT_ASSETS).map(async ([family, moduleId]) => ({
        family,
        bytes: await loadAssetBytes(moduleId),
      })),
    ),
};
