import { useTranslation } from 'react-i18next';
import { useImportStore, useProjectStore } from '@/contexts/AppContext';
import { useToastControls } from '@/contexts/ToastContext';
import type { ImportRequest } from '@/store/importStore';
import type { SourcePage } from '@/types/page';

type UnnamedRequest = Omit<ImportRequest, 'projectName'>;

/** Returns a function that imports files with progress, and names the project if it is new. */
export function useImportFiles(): (
  request: UnnamedRequest,
) => Promise<SourcePage[]> {
  const { t } = useTranslation();
  const { hideToast } = useToastControls();
  const importFiles = useImportStore(state => state.importFiles);
  const projects = useProjectStore(state => state.projects);

  function findUnusedName(number: number): string {
    const name = t('projects.defaultName', { number });
    return projects.some(project => project.name === name)
      ? findUnusedName(number + 1)
      : name;
  }

  return request => {
    const pdfName =
      request.sourceType === 'pdf' &&
      request.files[0]?.name.replace(/\.pdf$/i, '').trim();
    // A pending Undo of deleted pages could otherwise exceed MAX_PAGE_COUNT.
    hideToast();
    return importFiles({
      ...request,
      projectName: pdfName || findUnusedName(projects.length + 1),
    });
  };
}
