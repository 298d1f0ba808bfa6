import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Tool } from '@/engine/edit/scene';
import { INITIAL_ZOOM, type Zoom } from '@/engine/edit/zoom';
import {
  getSourcePage,
  listSourcePages,
  updateSourcePage,
} from '@/engine/project/pages';
import { useProject, useUpdateProject } from '@/hooks/useProject';
import type { Page, SourcePage } from '@/types/page';
import type { Project } from '@/types/project';
import { usePageHistory } from './usePageHistory';

/** The state of the Page tool. Edits are saved at once. */
export interface PageEditor {
  project: Project;
  /** The page being edited, which may be one side of a composite. */
  page: SourcePage;
  /** The index in `project.pages` of `page` or its composite. */
  pageIndex: number;
  tool: Tool;
  selectedOverlayId: string | null;
  zoom: SharedValue<Zoom>;
  /** Follows the slider; `page.straighten` changes when the slider is released. */
  straightenDegrees: SharedValue<number>;
  canUndo: boolean;
  showPage(pageId: string): void;
  selectTool(tool: Tool): void;
  selectOverlay(overlayId: string | null): void;
  editPage(transform: (page: SourcePage) => SourcePage): void;
  editPages(transform: (pages: Page[]) => Page[]): void;
  undoEdit(): void;
}

/** Returns `pageId`, or the id of the front side if `pageId` names a composite. */
function resolveSourcePageId(pages: Page[], pageId: string): string {
  const page = pages.find(({ id }) => id === pageId);
  return page?.sourceType === 'composite' ? page.front.id : pageId;
}

export function usePageEditor(
  projectId: string,
  initialPageId: string,
): PageEditor {
  const project = useProject(projectId);
  const updateProject = useUpdateProject(projectId);
  const [pageId, setPageId] = useState(() =>
    resolveSourcePageId(project.pages, initialPageId),
  );
  const [tool, setTool] = useState<Tool>('filter');
  const [selectedOverlayId, selectOverlay] = useState<string | null>(null);
  const previousState = usePageHistory(project.pages, pageId);
  const page = getSourcePage(project.pages, pageId);
  const zoom = useSharedValue(INITIAL_ZOOM);
  const straightenDegrees = useSharedValue(page.straighten);

  useEffect(
    () => straightenDegrees.set(page.straighten),
    [straightenDegrees, page, tool],
  );

  function showPage(nextPageId: string): void {
    if (nextPageId !== pageId) {
      setPageId(resolveSourcePageId(project.pages, nextPageId));
      selectOverlay(null);
      zoom.set(INITIAL_ZOOM);
    }
  }

  function editPages(transform: (pages: Page[]) => Page[]): void {
    updateProject(({ pages }) => {
      const editedPages = transform(pages);
      // An edit that changes nothing must not outdate the last export.
      return isEqual(editedPages, pages) ? {} : { pages: editedPages };
    });
  }

  return {
    project,
    page,
    pageIndex: project.pages.findIndex(candidate =>
      listSourcePages([candidate]).includes(page),
    ),
    tool,
    selectedOverlayId,
    zoom,
    straightenDegrees,
    canUndo: previousState !== undefined,
    showPage,
    selectOverlay,
    editPages,
    editPage: transform =>
      editPages(pages => updateSourcePage(pages, pageId, transform)),

    selectTool(nextTool) {
      setTool(nextTool);
      selectOverlay(null);
      if (nextTool === 'crop' || nextTool === 'rotate') {
        zoom.set(INITIAL_ZOOM);
      }
    },

    undoEdit() {
      if (previousState) {
        updateProject(() => ({ pages: previousState.pages }));
        showPage(previousState.pageId);
      }
    },
  };
}
