import isEqual from 'fast-deep-equal';
import { useCallback, useState } from 'react';
import { exceedsMaxLength, type FieldValue } from '@/engine/pdf/form/formField';
import { getFieldValue, setFieldValue } from '@/engine/pdf/form/formValues';
import type { ProjectField } from '@/engine/pdf/form/listFormFields';
import { useAutosave } from '@/hooks/useAutosave';
import { useUpdateProject } from '@/hooks/useProject';
import type { Project } from '@/types/project';

interface FormDraft {
  getValue(field: ProjectField): FieldValue;
  setValue(field: ProjectField, value: FieldValue): void;
  /** The first edited field whose text is too long. Such an edit is not saved. */
  invalidField: ProjectField | undefined;
  saveDraft(): void;
}

/** Holds the applicant's edits, and saves them after a pause and when the screen closes. */
export function useFormDraft(project: Project): FormDraft {
  const updateProject = useUpdateProject(project.id);
  const [initialValues] = useState(project.formValues);
  const [edits, setEdits] = useState(new Map<ProjectField, FieldValue>());

  function saveDraft(): void {
    let formValues = initialValues;
    for (const [field, value] of edits) {
      if (!exceedsMaxLength(field, value)) {
        formValues = setFieldValue(formValues, field, value);
      }
    }
    if (!isEqual(formValues, project.formValues)) {
      updateProject(() => ({ formValues }));
    }
  }

  useAutosave(edits, saveDraft);

  return {
    getValue: field => edits.get(field) ?? getFieldValue(initialValues, field),
    setValue: useCallback(
      (field, value) =>
        setEdits(previous => new Map(previous).set(field, value)),
      [],
    ),
    invalidField: [...edits].find(([field, value]) =>
      exceedsMaxLength(field, value),
    )?.[0],
    saveDraft,
  };
}
