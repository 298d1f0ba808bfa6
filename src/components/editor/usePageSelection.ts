import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { ScreenProps, SelectionMode } from '@/navigation/routes';
import type { Page } from '@/types/page';

export interface PageSelection {
  /** Undefined while no selection is in progress. */
  mode: SelectionMode | undefined;
  /** In the order of selection. */
  pageIds: string[];
  startSelection(mode: SelectionMode): void;
  endSelection(): void;
  togglePage(page: Page): void;
  setPageIds(pageIds: string[]): void;
}

/** The mode is a route parameter, so that another screen can open the Editor in it. */
export function usePageSelection({
  navigation,
  route,
}: ScreenProps<'Editor'>): PageSelection {
  const mode = route.params.selectionMode;
  const [pageIds, setPageIds] = useState<string[]>([]);

  const togglePage = useCallback(
    ({ id: pageId }: Page) =>
      setPageIds(ids => {
        if (ids.includes(pageId)) {
          return ids.filter(id => id !== pageId);
        }
        // A card has two sides, so a third choice replaces the second.
        return [...(mode === 'combine' ? ids.slice(0, 1) : ids), pageId];
      }),
    [mode],
  );

  function endSelection(): void {
    setPageIds([]);
    navigation.setParams({ selectionMode: undefined });
  }

  usePreventRemove(mode !== undefined, endSelection);

  return {
    mode,
    pageIds,
    startSelection: selectionMode => navigation.setParams({ selectionMode }),
    endSelection,
    togglePage,
    setPageIds,
  };
}
