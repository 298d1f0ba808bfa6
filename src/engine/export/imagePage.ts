import type { PDFDocument, PDFRef } from '@cantoo/pdf-lib';
import type { Size } from '@/types/geometry';
import { ReservedStream } from './ReservedStream';

/** An encoded page in the export's temporary directory. */
export interface StoredImage {
  path: string;
  byteCount: number;
  pixelSize: Size;
  encoding: 'jpeg' | 'group4';
}

/** Appends a page that one image covers, and returns the reference to assign that image to. */
export function addImagePage(document: PDFDocument, sizePt: Size): PDFRef {
  const { context } = document;
  const [width, height] = [sizePt.width, sizePt.height].map(length =>
    Number(length.toFixed(2)),
  );
  const imageRef = context.nextRef();
  const contents = context.stream(`${width} 0 0 ${height} 0 0 cm /Image Do`);
  const { node } = document.addPage([width, height]);
  node.set(context.obj('Contents'), context.register(contents));
  node.set(
    context.obj('Resources'),
    context.obj({ XObject: { Image: imageRef } }),
  );
  return imageRef;
}

export function createImageStream(
  { context }: PDFDocument,
  { byteCount, pixelSize: { width, height }, encoding }: StoredImage,
): ReservedStream {
  const format =
    encoding === 'jpeg'
      ? { ColorSpace: 'DeviceRGB', BitsPerComponent: 8, Filter: 'DCTDecode' }
      : {
          ColorSpace: 'DeviceGray',
          BitsPerComponent: 1,
          Filter: 'CCITTFaxDecode',
          DecodeParms: { K: -1, Columns: width, Rows: height },
        };
  const dict = context.obj({
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    ...format,
  });
  return new ReservedStream(dict, byteCount);
}
