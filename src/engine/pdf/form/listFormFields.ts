import type { Project } from '@/types/project';
import type { EngineContext } from '../../context';
import { listSourcePages } from '../../project/pages';
import { hasFormFields, listPdfSources } from '../../project/pdfSources';
import { getText } from '../objects';
import { loadParsedPdf, type ParsedPdf } from '../parse/loadParsedPdf';
import { readXfaLabels } from '../parse/xfa';
import type { FormField, Widget } from './formField';
import { sortInReadingOrder } from './readingOrder';

export interface ProjectField extends FormField {
  /** Unique within a project, where two forms can share a field name. */
  id: string;
  sourcePath: string;
  label: string;
  /** The first project page that shows the field. */
  pageIndex: number;
}

function getPartialName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.lastIndexOf('.') + 1);
}

/** Turns `applicant.dateOfBirth_2` into `Applicant date of birth 2`. */
function humanizeFieldName(qualifiedName: string): string {
  // The ancestors of an XFA field, which ends in an index, are layout containers.
  const isXfaName = qualifiedName.endsWith(']');
  const words = (isXfaName ? getPartialName(qualifiedName) : qualifiedName)
    .replace(/\[\d+\]/g, '')
    .replace(
      /(?<=[a-z])[A-Z](?=[a-z])/g,
      initial => ` ${initial.toLowerCase()}`,
    )
    .replace(/([a-z])([A-Z\d])/g, '$1 $2')
    .replace(/[\s._]+/g, ' ')
    .trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function createLabelReader(pdf: ParsedPdf): (widget: Widget) => string {
  const xfaLabels = readXfaLabels(pdf);
  const fields = new Set([...pdf.widgets.values()].map(widget => widget.field));
  const partialNames = [...fields].map(field => getPartialName(field.name));
  return ({ dict, field }) => {
    const name = getPartialName(field.name);
    const isUnique =
      partialNames.indexOf(name) === partialNames.lastIndexOf(name);
    const label = getText(dict, 'TU') || (isUnique ? xfaLabels.get(name) : '');
    return label?.replace(/\s+/g, ' ').trim() || humanizeFieldName(field.name);
  };
}

function listFillableWidgets(pdf: ParsedPdf, pageIndex: number): Widget[] {
  const widgets = [...pdf.widgets.values()].filter(
    widget => widget.pageIndex === pageIndex && widget.field.isFillable,
  );
  return sortInReadingOrder(widgets, pdf.pages[pageIndex].rotation);
}

/** Lists the fillable fields on the project's pages, in reading order. */
export async function listFormFields(
  context: EngineContext,
  project: Pick<Project, 'pages' | 'pdfSources'>,
): Promise<ProjectField[]> {
  const formPages = project.pages.flatMap((projectPage, pageIndex) =>
    listSourcePages([projectPage])
      .filter(page => hasFormFields(project, [page]))
      .map(page => ({ ...page, pageIndex })),
  );
  const fieldsById = new Map<string, ProjectField>();
  for (const source of listPdfSources(project, formPages)) {
    const pdf = await loadParsedPdf(context, source);
    const readLabel = createLabelReader(pdf);
    for (const page of formPages.filter(
      ({ sourcePath }) => sourcePath === source.path,
    )) {
      const { sourcePath, pageIndex } = page;
      for (const widget of listFillableWidgets(
        pdf,
        page.sourcePageIndex ?? 0,
      )) {
        const id = `${sourcePath}:${widget.field.name}`;
        if (!fieldsById.has(id)) {
          fieldsById.set(id, {
            ...widget.field,
            id,
            sourcePath,
            pageIndex,
            label: readLabel(widget),
          });
        }
      }
    }
  }
  return [...fieldsById.values()].sort(
    (first, second) => first.pageIndex - second.pageIndex,
  );
}
