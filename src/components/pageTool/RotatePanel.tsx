import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ToolButton } from '@/components/common/ToolButton';
import { rotatePage, straightenPage } from '@/engine/project/geometryEdits';
import { PanelRow } from './PanelRow';
import { StraightenSlider } from './StraightenSlider';
import type { PageEditor } from './usePageEditor';

export function RotatePanel({ editor }: { editor: PageEditor }): ReactNode {
  const { t } = useTranslation();
  return (
    <PanelRow>
      <View>
        <ToolButton
          icon={RotateCwSquare}
          label={t('pageTool.rotate.quarterTurn')}
          onPress={() => editor.editPage(rotatePage)}
        />
      </View>
      <StraightenSlider
        savedDegrees={editor.page.straighten}
        onSlide={degrees => editor.straightenDegrees.set(degrees)}
        onSave={degrees =>
          editor.editPage(page => straightenPage(page, degrees))
        }
      />
    </PanelRow>
  );
}
