import { Image } from 'expo-image';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useServices } from '@/contexts/AppContext';
import { resolveDataPath } from '@/storage/paths';
import { pageColors, radius, spacing } from '@/theme';
import type { Signature } from '@/types/signature';

const DATE_FORMAT = { day: 'numeric', month: 'short', year: 'numeric' };

/** A saved signature with its source and date. `children` are its actions. */
export function SignatureCard({
  signature,
  children,
}: PropsWithChildren<{ signature: Signature }>): ReactNode {
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  const uri = fileSystem.getFileUri(
    resolveDataPath(fileSystem, signature.pngPath),
  );
  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.content}>
        <View aria-hidden style={styles.paper}>
          <Image
            source={{ uri }}
            cachePolicy="memory"
            contentFit="contain"
            style={styles.image}
          />
        </View>
        <AppText variant="caption" color="textSecondary" align="center">
          {t(`signatures.caption.${signature.source}`, {
            date: new Date(signature.createdAt),
            formatParams: { date: DATE_FORMAT },
          })}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  content: { flex: 1, gap: spacing.sm },
  paper: {
    padding: spacing.sm,
    borderRadius: radius.small,
    backgroundColor: pageColors.paper,
  },
  image: { height: 64 },
});
