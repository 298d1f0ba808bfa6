import FilePlus from 'lucide-react-native/icons/file-plus';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { StatusView } from '@/components/common/StatusView';
import { EditorToolbar } from '@/components/editor/EditorToolbar';
import { PageGrid } from '@/components/editor/PageGrid';
import { SelectionButton } from '@/components/editor/SelectionButton';
import { usePageSelection } from '@/components/editor/usePageSelection';
import { AddPagesSheet } from '@/components/import/AddPagesSheet';
import { RenameDialog } from '@/components/projects/RenameDialog';
import { EdgeSuggestionNotice } from '@/components/scan/EdgeSuggestionNotice';
import { useProject } from '@/hooks/useProject';
import { useUnlockPages } from '@/hooks/useUnlockPages';
import type { ScreenProps } from '@/navigation/routes';

/** In a narrower window, icons would make the two footer buttons stack in most languages. */
const MIN_WIDTH_FOR_ICONS = 375;

export function EditorScreen({
  navigation,
  route,
}: ScreenProps<'Editor'>): ReactNode {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const project = useProject(projectId);
  const selection = usePageSelection({ navigation, route });
  const unlockPages = useUnlockPages(project.pdfSources);
  const [modal, setModal] = useState<'addPages' | 'rename' | null>(null);
  const { mode } = selection;
  const isEmpty = project.pages.length === 0;
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;

  const unlockProject = useEffectEvent(() => unlockPages(project.pages));
  useEffect(() => unlockProject(), []);

  const headerAction = mode ? (
    mode !== 'combine' && (
      <IconButton
        icon={ListChecks}
        label={t('editor.selectAll')}
        onPress={() => selection.setPageIds(project.pages.map(page => page.id))}
      />
    )
  ) : (
    <IconButton
      icon={Pencil}
      size={20}
      label={t('projects.rename')}
      onPress={() => setModal('rename')}
    />
  );

  const footer = mode ? (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={selection.endSelection}
      />
      <SelectionButton project={project} selection={selection} />
    </ButtonRow>
  ) : (
    <>
      {!isEmpty && (
        <EditorToolbar
          project={project}
          onStartSelection={selection.startSelection}
        />
      )}
      <ButtonRow>
        <Button
          variant={isEmpty ? 'primary' : 'secondary'}
          icon={hasIcons ? Plus : undefined}
          label={t('editor.addPages')}
          onPress={() => setModal('addPages')}
        />
        {!isEmpty && (
          <Button
            icon={hasIcons ? Upload : undefined}
            label={t('editor.export')}
            onPress={() =>
              unlockPages(project.pages, () =>
                navigation.navigate('Export', { projectId }),
              )
            }
          />
        )}
      </ButtonRow>
    </>
  );

  return (
    <Screen
      title={mode ? t(`editor.${mode}.title`) : project.name}
      headerActions={headerAction}
      footer={footer}
      isScrollable={isEmpty}
    >
      {isEmpty ? (
        <StatusView
          icon={FilePlus}
          title={t('editor.emptyTitle')}
          message={t('editor.emptyMessage')}
        />
      ) : (
        <PageGrid project={project} selection={selection}>
          {!mode && <EdgeSuggestionNotice project={project} />}
          <AppText variant="caption" color="textSecondary">
            {mode ? t(`editor.${mode}.hint`) : t('editor.hint')}
          </AppText>
        </PageGrid>
      )}
      {modal === 'addPages' && (
        <AddPagesSheet
          title={t('editor.addPages')}
          projectId={projectId}
          onClose={() => setModal(null)}
        />
      )}
      {modal === 'rename' && (
        <RenameDialog project={project} onClose={() => setModal(null)} />
      )}
    </Screen>
  );
}
