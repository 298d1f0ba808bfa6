import type en from '@/i18n/locales/en.json';
import type { ExportFormat, PageSize } from './export';

type PresetTexts = typeof en.presets;

export type PresetCategory = keyof PresetTexts['categories'];
/** An ISO 3166-1 alpha-2 code, or `schengen`. */
export type PresetCountry = keyof PresetTexts['countries'];

export interface FileNameRule {
  /** A regular expression that matches one character that the portal refuses. */
  rejectedCharacters: string;
  /** Without the extension. */
  maxLength?: number;
}

/** A portal's upload rule. docs/presets.md describes each field. */
export interface Preset {
  id: string;
  category: PresetCategory;
  /** Null for a portal that serves every country. */
  country: PresetCountry | null;
  /** The portal's proper name; null for a general preset. */
  title: string | null;
  item: keyof PresetTexts['items'];
  format: ExportFormat;
  maxBytes: number | null;
  minBytes: number | null;
  bytesPerMegabyte: number;
  pageSize: PageSize;
  pixelW: number | null;
  pixelH: number | null;
  /** The density that the portal expects in a JPEG's header. */
  dpiTag: number | null;
  /** Words separated by spaces; `{name}` stands for the project's name. */
  fileNamePattern: string;
  fileNameRule: FileNameRule | null;
  requiresColor: boolean;
  requiresOriginal: boolean;
  notes: (keyof PresetTexts['notes'])[];
  /** The day that the rule was compiled, as yyyy-MM-dd. */
  version: string;
  /** Null for a general preset. */
  source: { kind: 'official' | 'secondary'; url: string } | null;
}
