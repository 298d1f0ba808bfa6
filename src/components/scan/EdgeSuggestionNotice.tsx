import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Notice } from '@/components/common/Notice';
import { useToastControls } from '@/contexts/ToastContext';
import {
  applySuggestions,
  dismissSuggestions,
  listPendingPhotos,
  listSuggestedPhotos,
  revertSuggestions,
} from '@/engine/project/edgeSuggestions';
import { useUpdateProject } from '@/hooks/useProject';
import type { Project } from '@/types/project';
import { useEdgeDetection } from './useEdgeDetection';

/** Looks for page edges in imported photos, and offers to flatten those that have them. */
export function EdgeSuggestionNotice({
  project,
}: {
  project: Project;
}): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToastControls();
  const updateProject = useUpdateProject(project.id);
  const pendingPhotos = listPendingPhotos(project);
  const pageIds = listSuggestedPhotos(project).map(photo => photo.id);
  useEdgeDetection(project.id, pendingPhotos);

  function acceptOffer(): void {
    updateProject(current => ({ pages: applySuggestions(current, pageIds) }));
    showToast(t('scan.suggestion.done', { count: pageIds.length }), {
      label: t('common.undo'),
      onPress: () =>
        updateProject(current => ({
          pages: revertSuggestions(current, pageIds),
        })),
    });
  }

  function dismissOffer(): void {
    updateProject(current => ({
      suggestedCorners: dismissSuggestions(current),
    }));
  }

  return (
    pageIds.length > 0 && (
      <Notice
        icon={ScanLine}
        title={t('scan.suggestion.title', { count: pageIds.length })}
        message={
          pendingPhotos.length > 0
            ? t('scan.suggestion.pending', { count: pendingPhotos.length })
            : t('scan.suggestion.message')
        }
      >
        <ButtonRow>
          <Button
            variant="text"
            label={t('scan.suggestion.dismiss')}
            onPress={dismissOffer}
          />
          <Button
            variant="secondary"
            label={t('scan.suggestion.flatten')}
            onPress={acceptOffer}
          />
        </ButtonRow>
      </Notice>
    )
  );
}
