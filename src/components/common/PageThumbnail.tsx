import { Image } from 'expo-image';
import FileImage from 'lucide-react-native/icons/file-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useThumbnail } from '@/hooks/useThumbnail';
import { radius, useColors } from '@/theme';
import type { Page } from '@/types/page';
import type { PdfState } from '@/types/project';
import { Icon } from './Icon';

const STATUS_ICONS = { loading: FileImage, locked: Lock, failed: ImageOff };

interface Props {
  pdfState: PdfState;
  page: Page;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

export function PageThumbnail({ pdfState, page, style }: Props): ReactNode {
  const colors = useColors();
  const thumbnail = useThumbnail(pdfState, page);
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: colors.surfaceMuted }, style]}
    >
      {thumbnail.status === 'ready' ? (
        <Image
          testID="page-thumbnail"
          source={{ uri: thumbnail.uri }}
          cachePolicy="memory"
          contentFit="contain"
          style={styles.image}
        />
      ) : (
        <Icon
          icon={STATUS_ICONS[thumbnail.status]}
          size={24}
          color="textSecondary"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    overflow: 'hidden',
  },
  image: { width: '100%', height: '100%' },
});
