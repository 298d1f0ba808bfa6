import type { PDFDocument } from '@cantoo/pdf-lib';
import type { FormValue } from '@/types/project';
import type { EngineContext } from '../../context';
import { FieldTree } from '../form/FieldTree';
import type { FieldValue } from '../form/formField';
import {
  loadParsedPdf,
  type ParsedPdf,
  type StoredPdf,
} from '../parse/loadParsedPdf';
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

export async function createCopyContext(
  engine: EngineContext,
  storedPdf: StoredPdf,
  output: PDFDocument,
  formValues: FormValue[],
): Promise<CopyContext> {
  const source = await loadParsedPdf(engine, storedPdf);
  return {
    engine,
    source,
    output,
    copier: new ResourceCopier(source, output),
    fieldTree: new FieldTree(output),
    editedValues: new Map(
      formValues
        .filter(({ sourcePath }) => sourcePath === storedPdf.path)
        .map(({ fieldName, value }) => [fieldName, value]),
    ),
  };
}
