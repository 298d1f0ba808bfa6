import fc from 'fast-check';
import { normalizeRect } from '@/engine/edit/cropEdits';
import { computeDraggedQuad } from '@/engine/edit/dragEdits';
import {
  computeSelectionFrame,
  findDragTarget,
} from '@/engine/edit/dragTarget';
import { computeQuadCenter } from '@/engine/edit/quadEdits';
import { computeScene } from '@/engine/edit/scene';
import { createRotation, transformQuad } from '@/engine/geometry/matrix';
import {
  computeBounds,
  computeDistance,
  convertRectToQuad,
} from '@/engine/geometry/shapes';
import { createSourcePage, FULL_RECT } from '@/engine/project/pages';
import { computeRectError } from '@test/darkBounds';

const PAGE_RECT = { x: -150, y: -200, w: 300, h: 400 };
const BOX = {
  id: 'box',
  quad: convertRectToQuad({ x: 0, y: 0, w: 100, h: 20 }),
};

function createScene(tool, fields = {}) {
  return {
    tool,
    pageRect: PAGE_RECT,
    cropRect: { x: -100, y: -100, w: 200, h: 200 },
    redactions: [BOX],
    annotations: [],
    ...fields,
  };
}

function dragQuad(scene, from, to, selectedOverlay?) {
  const target = findDragTarget(scene, selectedOverlay, from, 1);
  return computeDraggedQuad(scene, target, from, to, 1);
}

function expectBounds(quad, expected) {
  expect(computeRectError(computeBounds(quad), expected)).toBeCloseTo(0);
}

describe('crop', () => {
  const scene = createScene('crop');

  test('a corner handle moves two edges', () => {
    const quad = dragQuad(scene, { x: -95, y: -105 }, { x: -65, y: -65 });

    expectBounds(quad, { x: -70, y: -60, w: 170, h: 160 });
  });

  test('a side handle moves one edge', () => {
    const quad = dragQuad(scene, { x: 100, y: 0 }, { x: 60, y: 50 });

    expectBounds(quad, { x: -100, y: -100, w: 160, h: 200 });
  });

  test('a drag inside the frame moves it as far as the edge of the page', () => {
    const quad = dragQuad(scene, { x: 0, y: 0 }, { x: 500, y: 10 });

    expectBounds(quad, { x: -50, y: -90, w: 200, h: 200 });
  });

  test('a drag outside the frame pans the page', () => {
    expect(findDragTarget(scene, undefined, { x: 100, y: 180 }, 1)).toBeNull();
  });

  test('any drag leaves a crop that has an area and lies within the page', () => {
    const anyPoint = max =>
      fc.record({
        x: fc.integer({ min: -max, max }),
        y: fc.integer({ min: -max, max }),
      });
    fc.assert(
      fc.property(anyPoint(120), anyPoint(600), (from, to) => {
        const { x, y, w, h } = normalizeRect(
          computeBounds(dragQuad(scene, from, to)),
          PAGE_RECT,
        );

        expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
        expect(Math.min(w, h)).toBeGreaterThanOrEqual(0.08);
        expect(Math.max(x + w, y + h)).toBeLessThan(1.00001);
      }),
    );
  });

  test('a frame at the edges of the page is exactly the full rectangle', () => {
    const page = createSourcePage({
      sourceSize: { width: 595.28, height: 841.89 },
    });
    const { cropRect, pageRect } = computeScene(page, 'crop', {
      width: 393.3,
      height: 611.7,
    });

    expect(normalizeRect(cropRect, pageRect)).toEqual(FULL_RECT);
  });
});

describe('redact', () => {
  const scene = createScene('redact');

  test('a drag in any direction draws a box that ends at the edge of the page', () => {
    const quad = dragQuad(scene, { x: -50, y: -50 }, { x: -400, y: -90 });

    expectBounds(quad, { x: -150, y: -90, w: 100, h: 40 });
  });

  test('a horizontal stroke draws a visible bar', () => {
    const quad = dragQuad(scene, { x: -90, y: -50 }, { x: 10, y: -50 });

    expectBounds(quad, { x: -90, y: -54, w: 100, h: 8 });
  });

  test('a drag just below an unselected box draws another box', () => {
    expect(findDragTarget(scene, undefined, { x: 50, y: 23 }, 1)).toEqual({
      kind: 'drawRedaction',
    });
  });

  test('a box that the crop hides cannot be moved', () => {
    const cropped = createScene('redact', {
      pageRect: { ...PAGE_RECT, h: 150 },
    });

    expect(findDragTarget(cropped, undefined, { x: 50, y: 10 }, 1).kind).toBe(
      'drawRedaction',
    );
  });

  test('a handle dragged past the opposite corner leaves a box of the minimum size', () => {
    const quad = dragQuad(scene, { x: 108, y: 28 }, { x: -80, y: -80 }, BOX);

    expectBounds(quad, { x: 0, y: 0, w: 8, h: 8 });
  });

  test('the touch radius of a handle is constant on screen', () => {
    const point = { x: 112, y: 32 };

    expect(findDragTarget(scene, BOX, point, 1).kind).toBe('resizeOverlay');
    expect(findDragTarget(scene, BOX, point, 4).kind).toBe('drawRedaction');
  });
});

describe.each([12, 90, 187, 270])('a box turned by %i degrees', degrees => {
  const turnQuad = quad => transformQuad(createRotation(degrees), quad);
  const box = { ...BOX, quad: turnQuad(BOX.quad) };
  const scene = createScene('redact', { redactions: [box] });

  test('moves with the finger', () => {
    const quad = dragQuad(scene, computeQuadCenter(box.quad), { x: 7, y: 9 });

    expect(
      computeDistance(computeQuadCenter(quad), { x: 7, y: 9 }),
    ).toBeCloseTo(0);
  });

  test('resizes along its own sides', () => {
    const expected = turnQuad(convertRectToQuad({ x: 0, y: 0, w: 120, h: 50 }));

    const quad = dragQuad(
      scene,
      computeSelectionFrame(box.quad, 1)[2],
      computeSelectionFrame(expected, 1)[2],
      box,
    );

    quad.forEach((corner, index) =>
      expect(computeDistance(corner, expected[index])).toBeCloseTo(0),
    );
  });
});

describe('add', () => {
  test('an annotation keeps its aspect ratio when resized', () => {
    const scene = createScene('add', { annotations: [BOX] });

    const { w, h } = computeBounds(
      dragQuad(scene, { x: 108, y: 28 }, { x: 128, y: 90 }, BOX),
    );

    expect(w).toBeGreaterThan(120);
    expect(w / h).toBeCloseTo(5);
  });

  test('the centre of a tiny selected annotation moves it', () => {
    const mark = {
      id: 'mark',
      quad: convertRectToQuad({ x: 0, y: 0, w: 8, h: 8 }),
    };
    const scene = createScene('add', { annotations: [mark] });

    expect(findDragTarget(scene, mark, { x: 6, y: 6 }, 1).kind).toBe(
      'moveOverlay',
    );
  });

  test('the topmost of two annotations is dragged', () => {
    const scene = createScene('add', {
      annotations: [BOX, { ...BOX, id: 'top' }],
    });

    expect(
      findDragTarget(scene, undefined, { x: 50, y: 10 }, 1).overlay.id,
    ).toBe('top');
  });

  test('a redaction cannot be moved by accident', () => {
    expect(
      findDragTarget(createScene('add'), undefined, { x: 50, y: 10 }, 1),
    ).toBeNull();
  });
});
