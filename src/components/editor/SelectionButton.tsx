import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { useProjectStore } from '@/contexts/AppContext';
import { useToastControls } from '@/contexts/ToastContext';
import {
  combineIdSides,
  extractPages,
  removePages,
  restorePages,
} from '@/engine/project/arrangePages';
import { useUpdateProject } from '@/hooks/useProject';
import { useAppNavigation } from '@/navigation/routes';
import type { Project } from '@/types/project';
import type { PageSelection } from './usePageSelection';

interface Props {
  project: Project;
  selection: PageSelection;
}

/** Applies the selection mode's action to the selected pages. */
export function SelectionButton({ project, selection }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast, showError } = useToastControls();
  const addProject = useProjectStore(state => state.addProject);
  const updateProject = useUpdateProject(project.id);
  const { mode, pageIds, endSelection } = selection;
  const count = pageIds.length;

  function deleteSelection(): void {
    updateProject(({ pages }) => ({ pages: removePages(pages, pageIds) }));
    endSelection();
    showToast(t('editor.delete.done', { count }), {
      label: t('common.undo'),
      onPress: () =>
        updateProject(({ pages }) => ({
          pages: restorePages(pages, project.pages, pageIds),
        })),
    });
  }

  async function extractSelection(): Promise<void> {
    const name = t('editor.extract.name', { name: project.name });
    const extract = extractPages(project, pageIds, name);
    endSelection();
    await addProject(extract);
    navigation.push('Editor', { projectId: extract.id });
    showToast(t('editor.extract.done'));
  }

  function combineSelection(): void {
    const [frontId, backId] = pageIds;
    updateProject(({ pages }) => ({
      pages: combineIdSides(pages, frontId, backId),
    }));
    endSelection();
    showToast(t('editor.combine.done'));
  }

  switch (mode) {
    case 'delete':
      return (
        <Button
          variant="danger"
          label={t('editor.delete.confirm', { count })}
          disabled={count === 0}
          onPress={deleteSelection}
        />
      );
    case 'extract':
      return (
        <Button
          label={t('editor.extract.confirm', { count })}
          disabled={count === 0}
          onPress={() => extractSelection().catch(showError)}
        />
      );
    case 'combine':
      return (
        <Button
          label={t('editor.combine.confirm')}
          disabled={count !== 2}
          onPress={combineSelection}
        />
      );
  }
}
