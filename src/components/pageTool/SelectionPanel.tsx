import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ToolButton } from '@/components/common/ToolButton';
import { removeOverlay } from '@/engine/edit/overlayEdits';
import { PanelRow } from './PanelRow';
import type { PageEditor } from './usePageEditor';

interface Props {
  editor: PageEditor;
  overlayId: string;
  /** Omitted for an overlay that has no content to edit. */
  onEdit?: () => void;
}

/** The actions on the selected redaction or annotation. */
export function SelectionPanel({
  editor,
  overlayId,
  onEdit,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <PanelRow>
      <ToolButton
        icon={Trash}
        label={t('common.delete')}
        onPress={() => editor.editPage(page => removeOverlay(page, overlayId))}
      />
      {onEdit && (
        <ToolButton
          icon={Pencil}
          label={t('pageTool.add.edit')}
          onPress={onEdit}
        />
      )}
      <ToolButton
        icon={CircleCheck}
        label={t('common.done')}
        onPress={() => editor.selectOverlay(null)}
      />
    </PanelRow>
  );
}
