import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { PageThumbnail } from '@/components/common/PageThumbnail';
import { Touchable } from '@/components/common/Touchable';
import { useFormatSize } from '@/hooks/useFormatSize';
import { useAppNavigation } from '@/navigation/routes';
import { controlHeight, spacing } from '@/theme';
import type { Project } from '@/types/project';

const ROW_COUNT = 3;

interface Props {
  project: Project;
  /** In the order of `project.pages`. */
  pageBytes: number[];
}

/** The pages that take the most space. Each opens in the Page tool. */
export function LargestPages({ project, pageBytes }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatSize = useFormatSize();
  const rows = project.pages
    .map((page, index) => ({ page, index, bytes: pageBytes[index] }))
    .sort((first, second) => second.bytes - first.bytes)
    .slice(0, ROW_COUNT);
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="captionStrong" color="textSecondary">
        {t('export.largestPages')}
      </AppText>
      <Card>
        {rows.map(({ page, index, bytes }) => (
          <Touchable
            key={page.id}
            style={styles.row}
            onPress={() =>
              navigation.navigate('PageTool', {
                projectId: project.id,
                pageId: page.id,
              })
            }
          >
            <PageThumbnail
              pdfState={project}
              page={page}
              style={styles.thumbnail}
            />
            <AppText variant="label" style={styles.label}>
              {t('common.pageNumber', { number: index + 1 })}
            </AppText>
            <AppText color="textSecondary">{formatSize(bytes)}</AppText>
            <Icon icon={ChevronRight} color="textSecondary" isDirectional />
          </Touchable>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    width: controlHeight.minimum,
    height: controlHeight.row,
    padding: spacing.xs,
  },
  label: { flex: 1 },
});
