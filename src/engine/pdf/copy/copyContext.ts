import type { PDFDocument } from '@cantoo/pdf-lib';
import type { FormValue } from '@/types/project';
import type { EngineContext } from '../../context';
import { FieldTree } from '../form/FieldTree';
import type { FieldValue } from '../form/formField';
import type { ParsedPdf } from '../parse/loadParsedPdf';
import { ResourceCopier } from './ResourceCopier';

/** The state that the copied pages of one source share. */
export interface CopyContext {
  engine: EngineContext;
  source: ParsedPdf;
  output: PDFDocument;
  copier: ResourceCopier;
  fieldTree: FieldTree;
  /** The applicant's values by field name. */
  editedValues: Map<string, FieldValue>;
}

export function createCopyContext(
  engine: EngineContext,
  source: ParsedPdf,
  output: PDFDocument,
  formValues: FormValue[],
): CopyContext {
  return {
    engine,
    source,
    output,
    copier: new ResourceCopier(source, output),
    fieldTree: new FieldTree(output),
    editedValues: new Map(
      formValues.map(({ fieldName, value }) => [fieldName, value]),
    ),
  };
}
