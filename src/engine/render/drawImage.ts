import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { SkiaApi } from '@/services';
import type { Rect } from '@/types/geometry';
import { LINEAR_FILTER, NEAREST_MIPMAP } from './skiaEnums';

/** Draws all of `image` into `target`. Mipmaps keep thin strokes in a large reduction. */
export function drawImageInRect(
  skia: SkiaApi,
  canvas: SkCanvas,
  image: SkImage,
  target: Rect,
  colorMatrix?: number[],
): void {
  const paint = skia.Paint();
  if (colorMatrix) {
    paint.setColorFilter(skia.ColorFilter.MakeMatrix(colorMatrix));
  }
  canvas.save();
  canvas.translate(target.x, target.y);
  canvas.scale(target.w / image.width(), target.h / image.height());
  // `drawImageRectOptions` would be shorter, but it ignores the mipmap mode.
  canvas.drawImageOptions(image, 0, 0, LINEAR_FILTER, NEAREST_MIPMAP, paint);
  canvas.restore();
  paint.dispose();
}
