import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { ResultFooter } from '@/components/common/ResultFooter';
import { Screen } from '@/components/common/Screen';
import { SizeSummary } from '@/components/common/SizeSummary';
import { useServices } from '@/contexts/AppContext';
import type { ResizedPhoto } from '@/engine/photo/resizePhoto';
import { useFormatSize } from '@/hooks/useFormatSize';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { spacing, useColors } from '@/theme';
import { getBaseName } from '@/utils/filePath';

interface Props {
  result: ResizedPhoto;
  bytesPerMegabyte?: number;
  onChangeOptions: () => void;
}

export function ResizeResultStep({
  result: { path, bytes, quality, fitted, options },
  bytesPerMegabyte,
  onChangeOptions,
}: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isFocused = useIsFocused();
  const { fileSystem } = useServices();
  const { outputSize, maxBytes, minBytes } = options;
  const limits = { maxBytes, minBytes, bytesPerMegabyte };
  const formatSize = useFormatSize(limits);
  useHardwareBack(onChangeOptions, isFocused);

  const footer = (
    <ResultFooter
      paths={[path]}
      mimeType="image/jpeg"
      saveToPhotosLabel={t('photoResize.saveToPhotos')}
      onChangeOptions={onChangeOptions}
    />
  );

  return (
    <Screen title={t('tabs.photoResize')} footer={footer}>
      <Card>
        <SizeSummary bytes={bytes} {...limits} />
      </Card>
      {!fitted && maxBytes !== null && (
        <Notice
          tone="danger"
          title={t('export.cannotReach', {
            limit: formatSize(maxBytes),
            size: formatSize(bytes),
          })}
          message={t('photoResize.cannotReachAdvice')}
        />
      )}
      <Card style={[styles.preview, { backgroundColor: colors.surfaceMuted }]}>
        <Image
          source={{ uri: fileSystem.getFileUri(path) }}
          cachePolicy="memory"
          contentFit="contain"
          style={styles.image}
        />
        <View accessible style={styles.caption}>
          <AppText variant="label" align="center">
            {getBaseName(path)}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center">
            {t('photoResize.details', { ...outputSize, quality })}
          </AppText>
        </View>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1 },
  image: { flexGrow: 1, minHeight: 160 },
  caption: { gap: spacing.xs },
});
