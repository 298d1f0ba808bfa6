import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  SCRIPT_FONT_FAMILIES,
  TEXT_FONT_FAMILY,
  type FontLoader,
} from '@/services/fontLoader';

const BUNDLED_FONTS = [TEXT_FONT_FAMILY, ...SCRIPT_FONT_FAMILIES].map(
  family => ({
    family,
    path: join(__dirname, `../../assets/fonts/${family}-Regular.ttf`),
  }),
);

// CanvasKit has no system fonts, so these stand in for a phone's.
const SYSTEM_FONTS = [
  {
    family: 'NotoSansArabic',
    path: require.resolve('@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf'),
  },
  {
    family: 'NotoSansDevanagari',
    path: require.resolve('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf'),
  },
  {
    family: 'NotoSansSC',
    path: require.resolve('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
  },
];

export const nodeFontLoader: FontLoader = {
  loadFontFiles: () =>
    Promise.all(
      [...BUNDLED_FONTS, ...SYSTEM_FONTS].map(async ({ family, path }) => ({
        family,
        bytes: await readFile(path),
      })),
    ),
};
