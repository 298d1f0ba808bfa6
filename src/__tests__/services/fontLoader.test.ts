import '@test/device/mockFileLibraries';
import { Asset } from 'expo-asset';
import { fileSystem } from '@/services/device/fileSystem';
import { fontLoader } from '@/services/device/fontLoader';
import { SCRIPT_FONT_FAMILIES, TEXT_FONT_FAMILY } from '@/services/fontLoader';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

test('reads every bundled family from its local asset file', async () => {
  const path = `${fileSystem.cacheDirectory}/App Bundle/font.ttf`;
  const bytes = Uint8Array.of(0, 1, 0, 0);
  await fileSystem.writeFile(path, bytes);
  jest.mocked(Asset.fromModule).mockReturnValue({
    downloadAsync: async () => ({ localUri: fileSystem.getFileUri(path) }),
  });

  expect(await fontLoader.loadFontFiles()).toEqual(
    [TEXT_FONT_FAMILY, ...SCRIPT_FONT_FAMILIES].map(family => ({
      family,
      bytes,
    })),
  );
});
