import { PDFArray, PDFDict, type PDFObject } from '@cantoo/pdf-lib';
import type { Rect, Size } from '@/types/geometry';
import {
  convertSizeToRect,
  intersectRects,
  rotateSize,
} from '../../geometry/shapes';
import { PAPER_SIZES_PT } from '../../render/pageLayout';
import { getRect } from '../coordinates';
import { getEntry, getNumber, inheritEntries } from '../objects';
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

function parsePage(catalog: PDFDict, pageNode: PDFDict): ParsedPage {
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

/** A missing page object becomes an empty page, so later pages keep the rasteriser's indexes. */
export function parsePages(catalog: PDFDict): ParsedPage[] {
  const visitedNodes = new Set<PDFDict>();

  function parseNode(object: PDFObject | undefined): ParsedPage[] {
    const node = object instanceof PDFDict ? object : catalog.context.obj({});
    const children = getEntry(node, 'Kids');
    if (!(children instanceof PDFArray)) {
      return [parsePage(catalog, node)];
    }
    if (visitedNodes.has(node)) {
      throw new SyntaxError('The page tree contains one of its nodes twice');
    }
    visitedNodes.add(node);
    return children
      .asArray()
      .flatMap(child => parseNode(catalog.context.lookup(child)));
  }

  return parseNode(getEntry(catalog, 'Pages'));
}
