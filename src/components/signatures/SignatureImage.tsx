import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '@/contexts/AppContext';
import { pageColors, radius, spacing } from '@/theme';

interface Props {
  /** The absolute path of the PNG; null shows the paper alone. */
  path: string | null;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

/** A signature on white in both themes, as it will look on a page. */
export function SignatureImage({ path, style }: Props): ReactNode {
  const { fileSystem } = useServices();
  return (
    <View aria-hidden style={[styles.paper, style]}>
      {path !== null && (
        <Image
          testID="signature-image"
          source={{ uri: fileSystem.getFileUri(path) }}
          cachePolicy="memory"
          contentFit="contain"
          style={styles.image}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    padding: spacing.sm,
    borderRadius: radius.small,
    backgroundColor: pageColors.paper,
  },
  image: { flex: 1 },
});
