import {
  PDFDict,
  PDFName,
  PDFPage,
  PDFPageLeaf,
  PDFRawStream,
  PDFStream,
  type PDFRef,
} from '@cantoo/pdf-lib';
import type { Rect, Size } from '@/types/geometry';
import {
  createRectMapping,
  createScale,
  transformRect,
  type Matrix,
} from '../../geometry/matrix';
import {
  convertSizeToRect,
  fitSizeInRect,
  rotateSize,
} from '../../geometry/shapes';
import {
  convertToPdfRect,
  formatRectPath,
  formatTransform,
  getMatrix,
  getRect,
} from '../coordinates';
import { copyEditableWidget } from '../form/copyEditableWidget';
import { createWidgetAppearance } from '../appearance/widgetAppearance';
import { getStreams } from '../objects';
import { analyzeContent } from '../parse/analyzeContent';
import { findAppearance } from '../parse/annotations';
import type { ParsedPage } from '../parse/parsePages';
import { copyAnnotation, isCopyableAnnotation } from './copyAnnotation';
import type { CopyContext } from './copyContext';
import { addResource } from './outputEntries';
import { parseKeyList } from './renderingKeys';

interface PageCopyOptions {
  /** Displayed size of the output page. */
  sizePt: Size;
  /** Clockwise degrees, added to the source page's own rotation. */
  rotation: number;
  flattenForm: boolean;
}

/** An appearance that is drawn as part of the page's content. */
interface FlattenedAppearance {
  ref: PDFRef;
  rect: Rect;
}

interface AnnotationCopies {
  refs: PDFRef[];
  flattened: FlattenedAppearance[];
}

const PAGE_KEYS = parseKeyList('Group');
const CONTENT_STREAM_KEYS = parseKeyList('Filter DecodeParms');
const IDENTITY_OPERATION = formatTransform(createScale(1, 1));

async function copyAnnotations(
  copyContext: CopyContext,
  page: ParsedPage,
  transform: Matrix,
  flattenForm: boolean,
): Promise<AnnotationCopies> {
  const { source, copier, output } = copyContext;
  const copies: AnnotationCopies = { refs: [], flattened: [] };
  for (const annotation of page.annotations) {
    const widget = source.widgets.get(annotation.dict);
    let appearanceRef: PDFRef | undefined;
    if (widget && flattenForm) {
      appearanceRef = await createWidgetAppearance(copyContext, widget);
    } else if (widget) {
      copies.refs.push(
        await copyEditableWidget(copyContext, widget, transform),
      );
    } else if (isCopyableAnnotation(annotation, page.cropBox)) {
      copies.refs.push(
        output.context.register(
          copyAnnotation(copyContext, annotation, transform),
        ),
      );
    } else {
      const appearance = findAppearance(annotation.dict);
      appearanceRef = appearance && copier.copyAppearance(appearance);
    }
    if (appearanceRef) {
      copies.flattened.push({ ref: appearanceRef, rect: annotation.rect });
    }
  }
  return copies;
}

/** Adds the appearance to `resources` and returns the operations that draw it in its `rect`. */
function drawAppearance(
  resources: PDFDict,
  { ref, rect }: FlattenedAppearance,
): string {
  const { dict } = resources.context.lookup(ref, PDFStream);
  const box = getRect(dict, 'BBox');
  const bounds = box && transformRect(getMatrix(dict), box);
  if (!bounds || bounds.w * bounds.h === 0) {
    return '';
  }
  const name = addResource(resources, 'XObject', ref);
  return `q ${formatTransform(createRectMapping(bounds, rect))} ${name} Do Q\n`;
}

/** Wraps the page's unchanged content streams in `transform` and a clip to the crop box. */
function copyContents(
  { copier, output: { context } }: CopyContext,
  page: ParsedPage,
  transform: Matrix,
  overlay: string,
): PDFRef[] {
  const contents = getStreams(page.dict, 'Contents').map(stream =>
    copier.registerOnce(stream, () =>
      PDFRawStream.of(
        copier.copyEntries(stream.dict, CONTENT_STREAM_KEYS),
        stream.contents,
      ),
    ),
  );
  const transformOperation = formatTransform(transform);
  if (transformOperation === IDENTITY_OPERATION && !overlay) {
    return contents;
  }
  const { unmatchedRestoreCount, unmatchedSaveCount } = analyzeContent(
    page.dict,
  );
  const clip = `${formatRectPath(page.cropBox)} W n`;
  const prefix = `q ${transformOperation} ${clip}${' q'.repeat(unmatchedRestoreCount + 1)}\n`;
  const suffix = `\n${'Q '.repeat(unmatchedSaveCount + 1)}${overlay}Q`;
  return [
    copier.registerOnce(prefix, () => context.stream(prefix)),
    ...contents,
    copier.registerOnce(suffix, () => context.flateStream(suffix)),
  ];
}

/** Builds a new page from the content, named resources and visible annotations of `page`. */
export async function copyPage(
  copyContext: CopyContext,
  page: ParsedPage,
  { sizePt, rotation, flattenForm }: PageCopyOptions,
): Promise<PDFPage> {
  const { copier, output } = copyContext;
  const { context } = output;
  const { cropBox } = page;
  // Rotation stays in /Rotate, so content and annotations only scale and move.
  const totalRotation = (page.rotation + rotation) % 360;
  const mediaBox = convertSizeToRect(rotateSize(sizePt, totalRotation));
  const transform = createRectMapping(
    cropBox,
    fitSizeInRect({ width: cropBox.w, height: cropBox.h }, mediaBox),
  );

  const resources = copier.copyResources(
    analyzeContent(page.dict).resources,
    transform,
  );
  const annotations = await copyAnnotations(
    copyContext,
    page,
    transform,
    flattenForm,
  );
  const overlay = annotations.flattened
    .map(appearance => drawAppearance(resources, appearance))
    .join('');
  const entries = context.obj({
    Type: 'Page',
    MediaBox: convertToPdfRect(mediaBox),
    Rotate: totalRotation || undefined,
    Resources: copier.registerOnce(resources.toString(), () => resources),
    Contents: copyContents(copyContext, page, transform, overlay),
    Annots: annotations.refs.length > 0 ? annotations.refs : undefined,
  });
  const node = PDFPageLeaf.fromMapWithContext(
    new Map([
      ...copier.copyEntries(page.dict, PAGE_KEYS).entries(),
      ...entries.entries(),
    ]),
    context,
  );
  const pageRef = context.register(node);
  for (const ref of annotations.refs) {
    context.lookup(ref, PDFDict).set(PDFName.of('P'), pageRef);
  }
  return PDFPage.of(node, pageRef, output);
}
