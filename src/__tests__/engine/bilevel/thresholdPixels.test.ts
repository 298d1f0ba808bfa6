import { thresholdPixels } from '@/engine/bilevel/thresholdPixels';

// A strip as long as an A4 page at 200 dpi, so that cells have their real size.
const SIZE = { width: 2339, height: 240 };
const PAPER = [240, 240, 240];
const BLACK_INK = [40, 40, 40];

/** `getColor` gives the printed colour and `getLight` the fraction of it that the camera sees. */
function thresholdScene(getColor, getLight = (_x: number) => 1) {
  const pixels = new Uint8Array(SIZE.width * SIZE.height * 4).fill(255);
  for (let y = 0; y < SIZE.height; y++) {
    for (let x = 0; x < SIZE.width; x++) {
      const light = getLight(x);
      getColor(x, y).forEach((value, channel) => {
        pixels[(y * SIZE.width + x) * 4 + channel] = value * light;
      });
    }
  }
  return thresholdPixels(pixels, SIZE).rows;
}

function createStrokes(ink, paper = PAPER) {
  return x => (x % 500 === 100 || x % 500 === 101 ? ink : paper);
}

const STROKE_TRANSITIONS = [100, 600, 1100, 1600, 2100].flatMap(x => [
  x,
  x + 2,
]);

test.each([
  ['light that falls to a third', x => 1 - (0.67 * x) / SIZE.width],
  [
    'a shadow with soft edges',
    x => Math.min(1, Math.max(0.4, Math.abs(x - 1100) / 150 - 1)),
  ],
  ['dim light', () => 0.35],
])('keeps only the strokes under %s', (_name, getLight) => {
  const rows = thresholdScene(createStrokes(BLACK_INK), getLight);

  expect(rows[120]).toEqual(STROKE_TRANSITIONS);
});

test('turns paper in warm light white', () => {
  const rows = thresholdScene(createStrokes(BLACK_INK, [230, 180, 110]));

  expect(rows[120]).toEqual(STROKE_TRANSITIONS);
});

test('keeps writing readable inside a deep shadow with a sharp edge', () => {
  const rows = thresholdScene(createStrokes(BLACK_INK), x =>
    x < 900 ? 1 : 0.35,
  );

  expect(rows[120].filter(column => column > 1000)).toEqual([
    1100, 1102, 1600, 1602, 2100, 2102,
  ]);
});

test.each([
  ['a faint thin stroke', [165, 165, 165]],
  ['blue ink', [70, 100, 200]],
  ['a red stamp', [225, 110, 120]],
  ['a green stamp', [50, 150, 90]],
])('keeps %s', (_name, ink) => {
  expect(thresholdScene(createStrokes(ink))[120]).toEqual(STROKE_TRANSITIONS);
});

test.each([
  ['black', BLACK_INK],
  ['dark grey', [95, 95, 95]],
  ['blue', [36, 87, 214]],
])('keeps a large %s area dark', (_name, ink) => {
  const rows = thresholdScene((x, y) =>
    x >= 400 && x < 1900 && y >= 30 && y < 210 ? ink : PAPER,
  );

  expect(rows[120]).toEqual([400, 1900]);
});

test('keeps an entirely black page black', () => {
  expect(thresholdScene(() => [0, 0, 0])[120]).toEqual([0, SIZE.width]);
});
