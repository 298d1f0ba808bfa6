import type { FormValue } from '@/types/project';
import type { FieldValue } from './formField';
import type { ProjectField } from './listFormFields';

function isValueOfField(
  { sourcePath, fieldName }: FormValue,
  field: ProjectField,
): boolean {
  return fieldName === field.name && sourcePath === field.page.sourcePath;
}

/** Returns the applicant's value, or else the one that the form came with. */
export function getFieldValue(
  formValues: FormValue[],
  field: ProjectField,
): FieldValue {
  return (
    formValues.find(formValue => isValueOfField(formValue, field))?.value ??
    field.value
  );
}

/** A value that the form came with is not stored, so its original appearance is kept. */
export function setFieldValue(
  formValues: FormValue[],
  field: ProjectField,
  value: FieldValue,
): FormValue[] {
  const otherValues = formValues.filter(
    formValue => !isValueOfField(formValue, field),
  );
  return value === field.value
    ? otherValues
    : [
        ...otherValues,
        { sourcePath: field.page.sourcePath, fieldName: field.name, value },
      ];
}
