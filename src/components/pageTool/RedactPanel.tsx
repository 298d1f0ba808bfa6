import SquarePlus from 'lucide-react-native/icons/square-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ToolButton } from '@/components/common/ToolButton';
import { addRedaction } from '@/engine/edit/overlayEdits';
import { createRedaction } from '@/engine/edit/overlayLayout';
import { PanelRow } from './PanelRow';
import { SelectionPanel } from './SelectionPanel';
import type { PageEditor } from './usePageEditor';

export function RedactPanel({ editor }: { editor: PageEditor }): ReactNode {
  const { t } = useTranslation();
  const selected = editor.page.redactions.find(
    ({ id }) => id === editor.selectedOverlayId,
  );

  function addDefaultRedaction(): void {
    const redaction = createRedaction(editor.page, editor.zoom.get().center);
    editor.editPage(page => addRedaction(page, redaction));
    editor.selectOverlay(redaction.id);
  }

  if (selected) {
    return <SelectionPanel editor={editor} overlayId={selected.id} />;
  }
  return (
    <PanelRow>
      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        {t('pageTool.redact.hint')}
      </AppText>
      <View>
        <ToolButton
          icon={SquarePlus}
          label={t('pageTool.redact.addBox')}
          onPress={addDefaultRedaction}
        />
      </View>
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1 },
});
