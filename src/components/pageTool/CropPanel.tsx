import isEqual from 'fast-deep-equal';
import Maximize from 'lucide-react-native/icons/maximize';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ToolButton } from '@/components/common/ToolButton';
import { FULL_RECT } from '@/engine/project/pages';
import { useAppNavigation } from '@/navigation/routes';
import { PanelRow } from './PanelRow';
import type { PageEditor } from './usePageEditor';

export function CropPanel({ editor }: { editor: PageEditor }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: pageId, sourceType, crop } = editor.page;
  return (
    <PanelRow>
      {sourceType !== 'pdf' && (
        <ToolButton
          icon={ScanLine}
          label={t('pageTool.crop.adjustCorners')}
          onPress={() =>
            navigation.navigate('Corners', {
              projectId: editor.project.id,
              pageId,
            })
          }
        />
      )}
      <ToolButton
        icon={Maximize}
        label={t('pageTool.crop.reset')}
        disabled={isEqual(crop, FULL_RECT)}
        onPress={() => editor.editPage(page => ({ ...page, crop: FULL_RECT }))}
      />
    </PanelRow>
  );
}
