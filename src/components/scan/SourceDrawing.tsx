import {
  createPicture,
  Group,
  Picture,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import { useMemo, type ReactNode } from 'react';
import type { Matrix } from '@/engine/geometry/matrix';
import { FULL_RECT } from '@/engine/project/pages';
import { drawImageInRect } from '@/engine/render/drawImage';

export interface SourceDrawingProps {
  image: SkImage;
  /** Maps fractions of the source to canvas points. */
  sourceToCanvas: Matrix;
}

/** Draws a page's source inside a Skia canvas, with the mipmaps that `Image` ignores. */
export function SourceDrawing({
  image,
  sourceToCanvas,
}: SourceDrawingProps): ReactNode {
  const picture = useMemo(
    () =>
      createPicture(canvas => drawImageInRect(Skia, canvas, image, FULL_RECT), {
        width: 1,
        height: 1,
      }),
    [image],
  );
  return (
    <Group matrix={sourceToCanvas}>
      <Picture picture={picture} />
    </Group>
  );
}
