import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { IdSidesBar } from '@/components/pageTool/IdSidesBar';
import { PageViewport } from '@/components/pageTool/PageViewport';
import { ToolFooter } from '@/components/pageTool/ToolFooter';
import { usePageEditor } from '@/components/pageTool/usePageEditor';
import type { ScreenProps } from '@/navigation/routes';

export function PageToolScreen({ route }: ScreenProps<'PageTool'>): ReactNode {
  const { t } = useTranslation();
  const editor = usePageEditor(route.params.projectId, route.params.pageId);
  const { pageIndex } = editor;
  const { pages } = editor.project;
  const page = pages[pageIndex];

  const headerActions = (
    <>
      {pages.length > 1 && (
        <>
          <IconButton
            icon={ChevronUp}
            label={t('pageTool.previousPage')}
            disabled={pageIndex === 0}
            onPress={() => editor.showPage(pages[pageIndex - 1].id)}
          />
          <IconButton
            icon={ChevronDown}
            label={t('pageTool.nextPage')}
            disabled={pageIndex === pages.length - 1}
            onPress={() => editor.showPage(pages[pageIndex + 1].id)}
          />
        </>
      )}
      <IconButton
        icon={Undo2}
        isDirectional
        label={t('common.undo')}
        disabled={!editor.canUndo}
        onPress={editor.undoEdit}
      />
    </>
  );

  return (
    <Screen
      title={t('pageTool.title', {
        number: pageIndex + 1,
        total: pages.length,
      })}
      headerActions={headerActions}
      footer={<ToolFooter editor={editor} />}
      isScrollable={false}
    >
      {page.sourceType === 'composite' && (
        <IdSidesBar editor={editor} composite={page} />
      )}
      <PageViewport key={editor.page.id} editor={editor} />
    </Screen>
  );
}
