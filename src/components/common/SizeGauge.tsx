import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { radius, spacing, useColors, type Tone } from '@/theme';

const MARK_WIDTH = 2;

interface Props {
  bytes: number;
  /** The byte counts to mark. */
  bounds: number[];
  tone: Tone;
}

/** A bar for `bytes` with a mark at each bound. The text beside it serves screen readers. */
export function SizeGauge({ bytes, bounds, tone }: Props): ReactNode {
  const colors = useColors();
  const scaleBytes = Math.max(bytes, ...bounds);

  function getOffset(byteCount: number): DimensionValue {
    return `${(100 * byteCount) / scaleBytes}%`;
  }

  return (
    <View aria-hidden style={styles.gauge}>
      <View style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
        <View
          style={[
            styles.bar,
            { width: getOffset(bytes), backgroundColor: colors[tone] },
          ]}
        />
      </View>
      {bounds.map((bound, index) => (
        <View
          key={index}
          style={[
            styles.mark,
            { start: getOffset(bound), backgroundColor: colors.text },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { paddingVertical: spacing.xs },
  bar: { minWidth: spacing.xs, height: spacing.md, borderRadius: radius.pill },
  mark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MARK_WIDTH,
    marginStart: -MARK_WIDTH / 2,
    borderRadius: radius.pill,
  },
});
