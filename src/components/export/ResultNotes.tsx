import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { findPreset } from '@/data/presets';
import { isOriginalSufficient } from '@/engine/export/isOriginalSufficient';
import { listPdfSources } from '@/engine/project/pdfSources';
import type { ExportResult } from '@/types/export';
import type { Project } from '@/types/project';

interface Props {
  project: Project;
  result: ExportResult;
}

/** How the export differs from the imported PDFs. */
export function ResultNotes({ project, result }: Props): ReactNode {
  const { t } = useTranslation();
  const { options, rasterizedPdfPageCount } = result;
  const sources = listPdfSources(project, project.pages);
  const minBytes = findPreset(project.presetId)?.minBytes ?? 0;
  const isOriginalAccepted =
    isOriginalSufficient(project, options) && sources[0].bytes >= minBytes;
  return (
    <>
      {isOriginalAccepted && (
        <Notice message={t('export.notes.originalFits')} />
      )}
      {sources.some(source => source.isSigned) && (
        <Notice tone="warning" message={t('export.notes.signatureDropped')} />
      )}
      {options.format === 'pdf' && rasterizedPdfPageCount > 0 && (
        <Notice
          message={t('export.notes.rasterized', {
            count: rasterizedPdfPageCount,
          })}
        />
      )}
      {sources.some(source => source.requiresPassword) && (
        <Notice message={t('export.notes.unlocked')} />
      )}
    </>
  );
}
