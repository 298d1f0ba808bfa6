import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import FolderDown from 'lucide-react-native/icons/folder-down';
import ImageDown from 'lucide-react-native/icons/image-down';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { SizeSummary } from '@/components/common/SizeSummary';
import { ToolButton } from '@/components/common/ToolButton';
import { useServices } from '@/contexts/AppContext';
import type { ResizedPhoto } from '@/engine/photo/resizePhoto';
import { useFileOutput } from '@/hooks/useFileOutput';
import { useFormatSize } from '@/hooks/useFormatSize';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { spacing, useColors } from '@/theme';
import { getBaseName } from '@/utils/filePath';

interface Props {
  result: ResizedPhoto;
  bytesPerMegabyte?: number;
  onChangeOptions: () => void;
}

function HardwareBackListener({ onBack }: { onBack: () => void }): null {
  useHardwareBack(onBack);
  return null;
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
  const output = useFileOutput([path], 'image/jpeg');
  const { outputSize, maxBytes, minBytes } = options;
  const limits = { maxBytes, minBytes, bytesPerMegabyte };
  const formatSize = useFormatSize(limits);

  const footer = (
    <>
      <View style={styles.tools}>
        <ToolButton
          icon={SlidersHorizontal}
          label={t('export.changeOptions')}
          onPress={onChangeOptions}
        />
        <ToolButton
          icon={FolderDown}
          label={t('export.saveToFiles')}
          onPress={output.saveToFiles}
        />
        <ToolButton
          icon={ImageDown}
          label={t('photoResize.saveToPhotos')}
          onPress={output.saveToPhotos}
        />
      </View>
      <Button
        icon={Share}
        label={t('export.share')}
        onPress={output.shareFiles}
      />
    </>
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
      {isFocused && <HardwareBackListener onBack={onChangeOptions} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row' },
  preview: { flexGrow: 1 },
  image: { flexGrow: 1, minHeight: 160 },
  caption: { gap: spacing.xs },
});
