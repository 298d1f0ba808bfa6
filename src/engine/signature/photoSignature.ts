import type { SkImage } from '@shopify/react-native-skia';
import type { EngineServices, SkiaApi } from '@/services';
import type { PickedFile } from '@/services/pickers';
import type { Rect, Size } from '@/types/geometry';
import { convertSizeToRect, limitToDimension } from '../geometry/shapes';
import { convertPickedImage } from '../import/importImage';
import { cropImage } from '../photo/cropImage';
import {
  consumeImage,
  getImageSize,
  loadImage,
  readRgbaPixels,
} from '../render/images';
import { createInkGrid } from './inkGrid';
import { locateSignature } from './locateSignature';
import { removePaper } from './removePaper';
import {
  encodeTrimmedPng,
  MAX_SIGNATURE_DIMENSION,
  type SignaturePng,
} from './signaturePng';

/** A photo of a whole A4 sheet then has about 200 dpi. */
const MAX_PHOTO_DIMENSION = 2400;
/** The search runs on a reduced copy; only the signature is read in full. */
const SEARCH_DIMENSION = 768;

function extractSignature(skia: SkiaApi, photo: SkImage): SignaturePng {
  function readRegion(rect: Rect, size: Size): Uint8Array {
    return consumeImage(cropImage(skia, photo, rect, size), readRgbaPixels);
  }

  const photoSize = getImageSize(photo);
  const searchSize = limitToDimension(photoSize, SEARCH_DIMENSION);
  const grid = createInkGrid(
    readRegion(convertSizeToRect(photoSize), searchSize),
    searchSize,
  );
  const location = locateSignature(grid);

  const cellWidth = (grid.cellSize * photoSize.width) / searchSize.width;
  const cellHeight = (grid.cellSize * photoSize.height) / searchSize.height;
  const rect = {
    x: location.bounds.x * cellWidth,
    y: location.bounds.y * cellHeight,
    w: location.bounds.w * cellWidth,
    h: location.bounds.h * cellHeight,
  };
  const size = limitToDimension(
    { width: rect.w, height: rect.h },
    MAX_SIGNATURE_DIMENSION,
  );
  const pixels = removePaper(readRegion(rect, size), size, grid, location);
  return encodeTrimmedPng(skia, pixels, size);
}

/** Rejects with `signature-not-found` or `damaged-file`. No copy of the photo remains. */
export async function importPhotoSignature(
  services: EngineServices,
  file: PickedFile,
): Promise<SignaturePng> {
  const { skia, fileSystem } = services;
  const { path } = await convertPickedImage(services, file, {
    directory: fileSystem.cacheDirectory,
    maxDimension: MAX_PHOTO_DIMENSION,
  });
  try {
    return consumeImage(await loadImage(services, path), photo =>
      extractSignature(skia, photo),
    );
  } finally {
    await fileSystem.removePath(path);
  }
}
