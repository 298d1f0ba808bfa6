import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useToastControls } from '@/contexts/ToastContext';
import { listSourcePages, mapSourcePages } from '@/engine/project/pages';
import type { PageFilter } from '@/types/page';
import { PanelRow } from './PanelRow';
import type { PageEditor } from './usePageEditor';

const FILTERS: PageFilter[] = ['original', 'bw', 'gray'];

export function FilterPanel({ editor }: { editor: PageEditor }): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToastControls();
  const { filter } = editor.page;
  const sourcePages = listSourcePages(editor.project.pages);

  function applyToAllPages(): void {
    editor.editPages(pages =>
      mapSourcePages(pages, page => ({ ...page, filter })),
    );
    showToast(t('pageTool.filter.appliedToAll'));
  }

  return (
    <PanelRow>
      <SegmentedControl
        label={t('pageTool.tools.filter')}
        options={FILTERS.map(value => ({
          value,
          label: t(`pageTool.filter.${value}`),
        }))}
        value={filter}
        onChange={value =>
          editor.editPage(page => ({ ...page, filter: value }))
        }
      />
      {sourcePages.length > 1 && (
        <View style={styles.action}>
          <Button
            variant="text"
            label={t('pageTool.filter.applyToAll')}
            disabled={sourcePages.every(page => page.filter === filter)}
            onPress={applyToAllPages}
          />
        </View>
      )}
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, maxWidth: '100%' },
});
