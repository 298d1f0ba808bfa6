import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Screen } from '@/components/common/Screen';
import { ToolButton } from '@/components/common/ToolButton';
import { getSourcePage, updateSourcePage } from '@/engine/project/pages';
import { useUpdateProject } from '@/hooks/useProject';
import type { Project } from '@/types/project';
import { CornerEditor } from './CornerEditor';

interface Props {
  project: Project;
  pageId: string;
  onTakePhoto: (replacedPageId?: string) => void;
  onDone: () => void;
}

/** The screen after each camera photo. Every edit is saved at once, so Back loses nothing. */
export function PhotoReview({
  project,
  pageId,
  onTakePhoto,
  onDone,
}: Props): ReactNode {
  const { t } = useTranslation();
  const updateProject = useUpdateProject(project.id);
  const pageIndex = project.pages.findIndex(({ id }) => id === pageId);

  return (
    <Screen
      title={t('common.pageNumber', { number: pageIndex + 1 })}
      isScrollable={false}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Plus}
            label={t('scan.addPage')}
            onPress={onTakePhoto}
          />
          <Button label={t('common.done')} onPress={onDone} />
        </ButtonRow>
      }
    >
      <CornerEditor
        key={pageId}
        pdfState={project}
        page={getSourcePage(project.pages, pageId)}
        onEdit={edit =>
          updateProject(({ pages }) => ({
            pages: updateSourcePage(pages, pageId, edit),
          }))
        }
      >
        <ToolButton
          icon={Camera}
          label={t('scan.retake')}
          onPress={() => onTakePhoto(pageId)}
        />
      </CornerEditor>
    </Screen>
  );
}
