import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createActionProps } from '@/components/common/accessibilityActions';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { PageThumbnail } from '@/components/common/PageThumbnail';
import { Touchable } from '@/components/common/Touchable';
import { radius, spacing, useColors } from '@/theme';
import type { Page } from '@/types/page';
import type { PdfState } from '@/types/project';

interface Props extends PdfState {
  page: Page;
  index: number;
  pageCount: number;
  /** Makes the tile a checkbox. Without it the tile is a button. */
  isSelected?: boolean;
  /** Replaces the page number under the thumbnail. */
  caption?: string;
  disabled?: boolean;
  onPress: (page: Page) => void;
  /** Lets a screen reader reorder pages without dragging. */
  onMove: (fromIndex: number, toIndex: number) => void;
}

function PageTileView({
  pdfSources,
  formValues,
  page,
  index,
  pageCount,
  isSelected,
  caption,
  disabled,
  onPress,
  onMove,
}: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t('common.pageNumber', { number: index + 1 });
  const contentColor = isSelected ? 'accent' : 'textSecondary';
  const moves = [
    { name: 'moveEarlier', label: t('editor.moveEarlier'), toIndex: index - 1 },
    { name: 'moveLater', label: t('editor.moveLater'), toIndex: index + 1 },
    { name: 'moveToFront', label: t('editor.moveToFront'), toIndex: 0 },
  ]
    .filter(
      ({ toIndex }) => toIndex !== index && toIndex >= 0 && toIndex < pageCount,
    )
    .map(move => ({
      ...move,
      performAction: () => onMove(index, move.toIndex),
    }));

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      {...createActionProps(moves)}
      disabled={disabled}
      onPress={() => onPress(page)}
      style={[
        styles.tile,
        isSelected
          ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
          : { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <PageThumbnail
        pdfState={{ pdfSources, formValues }}
        page={page}
        style={styles.thumbnail}
      />
      <View style={styles.caption}>
        {isSelected !== undefined && (
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            size={18}
            color={contentColor}
          />
        )}
        <AppText
          variant="captionStrong"
          color={contentColor}
          numberOfLines={1}
          style={styles.captionText}
        >
          {caption ?? label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Memoised, so that selecting one of 200 pages renders one tile. */
export const PageTile = memo(PageTileView);

const styles = StyleSheet.create({
  tile: { padding: spacing.xs, borderRadius: radius.control, borderWidth: 1 },
  thumbnail: { aspectRatio: 0.75, padding: spacing.xs, pointerEvents: 'none' },
  caption: {
    minHeight: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  captionText: { flexShrink: 1 },
});
