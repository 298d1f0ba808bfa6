import { useState } from 'react';
import { mapSourcePages } from '@/engine/project/pages';
import { useUpdateProject } from '@/hooks/useProject';
import type { Page, SourcePage } from '@/types/page';
import type { Project } from '@/types/project';

export type SwitchedFilter = 'bw' | 'original';

interface FilterSwitch {
  /** The filter that `undoFilter` reverts; null after any later edit of the pages. */
  undoableFilter: SwitchedFilter | null;
  applyFilter(filter: SwitchedFilter, targetPages: SourcePage[]): void;
  undoFilter(): void;
}

interface FilterChange {
  filter: SwitchedFilter;
  previousPages: Page[];
  pages: Page[];
}

/** The Undo is state rather than a toast, which would expire during the build. */
export function useFilterSwitch(project: Project): FilterSwitch {
  const updateProject = useUpdateProject(project.id);
  const [change, setChange] = useState<FilterChange | null>(null);

  return {
    undoableFilter: change?.pages === project.pages ? change.filter : null,

    applyFilter(filter, targetPages) {
      const pages = mapSourcePages(project.pages, page =>
        targetPages.includes(page) ? { ...page, filter } : page,
      );
      updateProject(() => ({ pages }));
      setChange({ filter, previousPages: project.pages, pages });
    },

    undoFilter() {
      if (change) {
        updateProject(() => ({ pages: change.previousPages }));
      }
    },
  };
}
