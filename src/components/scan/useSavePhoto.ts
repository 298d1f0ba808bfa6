import { useImportFiles } from '@/components/import/useImportFiles';
import { useEngine } from '@/contexts/AppContext';
import { importImage } from '@/engine/import/importImage';
import {
  applyReviewedPage,
  setPageCorners,
} from '@/engine/project/cornerEdits';
import { detectPageCorners } from '@/engine/scan/detectPageCorners';
import { useUpdateProject } from '@/hooks/useProject';
import type { PickedFile } from '@/services/pickers';

/**
 * Returns a function that saves a camera photo with its detected corners, as
 * the last page or in place of `replacedPageId`. It resolves to the new page's
 * id, or to null when the import reported an issue.
 */
export function useSavePhoto(
  projectId: string,
): (file: PickedFile, replacedPageId?: string) => Promise<string | null> {
  const engine = useEngine();
  const importFiles = useImportFiles();
  const updateProject = useUpdateProject(projectId);

  return async (file, replacedPageId) => {
    // A replacement is not appended first, so it also works at MAX_PAGE_COUNT.
    const [page] = replacedPageId
      ? [await importImage(engine, file, 'photo')]
      : await importFiles({ projectId, files: [file], sourceType: 'photo' });
    if (!page) {
      return null;
    }
    // The review shows an unreadable source as an error, beside Retake.
    const corners = await detectPageCorners(engine, page).catch(() => null);
    updateProject(project =>
      applyReviewedPage(
        project,
        replacedPageId ?? page.id,
        setPageCorners(page, corners),
      ),
    );
    return page.id;
  };
}
