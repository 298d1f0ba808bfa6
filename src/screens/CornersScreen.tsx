import isEqual from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { DiscardGuard } from '@/components/common/DiscardGuard';
import { Screen } from '@/components/common/Screen';
import { CornerEditor } from '@/components/scan/CornerEditor';
import {
  applyReviewedPage,
  setPageCorners,
} from '@/engine/project/cornerEdits';
import { listSuggestedPhotos } from '@/engine/project/edgeSuggestions';
import { getSourcePage } from '@/engine/project/pages';
import { useProject, useUpdateProject } from '@/hooks/useProject';
import type { ScreenProps } from '@/navigation/routes';

export function CornersScreen({
  navigation,
  route,
}: ScreenProps<'Corners'>): ReactNode {
  const { t } = useTranslation();
  const { projectId, pageId } = route.params;
  const project = useProject(projectId);
  const updateProject = useUpdateProject(projectId);
  const page = getSourcePage(project.pages, pageId);
  const [initialDraft] = useState(() =>
    listSuggestedPhotos(project).includes(page)
      ? setPageCorners(page, project.suggestedCorners[pageId])
      : page,
  );
  const [draft, setDraft] = useState(initialDraft);

  function saveDraft(): void {
    // An update would mark the last export as outdated.
    if (!isEqual(draft, page)) {
      updateProject(current => applyReviewedPage(current, pageId, draft));
    }
    navigation.pop();
  }

  return (
    <Screen
      title={t('scan.corners.title')}
      isScrollable={false}
      footer={<Button label={t('common.done')} onPress={saveDraft} />}
    >
      <CornerEditor pdfState={project} page={draft} onEdit={setDraft} />
      <DiscardGuard hasChanges={!isEqual(draft, initialDraft)} />
    </Screen>
  );
}
