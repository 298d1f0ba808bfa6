import { z } from 'zod';
import type { Project } from '@/types/project';
import type { Settings } from '@/types/settings';
import type { Signature } from '@/types/signature';

const pointSchema = z.object({ x: z.number(), y: z.number() });
const quadSchema = z.tuple([
  pointSchema,
  pointSchema,
  pointSchema,
  pointSchema,
]);
const sizeSchema = z.object({
  width: z.number().positive(),
  height: z.number().positive(),
});
const pageSizeSchema = z.enum(['A4', 'Letter', 'original']);

const overlaySchema = z.object({ id: z.string(), quad: quadSchema });

const annotationSchema = z.discriminatedUnion('kind', [
  overlaySchema.extend({ kind: z.literal('signature'), pngPath: z.string() }),
  overlaySchema.extend({ kind: z.literal('text'), text: z.string() }),
  overlaySchema.extend({
    kind: z.literal('date'),
    text: z.string(),
    isoDate: z.string(),
    dateFormat: z.string(),
  }),
  overlaySchema.extend({ kind: z.literal('check') }),
]);

const sourcePageSchema = z.object({
  id: z.string(),
  sourceType: z.enum(['scan', 'photo', 'pdf']),
  sourcePath: z.string(),
  sourcePageIndex: z.int().nullable(),
  sourceSize: sizeSchema,
  corners: quadSchema.nullable(),
  rotation: z.literal([0, 90, 180, 270]),
  straighten: z.number(),
  crop: pointSchema.extend({
    w: z.number().positive(),
    h: z.number().positive(),
  }),
  filter: z.enum(['original', 'bw', 'gray']),
  redactions: z.array(overlaySchema),
  annotations: z.array(annotationSchema),
});

const compositePageSchema = z.object({
  id: z.string(),
  sourceType: z.literal('composite'),
  front: sourcePageSchema,
  back: sourcePageSchema,
});

const pdfSourceSchema = z.object({
  path: z.string(),
  name: z.string(),
  bytes: z.int(),
  pageCount: z.int(),
  requiresPassword: z.boolean(),
  isParseable: z.boolean(),
  isSigned: z.boolean(),
  formPageIndexes: z.array(z.int()),
});

const formValueSchema = z.object({
  sourcePath: z.string(),
  fieldName: z.string(),
  value: z.union([z.string(), z.boolean()]),
});

const exportOptionsSchema = z.object({
  maxBytes: z.number().nullable(),
  pageSize: pageSizeSchema,
  format: z.enum(['pdf', 'jpg']),
  fileName: z.string(),
  splitOutput: z.boolean(),
  flattenForm: z.boolean(),
});

const exportResultSchema = z.object({
  files: z.array(
    z.object({ path: z.string(), bytes: z.int(), pageCount: z.int() }),
  ),
  fitted: z.boolean(),
  jpegQuality: z.number().nullable(),
  dpi: z.number().nullable(),
  pageCount: z.int(),
  pageBytes: z.array(z.number()),
  copiedPageIds: z.array(z.string()),
  rasterizedPdfPageCount: z.int(),
  options: exportOptionsSchema,
  projectRevision: z.int(),
  createdAt: z.iso.datetime(),
});

export const projectSchema: z.ZodType<Project> = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  revision: z.int(),
  pages: z.array(
    z.discriminatedUnion('sourceType', [sourcePageSchema, compositePageSchema]),
  ),
  pdfSources: z.array(pdfSourceSchema),
  formValues: z.array(formValueSchema),
  suggestedCorners: z.record(z.string(), quadSchema.nullable()),
  presetId: z.string().nullable(),
  exportOverrides: exportOptionsSchema.partial(),
  lastExport: exportResultSchema.nullable(),
});

export const signatureSchema: z.ZodType<Signature> = z.object({
  id: z.string(),
  source: z.enum(['draw', 'type', 'photo']),
  pngPath: z.string(),
  pixelSize: sizeSchema,
  createdAt: z.iso.datetime(),
});

export const settingsSchema: z.ZodType<Settings> = z.object({
  language: z.string(),
  defaultPageSize: pageSizeSchema.nullable(),
  defaultPresetId: z.string().nullable(),
});
