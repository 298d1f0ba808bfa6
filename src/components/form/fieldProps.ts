import type { Ref } from 'react';
import type { TextInput } from 'react-native';
import type { FieldValue } from '@/engine/pdf/form/formField';
import type { ProjectField } from '@/engine/pdf/form/listFormFields';

export interface FieldProps {
  field: ProjectField;
  value: FieldValue;
  inputRef: Ref<TextInput>;
  onChange: (field: ProjectField, value: FieldValue) => void;
  /** Called by the keyboard's Next key. */
  onSubmit: (field: ProjectField) => void;
}
