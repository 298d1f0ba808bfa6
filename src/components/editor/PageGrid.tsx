import {
  useCallback,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { DirectionView } from '@/components/common/DirectionView';
import { useServices } from '@/contexts/AppContext';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { useUpdateProject } from '@/hooks/useProject';
import { useUnlockPages } from '@/hooks/useUnlockPages';
import { useAppNavigation } from '@/navigation/routes';
import { spacing } from '@/theme';
import type { Page } from '@/types/page';
import type { Project } from '@/types/project';
import { moveItem } from '@/utils/moveItem';
import {
  createMirroredCells,
  mirrorIndex,
  useMirroredStrategy,
  type GridCell,
} from './mirroredGrid';
import { PageTile } from './PageTile';
import type { PageSelection } from './usePageSelection';

const MIN_COLUMN_WIDTH = 120;

interface Props {
  project: Project;
  selection: PageSelection;
}

/** The scrolling grid of pages. `children` appear above it. */
export function PageGrid({
  project,
  selection,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useAppNavigation();
  const updateProject = useUpdateProject(project.id);
  const unlockPages = useUnlockPages(project.pdfSources);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const columnCount = Math.max(
    2,
    Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH),
  );
  const direction = useLayoutDirection();
  const isMirrored = direction === 'rtl';
  const cells = useMemo<GridCell[]>(
    () =>
      isMirrored
        ? createMirroredCells(project.pages, columnCount)
        : project.pages,
    [isMirrored, project.pages, columnCount],
  );
  const { mode, pageIds } = selection;

  const openPage = useCallback(
    (page: Page) =>
      unlockPages([page], () =>
        navigation.navigate('PageTool', {
          projectId: project.id,
          pageId: page.id,
        }),
      ),
    [unlockPages, navigation, project.id],
  );

  const reorderPage = useCallback(
    (fromIndex: number, toIndex: number) => {
      if (fromIndex !== toIndex) {
        updateProject(({ pages }) => ({
          pages: moveItem(pages, fromIndex, toIndex),
        }));
        AccessibilityInfo.announceForAccessibility(
          t('editor.moved', { number: toIndex + 1 }),
        );
      }
    },
    [updateProject, t],
  );

  function getPageIndex(cellIndex: number): number {
    return isMirrored ? mirrorIndex(cellIndex, columnCount) : cellIndex;
  }

  function renderTile(page: Page, index: number): ReactNode {
    const sideNames = [t('editor.front'), t('editor.back')];
    return (
      <DirectionView direction={direction}>
        <PageTile
          pdfSources={project.pdfSources}
          formValues={project.formValues}
          page={page}
          index={index}
          pageCount={project.pages.length}
          isSelected={mode && pageIds.includes(page.id)}
          caption={
            mode === 'combine' ? sideNames[pageIds.indexOf(page.id)] : undefined
          }
          disabled={mode === 'combine' && page.sourceType === 'composite'}
          onPress={mode ? selection.togglePage : openPage}
          onMove={reorderPage}
        />
      </DirectionView>
    );
  }

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      {children}
      <DirectionView direction="ltr">
        <Sortable.Grid
          data={cells}
          strategy={isMirrored ? useMirroredStrategy : 'insert'}
          renderItem={({ item, index }) =>
            typeof item !== 'string' && renderTile(item, getPageIndex(index))
          }
          columns={columnCount}
          rowGap={spacing.md}
          columnGap={spacing.md}
          scrollableRef={scrollRef}
          sortEnabled={!mode}
          itemEntering={null}
          itemExiting={null}
          onDragStart={() => haptics.playEffect('impact')}
          onOrderChange={() => haptics.playEffect('selection')}
          onDragEnd={({ fromIndex, toIndex }) =>
            reorderPage(getPageIndex(fromIndex), getPageIndex(toIndex))
          }
        />
      </DirectionView>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.md },
});
