/** The families in assets/fonts/, which every entry point supplies. */
export const TEXT_FONT_FAMILY = 'NotoSans';
export const SCRIPT_FONT_FAMILIES = [
  'DancingScript',
  'GreatVibes',
  'Caveat',
] as const;

export type ScriptFontFamily = (typeof SCRIPT_FONT_FAMILIES)[number];

export interface FontFile {
  family: string;
  bytes: Uint8Array;
}

export interface FontLoader {
  /** Any family beyond the bundled ones is used for characters that they lack. */
  loadFontFiles(): Promise<FontFile[]>;
}
