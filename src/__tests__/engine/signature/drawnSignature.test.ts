import { renderDrawnSignature } from '@/engine/signature/drawnSignature';
import { rotateSignaturePng } from '@/engine/signature/signaturePng';
import { loadSkia } from '@dev/job/nodeServices';
import { decodeBitmap, getPixel } from '@test/bitmap';
import { measureInk } from '@test/measureInk';

const LETTER_L = [
  [
    { x: 50, y: 20 },
    { x: 50, y: 80 },
  ],
  [
    { x: 50, y: 80 },
    { x: 150, y: 80 },
  ],
];

let skia;

beforeAll(async () => {
  skia = await loadSkia();
});

test('trims the PNG to the strokes at 4 pixels per point', () => {
  const { pixelSize } = renderDrawnSignature(skia, LETTER_L, 'black');

  expect(pixelSize).toEqual({ width: 413, height: 252 });
});

test('draws the ink colour on a transparent background', async () => {
  const bitmap = await decodeBitmap(
    renderDrawnSignature(skia, LETTER_L, 'blue').bytes,
  );

  expect(getPixel(bitmap, 0.01, 0.5)).toEqual([0, 0, 255, 255]);
  expect(getPixel(bitmap, 0.5, 0.5)[3]).toBe(0);
});

test('a tap draws a round dot', async () => {
  const png = renderDrawnSignature(skia, [[{ x: 9, y: 9 }]], 'black');

  expect((await measureInk(png.bytes)).coverage).toBeGreaterThan(0.6);
});

test('rotation moves the left side to the top', async () => {
  const png = renderDrawnSignature(skia, LETTER_L, 'black');

  const bitmap = await decodeBitmap(rotateSignaturePng(skia, png).bytes);

  expect(getPixel(bitmap, 0.5, 0.01)[3]).toBe(255);
  expect(getPixel(bitmap, 0.5, 0.99)[3]).toBe(0);
});
