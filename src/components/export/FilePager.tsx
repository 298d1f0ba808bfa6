import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';

interface Props {
  fileIndex: number;
  fileCount: number;
  description: string;
  onChange: (fileIndex: number) => void;
}

export function FilePager({
  fileIndex,
  fileCount,
  description,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const descriptionText = (
    <AppText variant="caption" color="textSecondary" align="center">
      {description}
    </AppText>
  );
  if (fileCount === 1) {
    return descriptionText;
  }
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        isDirectional
        label={t('export.preview.previous')}
        disabled={fileIndex === 0}
        onPress={() => onChange(fileIndex - 1)}
      />
      <View accessible aria-live="polite" style={styles.text}>
        <AppText variant="label" align="center">
          {t('export.preview.position', {
            current: fileIndex + 1,
            total: fileCount,
          })}
        </AppText>
        {descriptionText}
      </View>
      <IconButton
        icon={ChevronRight}
        isDirectional
        label={t('export.preview.next')}
        disabled={fileIndex === fileCount - 1}
        onPress={() => onChange(fileIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
