import type { Page } from '@/types/page';
import type { Project } from '@/types/project';
import { createId } from '@/utils/createId';
import { createProject } from './createProject';
import { getSourcePage } from './pages';
import { listPdfSources } from './pdfSources';

export function removePages(pages: Page[], pageIds: string[]): Page[] {
  return pages.filter(page => !pageIds.includes(page.id));
}

/** Reinserts `pageIds` at their indexes in `previousPages`, keeping edits made since. */
export function restorePages(
  pages: Page[],
  previousPages: Page[],
  pageIds: string[],
): Page[] {
  const result = [...pages];
  previousPages.forEach((page, index) => {
    if (pageIds.includes(page.id)) {
      result.splice(index, 0, page);
    }
  });
  return result;
}

/** Replaces the front page with a composite of both sides and removes the back page. */
export function combineIdSides(
  pages: Page[],
  frontId: string,
  backId: string,
): Page[] {
  const front = getSourcePage(pages, frontId);
  const back = getSourcePage(pages, backId);
  return removePages(pages, [back.id]).map(page =>
    page.id === front.id
      ? { id: createId(), sourceType: 'composite', front, back }
      : page,
  );
}

export function separateIdSides(pages: Page[], compositeId: string): Page[] {
  return pages.flatMap(page =>
    page.id === compositeId && page.sourceType === 'composite'
      ? [page.front, page.back]
      : [page],
  );
}

/** Returns a new project with the chosen pages, their edits and their form values. Sources are shared. */
export function extractPages(
  project: Project,
  pageIds: string[],
  name: string,
): Project {
  const pages = project.pages.filter(page => pageIds.includes(page.id));
  const pdfSources = listPdfSources(project, pages);
  const formValues = project.formValues.filter(({ sourcePath }) =>
    pdfSources.some(source => source.path === sourcePath),
  );
  const { suggestedCorners, presetId } = project;
  return createProject({
    name,
    pages,
    pdfSources,
    formValues,
    suggestedCorners,
    presetId,
  });
}
