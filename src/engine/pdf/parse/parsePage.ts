import type { PDFDict } from '@cantoo/pdf-lib';
import type { Rect, Size } from '@/types/geometry';
import { convertSizeToRect } from '../../geometry/shapes';
import { PAPER_SIZES_PT } from '../../render/pageLayout';
import { getRect, intersectRects, rotateSize } from '../coordinates';
import { getNumber, inheritEntries } from '../objects';
import { listVisibleAnnotations, type ParsedAnnotation } from './annotations';

export interface ParsedPage {
  /** Includes the entries that the page inherits. */
  dict: PDFDict;
  /** The visible part of the page, in user space. */
  cropBox: Rect;
  /** Clockwise degrees: 0, 90, 180 or 270. */
  rotation: number;
  /** Displayed size in points. */
  size: Size;
  /** Only those that a PDF reader shows. */
  annotations: ParsedAnnotation[];
}

const INHERITED_KEYS = ['Resources', 'MediaBox', 'CropBox', 'Rotate'];
const DEFAULT_MEDIA_BOX = convertSizeToRect(PAPER_SIZES_PT.Letter);

export function parsePage(catalog: PDFDict, pageNode: PDFDict): ParsedPage {
  const dict = inheritEntries(pageNode, INHERITED_KEYS);
  const mediaBox = getRect(dict, 'MediaBox') ?? DEFAULT_MEDIA_BOX;
  const cropBox =
    intersectRects(getRect(dict, 'CropBox') ?? mediaBox, mediaBox) ?? mediaBox;
  const quarterTurns = Math.trunc((getNumber(dict, 'Rotate') ?? 0) / 90);
  const rotation = (((quarterTurns % 4) + 4) % 4) * 90;
  const pointsPerUnit = getNumber(dict, 'UserUnit') ?? 1;
  return {
    dict,
    cropBox,
    rotation,
    size: rotateSize(
      { width: cropBox.w * pointsPerUnit, height: cropBox.h * pointsPerUnit },
      rotation,
    ),
    annotations: listVisibleAnnotations(catalog, dict, cropBox),
  };
}
