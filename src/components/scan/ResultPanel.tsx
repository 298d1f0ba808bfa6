import type { SkImage } from '@shopify/react-native-skia';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Sheet } from '@/components/common/Sheet';
import { Touchable } from '@/components/common/Touchable';
import { radius, spacing, useColors } from '@/theme';
import type { SourcePage } from '@/types/page';
import { ResultCanvas } from './ResultCanvas';

interface Props {
  image: SkImage;
  page: SourcePage;
  /** Replaces the hint. */
  warning: string | null;
}

/** The flattened page beside a hint. A tap enlarges it. */
export function ResultPanel({ image, page, warning }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const hint = page.corners
    ? t('scan.corners.flattenedHint')
    : t('scan.corners.wholeHint');
  const result = (
    <View style={[styles.frame, { backgroundColor: colors.surfaceMuted }]}>
      <ResultCanvas image={image} page={page} />
    </View>
  );

  return (
    <View style={styles.panel}>
      <Touchable
        aria-label={t('scan.corners.enlargeResult')}
        onPress={() => setIsEnlarged(true)}
        style={styles.thumbnail}
      >
        {result}
        <View style={[styles.badge, { backgroundColor: colors.surface }]}>
          <Icon icon={Maximize2} size={14} color="textSecondary" />
        </View>
      </Touchable>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.fill}
        contentContainerStyle={styles.text}
      >
        <AppText variant="label">{t('scan.corners.result')}</AppText>
        <AppText
          variant={warning ? 'captionStrong' : 'caption'}
          color={warning ? 'warning' : 'textSecondary'}
        >
          {warning ?? hint}
        </AppText>
      </ScrollView>
      {isEnlarged && (
        <Sheet
          title={t('scan.corners.result')}
          isFullHeight
          onClose={() => setIsEnlarged(false)}
        >
          <View style={styles.enlarged}>{result}</View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: {
    height: '24%',
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  thumbnail: { height: '100%', aspectRatio: 1 },
  frame: {
    flex: 1,
    padding: spacing.sm,
    borderRadius: radius.control,
    pointerEvents: 'none',
  },
  badge: {
    position: 'absolute',
    end: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.small,
  },
  text: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  enlarged: { flex: 1, padding: spacing.sm },
});
