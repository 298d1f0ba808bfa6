import { Asset } from 'expo-asset';
import { BUNDLED_FONT_ASSETS } from '../bundledFonts';
import type { FontFile, FontLoader } from '../fontLoader';
import { fileSystem } from './fileSystem';
import { convertUriToPath } from './fileUri';

async function loadFontFile(
  family: string,
  moduleId: number,
): Promise<FontFile> {
  // In a release build this reads from the app package and makes no request.
  const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) {
    throw new Error(`The asset of font family ${family} has no localUri`);
  }
  return {
    family,
    bytes: await fileSystem.readFile(convertUriToPath(localUri)),
  };
}

export const fontLoader: FontLoader = {
  loadFontFiles: () =>
    Promise.all(
      Object.entries(BUNDLED_FONT_ASSETS).map(([family, moduleId]) =>
        loadFontFile(family, moduleId),
      ),
    ),
};
