import { findPreset } from '@/data/presets';
import type { ExportResult } from '@/types/export';
import type { Project } from '@/types/project';
import {
  getSizeStatus,
  type SizeLimits,
  type SizeStatus,
} from '@/utils/byteSize';

const MIN_READABLE_DPI = 150;

export function getResultLimits(
  { presetId }: Project,
  { options }: ExportResult,
): SizeLimits {
  const preset = findPreset(presetId);
  return {
    maxBytes: options.maxBytes,
    minBytes: preset?.minBytes,
    bytesPerMegabyte: preset?.bytesPerMegabyte,
  };
}

/** The largest file decides pass or fail, unless only the smallest one breaks `limits`. */
export function getDecidingBytes(
  { files, fitted }: ExportResult,
  limits: SizeLimits,
): number {
  const byteCounts = files.map(file => file.bytes);
  const smallestBytes = Math.min(...byteCounts);
  return fitted && getSizeStatus(smallestBytes, limits) === 'too-small'
    ? smallestBytes
    : Math.max(...byteCounts);
}

export function getResultStatus(
  result: ExportResult,
  limits: SizeLimits,
): SizeStatus {
  return getSizeStatus(getDecidingBytes(result, limits), limits);
}

export function getQualityLevel({
  dpi,
}: ExportResult): 'original' | 'sharp' | 'readable' | 'low' {
  if (dpi === null) {
    return 'original';
  }
  if (dpi < MIN_READABLE_DPI) {
    return 'low';
  }
  return dpi > MIN_READABLE_DPI ? 'sharp' : 'readable';
}
