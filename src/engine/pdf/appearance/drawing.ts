import type { PDFDict, PDFRef } from '@cantoo/pdf-lib';
import type { Rect } from '@/types/geometry';
import { createRotation } from '../../geometry/matrix';
import {
  convertSizeToRect,
  insetRect,
  rotateSize,
} from '../../geometry/shapes';
import {
  convertToPdfMatrix,
  convertToPdfRect,
  formatOperation,
  formatRectPath,
} from '../coordinates';
import type { CopyContext } from '../copy/copyContext';
import { hasFlag, type Widget } from '../form/formField';
import { getDict, getName, getNumber, getNumbers } from '../objects';
import { getBorderWidth } from '../parse/annotations';

/** An appearance stream under construction. */
export interface Drawing {
  /** The widget's area, with its text upright. */
  box: Rect;
  /** Anticlockwise degrees from `box` to the page. */
  rotation: number;
  operations: string[];
  resources: PDFDict;
}

const MIN_CELL_WIDTH_PT = 2;

/** Keyed by the number of colour components. Upper case sets the stroke colour. */
const FILL_OPERATORS: Partial<Record<number, string>> = {
  1: 'g',
  3: 'rg',
  4: 'k',
};

/** Lists the cells of a comb field, which holds one character in each; none for other fields. */
export function listCombCells({ field, dict }: Widget, box: Rect): Rect[] {
  const maxLength = getNumber(dict, 'MaxLen') ?? 0;
  const hasCells =
    hasFlag(field, 'comb') && maxLength * MIN_CELL_WIDTH_PT <= box.w;
  const cellCount = hasCells ? maxLength : 0;
  const w = box.w / cellCount;
  return Array.from({ length: cellCount }, (_cell, index) => ({
    ...box,
    x: box.x + index * w,
    w,
  }));
}

/** `points` are `[x, y]` pairs. */
function formatPolyline(points: number[][]): string {
  return points
    .map((point, index) => formatOperation(point, index === 0 ? 'm' : 'l'))
    .join(' ');
}

function drawBackground({ dict }: Widget, box: Rect): string[] {
  const color = getNumbers(getDict(dict, 'MK'), 'BG');
  const operator = FILL_OPERATORS[color.length];
  return operator
    ? [formatOperation(color, operator), formatRectPath(box), 'f']
    : [];
}

function drawBorder(widget: Widget, box: Rect): string[] {
  const color = getNumbers(getDict(widget.dict, 'MK'), 'BC');
  const operator = FILL_OPERATORS[color.length]?.toUpperCase();
  const width = getBorderWidth(widget.dict);
  if (!operator || width === 0) {
    return [];
  }
  const isUnderline = getName(getDict(widget.dict, 'BS'), 'S') === 'U';
  const outline = isUnderline
    ? formatPolyline([
        [0, width / 2],
        [box.w, width / 2],
      ])
    : formatRectPath(insetRect(box, width / 2));
  const dividers = listCombCells(widget, box)
    .slice(1)
    .map(({ x }) =>
      formatPolyline([
        [x, 0],
        [x, box.h],
      ]),
    );
  return [
    formatOperation(color, operator),
    formatOperation([width], 'w'),
    outline,
    ...dividers,
    'S',
  ];
}

/** Starts an appearance with the widget's background and border. */
export function createDrawing(
  { output }: CopyContext,
  widget: Widget,
): Drawing {
  const rotation = getNumber(getDict(widget.dict, 'MK'), 'R') ?? 0;
  const box = convertSizeToRect(
    rotateSize({ width: widget.rect.w, height: widget.rect.h }, rotation),
  );
  return {
    box,
    rotation,
    operations: [...drawBackground(widget, box), ...drawBorder(widget, box)],
    resources: output.context.obj({}),
  };
}

export function drawCheckMark({ box, operations }: Drawing): void {
  const size = Math.min(box.w, box.h);
  const points = [
    [-0.28, 0],
    [-0.08, -0.22],
    [0.28, 0.24],
  ].map(([x, y]) => [box.w / 2 + x * size, box.h / 2 + y * size]);
  operations.push(
    '0 G 1 J 1 j',
    formatOperation([size / 9], 'w'),
    formatPolyline(points),
    'S',
  );
}

/** Registers `drawing` as a form XObject, unless it is blank. */
export function registerDrawing({
  box,
  rotation,
  operations,
  resources,
}: Drawing): PDFRef | undefined {
  if (operations.length === 0) {
    return undefined;
  }
  const { context } = resources;
  return context.register(
    context.stream(operations.join('\n'), {
      Subtype: 'Form',
      BBox: convertToPdfRect(box),
      Matrix: convertToPdfMatrix(createRotation(rotation)),
      Resources: resources,
    }),
  );
}
