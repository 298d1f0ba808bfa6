import type { Project } from '@/types/project';
import { createId } from '@/utils/createId';

type ProjectFields = Pick<Project, 'name'> & Partial<Project>;

export function createProject(fields: ProjectFields): Project {
  const timestamp = new Date().toISOString();
  return {
    id: createId(),
    createdAt: timestamp,
    updatedAt: timestamp,
    revision: 0,
    pages: [],
    pdfSources: [],
    formValues: [],
    suggestedCorners: {},
    presetId: null,
    exportOverrides: {},
    lastExport: null,
    ...fields,
  };
}
