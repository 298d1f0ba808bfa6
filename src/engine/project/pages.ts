import type { Rect } from '@/types/geometry';
import type { Page, SourcePage } from '@/types/page';
import { createId } from '@/utils/createId';

export const MAX_PAGE_COUNT = 200;
export const FULL_RECT: Rect = { x: 0, y: 0, w: 1, h: 1 };

type PageSource = Pick<
  SourcePage,
  'sourceType' | 'sourcePath' | 'sourcePageIndex' | 'sourceSize'
>;

export function createSourcePage(source: PageSource): SourcePage {
  return {
    id: createId(),
    ...source,
    corners: null,
    rotation: 0,
    straighten: 0,
    crop: FULL_RECT,
    filter: 'original',
    redactions: [],
    annotations: [],
  };
}

/** Lists the source pages of `pages`, including both sides of each composite. */
export function listSourcePages(pages: Page[]): SourcePage[] {
  return pages.flatMap(page =>
    page.sourceType === 'composite' ? [page.front, page.back] : [page],
  );
}

export function getSourcePage(pages: Page[], pageId: string): SourcePage {
  const page = listSourcePages(pages).find(({ id }) => id === pageId);
  if (!page) {
    throw new Error(`No source page has pageId ${pageId}`);
  }
  return page;
}

/** Applies `transform` to every source page, including both sides of each composite. */
export function mapSourcePages(
  pages: Page[],
  transform: (page: SourcePage) => SourcePage,
): Page[] {
  return pages.map(page =>
    page.sourceType === 'composite'
      ? { ...page, front: transform(page.front), back: transform(page.back) }
      : transform(page),
  );
}

export function updateSourcePage(
  pages: Page[],
  pageId: string,
  transform: (page: SourcePage) => SourcePage,
): Page[] {
  return mapSourcePages(pages, page =>
    page.id === pageId ? transform(page) : page,
  );
}
