import { Canvas, Fill, Group, type SkImage } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MeasuredView } from '@/components/common/MeasuredView';
import { composeMatrices, createRectTransform } from '@/engine/geometry/matrix';
import { convertSizeToRect, fitSizeInRect } from '@/engine/geometry/shapes';
import { computePageGeometry } from '@/engine/render/pageGeometry';
import { pageColors } from '@/theme';
import type { Size } from '@/types/geometry';
import type { SourcePage } from '@/types/page';
import { SourceDrawing } from './SourceDrawing';

interface Props {
  image: SkImage;
  page: SourcePage;
}

/** Fills its parent with the source `image` under the geometry of `page`. */
export function ResultCanvas({ image, page }: Props): ReactNode {
  const { contentSize, sourceToContent } = computePageGeometry(page);

  function renderCanvas(size: Size): ReactNode {
    const rect = fitSizeInRect(contentSize, convertSizeToRect(size));
    return (
      <Canvas style={StyleSheet.absoluteFill}>
        <Group clip={{ x: rect.x, y: rect.y, width: rect.w, height: rect.h }}>
          <Fill color={pageColors.paper} />
          <SourceDrawing
            image={image}
            sourceToCanvas={composeMatrices(
              sourceToContent,
              createRectTransform(rect),
            )}
          />
        </Group>
      </Canvas>
    );
  }

  return <MeasuredView>{renderCanvas}</MeasuredView>;
}
