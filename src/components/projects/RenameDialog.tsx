import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptDialog } from '@/components/common/PromptDialog';
import { useUpdateProject } from '@/hooks/useProject';
import type { Project } from '@/types/project';

const MAX_NAME_LENGTH = 100;

interface Props {
  project: Project;
  onClose: () => void;
}

export function RenameDialog({ project, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const updateProject = useUpdateProject(project.id);
  const [error, setError] = useState<string>();

  function renameProject(text: string): void {
    const name = text.trim();
    if (name === '') {
      setError(t('projects.nameRequired'));
      return;
    }
    updateProject(() => ({ name }));
    onClose();
  }

  return (
    <PromptDialog
      title={t('projects.rename')}
      label={t('projects.name')}
      submitLabel={t('common.save')}
      initialText={project.name}
      error={error}
      inputProps={{ maxLength: MAX_NAME_LENGTH, selectTextOnFocus: true }}
      onSubmit={renameProject}
      onClose={onClose}
    />
  );
}
