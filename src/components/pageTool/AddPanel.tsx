import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import SignatureIcon from 'lucide-react-native/icons/signature';
import Type from 'lucide-react-native/icons/type';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ToolButton } from '@/components/common/ToolButton';
import { SignatureSheet } from '@/components/signatures/SignatureSheet';
import { useEngine } from '@/contexts/AppContext';
import { useToastControls } from '@/contexts/ToastContext';
import { addAnnotation, updateOverlay } from '@/engine/edit/overlayEdits';
import {
  createAnnotation,
  replaceAnnotationContent,
} from '@/engine/edit/overlayLayout';
import type { AnnotationContent } from '@/types/page';
import { DateDialog } from './DateDialog';
import { PanelRow } from './PanelRow';
import { SelectionPanel } from './SelectionPanel';
import { TextDialog } from './TextDialog';
import type { PageEditor } from './usePageEditor';

export function AddPanel({ editor }: { editor: PageEditor }): ReactNode {
  const { t } = useTranslation();
  const engine = useEngine();
  const { showError } = useToastControls();
  const [modal, setModal] = useState<'signature' | 'text' | 'date' | null>(
    null,
  );
  const selected = editor.page.annotations.find(
    ({ id }) => id === editor.selectedOverlayId,
  );

  /** Puts `content` in the selected annotation, or else in a new one. */
  async function saveContent(content: AnnotationContent): Promise<void> {
    try {
      if (selected) {
        const annotation = await replaceAnnotationContent(
          engine,
          editor.page,
          selected,
          content,
        );
        editor.editPage(page => updateOverlay(page, annotation));
      } else {
        const annotation = await createAnnotation(
          engine,
          editor.page,
          content,
          editor.zoom.get().center,
        );
        editor.editPage(page => addAnnotation(page, annotation));
        editor.selectOverlay(annotation.id);
      }
    } catch (error) {
      showError(error);
    }
  }

  const closeModal = (): void => setModal(null);

  return (
    <>
      {selected ? (
        <SelectionPanel
          editor={editor}
          overlayId={selected.id}
          onEdit={
            selected.kind === 'check'
              ? undefined
              : () => setModal(selected.kind)
          }
        />
      ) : (
        <PanelRow>
          <ToolButton
            icon={SignatureIcon}
            label={t('pageTool.add.kinds.signature')}
            onPress={() => setModal('signature')}
          />
          <ToolButton
            icon={Type}
            label={t('pageTool.add.kinds.text')}
            onPress={() => setModal('text')}
          />
          <ToolButton
            icon={Calendar}
            label={t('pageTool.add.kinds.date')}
            onPress={() => setModal('date')}
          />
          <ToolButton
            icon={Check}
            label={t('pageTool.add.kinds.check')}
            onPress={() => saveContent({ kind: 'check' })}
          />
        </PanelRow>
      )}
      {modal === 'signature' && (
        <SignatureSheet
          onSelect={({ pngPath }) =>
            saveContent({ kind: 'signature', pngPath })
          }
          onClose={closeModal}
        />
      )}
      {modal === 'text' && (
        <TextDialog
          initialText={selected?.kind === 'text' ? selected.text : ''}
          onSubmit={text => saveContent({ kind: 'text', text })}
          onClose={closeModal}
        />
      )}
      {modal === 'date' && (
        <DateDialog
          initialContent={selected?.kind === 'date' ? selected : undefined}
          onSubmit={saveContent}
          onClose={closeModal}
        />
      )}
    </>
  );
}
