import type { PDFContext, PDFRef } from '@cantoo/pdf-lib';
import type { SkImage, SkParagraph } from '@shopify/react-native-skia';
import type { Rect } from '@/types/geometry';
import { createRectTransform } from '../../geometry/matrix';
import { insetRect, scaleToPixels } from '../../geometry/shapes';
import {
  BYTES_PER_PIXEL,
  consumeImage,
  drawToImage,
  getImageSize,
  readRgbaPixels,
} from '../../render/images';
import { layoutParagraph } from '../../render/paragraph';
import { formatTransform } from '../coordinates';
import type { CopyContext } from '../copy/copyContext';
import { addResource } from '../copy/outputEntries';
import type { Drawing } from './drawing';
import { drawInvisibleText } from './invisibleText';
import {
  alignText,
  fitText,
  LINE_HEIGHT,
  type TextFit,
  type TextStyle,
} from './textStyle';

/** 576 dpi, at which the edges of a 1-bit glyph look smooth. */
const MAX_PIXELS_PER_POINT = 8;
const MAX_PIXEL_COUNT = 4_000_000;
const INK_THRESHOLD = 128;

/** Registers the dark pixels of `image` as a stencil, which a reader paints in the fill colour. */
function registerImageMask(context: PDFContext, image: SkImage): PDFRef {
  const { width, height } = getImageSize(image);
  const pixels = readRgbaPixels(image);
  const rowBytes = Math.ceil(width / 8);
  const bits = new Uint8Array(rowBytes * height);
  let offset = 0;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      if (pixels[offset] < INK_THRESHOLD) {
        bits[row * rowBytes + (column >> 3)] |= 0x80 >> (column & 7);
      }
      offset += BYTES_PER_PIXEL;
    }
  }
  return context.register(
    context.flateStream(bits, {
      Subtype: 'Image',
      Width: width,
      Height: height,
      ImageMask: true,
      BitsPerComponent: 1,
      Decode: [1, 0],
    }),
  );
}

/**
 * Draws `text` of any script in `box`. Skia shapes it into an image, because
 * pdf-lib can neither shape text nor use the phone's fonts.
 */
export async function drawShapedText(
  { engine, output }: CopyContext,
  drawing: Drawing,
  text: string,
  style: TextStyle,
  box: Rect,
): Promise<void> {
  const fontSet = await engine.loadFontSet();
  const scale = Math.min(
    MAX_PIXELS_PER_POINT,
    Math.sqrt(MAX_PIXEL_COUNT / (box.w * box.h)),
  );

  function layoutText({ fontSize, wrapWidth }: TextFit): SkParagraph {
    return layoutParagraph(engine.skia, fontSet, text, {
      fontSize: fontSize * scale,
      color: 'black',
      alignment: style.alignment,
      width: wrapWidth && wrapWidth * scale,
    });
  }

  const fit = fitText(style, box, candidate => {
    const paragraph = layoutText(candidate);
    const width = paragraph.getLongestLine() / scale;
    const lineCount = paragraph.getLineMetrics().length;
    const lineSpacing = paragraph.getHeight() / scale / lineCount;
    paragraph.dispose();
    // The spacing above the first line and below the last may overflow.
    const height =
      (lineCount - 1) * lineSpacing + candidate.fontSize * LINE_HEIGHT;
    return { width, height };
  });

  const paragraph = layoutText(fit);
  const pixelSize = scaleToPixels(
    { width: paragraph.getMaxWidth(), height: paragraph.getHeight() },
    1,
  );
  const maskRef = consumeImage(
    drawToImage(engine.skia, pixelSize, canvas =>
      paragraph.paint(canvas, 0, 0),
    ),
    image => registerImageMask(output.context, image),
  );
  paragraph.dispose();

  const { height } = fit.size;
  const textRect = alignText(style, box, {
    width: pixelSize.width / scale,
    height,
  });
  const rect = insetRect(textRect, 0, (height - pixelSize.height / scale) / 2);
  const name = addResource(drawing.resources, 'XObject', maskRef);
  drawing.operations.push(
    `q ${formatTransform(createRectTransform(rect))} ${name} Do Q`,
  );
  drawInvisibleText(drawing, text, textRect);
}
