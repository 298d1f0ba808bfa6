import type { Page, SourcePage } from '@/types/page';
import type { Project } from '@/types/project';
import { setPageCorners } from './cornerEdits';
import { listSourcePages, mapSourcePages } from './pages';

/** Lists the photos that the applicant has not flattened, straightened or cropped. */
function listWholePhotos({ pages }: Project): SourcePage[] {
  return listSourcePages(pages).filter(
    ({ sourceType, corners, straighten, crop }) =>
      sourceType === 'photo' &&
      corners === null &&
      straighten === 0 &&
      crop.w === 1 &&
      crop.h === 1,
  );
}

/** Lists the whole photos on which edge detection has not run. */
export function listPendingPhotos(project: Project): SourcePage[] {
  return listWholePhotos(project).filter(
    ({ id }) => !(id in project.suggestedCorners),
  );
}

/** Lists the whole photos that have suggested corners. */
export function listSuggestedPhotos(project: Project): SourcePage[] {
  return listWholePhotos(project).filter(
    ({ id }) => project.suggestedCorners[id],
  );
}

export function applySuggestions(project: Project, pageIds: string[]): Page[] {
  return mapSourcePages(project.pages, page =>
    pageIds.includes(page.id)
      ? setPageCorners(page, project.suggestedCorners[page.id])
      : page,
  );
}

/** Reverts `applySuggestions`, except on pages whose corners were reviewed since. */
export function revertSuggestions(project: Project, pageIds: string[]): Page[] {
  return mapSourcePages(project.pages, page =>
    pageIds.includes(page.id) && project.suggestedCorners[page.id]
      ? setPageCorners(page, null)
      : page,
  );
}

/** Also covers pending photos, so that the offer does not return for the same import. */
export function dismissSuggestions(
  project: Project,
): Project['suggestedCorners'] {
  return {
    ...project.suggestedCorners,
    ...Object.fromEntries(listWholePhotos(project).map(({ id }) => [id, null])),
  };
}
