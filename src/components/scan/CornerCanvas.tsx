import { Canvas, type SkImage } from '@shopify/react-native-skia';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import {
  computePhotoLayout,
  isValidOutline,
} from '@/engine/edit/cornerGeometry';
import { invertMatrix, transformQuad } from '@/engine/geometry/matrix';
import type { Quad, Size } from '@/types/geometry';
import type { SourcePage } from '@/types/page';
import { CornerHandle } from './CornerHandle';
import { CornerOutline } from './CornerOutline';
import { Magnifier } from './Magnifier';
import { SourceDrawing } from './SourceDrawing';

const CORNER_NAMES = [
  'topLeft',
  'topRight',
  'bottomRight',
  'bottomLeft',
] as const;

interface Props {
  size: Size;
  image: SkImage;
  page: SourcePage;
  /** Receives fractions of the source. */
  onChange: (corners: Quad) => void;
  /** Called in place of `onChange` when a move ends in an invalid shape. */
  onReject: () => void;
}

export function CornerCanvas({
  size,
  image,
  page,
  onChange,
  onReject,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { photoRect, sourceToCanvas, quad } = useMemo(
    () => computePhotoLayout(page, size),
    [page, size],
  );
  const draftQuad = useSharedValue(quad);
  const activeIndex = useSharedValue<number | null>(null);
  const path = useDerivedValue(() => {
    const points = draftQuad.get().map(({ x, y }) => `${x} ${y}`);
    return `M${points.join('L')}Z`;
  });
  const quarterTurns = page.rotation / 90;

  useEffect(() => draftQuad.set(quad), [draftQuad, quad]);

  function commitQuad(movedQuad: Quad): void {
    if (isValidOutline(movedQuad)) {
      onChange(transformQuad(invertMatrix(sourceToCanvas), movedQuad));
    } else {
      draftQuad.set(quad);
      onReject();
    }
  }

  return (
    <>
      <Canvas style={StyleSheet.absoluteFill}>
        <SourceDrawing image={image} sourceToCanvas={sourceToCanvas} />
        <CornerOutline quad={draftQuad} path={path} photoRect={photoRect} />
        <Magnifier
          image={image}
          sourceToCanvas={sourceToCanvas}
          quad={draftQuad}
          path={path}
          activeIndex={activeIndex}
          canvasWidth={size.width}
        />
      </Canvas>
      {quad.map((_corner, index) => (
        <CornerHandle
          key={index}
          label={t(`scan.corners.${CORNER_NAMES[(index + quarterTurns) % 4]}`)}
          index={index}
          quad={quad}
          photoRect={photoRect}
          draftQuad={draftQuad}
          activeIndex={activeIndex}
          onCommit={commitQuad}
        />
      ))}
    </>
  );
}
