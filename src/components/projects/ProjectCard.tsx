import { intlFormat } from 'date-fns/intlFormat';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { PageThumbnail } from '@/components/common/PageThumbnail';
import { Touchable } from '@/components/common/Touchable';
import { useJoinDetails } from '@/hooks/useJoinDetails';
import { spacing } from '@/theme';
import type { Project } from '@/types/project';
import { LastExportBadge } from './LastExportBadge';

interface Props {
  project: Project;
  onOpen: () => void;
  onShowOptions: () => void;
}

export function ProjectCard({
  project,
  onOpen,
  onShowOptions,
}: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const joinDetails = useJoinDetails();
  const { name, pages, updatedAt, lastExport } = project;
  const date = intlFormat(
    updatedAt,
    { year: 'numeric', month: 'short', day: 'numeric' },
    { locale: i18n.language },
  );
  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable onPress={onOpen} style={styles.summary}>
        {pages.length > 0 && (
          <PageThumbnail
            pdfState={project}
            page={pages[0]}
            style={styles.thumbnail}
          />
        )}
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails([
              t('common.pageCount', { count: pages.length }),
              date,
            ])}
          </AppText>
          {lastExport ? (
            <LastExportBadge project={project} result={lastExport} />
          ) : (
            <Badge label={t('projects.notExported')} />
          )}
        </View>
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        color="textSecondary"
        label={t('projects.options', { name })}
        onPress={onShowOptions}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingStart: spacing.md,
  },
  thumbnail: { width: 64, height: 84, padding: spacing.xs },
  text: { flex: 1, gap: spacing.xs },
});
