import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { MenuSheet } from '@/components/common/MenuSheet';
import { useProjectStore } from '@/contexts/AppContext';
import { useToastControls } from '@/contexts/ToastContext';
import { useAppNavigation } from '@/navigation/routes';
import type { Project } from '@/types/project';
import { ProjectCard } from './ProjectCard';
import { RenameDialog } from './RenameDialog';
import { SwipeToDelete } from './SwipeToDelete';

export function ProjectListItem({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast, showError } = useToastControls();
  const deleteProject = useProjectStore(state => state.deleteProject);
  const [modal, setModal] = useState<'options' | 'rename' | 'delete' | null>(
    null,
  );
  const closeModal = (): void => setModal(null);

  return (
    <>
      <SwipeToDelete onDelete={() => setModal('delete')}>
        <ProjectCard
          project={project}
          onOpen={() =>
            navigation.navigate('Editor', { projectId: project.id })
          }
          onShowOptions={() => setModal('options')}
        />
      </SwipeToDelete>
      {modal === 'options' && (
        <MenuSheet
          title={project.name}
          actions={[
            {
              label: t('projects.rename'),
              icon: Pencil,
              onPress: () => setModal('rename'),
            },
            {
              label: t('common.delete'),
              icon: Trash,
              isDestructive: true,
              onPress: () => setModal('delete'),
            },
          ]}
          onClose={closeModal}
        />
      )}
      {modal === 'rename' && (
        <RenameDialog project={project} onClose={closeModal} />
      )}
      {modal === 'delete' && (
        <ConfirmDialog
          title={t('projects.deleteTitle', { name: project.name })}
          message={t('projects.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() =>
            deleteProject(project.id).then(
              () => showToast(t('projects.deleted')),
              showError,
            )
          }
          onClose={closeModal}
        />
      )}
    </>
  );
}
