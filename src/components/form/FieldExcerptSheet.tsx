import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Card } from '@/components/common/Card';
import { DirectionView } from '@/components/common/DirectionView';
import { LoadingView } from '@/components/common/LoadingView';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { createFieldExcerpt } from '@/engine/pdf/form/fieldExcerpt';
import type { ProjectField } from '@/engine/pdf/form/listFormFields';
import { useThumbnail } from '@/hooks/useThumbnail';
import { pageColors, spacing } from '@/theme';
import type { Rect } from '@/types/geometry';
import type { PdfState } from '@/types/project';

interface Props {
  pdfState: PdfState;
  field: ProjectField;
  onClose: () => void;
}

function convertToPosition({ x, y, w, h }: Rect): ViewStyle {
  return {
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${w * 100}%`,
    height: `${h * 100}%`,
  };
}

/** Shows a field beside its printed caption, for forms whose labels are only "Text 1". */
export function FieldExcerptSheet({
  pdfState,
  field,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { page, aspectRatio, highlights } = createFieldExcerpt(field);
  const thumbnail = useThumbnail(pdfState, page);
  return (
    <Sheet title={field.label} onClose={onClose}>
      <View style={styles.content}>
        <Card isPadded={false}>
          <DirectionView direction="ltr" style={{ aspectRatio }}>
            {thumbnail.status === 'loading' && <LoadingView />}
            {thumbnail.status === 'failed' && (
              <Notice tone="danger" message={t('errors.unexpected')} />
            )}
            {thumbnail.status === 'ready' && (
              <>
                <Image
                  testID="field-excerpt"
                  source={{ uri: thumbnail.uri }}
                  cachePolicy="memory"
                  contentFit="fill"
                  style={StyleSheet.absoluteFill}
                />
                {highlights.map((rect, index) => (
                  <View
                    key={index}
                    style={[styles.highlight, convertToPosition(rect)]}
                  />
                ))}
              </>
            )}
          </DirectionView>
        </Card>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  highlight: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: pageColors.handle,
  },
});
