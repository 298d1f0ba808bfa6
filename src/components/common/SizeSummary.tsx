import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatSize } from '@/hooks/useFormatSize';
import { spacing, type Tone } from '@/theme';
import {
  getSizeStatus,
  type SizeLimits,
  type SizeStatus,
} from '@/utils/byteSize';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { SizeGauge } from './SizeGauge';

const STATUS_TONES: Record<SizeStatus, Tone> = {
  fits: 'success',
  'no-limit': 'accent',
  'too-large': 'danger',
  'too-small': 'danger',
};

/** A file's size, its pass or fail badge, and a gauge against its limits. */
export function SizeSummary({
  bytes,
  ...limits
}: SizeLimits & { bytes: number }): ReactNode {
  const { t } = useTranslation();
  const formatSize = useFormatSize(limits);
  const { maxBytes, minBytes = null } = limits;
  const bounds = [minBytes, maxBytes].filter(bound => bound !== null);
  const status = getSizeStatus(bytes, limits);
  const tone = STATUS_TONES[status];
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <View accessible>
          <AppText variant="display">{formatSize(bytes)}</AppText>
          <AppText color="textSecondary">
            {t('export.size.bytes', { count: bytes })}
          </AppText>
        </View>
        <View style={styles.badge}>
          <Badge
            tone={tone}
            icon={tone === 'danger' ? CircleAlert : CircleCheck}
            label={t(`export.size.status.${status}`)}
          />
        </View>
      </View>
      {bounds.length > 0 && (
        <View>
          <SizeGauge bytes={bytes} bounds={bounds} tone={tone} />
          <View style={styles.row}>
            {minBytes !== null && (
              <AppText variant="caption" color="textSecondary">
                {t('export.size.minimum', { size: formatSize(minBytes) })}
              </AppText>
            )}
            {maxBytes !== null && (
              <View style={styles.limitLabel}>
                {/* The spacers keep the label under its mark. */}
                <View style={{ flexGrow: maxBytes }} />
                <AppText variant="caption" color="textSecondary">
                  {t('export.size.limit', { size: formatSize(maxBytes) })}
                </AppText>
                <View style={{ flexGrow: Math.max(0, bytes - maxBytes) }} />
              </View>
            )}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  badge: { maxWidth: '100%', paddingTop: spacing.xs },
  limitLabel: { flexGrow: 1, flexDirection: 'row' },
});
