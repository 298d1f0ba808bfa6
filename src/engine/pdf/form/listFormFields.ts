import type { Rect } from '@/types/geometry';
import type { SourcePage } from '@/types/page';
import type { Project } from '@/types/project';
import type { EngineContext } from '../../context';
import {
  composeMatrices,
  createRectMapping,
  createRotation,
  createScale,
  transformRect,
} from '../../geometry/matrix';
import { FULL_RECT, listSourcePages } from '../../project/pages';
import { hasFormFields, listPdfSources } from '../../project/pdfSources';
import { loadParsedPdf, type ParsedPdf } from '../parse/loadParsedPdf';
import { createLabelReader } from './fieldLabels';
import type { FormField, Widget } from './formField';
import { sortInReadingOrder } from './readingOrder';

export interface ProjectField extends FormField {
  /** Unique within a project, where two forms can share a field name. */
  id: string;
  label: string;
  /** The first page that shows the field. */
  page: SourcePage;
  /** The index of `page` in the project. */
  pageIndex: number;
  /** The field's widgets, in fractions of the unedited `page`. */
  widgetBounds: Rect[];
}

/** `bounds` are fractions of the displayed page, from its top left. */
function listFillableWidgets(
  pdf: ParsedPdf,
  pageIndex: number,
): (Widget & { bounds: Rect })[] {
  const { cropBox, rotation } = pdf.pages[pageIndex];
  const toDisplay = composeMatrices(
    createScale(1, -1),
    createRotation(rotation),
  );
  const toFractions = composeMatrices(
    toDisplay,
    createRectMapping(transformRect(toDisplay, cropBox), FULL_RECT),
  );
  return sortInReadingOrder(
    [...pdf.widgets.values()]
      .filter(
        widget => widget.pageIndex === pageIndex && widget.field.isFillable,
      )
      .map(widget => ({
        ...widget,
        bounds: transformRect(toFractions, widget.rect),
      })),
  );
}

/** Lists the fillable fields on the project's pages, in reading order. */
export async function listFormFields(
  context: EngineContext,
  project: Pick<Project, 'pages' | 'pdfSources'>,
): Promise<ProjectField[]> {
  const formPages = listSourcePages(project.pages).filter(page =>
    hasFormFields(project, [page]),
  );
  const fieldsById = new Map<string, ProjectField>();
  for (const source of listPdfSources(project, formPages)) {
    const pdf = await loadParsedPdf(context, source);
    const readLabel = createLabelReader(pdf);
    for (const page of formPages.filter(
      ({ sourcePath }) => sourcePath === source.path,
    )) {
      const pageIndex = project.pages.findIndex(projectPage =>
        listSourcePages([projectPage]).includes(page),
      );
      for (const widget of listFillableWidgets(
        pdf,
        page.sourcePageIndex ?? 0,
      )) {
        const id = `${source.path}:${widget.field.name}`;
        const field = fieldsById.get(id) ?? {
          ...widget.field,
          id,
          label: readLabel(widget),
          page,
          pageIndex,
          widgetBounds: [],
        };
        if (field.page === page) {
          field.widgetBounds.push(widget.bounds);
        }
        fieldsById.set(id, field);
      }
    }
  }
  return [...fieldsById.values()].sort(
    (first, second) => first.pageIndex - second.pageIndex,
  );
}
