import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useServices } from '@/contexts/AppContext';
import { resolveDataPath } from '@/storage/paths';
import { spacing } from '@/theme';
import type { Signature } from '@/types/signature';
import { SignatureImage } from './SignatureImage';

const DATE_FORMAT = { day: 'numeric', month: 'short', year: 'numeric' };

/** A saved signature with its source and date. `children` are its actions. */
export function SignatureCard({
  signature,
  children,
}: PropsWithChildren<{ signature: Signature }>): ReactNode {
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.content}>
        <SignatureImage
          path={resolveDataPath(fileSystem, signature.pngPath)}
          style={styles.image}
        />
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
  image: { height: 80 },
});
