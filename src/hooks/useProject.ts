import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useProjectStore } from '@/contexts/AppContext';
import { useToastControls } from '@/contexts/ToastContext';
import { getProject, type ProjectUpdate } from '@/store/projectStore';
import type { Project } from '@/types/project';

export function useProject(projectId: string): Project {
  return useProjectStore(state => getProject(state, projectId));
}

/** Returns a function that edits the project and shows a failed save with a retry action. */
export function useUpdateProject(
  projectId: string,
): (update: ProjectUpdate) => void {
  const { t } = useTranslation();
  const { showToast } = useToastControls();
  const updateProject = useProjectStore(state => state.updateProject);

  return useCallback(
    function applyUpdate(update: ProjectUpdate) {
      updateProject(projectId, update).catch(() =>
        showToast(t('common.saveFailed'), {
          label: t('common.retry'),
          // The change is already in memory, so an empty update saves it.
          onPress: () => applyUpdate(() => ({})),
        }),
      );
    },
    [projectId, updateProject, showToast, t],
  );
}
