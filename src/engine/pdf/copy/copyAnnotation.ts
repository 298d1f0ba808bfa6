import { PDFName, type PDFDict, type PDFObject } from '@cantoo/pdf-lib';
import type { Rect } from '@/types/geometry';
import {
  transformPoint,
  transformRect,
  type Matrix,
} from '../../geometry/matrix';
import { intersectRects } from '../../geometry/shapes';
import { convertToPdfRect, listPoints, roundNumber } from '../coordinates';
import { getDict, getEntry, getItems, getName, getText } from '../objects';
import {
  findAppearance,
  getBorderWidth,
  POINT_LIST_KEYS,
  type ParsedAnnotation,
} from '../parse/annotations';
import type { CopyContext } from './copyContext';
import { parseKeyList } from './renderingKeys';

const MARKUP_SUBTYPES = parseKeyList(`Text FreeText Line Square Circle Polygon
  PolyLine Highlight Underline Squiggly StrikeOut Stamp Caret Ink`);

// Authors, dates, pop-ups, destinations, actions and files are not listed.
const LINK_KEYS = parseKeyList('Type Subtype F Border BS C');
const MARKUP_KEYS = [
  ...LINK_KEYS,
  ...parseKeyList('Contents Name BE IC CA BM DA DS Q LE IT Rotate'),
];

const PLAIN_URI = /^\s*(?:https?:|mailto:|tel:|www\.)/i;
const MIN_VISIBLE_FRACTION = 0.999;

function findUriAction(link: PDFDict): PDFDict | undefined {
  const action = getDict(link, 'A');
  const isPlainUri =
    getName(action, 'S') === 'URI' &&
    PLAIN_URI.test(getText(action, 'URI') ?? '');
  return isPlainUri ? action : undefined;
}

function isCutByCropBox(rect: Rect, cropBox: Rect): boolean {
  const visible = intersectRects(rect, cropBox);
  return (
    !visible || visible.w * visible.h < rect.w * rect.h * MIN_VISIBLE_FRACTION
  );
}

/**
 * False when only the annotation's appearance may be kept: it holds a file,
 * media or a signature, or it must be clipped to `cropBox`.
 */
export function isCopyableAnnotation(
  { dict, subtype, rect }: ParsedAnnotation,
  cropBox: Rect,
): boolean {
  if (subtype === 'Link') {
    return findUriAction(dict) !== undefined || getBorderWidth(dict) > 0;
  }
  return (
    MARKUP_SUBTYPES.includes(PDFName.of(subtype)) &&
    !(findAppearance(dict) && isCutByCropBox(rect, cropBox))
  );
}

function transformPointList(transform: Matrix, pointList: PDFObject): number[] {
  return listPoints(pointList)
    .map(point => transformPoint(transform, point))
    .flatMap(({ x, y }) => [roundNumber(x), roundNumber(y)]);
}

/** Copies a link or markup annotation and moves it by `transform`. */
export function copyAnnotation(
  { copier, output: { context } }: CopyContext,
  { dict, subtype, rect }: ParsedAnnotation,
  transform: Matrix,
): PDFDict {
  const copy = copier.copyEntries(
    dict,
    subtype === 'Link' ? LINK_KEYS : MARKUP_KEYS,
  );
  copy.set(
    PDFName.of('Rect'),
    context.obj(convertToPdfRect(transformRect(transform, rect))),
  );
  for (const key of POINT_LIST_KEYS) {
    const pointList = getEntry(dict, key);
    if (pointList) {
      copy.set(
        PDFName.of(key),
        context.obj(transformPointList(transform, pointList)),
      );
    }
  }
  if (subtype === 'Ink') {
    const strokes = getItems(dict, 'InkList').map(stroke =>
      transformPointList(transform, stroke),
    );
    copy.set(PDFName.of('InkList'), context.obj(strokes));
  }
  const appearance = findAppearance(dict);
  if (appearance) {
    copy.set(
      PDFName.of('AP'),
      context.obj({ N: copier.copyAppearance(appearance) }),
    );
  }
  const action = findUriAction(dict);
  if (action) {
    copy.set(
      PDFName.of('A'),
      copier.copyEntries(action, parseKeyList('S URI')),
    );
  }
  return copy;
}
