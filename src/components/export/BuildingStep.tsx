import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { PageThumbnail } from '@/components/common/PageThumbnail';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Screen } from '@/components/common/Screen';
import { spacing } from '@/theme';
import type { Project } from '@/types/project';

interface Props {
  project: Project;
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

export function BuildingStep({
  project,
  progress,
  onCancel,
}: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const title = t('export.progress.title');
  return (
    <Screen title={t('export.title')}>
      <View style={styles.content}>
        <PageThumbnail
          pdfState={project}
          page={project.pages[0]}
          style={styles.thumbnail}
        />
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('export.progress.message')}
        </AppText>
        <View style={styles.figures}>
          <AppText color="textSecondary">
            {t('common.pageCount', { count: project.pages.length })}
          </AppText>
          <AppText variant="label">
            {progress.toLocaleString(i18n.language, { style: 'percent' })}
          </AppText>
        </View>
        <ProgressBar label={title} fraction={progress} />
        {/* In the footer, a double tap on Build would press it. */}
        <View style={styles.cancelButton}>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={onCancel}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  thumbnail: {
    width: 120,
    height: 160,
    alignSelf: 'center',
    padding: spacing.sm,
    marginBottom: spacing.lg,
  },
  cancelButton: { marginTop: spacing.xl },
  figures: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: spacing.lg,
  },
});
