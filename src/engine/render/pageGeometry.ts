import type { Size } from '@/types/geometry';
import type { SourcePage } from '@/types/page';
import {
  composeMatrices,
  createRectTransform,
  createRotation,
  createScale,
  createTranslation,
  invertMatrix,
  type Matrix,
} from '../geometry/matrix';
import { rotateSize } from '../geometry/shapes';
import { correctPerspective } from '../scan/correctPerspective';

interface PageGeometry {
  /** The edited page, in the units of `sourceSize`. */
  contentSize: Size;
  /** Maps fractions of the source to fractions of the edited page. */
  sourceToContent: Matrix;
}

export function computePageGeometry(page: SourcePage): PageGeometry {
  const sheet = page.corners
    ? correctPerspective(page.corners, page.sourceSize)
    : { size: page.sourceSize, matrix: createScale(1, 1) };
  const rotatedSize = rotateSize(sheet.size, page.rotation);

  return {
    contentSize: {
      width: rotatedSize.width * page.crop.w,
      height: rotatedSize.height * page.crop.h,
    },
    sourceToContent: composeMatrices(
      sheet.matrix,
      createTranslation(-0.5, -0.5),
      createScale(sheet.size.width, sheet.size.height),
      createRotation(page.rotation + page.straighten),
      createScale(1 / rotatedSize.width, 1 / rotatedSize.height),
      createTranslation(0.5, 0.5),
      invertMatrix(createRectTransform(page.crop)),
    ),
  };
}
