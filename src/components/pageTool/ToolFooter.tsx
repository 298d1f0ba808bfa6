import Contrast from 'lucide-react-native/icons/contrast';
import Crop from 'lucide-react-native/icons/crop';
import EyeOff from 'lucide-react-native/icons/eye-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ToolButton } from '@/components/common/ToolButton';
import { TOOLS } from '@/engine/edit/scene';
import { spacing, useColors } from '@/theme';
import { AddPanel } from './AddPanel';
import { CropPanel } from './CropPanel';
import { FilterPanel } from './FilterPanel';
import { RedactPanel } from './RedactPanel';
import { RotatePanel } from './RotatePanel';
import type { PageEditor } from './usePageEditor';

const TOOL_VIEWS = {
  filter: { icon: Contrast, Panel: FilterPanel },
  crop: { icon: Crop, Panel: CropPanel },
  rotate: { icon: RotateCw, Panel: RotatePanel },
  redact: { icon: EyeOff, Panel: RedactPanel },
  add: { icon: PenLine, Panel: AddPanel },
};

/** The selected tool's controls over the row of tools. */
export function ToolFooter({ editor }: { editor: PageEditor }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { Panel } = TOOL_VIEWS[editor.tool];
  return (
    <View style={styles.footer}>
      <Panel editor={editor} />
      <View
        role="tablist"
        style={[styles.tabs, { borderColor: colors.border }]}
      >
        {TOOLS.map(tool => (
          <ToolButton
            key={tool}
            icon={TOOL_VIEWS[tool].icon}
            label={t(`pageTool.tools.${tool}`)}
            isSelected={tool === editor.tool}
            onPress={() => editor.selectTool(tool)}
          />
        ))}
      </View>
    </View>
  );
}

// The negative margins give part of the screen footer's padding to the page and the tabs.
const styles = StyleSheet.create({
  footer: { gap: spacing.xs, marginVertical: -spacing.xs },
  tabs: {
    flexDirection: 'row',
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
  },
});
