import { PDFDict, PDFRawStream } from '@cantoo/pdf-lib';
import type { Rect } from '@/types/geometry';
import {
  computeBounds,
  insetRect,
  intersectRects,
} from '../../geometry/shapes';
import { getRect, listPoints } from '../coordinates';
import {
  getDict,
  getEntry,
  getItems,
  getName,
  getNumber,
  getNumbers,
} from '../objects';
import { isOptionalContentVisible } from './optionalContent';

export interface ParsedAnnotation {
  dict: PDFDict;
  subtype: string;
  rect: Rect;
}

/** The entries that hold page coordinates, apart from /Rect and /InkList. */
export const POINT_LIST_KEYS = ['QuadPoints', 'Vertices', 'L', 'CL'];

const HIDDEN_FLAG = 1 << 1;
const NO_VIEW_FLAG = 1 << 5;

/** Returns the normal appearance stream of an annotation in `state`. */
export function findAppearance(
  dict: PDFDict,
  state = getName(dict, 'AS') ?? 'Off',
): PDFRawStream | undefined {
  const normal = getEntry(getDict(dict, 'AP'), 'N');
  const appearance =
    normal instanceof PDFDict ? getEntry(normal, state) : normal;
  return appearance instanceof PDFRawStream ? appearance : undefined;
}

export function getBorderWidth(dict: PDFDict): number {
  return (
    getNumber(getDict(dict, 'BS'), 'W') ?? getNumbers(dict, 'Border')[2] ?? 1
  );
}

/** Without an appearance stream, readers draw a markup from its points, even when /Rect is wrong. */
function computeMarkupBounds(dict: PDFDict): Rect | null {
  const points = [
    ...POINT_LIST_KEYS.map(key => getEntry(dict, key)),
    ...getItems(dict, 'InkList'),
  ].flatMap(listPoints);
  return points.length > 0 && !findAppearance(dict)
    ? insetRect(computeBounds(points), -getBorderWidth(dict))
    : null;
}

function findVisibleRect(dict: PDFDict, cropBox: Rect): Rect | undefined {
  return [getRect(dict, 'Rect'), computeMarkupBounds(dict)]
    .filter(rect => rect !== null)
    .find(rect => intersectRects(rect, cropBox));
}

/** Lists the annotations of `page` that a PDF reader shows. */
export function listVisibleAnnotations(
  catalog: PDFDict,
  page: PDFDict,
  cropBox: Rect,
): ParsedAnnotation[] {
  return getItems(page, 'Annots')
    .filter(dict => dict instanceof PDFDict)
    .flatMap(dict => {
      const subtype = getName(dict, 'Subtype') ?? '';
      const rect = findVisibleRect(dict, cropBox);
      const flags = getNumber(dict, 'F') ?? 0;
      const isVisible =
        subtype !== 'Popup' &&
        (flags & (HIDDEN_FLAG | NO_VIEW_FLAG)) === 0 &&
        isOptionalContentVisible(catalog, dict);
      return rect && isVisible ? { dict, subtype, rect } : [];
    });
}
