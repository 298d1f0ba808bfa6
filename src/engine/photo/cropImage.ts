import type { SkImage } from '@shopify/react-native-skia';
import type { SkiaApi } from '@/services';
import type { Rect, Size } from '@/types/geometry';
import { convertSizeToRect } from '../geometry/shapes';
import { drawImageInRect } from '../render/drawImage';
import { drawToImage, getImageSize } from '../render/images';

/**
 * Returns `rect`, in pixels of `image`, scaled to `outputSize`. `backgroundColor`
 * shows beyond the image and through its transparent pixels. The caller disposes it.
 */
export function cropImage(
  skia: SkiaApi,
  image: SkImage,
  rect: Rect,
  outputSize: Size,
  backgroundColor = 'white',
): SkImage {
  return drawToImage(skia, outputSize, canvas => {
    canvas.clear(skia.Color(backgroundColor));
    canvas.scale(outputSize.width / rect.w, outputSize.height / rect.h);
    canvas.translate(-rect.x, -rect.y);
    drawImageInRect(
      skia,
      canvas,
      image,
      convertSizeToRect(getImageSize(image)),
    );
  });
}
