import { z } from 'zod';
import en from '@/i18n/locales/en.json';
import type { Preset } from '@/types/preset';
import { DEFAULT_BYTES_PER_MEGABYTE } from '@/utils/byteSize';
import presetRecords from './presets.json';

/** Accepts only the keys that have a text. */
function createKeySchema<Key extends string>(
  texts: Record<Key, string>,
): z.ZodType<Key> {
  return z.enum(Object.keys(texts) as Key[]);
}

const optionalCountSchema = z.int().positive().nullable().default(null);

const presetSchema: z.ZodType<Preset> = z.strictObject({
  id: z.string(),
  category: createKeySchema(en.presets.categories),
  country: createKeySchema(en.presets.countries).nullable(),
  title: z.string().nullable(),
  item: createKeySchema(en.presets.items),
  format: z.enum(['pdf', 'jpg']),
  maxBytes: optionalCountSchema,
  minBytes: optionalCountSchema,
  bytesPerMegabyte: z.int().default(DEFAULT_BYTES_PER_MEGABYTE),
  pageSize: z.enum(['A4', 'Letter', 'original']),
  pixelW: optionalCountSchema,
  pixelH: optionalCountSchema,
  dpiTag: optionalCountSchema,
  fileNamePattern: z.string(),
  fileNameRule: z
    .object({ rejectedCharacters: z.string(), maxLength: z.int().optional() })
    .nullable()
    .default(null),
  requiresColor: z.boolean().default(false),
  requiresOriginal: z.boolean().default(false),
  notes: z.array(createKeySchema(en.presets.notes)).default([]),
  version: z.iso.date(),
  source: z
    .object({ kind: z.enum(['official', 'secondary']), url: z.string() })
    .nullable(),
});

const PRESETS = z.array(presetSchema).parse(presetRecords);

export const DOCUMENT_PRESETS = PRESETS.filter(
  preset => preset.category !== 'photo',
);

export const PHOTO_PRESETS = PRESETS.filter(
  preset => preset.category === 'photo',
);

/** Returns null for a null `id`, or for one that a later release has withdrawn. */
export function findPreset(id: string | null): Preset | null {
  return PRESETS.find(preset => preset.id === id) ?? null;
}
