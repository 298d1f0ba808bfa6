import { findPreset } from '@/data/presets';
import type { ExportResult } from '@/types/export';
import type { SourcePage } from '@/types/page';
import type { Project } from '@/types/project';
import { listSourcePages } from '../project/pages';

/**
 * Lists the pages that Clean B/W would make smaller. It makes a JPG larger, and
 * would turn a copied page's text into an image.
 */
export function listConvertiblePages(
  { pages, presetId }: Project,
  { options, copiedPageIds }: ExportResult,
): SourcePage[] {
  if (options.format === 'jpg' || findPreset(presetId)?.requiresColor) {
    return [];
  }
  return listSourcePages(pages).filter(
    page => page.filter !== 'bw' && !copiedPageIds.includes(page.id),
  );
}
