import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { SkiaApi } from '@/services';
import { SCRIPT_FONT_FAMILIES, type FontFile } from '@/services/fontLoader';

export interface FontSet {
  provider: SkTypefaceFontProvider;
  /** Families for ordinary text, in fallback order. A phone also falls back to system fonts. */
  textFamilies: string[];
}

export function createFontSet(skia: SkiaApi, files: FontFile[]): FontSet {
  const provider = skia.TypefaceFontProvider.Make();
  for (const { family, bytes } of files) {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(
      skia.Data.fromBytes(bytes),
    );
    if (!typeface) {
      throw new Error(`The font file of family ${family} cannot be parsed`);
    }
    provider.registerFont(typeface, family);
  }
  const scriptFamilies = new Set<string>(SCRIPT_FONT_FAMILIES);
  const textFamilies = files
    .map(file => file.family)
    .filter(family => !scriptFamilies.has(family));
  return { provider, textFamilies };
}
