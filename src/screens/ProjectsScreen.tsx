import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { EmptyProjects } from '@/components/projects/EmptyProjects';
import {
  NEW_PROJECT_BUTTON_INSET,
  NewProjectButton,
} from '@/components/projects/NewProjectButton';
import { ProjectListItem } from '@/components/projects/ProjectListItem';
import { useAppContext, useProjectStore } from '@/contexts/AppContext';
import { spacing } from '@/theme';

export function ProjectsScreen(): ReactNode {
  const { t } = useTranslation();
  const { unreadableRecordCount } = useAppContext();
  const projects = useProjectStore(state => state.projects);
  const unreadableNotice =
    unreadableRecordCount > 0 ? (
      <Notice
        tone="warning"
        message={t('projects.unreadable', { count: unreadableRecordCount })}
      />
    ) : null;

  if (projects.length === 0) {
    return (
      <Screen title={t('tabs.projects')}>
        {unreadableNotice}
        <EmptyProjects />
      </Screen>
    );
  }
  return (
    <Screen title={t('tabs.projects')} isScrollable={false}>
      <FlatList
        data={[...projects].sort(
          (first, second) =>
            Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
        )}
        renderItem={({ item }) => <ProjectListItem project={item} />}
        ListHeaderComponent={unreadableNotice}
        contentContainerStyle={styles.list}
      />
      <NewProjectButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    padding: spacing.lg,
    paddingBottom: NEW_PROJECT_BUTTON_INSET,
    gap: spacing.md,
  },
});
