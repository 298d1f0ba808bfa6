import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useToastControls } from '@/contexts/ToastContext';
import { separateIdSides } from '@/engine/project/arrangePages';
import { MAX_PAGE_COUNT } from '@/engine/project/pages';
import { spacing, useColors } from '@/theme';
import type { CompositePage } from '@/types/page';
import { PanelRow } from './PanelRow';
import type { PageEditor } from './usePageEditor';

interface Props {
  editor: PageEditor;
  composite: CompositePage;
}

/** Chooses which side of a combined ID card is edited, or separates the sides. */
export function IdSidesBar({ editor, composite }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { showToast } = useToastControls();

  function separateSides(): void {
    if (editor.project.pages.length >= MAX_PAGE_COUNT) {
      showToast(t('scan.status.project-full.message'));
      return;
    }
    editor.editPages(pages => separateIdSides(pages, composite.id));
    showToast(t('pageTool.sides.separated'));
  }

  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <PanelRow>
        <SegmentedControl
          label={t('pageTool.sides.label')}
          options={[
            { value: composite.front.id, label: t('editor.front') },
            { value: composite.back.id, label: t('editor.back') },
          ]}
          value={editor.page.id}
          onChange={editor.showPage}
        />
        <Button
          variant="text"
          label={t('pageTool.sides.separate')}
          onPress={separateSides}
        />
      </PanelRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderBottomWidth: 1,
  },
});
