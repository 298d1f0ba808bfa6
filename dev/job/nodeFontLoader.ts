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
  'Arabic',
  'Bengali',
  'Devanagari',
  'Gurmukhi',
  'Hebrew',
  'Thai',
  'SC',
  'KR',
].map(script => ({
  family: `NotoSans${script}`,
  path: require.resolve(
    `@expo-google-fonts/noto-sans-${script.toLowerCase()}/400Regular/NotoSans${script}_400Regular.ttf`,
  ),
}));

export const nodeFontLoader: FontLoader = {
  loadFontFiles: () =>
    Promise.all(
      [...BUNDLED_FONTS, ...SYSTEM_FONTS].map(async ({ family, path }) => ({
        family,
        bytes: await readFile(path),
      })),
    ),
};
