import {
  FilterMode,
  Group,
  Image,
  MipmapMode,
  type SkImage,
} from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { Matrix } from '@/engine/geometry/matrix';

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

export interface SourceDrawingProps {
  image: SkImage;
  /** Maps fractions of the source to canvas points. */
  sourceToCanvas: Matrix;
}

/** Draws a page's source inside a Skia canvas. */
export function SourceDrawing({
  image,
  sourceToCanvas,
}: SourceDrawingProps): ReactNode {
  return (
    <Group matrix={sourceToCanvas}>
      <Image
        image={image}
        x={0}
        y={0}
        width={1}
        height={1}
        fit="fill"
        sampling={SAMPLING}
      />
    </Group>
  );
}
