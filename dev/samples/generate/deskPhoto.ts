import sharp from 'sharp';
import {
  composeMatrices,
  createRotation,
  createScale,
  createTranslation,
  transformQuad,
  type Matrix,
} from '@/engine/geometry/matrix';
import { convertRectToQuad, convertSizeToRect } from '@/engine/geometry/shapes';
import { drawImageInRect } from '@/engine/render/drawImage';
import {
  decodeImage,
  drawToImage,
  encodePng,
  getImageSize,
} from '@/engine/render/images';
import type { SkiaApi } from '@/services';
import type { Quad, Size } from '@/types/geometry';
import { createSvg, rasterizeSvg } from './svg';

const PHOTO_SIZE: Size = { width: 1500, height: 2000 };
const FOCAL_LENGTH_PIXELS = 1600;

export interface SheetPose {
  /** Photo pixels per sheet pixel at the centre. */
  scale: number;
  /** Clockwise, in the plane of the desk. */
  rotationDegrees: number;
  /** Between the optical axis and the desk's normal. */
  tiltDegrees: number;
}

/** Maps sheet pixels to photo pixels through a pinhole camera. */
function createProjection(sheetSize: Size, pose: SheetPose): Matrix {
  const tilt = (pose.tiltDegrees * Math.PI) / 180;
  const perspective = [
    [1, 0, 0],
    [0, Math.cos(tilt), 0],
    [0, -Math.sin(tilt) / FOCAL_LENGTH_PIXELS, 1],
  ].flat();
  return composeMatrices(
    createTranslation(-sheetSize.width / 2, -sheetSize.height / 2),
    createScale(pose.scale, pose.scale),
    createRotation(pose.rotationDegrees),
    perspective,
    createTranslation(PHOTO_SIZE.width / 2, PHOTO_SIZE.height * 0.45),
  );
}

function createDesk(sheetCorners: Quad): string {
  const shadowPoints = sheetCorners.map(({ x, y }) => `${x + 5},${y + 9}`);
  return createSvg(PHOTO_SIZE, [
    `<filter id="grain">
      <feTurbulence type="fractalNoise" baseFrequency="0.0015 0.045" numOctaves="4"/>
      <feColorMatrix values="0 0 0 0 0.06  0 0 0 0 0.025  0 0 0 0 0.01  1.3 0 0 0 -0.3"/>
    </filter>`,
    '<filter id="blur"><feGaussianBlur stdDeviation="9"/></filter>',
    '<rect width="100%" height="100%" fill="#a67a52"/>',
    '<rect width="100%" height="100%" filter="url(#grain)"/>',
    `<polygon points="${shadowPoints.join(' ')}" opacity="0.5" filter="url(#blur)"/>`,
  ]);
}

function createLighting(): string {
  return createSvg(PHOTO_SIZE, [
    `<radialGradient id="light" cx="0.3" cy="0.2" r="1.1">
      <stop stop-color="#f8f4ec"/><stop offset="1" stop-color="#b4aca2"/>
    </radialGradient>`,
    '<rect width="100%" height="100%" fill="url(#light)"/>',
  ]);
}

/** Returns a PNG of the encoded image `sheetBytes` lying on a desk in uneven light. */
export async function createDeskPhoto(
  skia: SkiaApi,
  sheetBytes: Uint8Array,
  pose: SheetPose,
): Promise<Uint8Array> {
  const sheet = decodeImage(skia, sheetBytes);
  const sheetRect = convertSizeToRect(getImageSize(sheet));
  const projection = createProjection(getImageSize(sheet), pose);
  const corners = transformQuad(projection, convertRectToQuad(sheetRect));
  const desk = decodeImage(skia, await rasterizeSvg(createDesk(corners)));
  const photo = drawToImage(skia, PHOTO_SIZE, canvas => {
    drawImageInRect(skia, canvas, desk, convertSizeToRect(PHOTO_SIZE));
    canvas.concat(projection);
    drawImageInRect(skia, canvas, sheet, sheetRect);
  });
  return sharp(encodePng(photo))
    .blur(0.6)
    .composite([{ input: Buffer.from(createLighting()), blend: 'multiply' }])
    .toBuffer();
}
