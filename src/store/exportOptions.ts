import isEqual from 'fast-deep-equal';
import { createPresetFileName } from '@/data/presetFileName';
import { findPreset } from '@/data/presets';
import type { ExportOptions, ExportResult, PageSize } from '@/types/export';
import type { Project } from '@/types/project';

/** The applicant's edits override the preset, which overrides the defaults. */
export function resolveExportOptions(
  { name, presetId, exportOverrides }: Project,
  defaultPageSize: PageSize,
): ExportOptions {
  const preset = findPreset(presetId);
  return {
    maxBytes: preset?.maxBytes ?? null,
    pageSize: preset?.pageSize ?? defaultPageSize,
    format: preset?.format ?? 'pdf',
    fileName: preset ? createPresetFileName(preset, name) : name,
    splitOutput: false,
    flattenForm: true,
    ...exportOverrides,
  };
}

/** Returns the last export only if it was built from the present pages with `options`. */
export function findCurrentExport(
  { lastExport, revision }: Project,
  options: ExportOptions | null,
): ExportResult | null {
  return lastExport?.projectRevision === revision &&
    isEqual(lastExport.options, options)
    ? lastExport
    : null;
}
